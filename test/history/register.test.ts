import {createBackend} from '../../dev/backend';
import {addOrganization, addReceipt} from '../../dev/fixtures';
import {connectAsUser, disconnectClients} from '../../dev/nodeClients';
import {createChromiumPrinting} from '../../dev/standIns/chromiumPrinting';
import {EXPORT_PAGING, iterateReceiptPages} from '../../src/services/api/receipts';
import {printRegisterVolume} from '../../src/services/documents/printRegisterVolume';
import {buildLongestReceipt} from '../support/buildLongestReceipt';
import {buildReceipt} from '../support/buildReceipt';
import {readPdf} from '../support/readPdf';
import {cancelReceipt} from '../support/receiptFixtures';
import {launchSinglePageBrowser} from '../support/singlePageBrowser';

const JOB_DEFAULTS = {
  organization: {name: 'Navjeevan Mitra Mandal', addressLines: [], regNo: null, receiptDesign: {color: 'maroon'}},
  logoUri: null,
  language: 'en',
  criteria: {},
  eventLabel: 'Ganeshotsav',
  basePath: '/cache/register',
};

let browser;

beforeAll(async () => {
  browser = await launchSinglePageBrowser();
});
afterAll(() => browser.close());

/** Prints with Chromium and reads the PDF back. */
async function printVolume(job) {
  const platform = createChromiumPrinting(browser);
  const generatePdf = jest.spyOn(platform.pdfGenerator, 'generatePdf');
  const {filePath} = await printRegisterVolume(platform, {...JOB_DEFAULTS, ...job}, null);
  return {html: generatePdf.mock.calls[0][0].html, ...(await readPdf(platform.files.readBytes(filePath)))};
}

/** Returns the volume and the text of its HTML, with no conversion. */
async function renderVolume(receipts, previousVolume = null) {
  const generatePdf = jest.fn();
  const platform = {files: {readFontBase64: jest.fn(), moveFile: jest.fn()}, pdfGenerator: {generatePdf}};
  const job = {...JOB_DEFAULTS, iteratePages: createPageIterator(receipts)};
  const volume = await printRegisterVolume(platform, job, previousVolume);
  return {volume, text: generatePdf.mock.calls[0][0].html.replace(/(\s|<[^>]*>)+/g, ' ').trim()};
}

function buildReceipts(receiptCount) {
  return Array.from({length: receiptCount}, (_, index) => buildReceipt({seq: index + 1, number: `NMM-${index + 1}`}));
}

/** Pages through `receipts` in memory. A cursor is an index. */
function createPageIterator(receipts) {
  return async function* iteratePages(startCursor) {
    for (let startIndex = startCursor ?? 0; startIndex < receipts.length; startIndex += EXPORT_PAGING.pageSize) {
      const endIndex = startIndex + EXPORT_PAGING.pageSize;
      yield {receipts: receipts.slice(startIndex, endIndex), nextCursor: endIndex < receipts.length ? endIndex : null};
    }
  };
}

function printReceipts(receipts, job = {}) {
  return printVolume({iteratePages: createPageIterator(receipts), ...job});
}

test('the register accounts for every number after a cancellation and a refused attempt', async () => {
  const backend = createBackend({clock: {now: () => new Date('2027-03-31T18:30:00Z')}});
  const owner = await addOrganization(backend);
  await addReceipt(backend, owner);
  const receipt = await addReceipt(backend, owner);
  await addReceipt(backend, owner);
  await cancelReceipt(backend, owner, receipt);
  await expect(addReceipt(backend, owner, {mode: 'upi'})).rejects.toThrow('isPaymentVerified');
  await addReceipt(backend, owner);
  const firebase = await connectAsUser(owner.uid);

  const {text} = await printVolume({iteratePages: cursor => iterateReceiptPages(firebase, owner.orgId, {}, cursor)});
  await disconnectClients(firebase);

  expect(text.match(/NMM-\d+/g)).toEqual(['NMM-1', 'NMM-2', 'NMM-3', 'NMM-4']);
  expect(text).toMatch(/NMM-2 .* Cancelled by Sunil Kale on 01\/04\/2027 00:00\. Reason: Wrong amount NMM-3/);
});

