import {createBackend} from '../../dev/backend';
import {launchChromium} from '../../dev/chromium';
import {FUNCTIONS_URL} from '../../dev/emulatorSettings';
import {addDonor, addOrganization, addReceipt} from '../../dev/fixtures';
import {getOrganizationPath} from '../../domain/paths';
import {buildVerificationUrl} from '../../domain/verification';
import {printReceipt} from '../support/printReceipt';
import {decodePdfQrCode} from '../support/readPdf';

const backend = createBackend({clock: {now: () => new Date('2027-03-31T18:30:00Z')}});
let browser;
let page;
beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
});
afterAll(() => browser.close());

function openVerificationPage({verificationToken}) {
  return page.goto(buildVerificationUrl(FUNCTIONS_URL, verificationToken));
}

test("the QR code of a printed receipt opens a page with the receipt's details", async () => {
  const receipt = await addReceipt(backend, await addOrganization(backend));
  const {bytes} = await printReceipt(browser, receipt);

  await page.goto(await decodePdfQrCode(bytes));

  expect(await page.locator('h1, dd').allTextContents()).toEqual([
    'Valid receipt',
    'Navjeevan Mitra Mandal',
    'NMM-1',
    '01/04/2027',
    '₹501',
  ]);
});

test('the page of a cancelled receipt says so and holds nothing about the donor', async () => {
  const owner = await addOrganization(backend);
  const donorId = await addDonor(backend, owner, {name: 'Meera', mobile: '9123456789', address: 'Kothrud'});
  const receipt = await addReceipt(backend, owner, {donorId, purpose: 'Memorial', mode: 'cheque', reference: '004512'});
  await backend.call(owner.uid, 'cancelReceipt', {orgId: owner.orgId, receiptId: receipt.id, reason: 'Bounced'});

  const response = await openVerificationPage(receipt);

  expect(await page.textContent('h1')).toBe('Cancelled receipt');
  expect(await response.text()).not.toMatch(/Meera|9123456789|Kothrud|Memorial|004512|Bounced/);
});

test("the page has the organization's current language and the name that was printed", async () => {
  const owner = await addOrganization(backend);
  const receipt = await addReceipt(backend, owner);
  await backend.firestore.doc(getOrganizationPath(owner.orgId)).update({language: 'mr', name: 'Renamed'});

  await openVerificationPage(receipt);

  expect(await page.textContent('h1')).toBe('पावती ग्राह्य आहे');
  expect(await page.textContent('dd')).toBe('Navjeevan Mitra Mandal');
});

test("markup in the organization's name shows as text", async () => {
  const name = '</title></style><script>alert(1)</script><img src=x onerror=alert(1)>';

  await openVerificationPage(await addReceipt(backend, await addOrganization(backend, {name})));

  expect(await page.textContent('dd')).toBe(name);
  expect(await page.locator('script, img').count()).toBe(0);
});

test('the page is neither indexed nor cached', async () => {
  const response = await openVerificationPage(await addReceipt(backend, await addOrganization(backend)));

  expect(response.headers()).toMatchObject({'x-robots-tag': 'noindex, nofollow', 'cache-control': 'no-store'});
});

test.each([
  ['an unknown token', '0'.repeat(32)],
  ['a truncated token', '5f0c1e'],
  ['no token', ''],
])('%s gets the not-found page', async (_description, verificationToken) => {
  const response = await openVerificationPage({verificationToken});

  expect(response.status()).toBe(404);
  expect(await page.textContent('h1')).toBe('Receipt not found');
});
