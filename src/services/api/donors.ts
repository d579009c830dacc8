import {Timestamp} from 'firebase/firestore';
import {z} from 'zod';
import type {CallableInput, CallableName, CallableResponse} from '../../../domain/callables';
import {type Donor, donorSchema} from '../../../domain/donor';
import {type PendingItem, pendingItemSchema} from '../../../domain/pendingItem';
import type {FirebaseClients} from '../../platform/firebase';
import {callFunction} from './callFunction';
import {fetchDocuments} from './documents';
import {type LiveSource, watchDocuments} from './liveSource';
import type {QueryDescriptor} from './queryDescriptor';

/** Small enough to arrive within the request timeout on a weak signal. */
export const DONOR_PAGE_SIZE = 250;

/** A position in `(updatedAt, id)` order. Milliseconds would not do: a truncated time repeats its documents. */
export const donorCursorSchema = z.object({seconds: z.int(), nanoseconds: z.int(), donorId: z.string()});
export type DonorCursor = z.infer<typeof donorCursorSchema>;

const donorRowSchema = donorSchema
  .extend({updatedAt: z.custom<Timestamp>(value => value instanceof Timestamp)})
  .transform(({updatedAt, ...fields}) => ({
    donor: {...fields, updatedAt: Math.floor(updatedAt.toMillis())},
    cursor: {seconds: updatedAt.seconds, nanoseconds: updatedAt.nanoseconds, donorId: fields.id},
  }));

/** The server's side of one organization's donors and pending items. */
export interface DonorApi {
  callFunction<Name extends CallableName>(name: Name, input: CallableInput<Name>): Promise<CallableResponse<Name>>;
  /** Returns up to DONOR_PAGE_SIZE donors and tombstones that changed after `cursor`, oldest change first. */
  fetchDonorPage(cursor: DonorCursor | null): Promise<{donor: Donor; cursor: DonorCursor}[]>;
  fetchOpenItems(): Promise<PendingItem[]>;
  /** Fires on every change of a donor, and downloads only that one. */
  latestDonorSource: LiveSource<unknown[]>;
  openItemsSource: LiveSource<PendingItem[]>;
}

// Every single-field index ends with the document name, so this order needs no composite index.
function describeDonorPage(orgId: string, cursor: DonorCursor | null): QueryDescriptor {
  return {
    orgId,
    collection: 'donors',
    filters: [],
    orderBy: [
      {field: 'updatedAt', direction: 'asc'},
      {field: '__name__', direction: 'asc'},
    ],
    startAfter: cursor ? [new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.donorId] : undefined,
    limit: DONOR_PAGE_SIZE,
  };
}

export function createDonorApi(firebase: FirebaseClients, orgId: string): DonorApi {
  const latestDonorQuery: QueryDescriptor = {
    orgId,
    collection: 'donors',
    filters: [],
    orderBy: [{field: 'updatedAt', direction: 'desc'}],
    limit: 1,
  };
  const openItemsQuery: QueryDescriptor = {
    orgId,
    collection: 'pendingItems',
    filters: [{field: 'status', operator: '==', value: 'open'}],
  };
  return {
    callFunction: (name, input) => callFunction(firebase, name, input),
    fetchDonorPage: cursor => fetchDocuments(firebase, describeDonorPage(orgId, cursor), donorRowSchema),
    fetchOpenItems: () => fetchDocuments(firebase, openItemsQuery, pendingItemSchema),
    latestDonorSource: watchDocuments(firebase, latestDonorQuery, z.unknown()),
    openItemsSource: watchDocuments(firebase, openItemsQuery, pendingItemSchema),
  };
}
