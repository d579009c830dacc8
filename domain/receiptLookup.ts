import type {Receipt} from './receipt';
import {normalizeDigits} from './text';

// 642, #642, No. 642, NMM-642, nmm 642 or NMM642. A prefix that ends in a digit needs its separator.
const RECEIPT_NUMBER_PATTERN = /^(?:#|no\.)?\s?(?:([a-z\d]{1,6})[\s/\u2010-\u2015-]+|([a-z\d]{0,5}[a-z]))?(\d{1,7})$/i;
// A UTR or a cheque number, with the label that the CSV export gives it.
const REFERENCE_PATTERN = /^(?:utr|cheque)?:?(\d{12}|\d{6})$/i;

export type ReceiptLookup = {field: 'seq'; value: number; prefix?: string} | {field: 'reference'; value: string};

/** Returns each number that `searchText` can stand for: six digits are a receipt number or a cheque number. */
export function parseReceiptLookups(searchText: string): ReceiptLookup[] {
  const text = normalizeDigits(searchText);
  const lookups: ReceiptLookup[] = [];
  const [, separatedPrefix, joinedPrefix, seqDigits] = RECEIPT_NUMBER_PATTERN.exec(text) ?? [];
  if (seqDigits) {
    lookups.push({field: 'seq', value: Number(seqDigits), prefix: (separatedPrefix ?? joinedPrefix)?.toUpperCase()});
  }
  const reference = REFERENCE_PATTERN.exec(text.replace(/[\s-]/g, ''))?.[1];
  if (reference) {
    lookups.push({field: 'reference', value: reference});
  }
  return lookups;
}

export function matchesLookup(receipt: Receipt, lookup: ReceiptLookup): boolean {
  return lookup.field === 'seq' && lookup.prefix
    ? receipt.number.toUpperCase() === `${lookup.prefix}-${lookup.value}`
    : receipt[lookup.field] === lookup.value;
}
