import type {Donor} from '../../../domain/donor';
import {normalizeDigits} from '../../../domain/text';

/** Returns the donors that match `searchText`, best first and otherwise in the given order. */
export function searchDonors<Item extends Pick<Donor, 'name' | 'mobile'>>(
  donors: readonly Item[],
  searchText: string,
): readonly Item[] {
  const text = normalizeDigits(searchText).toLowerCase();
  return donors.filter(({name, mobile}) => mobile?.startsWith(text) || ` ${name.toLowerCase()}`.includes(` ${text}`));
}
