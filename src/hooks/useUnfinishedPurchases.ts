import {useQuery} from '@tanstack/react-query';
import {
  isAwaitingConfirmation,
  type PurchaseOutcome,
  submitUnfinishedPurchases,
} from '../services/purchases/purchasePlan';
import {useOrganization} from './useOrganization';
import {usePlatform} from './usePlatform';

export const UNFINISHED_PURCHASES_KEY = ['unfinishedPurchases'];
const RESUBMIT_INTERVAL_MS = 30_000;

/**
 * Submits the owner's unfinished purchases at launch, on return from the background and on reconnecting.
 * Returns the outcome of one that still awaits confirmation, and keeps resubmitting it.
 */
export function useUnfinishedPurchases(): PurchaseOutcome | undefined {
  const platform = usePlatform();
  const {organization, isOwner} = useOrganization();
  const {data: outcome} = useQuery({
    queryKey: UNFINISHED_PURCHASES_KEY,
    queryFn: () => submitUnfinishedPurchases(platform, organization.id),
    enabled: isOwner,
    staleTime: 0,
    refetchInterval: ({state}) => isAwaitingConfirmation(state.data) && RESUBMIT_INTERVAL_MS,
  });
  return isAwaitingConfirmation(outcome) ? outcome : undefined;
}
