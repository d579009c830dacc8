// An Indic syllable is any consonants joined by a virama, one more letter, and its combining signs.
const INDIC_SYLLABLE_PATTERN =
  /^(?:.[\u093C\u0ABC]?[\u094D\u0ACD]\u200D?)*.[\u0900-\u0903\u093A-\u094C\u0A81-\u0A83\u0ABC-\u0ACC]*/;
const WORD_PATTERN = /[A-Za-z0-9\u00C0-\u024F\u0904-\u0939\u0950\u0A85-\u0AB9]\S*/g;

/** Returns the first and last initials of a Latin name, or the whole first syllable of an Indic name. */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = name.match(WORD_PATTERN) ?? [];
  if (firstWord === undefined) {
    return [...name][0] ?? '';
  }
  if (firstWord >= '\u0900') {
    return INDIC_SYLLABLE_PATTERN.exec(firstWord)?.[0] ?? '';
  }
  const lastWord = otherWords.filter(word => word < '\u0900').at(-1) ?? '';
  return (firstWord.charAt(0) + lastWord.charAt(0)).toUpperCase();
}
