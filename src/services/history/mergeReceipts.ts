import type {Receipt} from '../../../domain/receipt';
import type {ReceiptCursor} from '../api/receipts';

/** Orders the copies of one receipt: it can be archived and then cancelled, and neither is undone. */
function getRevision({status, pdfPath}: Receipt): number {
  return (status === 'cancelled' ? 2 : 0) + (pdfPath === null ? 0 : 1);
}

/** Returns the latest copy of each receipt, newest receipt first, or `receipts` itself if `updates` adds nothing. */
export function mergeReceipts(receipts: Receipt[], updates: Receipt[]): Receipt[] {
  const receiptsById = new Map(receipts.map(receipt => [receipt.id, receipt]));
  let hasChanged = false;
  for (const update of updates) {
    const receipt = receiptsById.get(update.id);
    if (!receipt || getRevision(update) > getRevision(receipt)) {
      receiptsById.set(update.id, update);
      hasChanged = true;
    }
  }
  return hasChanged ? [...receiptsById.values()].sort(compareNewestFirst) : receipts;
}

export function compareNewestFirst(first: ReceiptCursor, second: ReceiptCursor): number {
  return second.issuedAt - first.issuedAt || second.seq - first.seq;
}
