import type {Donor} from '../../../domain/donor';
import type {KeyValueStorage} from '../../platform/storage';
import type {Draft} from '../drafts/draft';
import {readDrafts} from '../drafts/draftStore';
import {createCache} from '../sync/cache';
import {readUnsentChanges, type UnsentChange} from '../sync/outbox';

type DonorContact = Pick<Donor, 'name' | 'mobile'>;

/**
 * Something that exists only on this phone. `donor` is undefined if the phone does not have that donor, and `draft`
 * is null if it is unreadable.
 */
export type UnsentItem = {donor: DonorContact | undefined} & ({draft: Draft | null} | {unsentChange: UnsentChange});

/** Reads a workspace's drafts and unsent changes. It needs no access to the organization. */
export async function readUnsentWork(storage: KeyValueStorage): Promise<UnsentItem[]> {
  const unreadableItems: UnsentItem[] = [];
  const drafts = await readDrafts(storage, () => void unreadableItems.push({draft: null, donor: undefined}));
  const unsentChanges = await readUnsentChanges(storage);
  if (drafts.length === 0 && unsentChanges.length === 0) {
    return unreadableItems;
  }
  const cache = createCache(storage);
  await cache.loadFromStorage();
  const unsentDonors = new Map<string, DonorContact>(
    unsentChanges.flatMap(({change}) => (change?.type === 'saveDonor' ? [[change.donorId, change]] : [])),
  );

  function findDonor(donorId: string | null): DonorContact | undefined {
    return donorId === null
      ? undefined
      : (unsentDonors.get(donorId) ?? cache.donors.items.get(cache.resolveDonorId(donorId)));
  }

  return [
    ...unreadableItems,
    ...drafts.map(draft => ({draft, donor: findDonor(draft.values.donorId)})),
    ...unsentChanges.map(unsentChange => {
      const {change} = unsentChange;
      return {unsentChange, donor: findDonor(change && 'donorId' in change ? change.donorId : null)};
    }),
  ];
}
