import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Receipt} from '../../domain/receipt';
import {matchesLookup, parseReceiptLookups} from '../../domain/receiptLookup';
import {fetchLookupCandidates} from '../services/api/receiptLookups';
import {mergeReceipts} from '../services/history/mergeReceipts';
import {searchDonors} from '../services/search/searchDonors';
import {useCachedReceipts} from './ReceiptCacheProvider';
import {type LocalDonor, useDonors} from './useDonors';
import {usePlatform} from './usePlatform';
import {useReceiptCriteria} from './useReceiptCriteria';
import {useSyncState} from './useSync';
import {useWorkspace} from './useWorkspace';

export interface ReceiptSearch {
  /** The receipts, of any date, whose number, UTR or cheque number is the search text. */
  receipts: Receipt[];
  /** The donors with receipts whose name or mobile number matches. */
  donors: LocalDonor[];
  hasAllDonors: boolean;
  isLoading: boolean;
  error: unknown;
  refetch(): void;
}

export function useReceiptSearch(searchText: string): ReceiptSearch {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  const scope = useReceiptCriteria();
  const cachedReceipts = useCachedReceipts();
  const allDonors = useDonors();
  const hasAllDonors = useSyncState(state => state.hasDownloadedDonors);
  const lookups = parseReceiptLookups(searchText);

  const {
    data: candidates = [],
    isLoading,
    error,
    refetch,
  } = useQuery({
    queryKey: ['receiptLookup', lookups],
    queryFn: () => fetchLookupCandidates(firebase, orgId, scope, lookups),
    enabled: lookups.length > 0,
  });
  const donors = useMemo(
    () => (searchText === '' ? [] : searchDonors(allDonors, searchText).filter(({receiptCount}) => receiptCount > 0)),
    [allDonors, searchText],
  );
  const matches = [...candidates, ...cachedReceipts].filter(receipt =>
    lookups.some(lookup => matchesLookup(receipt, lookup)),
  );

  return {receipts: mergeReceipts([], matches), donors, hasAllDonors, isLoading, error, refetch};
}
