import {createBackend} from '../../dev/backend';
import {launchChromium} from '../../dev/chromium';
import {addDonor, addOrganization, addReceipt} from '../../dev/fixtures';
import {connectAsUser, disconnectClients} from '../../dev/nodeClients';
import {createChromiumPrinting} from '../../dev/standIns/chromiumPrinting';
import {createMemoryWorkspace} from '../../dev/standIns/memoryWorkspace';
import {getOrganizationPath} from '../../domain/paths';
import {printDonorStatement} from '../../src/services/documents/printDonorStatement';
import {readPdf} from '../support/readPdf';
import {cancelReceipt} from '../support/receiptFixtures';

let now = new Date('2026-01-01T00:00:00Z');
const backend = createBackend({clock: {now: () => now}});
let filePath;
let pdf;

beforeAll(async () => {
  const owner = await addOrganization(backend);
  const donorId = await addDonor(backend, owner);
  const issueAt = (time, fields) => {
    now = new Date(time);
    return addReceipt(backend, owner, {donorId, ...fields});
  };
  await issueAt('2026-03-31T18:29:59Z');
  await issueAt('2026-03-31T18:30:00Z', {amountPaise: 10_000_050, purpose: '<script>Puja</script>'});
  await cancelReceipt(backend, owner, await issueAt('2026-09-01T06:00:00Z'), 'Duplicate');
  await issueAt('2026-09-02T06:00:00Z', {donorId: await addDonor(backend, owner, {name: 'Meera Shah'})});
  await issueAt('2027-03-31T18:29:59Z', {amountPaise: 250_000, mode: 'cheque', reference: '000123'});
  await issueAt('2027-03-31T18:30:00Z');

  const browser = await launchChromium();
  const platform = {...createChromiumPrinting(browser), firebase: await connectAsUser(owner.uid)};
  filePath = await printDonorStatement(platform, createMemoryWorkspace(platform.files), {
    organization: (await backend.firestore.doc(getOrganizationPath(owner.orgId)).get()).data(),
    donor: {id: donorId, name: 'M/s <b>Kale</b>', mobile: '9876543210', address: 'B-702'},
    financialYear: 2026,
    language: 'en',
    printedAt: now.getTime(),
  });
  pdf = await readPdf(platform.files.readBytes(filePath));
  await Promise.all([browser.close(), disconnectClients(platform.firebase)]);
});

test('the statement is an A4 page', () => {
  expect(pdf.pages).toMatchObject([{widthPoints: 595, heightPoints: 842}]);
});

test('the file is named for the year and the donor', () => {
  expect(filePath.split('/').at(-1)).toBe('Donor statement 2026–27 M s b Kale b.pdf');
});

test('the heading names the year and the donor, with markup as text', () => {
  expect(pdf.text).toContain('Financial year 2026–27 Donor M/s <b>Kale</b> B-702 98765 43210');
});

test("the rows are the donor's issued receipts from 1 April to 31 March IST", () => {
  expect(pdf.text).toContain(
    'Amount NMM-2 01/04/2026 <script>Puja</script> Cash ₹1,00,000.50 ' +
      'NMM-5 31/03/2027 Contribution Cheque · 000123 ₹2,500 Total',
  );
});

test('the total is in figures and in words', () => {
  expect(pdf.text).toContain(
    'Total (2 receipts) ₹1,02,500.50 One Lakh Two Thousand Five Hundred Rupees And Fifty Paise Only',
  );
});
