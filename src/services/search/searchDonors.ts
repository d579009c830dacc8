import type {Donor} from '../../../domain/donor';
import {parseMobilePrefix} from '../../../domain/mobileNumber';
import {detectScript, type Script} from '../../../domain/script';
import {normalizeDigits} from '../../../domain/text';
import {getPhoneticKey} from './phoneticKey';

type SearchableDonor = Pick<Donor, 'name' | 'mobile'>;

/** Each word follows a space, so a substring search for ` text` matches the start of any word. */
interface SearchEntry {
  words: string;
  phoneticKeys: string;
  wordInitials: number;
  keyInitials: number;
  script: Script | 'mixed';
}

const WORD_SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~‘-”।॥]+/;
const INDEXING_BATCH_SIZE = 100;

const entriesByDonor = new WeakMap<SearchableDonor, SearchEntry>();

function splitWords(text: string): string[] {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(/\u200C|\u200D/g, '')
    .split(WORD_SEPARATOR_PATTERN)
    .filter(word => word !== '');
}

function detectCommonScript(words: string[]): SearchEntry['script'] {
  const [firstScript = 'latin', ...otherScripts] = words.map(detectScript);
  return otherScripts.every(script => script === firstScript) ? firstScript : 'mixed';
}

/** Sets one of 30 bits for the first character of each word. Several characters share a bit. */
function getInitialsMask(words: string[]): number {
  return words.reduce((mask, word) => mask | (1 << (word.charCodeAt(0) % 30)), 0);
}

function indexDonor(donor: SearchableDonor, keysByWord: Map<string, string>): SearchEntry {
  const words = splitWords(donor.name);
  const phoneticKeys = words.map(word => {
    const key = keysByWord.get(word) ?? getPhoneticKey(word);
    keysByWord.set(word, key);
    return key;
  });
  // Unlike concatenation, join gives a contiguous string, which is faster to scan.
  const entry = {
    words: ['', ...words].join(' '),
    phoneticKeys: ['', ...phoneticKeys].join(' '),
    wordInitials: getInitialsMask(words),
    keyInitials: getInitialsMask(phoneticKeys),
    script: detectCommonScript(words),
  };
  entriesByDonor.set(donor, entry);
  return entry;
}

/** Indexes `donors` ahead of the first keystroke, in short batches between which the JavaScript thread is free. */
export async function indexDonors(donors: readonly SearchableDonor[]): Promise<void> {
  const keysByWord = new Map<string, string>();
  for (let startIndex = 0; startIndex < donors.length; startIndex += INDEXING_BATCH_SIZE) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    donors.slice(startIndex, startIndex + INDEXING_BATCH_SIZE).forEach(donor => indexDonor(donor, keysByWord));
  }
}

function includesAll(text: string, patterns: string[]): boolean {
  return patterns.every(pattern => text.includes(pattern));
}

/**
 * Matches the first digits of a mobile number, or the start of any word of a name. Donors whose name
 * matches in another script follow those that match as typed; each group keeps the order of `donors`.
 */
export function searchDonors<Item extends SearchableDonor>(
  donors: readonly Item[],
  searchText: string,
): readonly Item[] {
  const words = splitWords(searchText);
  if (words.length === 0) {
    return donors;
  }
  const mobilePrefix = parseMobilePrefix(searchText);
  const keys = words.map(getPhoneticKey);
  const [firstWord = '', ...otherWords] = words.map(word => ` ${word}`);
  const [firstKey = '', ...otherKeys] = keys.map(key => ` ${key}`);
  const canMatchPhonetically = !keys.includes('');
  const wordInitial = getInitialsMask(words.slice(0, 1));
  const keyInitial = canMatchPhonetically ? getInitialsMask(keys.slice(0, 1)) : 0;
  const script = detectScript(searchText);

  const keysByWord = new Map<string, string>();
  const exactMatches: Item[] = [];
  const phoneticMatches: Item[] = [];
  const hasOneWord = otherWords.length === 0;
  // Calls are slow in an interpreter, so this is an indexed loop, and a bit test rejects most donors.
  for (let index = 0; index < donors.length; index += 1) {
    const donor = donors[index] as Item;
    const entry = entriesByDonor.get(donor) ?? indexDonor(donor, keysByWord);
    if (
      (mobilePrefix !== null && donor.mobile?.startsWith(mobilePrefix)) ||
      (entry.wordInitials & wordInitial &&
        entry.words.includes(firstWord) &&
        (hasOneWord || includesAll(entry.words, otherWords)))
    ) {
      exactMatches.push(donor);
    } else if (
      entry.keyInitials & keyInitial &&
      entry.script !== script &&
      entry.phoneticKeys.includes(firstKey) &&
      (hasOneWord || includesAll(entry.phoneticKeys, otherKeys))
    ) {
      phoneticMatches.push(donor);
    }
  }
  return exactMatches.concat(phoneticMatches);
}
