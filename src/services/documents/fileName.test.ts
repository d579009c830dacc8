import {sanitizeFileName} from './fileName';

test.each([
  ['NMM-1 श्री ज्ञानेश्वर ट्रस्ट', 'NMM-1 श्री ज्ञानेश्वर ट्रस्ट'],
  ['NMM-1 M/s Shah & Co.', 'NMM-1 M s Shah & Co'],
  ['../..\\name', 'name'],
  ['a:b*c?"d"<e>|f#g%20h\n', 'a b c d e f g 20h'],
])('sanitizeFileName(%j) is %j', (baseName, expectedName) => {
  expect(sanitizeFileName(baseName)).toBe(expectedName);
});

test('sanitizeFileName shortens a long name without splitting a code point', () => {
  expect(sanitizeFileName('🙏'.repeat(80))).toBe('🙏'.repeat(60));
});
