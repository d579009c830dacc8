import {screen, waitFor} from '@testing-library/react-native';
import Papa from 'papaparse';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization, addPendingItem, addReceipt, createRandomMobile} from '../../dev/fixtures';
import {createMemoryMediaStore} from '../../dev/standIns/memoryMediaStore';
import {startFunctions} from '../../dev/startFunctions';
import {convertToE164} from '../../domain/mobileNumber';
import {getDocumentPath, getOrganizationPath} from '../../domain/paths';
import {nativeSharing} from '../../src/platform/native/sharing';
import {expectListedNumbers} from '../support/history';
import {enterText, findControl, pressControl} from '../support/interactions';
import {addImage} from '../support/media';
import {DONOR_MOBILE, openFilledForm, submitReceiptForm} from '../support/newReceiptScreen';
import {cancelReceipt, setIssuedCount} from '../support/receiptFixtures';
import {openReceipt} from '../support/receiptScreen';
import {readCollection, readReceipts} from '../support/recount';
import {getWorkspaceKeys, requestSignInCode} from '../support/signInScreens';
import {createTestPhone} from '../support/testPhone';

jest.mock('react-native-share', () => jest.requireActual('../fakes/reactNativeShare'));
jest.mock('react-native-blob-util', () => ({}));

const backend = createBackend();

beforeAll(() =>
  startFunctions([
    'requestCode',
    'verifyCode',
    'createOrganization',
    'removeMember',
    'saveDonor',
    'issueReceipt',
    'cancelReceipt',
  ]),
);

async function addOrganizationWithDonor() {
  const owner = await addOrganization(backend);
  await addDonor(backend, owner, {mobile: DONOR_MOBILE});
  return owner;
}

async function readDocument(orgId, collection, id) {
  return (await backend.firestore.doc(getDocumentPath(orgId, collection, id)).get()).data();
}

test('acceptance 1: a new owner signs in, creates an organization and has 0/25 receipts', async () => {
  const phone = createTestPhone();
  await phone.launchApp();

  await enterText('6-digit code', await requestSignInCode(phone, createRandomMobile()));
  await enterText('Your name', 'Sunil Kale');
  await enterText('Organization name', 'Navjeevan Mitra Mandal');
  await pressControl('Type');
  await pressControl('Festival group');
  await pressControl('Create organization');

  expect(await screen.findByText('No receipts yet')).toBeOnTheScreen();
  await pressControl('Settings');
  expect(await screen.findByText('0/25 receipts')).toBeOnTheScreen();
});

test('acceptance 2: typing 98765 lists the donor with mobile 9876543210', async () => {
  const owner = await addOrganization(backend);
  await addDonor(backend, owner, {name: 'Anjali Deshpande', mobile: '9876543210'});
  await addDonor(backend, owner, {name: 'Vikram Pawar', mobile: '9123498765'});
  await createTestPhone().launchAsUser(owner.uid);
  await pressControl('Donors');
  await screen.findByText('Vikram Pawar');

  await enterText('Search by mobile or name', '98765');

  await waitFor(() => expect(screen.queryByText('Vikram Pawar')).not.toBeOnTheScreen());
  expect(screen.getByText('Anjali Deshpande')).toBeOnTheScreen();
});

test('acceptance 3: a ₹501 cash receipt is numbered prefix-1, reads in words and is the dashboard total', async () => {
  const owner = await addOrganizationWithDonor();
  await createTestPhone().launchAsUser(owner.uid);

  await openFilledForm('501');
  await submitReceiptForm();

  expect(await screen.findByText('Receipt NMM-1')).toBeOnTheScreen();
  expect(screen.getByText('Five Hundred One Rupees Only')).toBeOnTheScreen();
  await pressControl('Back');
  expect(await screen.findByLabelText(/^This event.*₹501/)).toBeOnTheScreen();
});

