import {LANGUAGES} from '../../domain/language';
import {buildLongestReceipt} from '../support/buildLongestReceipt';
import {buildReceipt} from '../support/buildReceipt';
import {findLayoutFaults} from '../support/findLayoutFaults';
import {printReceipt} from '../support/printReceipt';
import {decodePdfQrCode, readPdf, readPdfGlyphs} from '../support/readPdf';
import {launchSinglePageBrowser} from '../support/singlePageBrowser';

const HALANTS_AND_DOTTED_CIRCLE = ['\u094D', '\u0ACD', '\u25CC'];

let browser;
beforeAll(async () => {
  browser = await launchSinglePageBrowser();
});
afterAll(() => browser.close());

async function readReceiptPdf(receipt, language) {
  return readPdf((await printReceipt(browser, receipt, language)).bytes);
}

async function countFaultyGlyphs(bytes) {
  const glyphs = await readPdfGlyphs(bytes);
  return glyphs.filter(({glyphId, text}) => glyphId === 0 || HALANTS_AND_DOTTED_CIRCLE.includes(text)).length;
}

test('a receipt is one A5 landscape page of selectable text', async () => {
  const receipt = buildReceipt({
    donorAddress: 'B-702',
    mode: 'cheque',
    reference: '004512',
    snapshot: {
      regNo: 'F-1/Pune',
      eventName: 'Ganeshotsav 2027',
      design: {invocation: 'Om', footerNote: 'PAN AAATN0000A'},
    },
  });

  const {pages} = await readReceiptPdf(receipt);

  expect(pages).toEqual([
    {
      widthPoints: 595,
      heightPoints: 420,
      text:
        'Om Navjeevan Mitra Mandal Sadashiv Peth, Pune 411030 Reg. No. F-1/Pune Ganeshotsav 2027 ' +
        'No. NMM-642 Donation Receipt Date 05/09/2027 Received with thanks from Anjali Deshpande, B-702 ' +
        'the sum of Five Hundred One Rupees Only towards Contribution by Cheque · 004512 ' +
        '₹ 501/- Subject to realisation of cheque Scan to verify Rohan Jadhav Received by PAN AAATN0000A',
    },
  ]);
});

test('a cancelled receipt has the watermark, the reason and its replacement', async () => {
  const {text} = await readReceiptPdf(
    buildReceipt({status: 'cancelled', cancelReason: 'Wrong amount', replacedBy: {id: 'next', number: 'NMM-643'}}),
  );

  expect(text).toContain('Cancelled: Wrong amount · Replaced by NMM-643');
  expect(text.replaceAll(' ', '')).toContain('CANCELLED');
});

test.each([
  ['en', 'Shree Mahalakshmi Welfare '],
  ['hi', 'अखिल भारतीय सेवा समिति '],
  ['mr', 'सार्वजनिक गणेशोत्सव मंडळ '],
  ['gu', 'અખિલ ગુજરાત સેવા મંડળ '],
  ['en', 'W'],
  ['gu', 'આ'],
])('in %s, "%s" repeated to the limit of every field fits on one page', async (language, text) => {
  const {bytes, html} = await printReceipt(browser, buildLongestReceipt(text), language);

  expect((await readPdf(bytes)).pages).toHaveLength(1);
  expect(await findLayoutFaults(browser, html)).toEqual([]);
  expect(await decodePdfQrCode(bytes)).toMatch(/\/verifyReceipt\/5f0c1e9a7b3d48c2a6e4f8017d92b35c$/);
});

test.each(LANGUAGES)('conjuncts are shaped by the bundled fonts on a receipt in %s', async language => {
  const devanagariName = 'श्री ज्ञानेश्वर ट्रस्ट, घेणाऱ्याची';
  const gujaratiName = 'શ્રી કૃષ્ણ ટ્રસ્ટ';
  const receipt = buildReceipt({
    donorName: devanagariName,
    purpose: gujaratiName,
    snapshot: {
      orgName: language === 'gu' ? gujaratiName : devanagariName,
      addressLines: [devanagariName, gujaratiName],
    },
  });

  const {bytes} = await printReceipt(browser, receipt, language);

  expect(await countFaultyGlyphs(bytes)).toBe(0);
  expect((await readPdf(bytes)).fontNames).toEqual([
    language === 'gu' ? 'BalooBhai2-Bold' : 'Baloo2-Bold',
    'Mukta-Regular',
    'Mukta-SemiBold',
    'NotoSansGujarati-Regular',
    'NotoSansGujarati-SemiBold',
  ]);
});

test('a conjunct that is deliberately broken is read back with its halant', async () => {
  const {bytes} = await printReceipt(browser, buildReceipt({donorName: 'ट्\u200Cरस्ट'}));

  expect(await countFaultyGlyphs(bytes)).toBe(1);
});

test('markup in any field prints as text', async () => {
  const markup = '</style><script>alert(1)</script><img src=x onerror=alert(1)>{{amount}}$t(x)';

  const {text} = await readReceiptPdf(buildLongestReceipt(markup.padEnd(200)));

  // The receipt has 14 text fields, of which three are address lines.
  expect(text.replaceAll(' ', '').split(markup.replaceAll(' ', '')).length - 1).toBe(14);
});
