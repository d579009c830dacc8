import type {Receipt} from '../../../domain/receipt';
import {matchesCriteria, type ReceiptCriteria} from '../../../domain/receiptFilter';
import type {ReceiptPage} from '../api/receipts';
import {compareNewestFirst, mergeReceipts} from './mergeReceipts';

/**
 * Returns the downloaded pages with later issues and cancellations applied. A cached receipt that is older than the
 * last page is left to its own page, so that the list has no gap.
 */
export function listReceipts(pages: ReceiptPage[], cachedReceipts: Receipt[], criteria: ReceiptCriteria): Receipt[] {
  const nextCursor = pages.at(-1)?.nextCursor;
  const updates = cachedReceipts.filter(receipt => !nextCursor || compareNewestFirst(receipt, nextCursor) <= 0);
  const downloadedReceipts = pages.flatMap(page => page.receipts);
  return mergeReceipts(downloadedReceipts, updates).filter(receipt => matchesCriteria(receipt, criteria));
}
