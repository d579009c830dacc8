import {type Donor, NEW_DONOR_DEFAULTS} from '../../../domain/donor';
import type {Member} from '../../../domain/member';
import type {PendingItem} from '../../../domain/pendingItem';
import {isDonorChange} from './change';
import type {OutboxEntry} from './outbox';

export type SyncStatus = 'queued' | 'rejected';

// `syncStatus` is absent without an unsent change, so a cached document is used as it is, with no copy.
export type LocalDonor = Donor & {syncStatus?: SyncStatus};
export type LocalPendingItem = PendingItem & {syncStatus?: SyncStatus};

export type Author = Pick<Member, 'orgId' | 'uid' | 'name'>;

/** A rejected change is not applied: the row keeps the server's values and is only marked. */
function markRejected<Item extends {syncStatus?: SyncStatus}>(items: Map<string, Item>, id: string): void {
  const item = items.get(id);
  if (item) {
    items.set(id, {...item, syncStatus: 'rejected'});
  }
}

/** Returns the cached donors with `entries` applied. It includes tombstones. */
export function overlayDonors(
  cachedDonors: ReadonlyMap<string, Donor>,
  entries: OutboxEntry[],
  {orgId, uid}: Author,
  resolveDonorId: (donorId: string) => string,
): Map<string, LocalDonor> {
  const donors = new Map<string, LocalDonor>(cachedDonors);
  for (const {change, queuedAt, rejectionReason} of entries) {
    if (!isDonorChange(change) || resolveDonorId(change.donorId) !== change.donorId) {
      continue;
    }
    if (rejectionReason) {
      markRejected(donors, change.donorId);
    } else if (change.type === 'deleteDonor') {
      donors.delete(change.donorId);
    } else {
      const {type, donorId: id, ...fields} = change;
      const defaults = {...NEW_DONOR_DEFAULTS, id, orgId, createdBy: uid, createdAt: queuedAt, updatedAt: queuedAt};
      donors.set(id, {...defaults, ...donors.get(id), ...fields, syncStatus: 'queued'});
    }
  }
  return donors;
}

/** Returns the cached open items with `entries` applied. */
export function overlayPendingItems(
  cachedItems: ReadonlyMap<string, PendingItem>,
  entries: OutboxEntry[],
  {orgId, uid, name}: Author,
  resolveDonorId: (donorId: string) => string,
): LocalPendingItem[] {
  const items = new Map<string, LocalPendingItem>(cachedItems);
  for (const {change, queuedAt, rejectionReason} of entries) {
    if (isDonorChange(change)) {
      continue;
    }
    if (rejectionReason) {
      markRejected(items, change.pendingItemId);
    } else if (change.type === 'dropPendingItem') {
      items.delete(change.pendingItemId);
    } else {
      const {pendingItemId: id, amountPaise, purpose, dueDate = null} = change;
      const defaults = {id, orgId, collectorUid: uid, collectorName: name, receiptId: null, createdAt: queuedAt};
      const fields = {donorId: resolveDonorId(change.donorId), amountPaise, purpose, dueDate};
      items.set(id, {...defaults, ...items.get(id), ...fields, status: 'open', syncStatus: 'queued'});
    }
  }
  return [...items.values()];
}
