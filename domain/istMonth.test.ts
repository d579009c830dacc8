import {getMonthStartKey, getMonthWeeks} from './istMonth';

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-01', -1, '2026-12-01'],
  ['2028-02-29', -12, '2027-02-01'],
])('getMonthStartKey(%s, %d) is %s', (dateKey, monthOffset, expected) => {
  expect(getMonthStartKey(dateKey, monthOffset)).toBe(expected);
});

test('a month that starts on a Saturday is padded to six weeks', () => {
  const weeks = getMonthWeeks('2027-05-20');

  expect(weeks).toHaveLength(6);
  expect(weeks[0]).toEqual([null, null, null, null, null, null, '2027-05-01']);
  expect(weeks[5]).toEqual(['2027-05-30', '2027-05-31', null, null, null, null, null]);
});

test('a February that starts on a Sunday has four weeks', () => {
  expect(getMonthWeeks('2026-02-01').map(week => week[0])).toEqual([
    '2026-02-01',
    '2026-02-08',
    '2026-02-15',
    '2026-02-22',
  ]);
});
