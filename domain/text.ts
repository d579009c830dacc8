const INDIC_DIGIT_PATTERN = /[०-९૦-૯]/g;
// Zero-width space, direction marks and BOM. U+200C and U+200D are kept: they shape Indic conjuncts.
const INVISIBLE_MARK_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
// eslint-disable-next-line no-control-regex -- pasted control characters are what this pattern replaces
const WHITESPACE_PATTERN = /[\s\u0000-\u001F\u007F]+/g;

/** Returns `text` as one trimmed NFC line without control characters or direction marks. */
export function normalizeText(text: string): string {
  return text.replace(INVISIBLE_MARK_PATTERN, '').replace(WHITESPACE_PATTERN, ' ').trim().normalize('NFC');
}

/** Normalizes `text` and replaces its Devanagari and Gujarati digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both scripts encode the digit zero at a code point that ends in 0x6.
  return normalizeText(text).replace(INDIC_DIGIT_PATTERN, digit => String((digit.charCodeAt(0) % 16) - 6));
}
