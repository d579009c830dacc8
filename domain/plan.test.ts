import {countRemainingReceipts, extendPlanExpiry, isPlanExpiring} from './plan';

const paidPlan = {plan: 'paid', planExpiresAt: Date.parse('2028-09-05T10:00:00+05:30'), receiptsIssued: 300};

test.each([
  ['2028-09-05T09:59:59+05:30', Infinity],
  ['2028-09-05T10:00:00+05:30', 0],
])('countRemainingReceipts at %s is %d', (time, expectedCount) => {
  expect(countRemainingReceipts(paidPlan, Date.parse(time))).toBe(expectedCount);
});

test('an expired plan keeps its unused free receipts', () => {
  expect(countRemainingReceipts({...paidPlan, receiptsIssued: 18}, Date.parse('2029-01-01'))).toBe(7);
});

test.each([
  ['2028-08-21T23:59:59+05:30', false],
  ['2028-08-22T00:00:00+05:30', true],
  ['2028-09-05T10:00:00+05:30', false],
])('isPlanExpiring at %s is %s', (time, expected) => {
  expect(isPlanExpiring(paidPlan, Date.parse(time))).toBe(expected);
});

test('extendPlanExpiry gives a full year from a leap day', () => {
  expect(new Date(extendPlanExpiry(null, Date.parse('2028-02-29T06:00:00Z'), false))).toEqual(
    new Date('2029-03-01T06:00:00Z'),
  );
});
