import type {Cache} from './cache';
import {getDocumentId, isDonorChange} from './change';
import type {OutboxEntry} from './outbox';

/** Returns an entry that the server must accept before `entry`. */
function findDependency(entry: OutboxEntry, entries: OutboxEntry[], cache: Cache): OutboxEntry | undefined {
  const {change} = entry;
  const cachedDonors = cache.donors.items;
  const earlierEntries = entries.slice(0, entries.indexOf(entry));
  const earlierWrite = earlierEntries.find(
    other => other.rejectionReason === null && getDocumentId(other.change) === getDocumentId(change),
  );
  if (earlierWrite) {
    return earlierWrite;
  }
  if (change.type === 'savePendingItem' && !cachedDonors.has(cache.resolveDonorId(change.donorId))) {
    return entries.find(other => other.change.type === 'saveDonor' && other.change.donorId === change.donorId);
  }
  if (change.type === 'saveDonor' && change.mobile !== null) {
    // Another donor must release the number first, or the server would merge the two.
    return earlierEntries.find(
      ({change: other, rejectionReason}) =>
        isDonorChange(other) &&
        other.donorId !== change.donorId &&
        (cachedDonors.get(other.donorId)?.mobile === change.mobile ||
          (other.type === 'saveDonor' && other.mobile === change.mobile && rejectionReason === null)),
    );
  }
  return undefined;
}

function findRootDependency(entry: OutboxEntry, entries: OutboxEntry[], cache: Cache): OutboxEntry {
  const dependency = findDependency(entry, entries, cache);
  return dependency ? findRootDependency(dependency, entries, cache) : entry;
}

/**
 * Returns the oldest entry that satisfies `isRequested`, or the entry that it waits for.
 * It skips rejected entries and those that depend on one.
 */
export function selectNextEntry(
  entries: OutboxEntry[],
  cache: Cache,
  isRequested: (entry: OutboxEntry) => boolean,
): OutboxEntry | undefined {
  for (const entry of entries.filter(isRequested)) {
    const nextEntry = findRootDependency(entry, entries, cache);
    if (nextEntry.rejectionReason === null) {
      return nextEntry;
    }
  }
  return undefined;
}
