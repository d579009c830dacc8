import {type Donor, NEW_DONOR_DEFAULTS} from '../../../domain/donor';
import type {Member} from '../../../domain/member';
import type {PendingItem} from '../../../domain/pendingItem';
import type {Cache} from './cache';
import type {OutboxEntry} from './outbox';

/** A rejected change is not applied: the document keeps the server's values and is only marked. */
export type SyncStatus = 'queued' | 'rejected';

// `syncStatus` is absent without an unsent change, so a cached document is used as it is, with no copy.
export type LocalDonor = Donor & {syncStatus?: SyncStatus};
export type LocalPendingItem = PendingItem & {syncStatus?: SyncStatus};

export type Author = Pick<Member, 'orgId' | 'uid' | 'name'>;

/** Applies `entries`, which write the document `id`, to the cached donor. Returns undefined for a deleted donor. */
export function overlayDonor(
  cache: Cache,
  {orgId, uid}: Author,
  id: string,
  entries: OutboxEntry[] = [],
): LocalDonor | undefined {
  const isMerged = cache.resolveDonorId(id) !== id;
  let donor: LocalDonor | undefined = cache.donors.items.get(id);
  for (const {change, queuedAt, rejectionReason} of isMerged ? [] : entries) {
    if (rejectionReason) {
      donor &&= {...donor, syncStatus: 'rejected'};
    } else if (change.type === 'deleteDonor') {
      donor = undefined;
    } else if (change.type === 'saveDonor') {
      const {type, donorId, ...fields} = change;
      const defaults = {...NEW_DONOR_DEFAULTS, id, orgId, createdBy: uid, createdAt: queuedAt, updatedAt: queuedAt};
      donor = {...defaults, ...donor, ...fields, syncStatus: 'queued'};
    }
  }
  return donor?.isDeleted ? undefined : donor;
}

/** Applies `entries`, which write the document `id`, to the cached item. Returns undefined unless it is open. */
export function overlayPendingItem(
  cache: Cache,
  {orgId, uid, name}: Author,
  id: string,
  entries: OutboxEntry[] = [],
): LocalPendingItem | undefined {
  let item: LocalPendingItem | undefined = cache.pendingItems.items.get(id);
  for (const {change, queuedAt, rejectionReason} of entries) {
    if (rejectionReason) {
      item &&= {...item, syncStatus: 'rejected'};
    } else if (change.type === 'dropPendingItem') {
      item = undefined;
    } else if (change.type === 'savePendingItem') {
      const {amountPaise, purpose, dueDate = null} = change;
      const defaults = {id, orgId, collectorUid: uid, collectorName: name, receiptId: null, createdAt: queuedAt};
      const fields = {donorId: cache.resolveDonorId(change.donorId), amountPaise, purpose, dueDate};
      item = {...defaults, ...item, ...fields, status: 'open', syncStatus: 'queued'};
    }
  }
  return item;
}