test('the totals by mode exclude cancelled receipts and precede the signature lines', async () => {
  const {text} = await printReceipts([
    buildReceipt({mode: 'cash', amountPaise: 50_100}),
    buildReceipt({mode: 'cash', amountPaise: 10_050}),
    buildReceipt({mode: 'upi', amountPaise: 100_100}),
    buildReceipt({mode: 'cheque', amountPaise: 500_000, status: 'cancelled'}),
  ]);

  expect(text.split('Totals by mode ')[1]).toBe(
    'Mode Receipts Amount Cash 2 ₹601.50 UPI 1 ₹1,001 Cheque 0 ₹0 Total 3 ₹1,602.50 ' +
      'Cancelled, not in the total 1 ₹5,000 Treasurer President / Secretary Auditor',
  );
});

test('every page of the table is A4 and repeats its header', async () => {
  const {pages} = await printReceipts(buildReceipts(75));

  const expectedPage = {
    widthPoints: expect.closeTo(595, -1),
    heightPoints: 842,
    text: expect.stringContaining('No. Date Donor Purpose Mode Collector Amount'),
  };
  expect(pages.filter(({text}) => text.includes('NMM-'))).toMatchObject([expectedPage, expectedPage, expectedPage]);
});

test.each([
  {donorName: 'Anjali Deshpande'},
  {donorName: 'SHRI MAHALAXMI WHOLESALE GRAIN MERCHANTS', purpose: 'Maintenance April to June'},
  {donorName: 'શ્રી કૃષ્ણ ચેરિટેબલ ટ્રસ્ટ અમદાવાદ', collectorName: 'ज्ञानेश्वर गायकवाड', reference: '612345678901'},
  {
    number: 'NMM-50000',
    status: 'cancelled',
    cancelledAt: 1,
    cancelledByName: 'Sunil Kale',
    cancelReason: 'Wrong amount',
  },
])('each page has a table of its own, for rows such as %j', async fields => {
  const {html, pages} = await printReceipts(Array(70).fill(buildReceipt(fields)));

  expect(pages.filter(({text}) => text.includes('NMM-'))).toHaveLength(html.match(/<thead>/g).length);
});

test('receipts are printed in number order whatever the order of their times', async () => {
  const {text} = await renderVolume(buildReceipts(3).reverse());

  expect(text.match(/NMM-\d+/g)).toEqual(['NMM-1', 'NMM-2', 'NMM-3']);
});

test('the register names its filter', async () => {
  const range = {startKey: '2027-09-01', endKey: '2027-09-30'};

  const {text} = await printReceipts(buildReceipts(1), {
    criteria: {eventId: 'event1', range, collectorUid: 'collector1', mode: 'cash'},
  });

  expect(text).toContain('Ganeshotsav · 01/09/2027 – 30/09/2027 · Collector: Rohan Jadhav · Mode: Cash');
});

test("markup in a donor's name is printed as text", async () => {
  const {text} = await printReceipts([buildReceipt({donorName: '</table><b>A&B'})]);

  expect(text).toContain('</table><b>A&B');
});

test('the longest values wrap and are printed in full', async () => {
  const {text} = await printReceipts([buildLongestReceipt('Q', {cancelledAt: 1, cancelledByName: 'Sunil Kale'})]);

  // A donor, a purpose and a collector of 80 letters each, and a reason of 200.
  expect(text.match(/Q/g)).toHaveLength(440);
});

test('1,001 receipts make two volumes, and the second brings the total forward', async () => {
  const receipts = buildReceipts(1001);

  const first = await renderVolume(receipts);
  const second = await renderVolume(receipts, first.volume);

  expect(first.volume).toMatchObject({filePath: '/cache/register volume 1.pdf', lastNumber: 'NMM-1000'});
  expect(first.text.match(/NMM-\d+/g)).toHaveLength(1000);
  expect(second.volume).toMatchObject({firstNumber: 'NMM-1001', nextCursor: null});
  expect(second.text).toContain('Receipt register · Volume 2');
  expect(second.text).toContain('Brought forward 1,000 ₹5,01,000 Grand total 1,001 ₹5,01,501');
});
