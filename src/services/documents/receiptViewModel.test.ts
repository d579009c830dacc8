import {buildReceipt} from '../../../test/support/buildReceipt';
import {buildReceiptViewModel} from './receiptViewModel';

function buildViewModel(fields, language = 'en') {
  return buildReceiptViewModel(buildReceipt(fields), language, 'https://functions.example');
}

test.each([
  ['2027-03-31T18:29:59Z', '31/03/2027'],
  ['2027-03-31T18:30:00Z', '01/04/2027'],
])('a receipt issued at %s is dated %s on a phone in New York', (time, expectedDate) => {
  expect(buildViewModel({issuedAt: Date.parse(time)}).date.value).toBe(expectedDate);
});

test('the language changes the labels and their order, but not the name', () => {
  expect(buildViewModel({donorName: 'Meera Shah'}, 'mr').donor).toEqual({
    prefix: 'श्री./श्रीमती/मे.',
    value: 'Meera Shah',
    suffix: 'यांजकडून',
  });
});

test.each([
  [12_500_000, '1,25,000/-'],
  [100_150, '1,001.50'],
])('%i paise prints as %s', (amountPaise, expectedAmount) => {
  expect(buildViewModel({amountPaise}).amount).toBe(expectedAmount);
});

test.each([
  [{orgType: 'temple'}, 'Donation Receipt'],
  [{orgType: 'housingSociety'}, 'Receipt'],
  [{design: {title: 'वर्गणी पावती'}}, 'वर्गणी पावती'],
])('the title for snapshot %j is %s', (snapshot, expectedTitle) => {
  expect(buildViewModel({snapshot}).title).toBe(expectedTitle);
});
