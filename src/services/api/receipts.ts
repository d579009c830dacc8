import {addDays, type DateRange, getDayStartMs} from '../../../domain/istDate';
import {getDocumentPath} from '../../../domain/paths';
import {type Receipt, receiptSchema} from '../../../domain/receipt';
import {EQUALITY_FIELDS, type ReceiptCriteria} from '../../../domain/receiptFilter';
import type {FirebaseClients} from '../../platform/firebase';
import {fetchDocument, fetchDocuments} from './documents';
import type {QueryDescriptor, QueryFilter} from './queryDescriptor';

interface Paging {
  direction: 'asc' | 'desc';
  pageSize: number;
}

export const LIST_PAGING: Paging = {direction: 'desc', pageSize: 30};
export const EXPORT_PAGING: Paging = {direction: 'asc', pageSize: 250};

/** The last receipt of the previous page. `seq` orders receipts that were issued in the same millisecond. */
export type ReceiptCursor = Pick<Receipt, 'issuedAt' | 'seq'>;

export interface ReceiptPage {
  receipts: Receipt[];
  /** Null on the last page. */
  nextCursor: ReceiptCursor | null;
}

export function buildEqualityFilters(criteria: ReceiptCriteria): QueryFilter[] {
  const fields = EQUALITY_FIELDS.filter(field => criteria[field] !== undefined);
  return fields.map(field => ({field, operator: '==', value: criteria[field]}));
}

/** Returns the last millisecond before `range` and the first after it. `issuedAt` has no finer precision. */
export function getExclusiveBounds({startKey, endKey}: DateRange): [Date, Date] {
  return [new Date(getDayStartMs(startKey) - 1), new Date(getDayStartMs(addDays(endKey, 1)))];
}

/** The date range becomes cursors, because Firestore merges indexes only for equality filters and an order. */
export function describeReceiptPage(
  orgId: string,
  criteria: ReceiptCriteria,
  {direction, pageSize}: Paging,
  cursor: ReceiptCursor | null,
): QueryDescriptor {
  const bounds = criteria.range ? getExclusiveBounds(criteria.range).map(bound => [bound]) : [];
  const [startBound, endBound] = direction === 'asc' ? bounds : bounds.reverse();
  return {
    orgId,
    collection: 'receipts',
    filters: buildEqualityFilters(criteria),
    orderBy: [
      {field: 'issuedAt', direction},
      {field: 'seq', direction},
    ],
    startAfter: cursor ? [new Date(cursor.issuedAt), cursor.seq] : startBound,
    endBefore: endBound,
    // The extra receipt shows whether another page follows.
    limit: pageSize + 1,
  };
}

export async function fetchReceiptPage(
  firebase: FirebaseClients,
  orgId: string,
  criteria: ReceiptCriteria,
  paging: Paging,
  cursor: ReceiptCursor | null,
): Promise<ReceiptPage> {
  const documents = await fetchDocuments(firebase, describeReceiptPage(orgId, criteria, paging, cursor), receiptSchema);
  const receipts = documents.slice(0, paging.pageSize);
  const lastReceipt = receipts.at(-1);
  const hasNextPage = lastReceipt !== undefined && documents.length > receipts.length;
  return {receipts, nextCursor: hasNextPage ? {issuedAt: lastReceipt.issuedAt, seq: lastReceipt.seq} : null};
}

/** Yields the matching receipts oldest first. A page is downloaded only when the caller asks for it. */
export async function* iterateReceiptPages(
  firebase: FirebaseClients,
  orgId: string,
  criteria: ReceiptCriteria,
  startCursor: ReceiptCursor | null = null,
): AsyncGenerator<ReceiptPage> {
  let cursor = startCursor;
  do {
    const page = await fetchReceiptPage(firebase, orgId, criteria, EXPORT_PAGING, cursor);
    cursor = page.nextCursor;
    yield page;
  } while (cursor);
}

/** Returns null if the receipt does not exist. */
export function fetchReceipt(firebase: FirebaseClients, orgId: string, receiptId: string): Promise<Receipt | null> {
  return fetchDocument(firebase, getDocumentPath(orgId, 'receipts', receiptId), receiptSchema);
}
