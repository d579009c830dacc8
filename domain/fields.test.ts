import {amountTextSchema, idSchema, nameSchema} from './fields';

test.each([
  ['1', 100],
  ['10,00,000', 100_000_000],
])('amountTextSchema accepts the limit %s', (text, expected) => {
  expect(amountTextSchema.parse(text)).toBe(expected);
});

test.each([
  ['0.99', 'validation.amountTooSmall'],
  ['10,00,000.01', 'validation.amountTooLarge'],
  ['10,50', 'validation.amountFormat'],
  [' ', 'validation.amountRequired'],
])('amountTextSchema refuses %j with %s', (text, expected) => {
  expect(amountTextSchema.safeParse(text).error.issues[0].message).toBe(expected);
});

test('nameSchema normalizes pasted whitespace and direction marks', () => {
  expect(nameSchema.parse('\u200E Meera\n  Shah ')).toBe('Meera Shah');
});

test.each(['a/b', '..', '__x__', ''])('idSchema refuses the path segment %j', id => {
  expect(idSchema.safeParse(id).success).toBe(false);
});
