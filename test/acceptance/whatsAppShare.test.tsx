import {waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {createBackend} from '../../dev/backend';
import {addDonor, addOrganization, addReceipt} from '../../dev/fixtures';
import {createMemoryMediaStore} from '../../dev/standIns/memoryMediaStore';
import {nativeSharing} from '../../src/platform/native/sharing';
import {pressControl} from '../support/interactions';
import {openReceipt} from '../support/receiptScreen';
import {createTestPhone} from '../support/testPhone';

jest.mock('react-native-share', () => jest.requireActual('../fakes/reactNativeShare'));
jest.mock('react-native-blob-util', () => ({}));

const backend = createBackend();
const ATTACHMENT = {
  url: expect.stringMatching(/^file:\/\/\/cache\/.+\/NMM-1%20Anjali%20Deshpande\.pdf$/),
  type: 'application/pdf',
};

async function shareReceiptToWhatsApp(installedPackages) {
  jest.clearAllMocks();
  Share.installedPackages = installedPackages;
  const owner = await addOrganization(backend);
  const receipt = await addReceipt(backend, owner, {donorId: await addDonor(backend, owner, {mobile: '9876543210'})});
  await createTestPhone({sharing: nativeSharing, mediaStore: createMemoryMediaStore()}).launchAsUser(owner.uid);
  await openReceipt(receipt);
  await pressControl('Share to WhatsApp');
  return receipt;
}

// On iOS, WhatsApp takes a file only through the share sheet.
if (Platform.OS === 'android') {
  test('acceptance 4: Share to WhatsApp opens WhatsApp with the PDF attached', async () => {
    const {verificationToken} = await shareReceiptToWhatsApp(['com.whatsapp']);

    await waitFor(() =>
      expect(Share.shareSingle).toHaveBeenCalledWith({
        ...ATTACHMENT,
        social: 'whatsapp',
        whatsAppNumber: '919876543210',
        message: expect.stringContaining(`/verifyReceipt/${verificationToken}`),
      }),
    );
  });
}

test('acceptance 4: Share to WhatsApp opens the share sheet with the PDF if WhatsApp is absent', async () => {
  await shareReceiptToWhatsApp([]);

  await waitFor(() => expect(Share.open).toHaveBeenCalledWith(expect.objectContaining(ATTACHMENT)));
});
