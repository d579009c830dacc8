import {useDeferredValue, useMemo} from 'react';
import {useDonors} from '../../hooks/useDonors';
import {searchDonors} from '../../services/search/searchDonors';
import {DonorRow} from '../DonorRow';
import {ListCard} from '../ui';

const MAX_MATCH_COUNT = 5;

interface DonorMatchesProps {
  searchText: string;
  onSelect(donorId: string): void;
}

export function DonorMatches({searchText, onSelect}: DonorMatchesProps): React.JSX.Element | null {
  const donors = useDonors();
  const deferredText = useDeferredValue(searchText.trim());
  const matches = useMemo(
    () =>
      deferredText === ''
        ? []
        : searchDonors(donors, deferredText)
            .filter(({archived}) => !archived)
            .slice(0, MAX_MATCH_COUNT),
    [donors, deferredText],
  );
  return matches.length === 0 ? null : (
    <ListCard>
      {matches.map(donor => (
        <DonorRow key={donor.id} donor={donor} onPress={() => onSelect(donor.id)} />
      ))}
    </ListCard>
  );
}
