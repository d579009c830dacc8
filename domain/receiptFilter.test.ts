import {buildReceipt} from '../test/support/buildReceipt';
import {getPeriodRange, matchesCriteria, resolveFilter} from './receiptFilter';

test.each([
  ['today', '2027-03-01', '2027-03-01', '2027-03-01'],
  ['yesterday', '2028-03-01', '2028-02-29', '2028-02-29'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['thisMonth', '2027-12-31', '2027-12-01', '2027-12-31'],
  ['thisFinancialYear', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['thisFinancialYear', '2027-04-01', '2027-04-01', '2028-03-31'],
  ['lastFinancialYear', '2027-04-01', '2026-04-01', '2027-03-31'],
])('%s on %s runs from %s to %s', (type, todayKey, startKey, endKey) => {
  expect(getPeriodRange({type}, todayKey)).toEqual({startKey, endKey});
});

test.each([
  ['2027-03-31T18:29:59Z', false],
  ['2027-03-31T18:30:00Z', true],
])('a receipt of %s is in the financial year 2027–28: %s', (time, expected) => {
  const criteria = resolveFilter({period: {type: 'thisFinancialYear'}}, '2027-04-01');

  expect(matchesCriteria(buildReceipt({issuedAt: Date.parse(time)}), criteria)).toBe(expected);
});

test('a receipt must satisfy every field that is set', () => {
  const receipt = buildReceipt({mode: 'cash', purpose: 'Vargani'});

  expect(matchesCriteria(receipt, {mode: 'cash', purpose: undefined})).toBe(true);
  expect(matchesCriteria(receipt, {mode: 'cash', purpose: 'Decoration'})).toBe(false);
});
