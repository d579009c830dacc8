import {screen, waitFor} from '@testing-library/react-native';
import {createBackend} from '../../dev/backend';
import {addDonor, addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {createMemoryMediaStore} from '../../dev/standIns/memoryMediaStore';
import {getDocumentPath, getOrganizationPath} from '../../domain/paths';
import {createId} from '../../src/services/createId';
import {enterText, findControl, pressControl} from '../support/interactions';
import {submitReceiptForm} from '../support/newReceiptScreen';
import {openReceipt} from '../support/receiptScreen';
import {createTestPhone} from '../support/testPhone';

const backend = createBackend();
let owner;

beforeEach(async () => {
  owner = await addOrganization(backend);
});

async function showReceipt(phone, fields = {}, collector = owner) {
  const receipt = await addReceipt(backend, collector, fields);
  await phone.launchAsUser(collector.uid);
  await openReceipt(receipt);
  return receipt;
}

/** Returns the body of the HTML that the test phone stores in place of a PDF. */
async function readPrintedHtml({files}, path) {
  return (await files.readFile(path, 'utf8')).split('<body>')[1];
}

async function shareToWhatsApp(phone) {
  phone.sharing.shareToWhatsApp.mockClear();
  await pressControl('Share to WhatsApp');
  await waitFor(() => expect(phone.sharing.shareToWhatsApp).toHaveBeenCalled());
  return readPrintedHtml(phone, phone.sharing.shareToWhatsApp.mock.lastCall[0].path);
}

async function waitForArchivedHtml(mediaStore, {orgId, id}) {
  const path = getDocumentPath(orgId, 'media', `receipt-${id}`);
  await waitFor(() => expect(mediaStore.files.has(path)).toBe(true));
  return Buffer.from(mediaStore.files.get(path).bytes).toString().split('<body>')[1];
}

test('the PDF is prepared when the receipt opens, and sharing or saving it runs no conversion', async () => {
  const phone = createTestPhone({mediaStore: createMemoryMediaStore()});
  await showReceipt(phone);
  await waitFor(() => expect(phone.pdfGenerator.generatePdf).toHaveBeenCalled());

  await shareToWhatsApp(phone);
  await pressControl('Save or share PDF');
  await pressControl('Save to phone');

  expect(await screen.findByText('Saved in Downloads')).toBeOnTheScreen();
  expect(phone.pdfGenerator.generatePdf).toHaveBeenCalledTimes(1);
});

test('a failed conversion keeps the receipt on the screen and can be retried', async () => {
  const phone = createTestPhone();
  phone.pdfGenerator.generatePdf.mockRejectedValueOnce(new Error('PDF_LAYOUT_FAILED'));
  await showReceipt(phone);
  await screen.findByText(/its PDF could not be made/);
  expect(screen.getByText('Five Hundred One Rupees Only')).toBeOnTheScreen();

  await pressControl('Try again');

  await waitFor(() => expect(phone.pdfGenerator.generatePdf).toHaveBeenCalledTimes(2));
  expect(screen.queryByText(/its PDF could not be made/)).toBeNull();
});

test('"PDF as shared" is the first PDF that left the phone, in the language chosen for it', async () => {
  const phone = createTestPhone({PdfViewer: jest.fn(() => null)});
  // With the real fonts, the HTML that stands in for the PDF would exceed the upload limit.
  jest.spyOn(phone.files, 'readFontBase64').mockResolvedValue('');
  await showReceipt(phone, {}, await addMember(backend, owner.orgId));
  phone.sharing.shareToWhatsApp.mockResolvedValueOnce('dismissed');
  await shareToWhatsApp(phone);
  await pressControl('मराठी');
  await shareToWhatsApp(phone);
  await pressControl('हिन्दी');
  await shareToWhatsApp(phone);

  await pressControl('PDF as shared');

  await findControl('Share PDF');
  expect(await readPrintedHtml(phone, phone.PdfViewer.mock.lastCall[0].filePath)).toContain('पाचशे एक रुपये फक्त');
});

test('a failed upload blocks no share and is retried after a restart', async () => {
  const mediaStore = Object.assign(createMemoryMediaStore(), {isFailing: true});
  const putMedia = jest.spyOn(mediaStore, 'put');
  const phone = createTestPhone({mediaStore});
  const receipt = await showReceipt(phone);
  await shareToWhatsApp(phone);
  await waitFor(() => expect(putMedia).toHaveBeenCalled());

  await phone.launchApp();
  putMedia.mockClear();
  await waitFor(() => expect(putMedia).toHaveBeenCalled());
  mediaStore.isFailing = false;

  expect(await waitForArchivedHtml(mediaStore, receipt)).toContain('NMM-1');
});

test('a PDF without its logo can be shared, but only a complete one is archived', async () => {
  const mediaStore = createMemoryMediaStore();
  const logoPath = getDocumentPath(owner.orgId, 'media', 'logo');
  await backend.firestore.doc(getOrganizationPath(owner.orgId)).update({logoPath});
  const phone = createTestPhone({mediaStore});
  const receipt = await showReceipt(phone);
  await screen.findByText(/The logo or signature could not be loaded/);
  expect(await shareToWhatsApp(phone)).not.toContain('<img');

  await mediaStore.put(logoPath, Uint8Array.of(0xff, 0xd8, 0xff), 'image/jpeg');
  await shareToWhatsApp(phone);

  expect(await waitForArchivedHtml(mediaStore, receipt)).toContain('<img');
});

test("the summary alone opens the donor's chat by link", async () => {
  const phone = createTestPhone();
  await showReceipt(phone, {donorId: await addDonor(backend, owner, {mobile: '9876543210'})});

  await pressControl('Send as a message');

  expect(phone.device.openUrl).toHaveBeenCalledWith(
    expect.stringContaining('https://wa.me/919876543210?text=Navjeevan'),
  );
});

test('the summary for a donor without a mobile number opens the share sheet', async () => {
  const phone = createTestPhone();
  await showReceipt(phone, {donorId: await addDonor(backend, owner, {mobile: null})});

  await pressControl('Send as a message');

  expect(phone.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('₹501 from Anjali Deshpande'));
});

test('a collector is not offered Cancel receipt', async () => {
  await showReceipt(createTestPhone(), {}, await addMember(backend, owner.orgId));

  await pressControl('More options');

  await findControl('View donor');
  expect(screen.queryByText('Cancel receipt')).toBeNull();
});

test('the record of a corrected receipt names each actor and links both receipts', async () => {
  const collector = await addMember(backend, owner.orgId);
  const {id, donorId} = await showReceipt(createTestPhone(), {mode: 'upi', isPaymentVerified: true}, collector);

  await backend.callFunction(owner.uid, 'correctReceipt', {
    orgId: owner.orgId,
    receiptId: id,
    reason: 'Wrong amount',
    payload: {receiptId: createId(), donorId, amountPaise: 5100, purpose: 'Contribution', mode: 'cash'},
  });

  expect(await screen.findByText('Cancelled by Sunil Kale')).toBeOnTheScreen();
  expect(screen.getByText(/\d:\d\d [ap]m · Wrong amount$/)).toBeOnTheScreen();
  expect(screen.getByText('Issued by Rohan Jadhav')).toBeOnTheScreen();
  expect(screen.getByText('Payment verified by Rohan Jadhav')).toBeOnTheScreen();
  await pressControl('Replaced by NMM-2');
  expect(await findControl('Replaces NMM-1')).toBeOnTheScreen();
});

test('a receipt that was just issued is marked, and Next receipt opens an empty form', async () => {
  await addDonor(backend, owner, {mobile: '9876543210'});
  await createTestPhone().launchAsUser(owner.uid);
  await pressControl('Donors');
  await pressControl('Anjali Deshpande');
  await pressControl('New receipt');
  await enterText('Amount', '501');
  await submitReceiptForm();
  await screen.findByLabelText('Receipt issued');

  await pressControl('Next receipt');

  expect(await findControl('Donor')).toHaveDisplayValue('');
});

test("the owner makes a donor's statement from Donor detail", async () => {
  const phone = createTestPhone({PdfViewer: jest.fn(() => null)});
  await showReceipt(phone);
  await pressControl('More options');
  await pressControl('View donor');
  await pressControl('Statement');

  await pressControl('Make statement PDF');

  await findControl('Share PDF');
  expect(await readPrintedHtml(phone, phone.PdfViewer.mock.lastCall[0].filePath)).toContain('Total (1 receipt)');
});
