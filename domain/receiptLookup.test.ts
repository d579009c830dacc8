import {buildReceipt} from '../test/support/buildReceipt';
import {matchesLookup, parseReceiptLookups} from './receiptLookup';

function isFound(receiptFields, searchText) {
  return parseReceiptLookups(searchText).some(lookup => matchesLookup(buildReceipt(receiptFields), lookup));
}

test.each(['642', ' 0642 ', '#642', 'No. 642', 'NMM-642', 'nmm 642', 'nmm642', 'NMM – 642', '६४२', 'NMM-૬૪૨'])(
  '%p finds receipt NMM-642',
  searchText => {
    expect(isFound({number: 'NMM-642', seq: 642}, searchText)).toBe(true);
  },
);

test.each(['64', '6420', 'ABC-642', 'NMM', ''])('%p does not find receipt NMM-642', searchText => {
  expect(isFound({number: 'NMM-642', seq: 642}, searchText)).toBe(false);
});

test.each(['G27-5', '2027-5', 'NO-5', 'UTR-5'])('receipt %s is found by its number', number => {
  expect(isFound({number, seq: 5}, number)).toBe(true);
});

test.each([
  ['612345678901', '612345678901'],
  ['UTR 6123 4567 8901', '612345678901'],
  ['utr: ६१२३४५६७८९०१', '612345678901'],
  ['000123', '000123'],
  ['Cheque 000123', '000123'],
])('%p finds the reference %s', (searchText, reference) => {
  expect(isFound({reference}, searchText)).toBe(true);
});

test.each(['Anjali', '9876543210'])('%p needs no lookup on the server', searchText => {
  expect(parseReceiptLookups(searchText)).toEqual([]);
});
