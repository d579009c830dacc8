import {buildReceipt} from '../../../test/support/buildReceipt';
import {buildReceiptSummary} from './receiptSummary';

function buildSummaryLines(fields, language = 'en') {
  const receipt = buildReceipt({verificationToken: 'token', ...fields});
  return buildReceiptSummary(receipt, language, 'https://functions.example').split('\n');
}

test('the summary is in the chosen language and ends with the verification link', () => {
  expect(buildSummaryLines({purpose: 'वर्गणी'}, 'mr')).toEqual([
    'Navjeevan Mitra Mandal',
    'देणगी पावती NMM-642 · 05/09/2027',
    'Anjali Deshpande यांजकडून वर्गणी करिता ₹501 साभार मिळाले.',
    'माध्यम: रोख',
    'पावती तपासा: https://functions.example/verifyReceipt/token',
  ]);
});

test("a cheque's summary has its condition", () => {
  expect(buildSummaryLines({mode: 'cheque', reference: '000123'}).slice(3, 5)).toEqual([
    'Paid by: Cheque · 000123',
    'Subject to realisation of cheque',
  ]);
});

test("a cancelled receipt's summary acknowledges no payment", () => {
  expect(buildSummaryLines({status: 'cancelled', cancelReason: 'Wrong amount'}).slice(2, -1)).toEqual([
    'This receipt for ₹501 from Anjali Deshpande is no longer valid.',
    'Cancelled: Wrong amount',
  ]);
});

test('replacement syntax in a name stays as typed', () => {
  expect(buildSummaryLines({donorName: 'A $& $t(common.back)'})[2]).toBe(
    'Received with thanks ₹501 from A $& $t(common.back) towards Contribution.',
  );
});
