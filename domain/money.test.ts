import {formatRupees, parseAmountPaise} from './money';

test.each([
  ['11,000', 1_100_000],
  ['1,00,001', 10_000_100],
  ['100,001', 10_000_100],
  ['५०१', 50_100],
  ['૫૦૧', 50_100],
  ['19.99', 1999],
  ['19.5', 1950],
  [' ₹ 501/- ', 50_100],
  ['Rs. 501', 50_100],
])('parseAmountPaise reads %j as %i', (text, expected) => {
  expect(parseAmountPaise(text)).toBe(expected);
});

test.each(['10,50', '1.000', '1,0,0', '5 01', '-5', '1e3', '', '99999999999999999999'])(
  'parseAmountPaise refuses %j',
  text => {
    expect(parseAmountPaise(text)).toBeNull();
  },
);

test.each([
  [0, '₹0'],
  [50_100, '₹501'],
  [100_150, '₹1,001.50'],
  [12_500_000, '₹1,25,000'],
  [1_234_567_805, '₹1,23,45,678.05'],
  [-50_100, '-₹501'],
])('formatRupees formats %i as %s', (amountPaise, expected) => {
  expect(formatRupees(amountPaise)).toBe(expected);
});
