import {type QueryClient, useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {ReceiptCriteria} from '../../domain/receiptFilter';
import {fetchReceiptTotals, type ReceiptTotals} from '../services/api/receiptTotals';
import {usePlatform} from './usePlatform';
import {useWorkspace} from './useWorkspace';

const TOTALS_KEY = 'receiptTotals';

export function useReceiptTotalsQuery(
  criteria: ReceiptCriteria,
  {isEnabled = true} = {},
): UseQueryResult<ReceiptTotals> {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  return useQuery({
    queryKey: [TOTALS_KEY, criteria],
    queryFn: () => fetchReceiptTotals(firebase, orgId, criteria),
    enabled: isEnabled,
  });
}

export async function refreshReceiptTotals(queryClient: QueryClient): Promise<void> {
  // A running request can predate the change. It is awaited, because restarting it for each of many
  // consecutive receipts would never let it finish on a slow network.
  await queryClient.refetchQueries({queryKey: [TOTALS_KEY], fetchStatus: 'fetching'}, {cancelRefetch: false});
  await queryClient.invalidateQueries({queryKey: [TOTALS_KEY]}, {cancelRefetch: false});
}
