import {suggestReceiptPrefix} from './receiptPrefix';

test.each([
  ['Navjeevan Mitra Mandal', 'NMM'],
  ['नवजीवन मित्र मंडळ', 'NMM'],
  ['શ્રી રાધાકૃષ્ણ મંદિર ટ્રસ્ટ', 'SRMT'],
  ['Shri Sai Baba Seva Samiti Trust (Regd.) Pune', 'SSBSST'],
  ['108', 'R'],
])('suggestReceiptPrefix turns %s into %s', (orgName, expected) => {
  expect(suggestReceiptPrefix(orgName)).toBe(expected);
});
