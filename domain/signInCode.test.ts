import {extractCode} from './signInCode';

test.each([
  ['012345', '012345'],
  ['012', '012'],
  ['012 345', '012345'],
  ['0123456', '012345'],
  ['०१२३४५', '012345'],
  ['૦૧૨૩૪૫', '012345'],
  ['Sign in with 98765 43210.\n\n012345\n\nThe code works for 5 minutes.', '012345'],
])('extractCode reads %j as %s', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
