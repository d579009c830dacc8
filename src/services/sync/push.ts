import pLimit from 'p-limit';
import type {Donor} from '../../../domain/donor';
import type {PendingItem} from '../../../domain/pendingItem';
import {RejectedError} from '../api/apiError';
import {type Change, getDocumentId} from './change';
import type {OutboxEntry} from './outbox';
import {selectNextEntry} from './sendOrder';
import type {SyncContext} from './syncContext';

type EntryPredicate = (entry: OutboxEntry) => boolean;

interface ChangeResponse {
  donor?: Donor;
  pendingItem?: PendingItem | null;
}

function hasUnsavedDetails(change: Change, donor: Donor): boolean {
  return (
    change.type === 'saveDonor' &&
    (['address', 'notes'] as const).some(field => change[field] !== null && change[field] !== donor[field])
  );
}

/**
 * Returns a function that sends the requested entries one at a time. It throws on the first failure whose outcome
 * is unknown and leaves that entry queued. A rejection is recorded on its entry and is not thrown.
 */
export function createPush(context: SyncContext): (isRequested: EntryPredicate) => Promise<void> {
  const {orgId, api, cache, outbox, runExclusively} = context;
  const limitRequests = pLimit(1);

  /** A save carries every field, so a later entry for the same document replaces one that did not take effect. */
  function isSuperseded({id, change}: OutboxEntry): boolean {
    return outbox.getEntries().some(other => other.id > id && getDocumentId(other.change) === getDocumentId(change));
  }

  async function acknowledgeEntry(entry: OutboxEntry, {donor, pendingItem}: ChangeResponse): Promise<void> {
    const documentId = getDocumentId(entry.change);
    if (donor) {
      cache.putDonor(donor);
    } else if (pendingItem) {
      cache.pendingItems.putItem(pendingItem);
    } else {
      cache.pendingItems.removeItem(documentId);
    }
    // The entry is removed last, so that after a restart the change is in the cache or still in the outbox.
    await cache.persistChanges();

    // A later entry may correct the number that matched the other donor.
    const isMerged = donor && donor.id !== documentId && !isSuperseded(entry);
    if (isMerged) {
      await cache.recordMergedDonor(documentId, donor.id);
    }
    if (isMerged && hasUnsavedDetails(entry.change, donor)) {
      await outbox.setRejectionReason(entry, 'DONOR_MERGED');
    } else {
      await outbox.removeEntry(entry.id);
    }
  }

  async function sendEntry({id: changeId, change}: OutboxEntry): Promise<ChangeResponse> {
    switch (change.type) {
      case 'saveDonor': {
        // A merged donor is still queued only if the last write of its acknowledgement failed.
        const serverId = cache.resolveDonorId(change.donorId);
        return serverId === change.donorId
          ? api.callFunction('saveDonor', {...change, orgId, changeId})
          : {donor: cache.donors.items.get(serverId)};
      }
      case 'savePendingItem':
        return api.callFunction('savePendingItem', {
          ...change,
          orgId,
          changeId,
          donorId: cache.resolveDonorId(change.donorId),
        });
      case 'deleteDonor':
      case 'dropPendingItem':
        return api.callFunction(change.type, {...change, orgId});
    }
  }

  async function pushNextEntry(isRequested: EntryPredicate): Promise<void> {
    const entry = await runExclusively(() => selectNextEntry(outbox.getEntries(), cache, isRequested));
    if (!entry) {
      return;
    }
    try {
      const response = await sendEntry(entry);
      await runExclusively(() => acknowledgeEntry(entry, response));
    } catch (error) {
      if (!(error instanceof RejectedError)) {
        throw error;
      }
      await runExclusively(() =>
        isSuperseded(entry) ? outbox.removeEntry(entry.id) : outbox.setRejectionReason(entry, error.reason),
      );
    }
  }

  // The limit is taken per entry, so the entries that a receipt needs do not wait for the whole queue.
  return async isRequested => {
    while (await runExclusively(() => selectNextEntry(outbox.getEntries(), cache, isRequested))) {
      await limitRequests(pushNextEntry, isRequested);
    }
  };
}
