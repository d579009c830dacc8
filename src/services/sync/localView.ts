import type {Cache} from './cache';
import {getDocumentId} from './change';
import type {Outbox, OutboxEntry} from './outbox';
import {type Author, type LocalDonor, type LocalPendingItem, overlayDonor, overlayPendingItem} from './overlay';
import {createSortedList, type ItemChange} from './sortedList';

// Sorts after every date key.
const NO_DUE_DATE_KEY = '9999-99-99';

export interface DonorLookups {
  /** Follows a merged id. Returns undefined for a deleted or unknown donor. */
  findDonor(donorId: string): LocalDonor | undefined;
  findDonorByMobile(mobile: string | null): LocalDonor | undefined;
}

/** The cache with the outbox applied. */
export interface LocalView extends DonorLookups {
  getDonors(): LocalDonor[];
  getPendingItems(): LocalPendingItem[];
  /** Recomputes only the documents that changed in the cache, or have or had an outbox entry. */
  applyChanges(): void;
  /** Returns the donors that were added or changed since the previous call. */
  takeChangedDonors(): LocalDonor[];
}

function getDonorSortKey({name, id}: LocalDonor): string {
  return `${name.toLowerCase()}\n${id}`;
}

/** Orders by due date, with undated items last, and then newest first. */
function getPendingItemSortKey({dueDate, createdAt, id}: LocalPendingItem): string {
  return `${dueDate ?? NO_DUE_DATE_KEY} ${Number.MAX_SAFE_INTEGER - createdAt} ${id}`;
}

function groupByDocumentId(entries: OutboxEntry[]): Map<string, OutboxEntry[]> {
  const entriesById = new Map<string, OutboxEntry[]>();
  for (const entry of entries) {
    const id = getDocumentId(entry.change);
    entriesById.set(id, [...(entriesById.get(id) ?? []), entry]);
  }
  return entriesById;
}

export function createLocalView(cache: Cache, outbox: Outbox, author: Author): LocalView {
  const donors = createSortedList(getDonorSortKey);
  const pendingItems = createSortedList(getPendingItemSortKey);
  // A queued donor and a downloaded one can have the same number until the server merges them.
  const donorsByMobile = new Map<string | null, LocalDonor[]>();
  const changedDonors: LocalDonor[] = [];
  let previousQueuedIds: string[] = [];

  function listDonorsByMobile(mobile: string | null): LocalDonor[] {
    return donorsByMobile.get(mobile) ?? [];
  }

  function recordDonorChange({previous, current}: ItemChange<LocalDonor>): void {
    if (previous?.mobile) {
      const otherDonors = listDonorsByMobile(previous.mobile).filter(donor => donor !== previous);
      donorsByMobile.set(previous.mobile, otherDonors);
    }
    if (current?.mobile) {
      donorsByMobile.set(current.mobile, [...listDonorsByMobile(current.mobile), current]);
    }
    if (current) {
      changedDonors.push(current);
    }
  }

  function applyChanges(): void {
    const entriesById = groupByDocumentId(outbox.getEntries());
    const queuedIds = new Set([...previousQueuedIds, ...entriesById.keys()]);
    previousQueuedIds = [...entriesById.keys()];

    const donorIds = [...cache.donors.takeChangedIds(), ...queuedIds];
    donors.updateItems(donorIds, id => overlayDonor(cache, author, id, entriesById.get(id))).forEach(recordDonorChange);
    const itemIds = [...cache.pendingItems.takeChangedIds(), ...queuedIds];
    pendingItems.updateItems(itemIds, id => overlayPendingItem(cache, author, id, entriesById.get(id)));
  }

  return {
    findDonor: donorId => donors.itemsById.get(cache.resolveDonorId(donorId)),
    findDonorByMobile: mobile => listDonorsByMobile(mobile)[0],
    getDonors: donors.getItems,
    getPendingItems: pendingItems.getItems,
    applyChanges,
    takeChangedDonors: () => changedDonors.splice(0),
  };
}
