import {addDays, formatFinancialYear, formatIstDate, getDayStartMs, getFinancialYear, getIstDateKey} from './istDate';

describe.each([
  {time: '2027-03-31T18:29:59Z', dateKey: '2027-03-31', printedDate: '31/03/2027', financialYear: '2026–27'},
  {time: '2027-03-31T18:30:00Z', dateKey: '2027-04-01', printedDate: '01/04/2027', financialYear: '2027–28'},
])('at $time', ({time, dateKey, printedDate, financialYear}) => {
  test('getIstDateKey returns the IST day', () => {
    expect(getIstDateKey(new Date(time))).toBe(dateKey);
  });

  test('formatIstDate prints the IST day', () => {
    expect(formatIstDate(new Date(time))).toBe(printedDate);
  });

  test('the financial year follows the IST day', () => {
    expect(formatFinancialYear(getFinancialYear(new Date(time)))).toBe(financialYear);
  });
});

test('getDayStartMs returns IST midnight', () => {
  expect(new Date(getDayStartMs('2027-04-01')).toISOString()).toBe('2027-03-31T18:30:00.000Z');
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});
