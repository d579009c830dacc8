import {getInitials} from './initials';

test.each([
  ['Anjali Deshpande', 'AD'],
  ['rohan', 'R'],
  ['श्रीकृष्ण स्वीट मार्ट', 'श्री'],
  ['ओंकार हार्डवेअर', 'ओं'],
  ['કૃષ્ણ પટેલ', 'કૃ'],
  ['"Om" Traders', 'OT'],
  ['🙏', '🙏'],
])('getInitials of %s is %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
