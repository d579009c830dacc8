import type {Donor} from '../../../domain/donor';

export const DONOR_FILTERS = ['all', 'notYetThisEvent', 'archived'] as const;
export type DonorFilter = (typeof DONOR_FILTERS)[number];

/** A search in `all` includes archived donors, so that a known number is never reported as missing. */
export function matchesDonorFilter(
  {archived, lastReceipt}: Pick<Donor, 'archived' | 'lastReceipt'>,
  filter: DonorFilter,
  currentEventId: string,
  isSearching: boolean,
): boolean {
  switch (filter) {
    case 'all':
      return !archived || isSearching;
    case 'notYetThisEvent':
      return !archived && lastReceipt?.eventId !== currentEventId;
    case 'archived':
      return archived;
  }
}
