import {type Receipt, receiptSchema} from '../../../domain/receipt';
import type {ReceiptCriteria} from '../../../domain/receiptFilter';
import type {FirebaseClients} from '../../platform/firebase';
import {type LiveSource, watchDocuments} from './liveSource';
import type {QueryDescriptor} from './queryDescriptor';
import {buildEqualityFilters} from './receipts';

export const RECENT_RECEIPT_COUNT = 200;

export function describeRecentReceipts(orgId: string, criteria: ReceiptCriteria, minSeq: number): QueryDescriptor {
  return {
    orgId,
    collection: 'receipts',
    filters: buildEqualityFilters(criteria),
    orderBy: [{field: 'seq', direction: 'desc'}],
    endBefore: [minSeq - 1],
    limit: RECENT_RECEIPT_COUNT,
  };
}

export function watchRecentReceipts(
  firebase: FirebaseClients,
  orgId: string,
  criteria: ReceiptCriteria,
  minSeq: number,
): LiveSource<Receipt[]> {
  return watchDocuments(firebase, describeRecentReceipts(orgId, criteria, minSeq), receiptSchema);
}
