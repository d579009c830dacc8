import type {PendingItem} from '../../../domain/pendingItem';
import {DONOR_PAGE_SIZE, type DonorCursor} from '../api/donors';
import type {SyncContext} from './syncContext';

// Firestore's server timestamp is the time at which it processed a request, which can precede the commit.
// A write that waits for a lock can therefore appear behind the cursor, by at most this much.
const MAX_COMMIT_DELAY_SECONDS = 30;

function rewindCursor(cursor: DonorCursor): DonorCursor {
  return {...cursor, seconds: cursor.seconds - MAX_COMMIT_DELAY_SECONDS};
}

/** Stores every donor after `startCursor`. `onPage` can update the progress, which is stored with the page. */
async function downloadDonorPages(
  {api, cache, runExclusively}: SyncContext,
  startCursor: DonorCursor | null,
  onPage: (cursor: DonorCursor | null, isLastPage: boolean) => void,
): Promise<void> {
  let cursor = startCursor;
  let isLastPage = false;
  while (!isLastPage) {
    const rows = await api.fetchDonorPage(cursor);
    cursor = rows.at(-1)?.cursor ?? cursor;
    isLastPage = rows.length < DONOR_PAGE_SIZE;
    await runExclusively(() => {
      rows.forEach(({donor}) => cache.putDonor(donor));
      onPage(cursor, isLastPage);
      return cache.persistChanges();
    });
  }
}

export async function downloadChangedDonors(context: SyncContext): Promise<void> {
  const {cache, runExclusively} = context;
  const {donorCursor: startCursor} = await runExclusively(cache.getProgress);
  await downloadDonorPages(context, startCursor, (donorCursor, isLastPage) => {
    const {hasDownloadedDonors, recheckCursor} = cache.getProgress();
    cache.updateProgress({donorCursor, hasDownloadedDonors: hasDownloadedDonors || isLastPage});
    if (isLastPage && donorCursor && donorCursor !== startCursor) {
      cache.updateProgress({recheckCursor: recheckCursor ?? rewindCursor(donorCursor), cursorMovedAt: Date.now()});
    }
  });
}

/** Downloads the newest changes again, to find any that committed late. It does nothing once they have settled. */
export async function recheckRecentDonors(context: SyncContext): Promise<void> {
  const {cache, runExclusively} = context;
  const {donorCursor, recheckCursor, cursorMovedAt} = await runExclusively(cache.getProgress);
  if (!donorCursor || !recheckCursor) {
    return;
  }
  const hasDelayPassed = Math.abs(Date.now() - cursorMovedAt) >= MAX_COMMIT_DELAY_SECONDS * 1000;
  await downloadDonorPages(context, recheckCursor, (_cursor, isLastPage) => {
    if (isLastPage) {
      const isSettled = hasDelayPassed && cache.getProgress().donorCursor === donorCursor;
      cache.updateProgress({recheckCursor: isSettled ? null : rewindCursor(donorCursor)});
    }
  });
}

export function storeOpenItems({cache, runExclusively}: SyncContext, openItems: PendingItem[]): Promise<void> {
  return runExclusively(() => {
    cache.replacePendingItems(openItems);
    return cache.persistChanges();
  });
}
