import {parseMobileNumber} from './mobileNumber';

test.each([
  '9123456789',
  '+91 91234 56789',
  '919123456789',
  '091234-56789',
  '0091 9123456789',
  '(+91) 91234.56789',
  '\u202A+91 91234\u00A056789\u202C',
  '९१२३४५६७८९',
  '૯૧૨૩૪૫૬૭૮૯',
])('parseMobileNumber reads %j', text => {
  expect(parseMobileNumber(text)).toBe('9123456789');
});

test.each(['', '5123456789', '912345678', '91234567890', '+1 9123456789', '9.87654E+09'])(
  'parseMobileNumber refuses %j',
  text => {
    expect(parseMobileNumber(text)).toBeNull();
  },
);