describe('acceptance 4: Share to WhatsApp', () => {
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
    test('opens WhatsApp with the PDF attached', async () => {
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

  test('opens the share sheet with the PDF if WhatsApp is absent', async () => {
    await shareReceiptToWhatsApp([]);

    await waitFor(() => expect(Share.open).toHaveBeenCalledWith(expect.objectContaining(ATTACHMENT)));
  });
});

test('acceptance 5: a UPI receipt is issued only after the payment is verified', async () => {
  const owner = await addOrganizationWithDonor();
  await backend.firestore.doc(getOrganizationPath(owner.orgId)).update({upiQrPath: await addImage(backend, owner)});
  const member = await addMember(backend, owner.orgId);
  await createTestPhone().launchAsUser(member.uid);

  await openFilledForm('5001');
  await pressControl('UPI');
  expect(await screen.findByLabelText('UPI QR code')).toBeOnTheScreen();
  await pressControl('Close');
  await pressControl('Confirm');
  expect(await screen.findByLabelText('Issue')).toBeDisabled();

  await pressControl('Show QR');
  await pressControl('Payment received – verified');
  await pressControl('Issue');

  await screen.findByText('Receipt NMM-1');
  expect(await readReceipts(backend, owner.orgId)).toMatchObject([{mode: 'upi', verifiedBy: member.uid}]);
});

test('acceptance 6: at 25 free receipts Issue creates nothing, opens Upgrade and keeps the draft', async () => {
  const owner = await addOrganizationWithDonor();
  await setIssuedCount(backend, owner.orgId, 25);
  await createTestPhone().launchAsUser(owner.uid);

  await openFilledForm('501');
  await submitReceiptForm();

  expect(await screen.findByRole('heading', {name: 'Upgrade'})).toBeOnTheScreen();
  expect(await readReceipts(backend, owner.orgId)).toEqual([]);
  await pressControl(/^(Back|Close)$/);
  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
});

test('acceptance 7: offline, Issue saves a draft, and the new donor syncs once back online', async () => {
  const owner = await addOrganizationWithDonor();
  const phone = createTestPhone();
  await phone.launchAsUser(owner.uid);
  await screen.findByText('No receipts yet');
  await phone.setOnline(false);

  await pressControl('New receipt');
  await enterText('Donor', '9123456789');
  await enterText('Donor name', 'Meera Kulkarni');
  await pressControl('Add donor');
  await screen.findByLabelText('Change');
  await enterText('Amount', '501');
  await submitReceiptForm();
  expect(await screen.findByText('Connect to issue receipt')).toBeOnTheScreen();

  await phone.launchApp();
  expect(await screen.findByText('1 draft is waiting to be issued')).toBeOnTheScreen();

  await phone.setOnline(true);
  await waitFor(async () =>
    expect(await readCollection(backend, owner.orgId, 'donors')).toContainEqual(
      expect.objectContaining({name: 'Meera Kulkarni', mobile: '9123456789'}),
    ),
  );
  expect(await readReceipts(backend, owner.orgId)).toEqual([]);
});

test('acceptance 8: a member sees only their own receipts, and neither Reports nor Members', async () => {
  const owner = await addOrganization(backend);
  const {orgId} = owner;
  await addReceipt(backend, owner);
  const mobile = createRandomMobile();
  const {uid} = await backend.callFunction(owner.uid, 'inviteMember', {
    orgId,
    name: 'Rohan Jadhav',
    phone: convertToE164(mobile),
  });
  await backend.callFunction(uid, 'acceptInvite', {orgId});
  await addReceipt(backend, {orgId, uid});
  await addReceipt(backend, owner);
  const {code} = await backend.callFunction(owner.uid, 'createMemberSignInCode', {orgId, uid});

  await createTestPhone().launchApp();
  await enterText('Mobile number', mobile);
  await pressControl('I already have a code');
  await enterText('6-digit code', code);
  await pressControl('History');

  await screen.findByText('1 receipt');
  await expectListedNumbers(['NMM-2']);
  expect(screen.queryByLabelText(/^(Collector|Export)$/)).toBeNull();
  await pressControl('Home');
  await screen.findByText('Last 30 days');
  expect(screen.queryByText(/^(Reports|Members)$/)).toBeNull();
  await pressControl('Settings');
  await findControl('Sign out');
  expect(screen.queryByText(/^(Reports|Members)$/)).toBeNull();
});

test("acceptance 9: after the owner removes a member, the member's next launch cannot open the organization", async () => {
  const owner = await addOrganization(backend);
  const {uid, orgId} = await addMember(backend, owner.orgId);
  const memberPhone = createTestPhone();
  await memberPhone.launchAsUser(uid);
  await screen.findByText('No receipts yet');
  const pdfPath = `${memberPhone.files.cacheDirectory}/workspaces/${uid}/${orgId}/NMM-1.pdf`;
  await memberPhone.files.writeFile(pdfPath, '%PDF-', 'utf8');

  await createTestPhone().launchAsUser(owner.uid);
  await pressControl('Settings');
  await pressControl('Members');
  await pressControl('Rohan Jadhav, Active');
  await pressControl('Remove member');
  await pressControl('Remove');
  await screen.findByText('Member removed');
  await memberPhone.launchApp();

  expect(await screen.findByText('You no longer have access to Navjeevan Mitra Mandal')).toBeOnTheScreen();
  await waitFor(async () => expect(await memberPhone.files.hasPath(pdfPath)).toBe(false));
  expect(getWorkspaceKeys(memberPhone)).toEqual([]);
  await pressControl('Continue');
  expect(await screen.findByText('Your receipt book,')).toBeOnTheScreen();
});

test('acceptance 10: collecting a pending item closes it, links it to the receipt and lowers the total', async () => {
  const owner = await addOrganization(backend);
  const member = await addMember(backend, owner.orgId);
  const donorId = await addDonor(backend, owner);
  await addPendingItem(backend, owner, {donorId, amountPaise: 20_000, dueDate: '2020-01-01'});
  await addPendingItem(backend, owner, {donorId, amountPaise: 30_000, dueDate: '2020-01-01'});
  const pendingItemId = await addPendingItem(backend, owner, {donorId, amountPaise: 100_000});
  await createTestPhone().launchAsUser(member.uid);
  await pressControl('Pending');
  await screen.findByText('₹1,500');

  // The item without a due date is the last card, which pressControl picks.
  await pressControl('Collect');
  await submitReceiptForm();
  await screen.findByLabelText('Share to WhatsApp');
  await pressControl(/^(Back|Close)$/);

  expect(await screen.findByText('₹500')).toBeOnTheScreen();
  const {status, receiptId} = await readDocument(owner.orgId, 'pendingItems', pendingItemId);
  expect(status).toBe('collected');
  expect(await readDocument(owner.orgId, 'receipts', receiptId)).toMatchObject({amountPaise: 100_000, pendingItemId});
});

test("acceptance 11: the current month's CSV has a header and three rows, one of them cancelled", async () => {
  const owner = await addOrganization(backend);
  await addReceipt(backend, owner);
  const receipt = await addReceipt(backend, owner);
  await addReceipt(backend, owner);
  await cancelReceipt(backend, owner, receipt);
  const phone = createTestPhone();
  await phone.launchAsUser(owner.uid);

  await pressControl('Reports');
  await pressControl('This event');
  await pressControl('This month');
  await pressControl('Export');
  await pressControl('Export CSV');

  await waitFor(() =>
    expect(phone.sharing.shareFile).toHaveBeenCalledWith({path: expect.stringMatching(/\.csv$/), mime: 'text/csv'}),
  );
  const csv = await phone.files.readFile(phone.sharing.shareFile.mock.calls[0][0].path, 'utf8');
  expect(Papa.parse(csv, {skipEmptyLines: true}).data.map(row => [row[0], row[9]])).toEqual([
    ['number', 'status'],
    ['NMM-1', 'issued'],
    ['NMM-2', 'cancelled'],
    ['NMM-3', 'issued'],
  ]);
});

test('acceptance 12: a cancelled receipt leaves the totals and its number is not reused', async () => {
  const owner = await addOrganizationWithDonor();
  await addReceipt(backend, owner, {amountPaise: 50_100});
  await addReceipt(backend, owner, {amountPaise: 100_100});
  await createTestPhone().launchAsUser(owner.uid);

  await pressControl('History');
  await pressControl(/^NMM-2,/);
  await pressControl('More options');
  await pressControl('Cancel receipt');
  await enterText('Reason', 'Entered twice');
  await pressControl('Cancel receipt');
  expect(await screen.findByText('Cancelled by Sunil Kale')).toBeOnTheScreen();

  await pressControl('Back');
  await pressControl('Home');
  expect(await screen.findByLabelText(/^This event.*₹501/)).toBeOnTheScreen();

  await openFilledForm('101');
  await submitReceiptForm();
  expect(await screen.findByText('Receipt NMM-3')).toBeOnTheScreen();
});
