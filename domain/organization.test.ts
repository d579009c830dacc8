import {isSameName, receiptPrefixSchema, upiIdSchema} from './organization';

test.each([
  [' nmm ', 'NMM'],
  ['GU२७', 'GU27'],
  ['ABCDEF', 'ABCDEF'],
  ['ABCDEFG', undefined],
  ['', undefined],
  ['A-1', undefined],
  ['गणेश', undefined],
])('receiptPrefixSchema reads "%s" as %s', (text, expected) => {
  expect(receiptPrefixSchema.safeParse(text).data).toBe(expected);
});

test.each([
  ['Navjeevan. Mandal@OKSBI ', 'navjeevan.mandal@oksbi'],
  ['९८७६५४३२१०@ybl', '9876543210@ybl'],
  [' ', null],
  ['mandal', undefined],
  ['mandal@sbi&am=1', undefined],
])('upiIdSchema reads "%s" as %s', (text, expected) => {
  expect(upiIdSchema.safeParse(text).data).toBe(expected);
});

test.each([
  [' navjeevan  mitra MANDAL', 'Navjeevan Mitra Mandal', true],
  ['सुर्\u200Dया मंडळ', 'सुर्या मंडळ', true],
  ['Navjeevan Mitra', 'Navjeevan Mitra Mandal', false],
])('isSameName("%s", "%s") is %s', (name, otherName, expected) => {
  expect(isSameName(name, otherName)).toBe(expected);
});
