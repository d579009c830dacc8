import {createCanvas} from '@napi-rs/canvas';
import {createChromiumPrinting} from '../../dev/standIns/chromiumPrinting';
import {printDocument} from '../../src/services/documents/printDocument';
import {renderSummaryPage} from '../../src/services/documents/summaryPage';
import {readPdf} from '../support/readPdf';
import {launchSinglePageBrowser} from '../support/singlePageBrowser';

let browser;

beforeAll(async () => {
  browser = await launchSinglePageBrowser();
});
afterAll(() => browser.close());

/** Prints a report of 25 collectors and 25 purposes in which every text from users is `text`. */
async function printSummary(language, text) {
  const rows = Array.from({length: 25}, () => ({name: text, totalPaise: 40_000_000, receiptCount: 2000}));
  const issued = {totalPaise: 1_000_000_000, receiptCount: 50_000};
  const document = renderSummaryPage({
    organization: {name: text, addressLines: [text, text, text], regNo: text, receiptDesign: {color: 'maroon'}},
    logoUri: createCanvas(200, 200).toDataURL(),
    language,
    range: {startKey: '2027-03-31', endKey: '2027-04-01'},
    event: {name: text, targetPaise: 2_000_000_000},
    report: {
      issued,
      cancelled: {totalPaise: 100_150, receiptCount: 2},
      byMode: [{key: 'cash', ...issued}, ...['upi', 'cheque'].map(key => ({key, totalPaise: 0, receiptCount: 0}))],
      byCollector: rows,
      byPurpose: rows,
    },
    fetchedAtMs: Date.parse('2027-04-01T18:30:00Z'),
  });
  const platform = createChromiumPrinting(browser);
  return readPdf(platform.files.readBytes(await printDocument(platform, document, '/summary.pdf')));
}

test.each([
  ['en', 'WWWWWWW '],
  ['hi', 'आगमनघटक '],
  ['mr', 'आगमनघटक '],
  ['gu', 'આગમનઘટક '],
])('the %s summary is one A4 page with the longest texts', async (language, word) => {
  const {pages} = await printSummary(language, word.repeat(10));

  expect(pages).toMatchObject([{widthPoints: 595, heightPoints: 842}]);
});

describe('the summary', () => {
  let text;

  beforeAll(async () => {
    ({text} = await printSummary('en', '<b>Puja</b>'));
  });

  test('names its period, with markup as text', () => {
    expect(text).toContain('Collection summary <b>Puja</b> · 31/03/2027 – 01/04/2027');
  });

  test('has the total against the target', () => {
    expect(text).toContain('₹1,00,00,000 50,000 receipts · 50% of the ₹2,00,00,000 target');
  });

  test('sums the collectors that do not fit into one row', () => {
    expect(text).toContain('14 others 28000 ₹56,00,000 56%');
  });

  test('has the cancelled receipts apart', () => {
    expect(text).toContain('Cancelled, not in the total: 2 receipts, ₹1,001.50');
  });
});
