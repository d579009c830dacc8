import Sanscript from '@indic-transliteration/sanscript';
import {detectScript} from '../../../domain/script';

type Replacement = [pattern: RegExp, replacement: string];

/** Brings Sanscript's ISO 15919 output to the spelling that people use for names. */
const ISO_REPLACEMENTS: Replacement[] = [
  [/ch?/g, 'ch'],
  [/r̥/g, 'ri'],
  [/ṁ|m̐/g, 'n'],
  [/jñ/g, 'gy'],
];

/** Removes, in order, the differences between the usual Latin spellings of one name. */
const SPELLING_REPLACEMENTS: Replacement[] = [
  [/[^a-z]/g, ''],
  [/dny/g, 'gy'],
  [/ngh/g, 'n'],
  [/c(?!c?h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/f/g, 'p'],
  [/n(?=[pb])/g, 'm'],
  [/([^aeiou])h+/g, '$1'],
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/ahe/g, 'eh'],
  [/er(?=[^aeiou])/g, 'ar'],
  [/w/g, 'v'],
  [/(?!^)y/g, 'i'],
];

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

function transliterateWord(word: string): string {
  const script = detectScript(word);
  if (script === 'latin') {
    return word;
  }
  // Sanscript passes a nukta and the Gujarati candra vowels through unchanged.
  const plainWord = word
    .replace(/[डढ]\u093C/g, 'र')
    .replace(/\u093C|\u0ABC/g, '')
    .replace(/\u0AC9/g, '\u0ACB')
    .replace(/\u0AC5/g, '\u0AC7');
  return applyReplacements(Sanscript.t(plainWord, script, 'iso'), ISO_REPLACEMENTS);
}

/** Returns the same key for a lowercase word in Latin, Devanagari and Gujarati: `patil` and `पाटील` give `patil`. */
export function getPhoneticKey(word: string): string {
  const spelling = applyReplacements(transliterateWord(word).normalize('NFD'), SPELLING_REPLACEMENTS);
  // After the first syllable, the inherent vowel is written in one spelling and silent in another.
  const firstSyllableEnd = spelling.search(/[aeiou]/) + 1;
  const key = spelling.slice(0, firstSyllableEnd) + spelling.slice(firstSyllableEnd).replaceAll('a', '');
  return key
    .replace(/[ae]i/g, 'e')
    .replace(/[ao]u/g, 'o')
    .replace(/(.)\1+/g, '$1');
}
