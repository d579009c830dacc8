// A document runs no script and so cannot measure itself. These widths are upper estimates for the bundled fonts.
const SPACE_WIDTH_EM = 0.25;
const MAX_CHARACTER_WIDTH_EM = 1.25;
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  // Indic signs above or below a letter.
  [/[\u0900-\u0902\u0941-\u0948\u094D-\u094D\u0A81-\u0A82\u0AC1-\u0AC8\u0ACD-\u0ACD]/, 0],
  [/[ .,:;'ijlI]/, SPACE_WIDTH_EM],
  // Indic vowel signs beside a letter.
  [/[\u093E-\u094C\u0ABE-\u0ACC]/, 0.3],
  [/[frt()/-]/, 0.4],
  [/[mwMW]/, 0.87],
  [/[a-z0-9]/, 0.58],
  // Capitals and Indic consonants.
  [/[A-Z\u0915-\u0939\u0A95-\u0AB9]/, 0.76],
];

export function estimateWidthEm(text: string): number {
  return [...text].reduce(
    (widthEm, character) =>
      widthEm + (CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? MAX_CHARACTER_WIDTH_EM),
    0,
  );
}

/** Wraps `text` at spaces, and inside any word that is wider than `lineWidthEm`. */
export function estimateLineCount(text: string, lineWidthEm: number): number {
  let lineCount = 0;
  let remainingEm = 0;
  for (const wordWidthEm of text.split(' ').map(estimateWidthEm)) {
    if (wordWidthEm > remainingEm) {
      const wordLineCount = Math.ceil(wordWidthEm / lineWidthEm);
      lineCount += wordLineCount;
      remainingEm = wordLineCount * lineWidthEm;
    }
    remainingEm -= wordWidthEm + SPACE_WIDTH_EM;
  }
  return lineCount;
}
