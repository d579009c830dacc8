import type {Receipt} from '../../../domain/receipt';
import {matchesCriteria, type ReceiptCriteria} from '../../../domain/receiptFilter';
import type {ReceiptPage} from '../api/receipts';
import {compareNewestFirst, mergeReceipts} from './mergeReceipts';

/** Returns every downloaded or cached receipt that matches `criteria`, newest first. */
export function listKnownReceipts(
  pages: ReceiptPage[],
  cachedReceipts: Receipt[],
  criteria: ReceiptCriteria,
): Receipt[] {
  const downloadedReceipts = pages.flatMap(page => page.receipts);
  return mergeReceipts(downloadedReceipts, cachedReceipts).filter(receipt => matchesCriteria(receipt, criteria));
}

/** Leaves a cached receipt that is older than the last page to its own page, so that the list has no gap. */
export function listPagedReceipts(
  pages: ReceiptPage[],
  cachedReceipts: Receipt[],
  criteria: ReceiptCriteria,
): Receipt[] {
  const nextCursor = pages.at(-1)?.nextCursor;
  const updates = cachedReceipts.filter(receipt => !nextCursor || compareNewestFirst(receipt, nextCursor) <= 0);
  return listKnownReceipts(pages, updates, criteria);
}
