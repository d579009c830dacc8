import type {PendingItem} from '../../../domain/pendingItem';
import {DONOR_PAGE_SIZE} from '../api/donors';
import type {SyncContext} from './syncContext';

export async function downloadChangedDonors({api, cache, runExclusively}: SyncContext): Promise<void> {
  let hasNextPage = true;
  while (hasNextPage) {
    const {donorCursor, hasDownloadedDonors} = await runExclusively(cache.getProgress);
    const rows = await api.fetchDonorPage(donorCursor);
    hasNextPage = rows.length === DONOR_PAGE_SIZE;
    await runExclusively(() => {
      rows.forEach(({donor}) => cache.putDonor(donor));
      cache.updateProgress({
        donorCursor: rows.at(-1)?.cursor ?? donorCursor,
        hasDownloadedDonors: hasDownloadedDonors || !hasNextPage,
      });
      return cache.persist();
    });
  }
}

export function storeOpenItems({cache, runExclusively}: SyncContext, openItems: PendingItem[]): Promise<void> {
  return runExclusively(() => {
    cache.replacePendingItems(openItems);
    return cache.persist();
  });
}
