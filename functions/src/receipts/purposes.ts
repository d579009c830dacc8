import {createHash} from 'node:crypto';
import type {Organization} from '../../../domain/organization';
import type {Receipt} from '../../../domain/receipt';
import {getSummaryId, MAX_ITEMIZED_PURPOSE_COUNT} from '../../../domain/summary';
import type {TransactionContext} from './transactionQueues';

export function hashPurpose(purpose: string): string {
  return createHash('sha256').update(purpose).digest('hex').slice(0, 16);
}

/**
 * Returns whether `purpose` gets its own subtotal in the summaries. Without a limit, typed purposes would take an
 * event's summary past Firestore's 1 MiB. Only a typed purpose costs a read.
 */
export async function canItemizePurpose(
  {transaction, getCollection}: TransactionContext,
  organization: Organization,
  {eventId, purpose}: Pick<Receipt, 'eventId' | 'purpose'>,
): Promise<boolean> {
  if (organization.purposes.includes(purpose)) {
    return true;
  }
  const summaryId = getSummaryId({period: 'event', periodKey: eventId, collectorUid: null});
  const summary = await transaction.get(getCollection('summaries').doc(summaryId));
  const keys = Object.keys(summary.get('byPurpose') ?? {});
  return keys.length < MAX_ITEMIZED_PURPOSE_COUNT || keys.includes(hashPurpose(purpose));
}
