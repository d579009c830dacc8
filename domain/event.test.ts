import {describeTargetProgress} from './event';

test.each([
  [59_999_999, 99],
  [60_000_000, 100],
  [90_000_000, 150],
])('%d paise is %d percent of a ₹6,00,000 target', (totalPaise, percent) => {
  expect(describeTargetProgress(totalPaise, 60_000_000)).toEqual({percent, target: '₹6,00,000'});
});
