import type {LocalDonor, LocalPendingItem} from './overlay';

type DonorMap = ReadonlyMap<string, LocalDonor>;

// Sorts after every date key.
const NO_DUE_DATE_KEY = '9999-99-99';

// Hermes runs localeCompare through the operating system, which is too slow for thousands of names.
function compareCodeUnits(first: string, second: string): number {
  return first === second ? 0 : first < second ? -1 : 1;
}

function getSortKey({name, id}: LocalDonor): string {
  return `${name.toLowerCase()}\n${id}`;
}

function findInsertionIndex(sortedDonors: LocalDonor[], sortKey: string): number {
  let low = 0;
  let high = sortedDonors.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const donor = sortedDonors[middle];
    if (donor && getSortKey(donor) < sortKey) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Returns the donors of `currentById` by name, without tombstones. `sortedDonors` is that result for `previousById`;
 * only the donors that differ from it are sorted and merged in.
 */
export function updateSortedDonors(
  sortedDonors: LocalDonor[],
  previousById: DonorMap,
  currentById: DonorMap,
): LocalDonor[] {
  const unchangedDonors = sortedDonors.filter(donor => currentById.get(donor.id) === donor);
  const insertions = [...currentById.values()]
    .filter(donor => previousById.get(donor.id) !== donor && !donor.isDeleted)
    .map(donor => ({donor, sortKey: getSortKey(donor)}))
    .sort((first, second) => compareCodeUnits(first.sortKey, second.sortKey));

  const segments: (LocalDonor | LocalDonor[])[] = [];
  let startIndex = 0;
  for (const {donor, sortKey} of insertions) {
    const endIndex = findInsertionIndex(unchangedDonors, sortKey);
    segments.push(unchangedDonors.slice(startIndex, endIndex), donor);
    startIndex = endIndex;
  }
  return [...segments, unchangedDonors.slice(startIndex)].flat();
}

/** Orders by due date, with undated items last, and then newest first. */
export function comparePendingItems(first: LocalPendingItem, second: LocalPendingItem): number {
  return (
    compareCodeUnits(first.dueDate ?? NO_DUE_DATE_KEY, second.dueDate ?? NO_DUE_DATE_KEY) ||
    second.createdAt - first.createdAt ||
    compareCodeUnits(first.id, second.id)
  );
}
