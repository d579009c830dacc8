import {useMutation, useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import type {BillingPlan} from '../platform/billing';
import {type PurchaseOutcome, purchasePlan, submitUnfinishedPurchases} from '../services/purchases/purchasePlan';
import {useOrganization} from './useOrganization';
import {usePlan} from './usePlan';
import {usePlatform} from './usePlatform';
import {UNFINISHED_PURCHASES_KEY, useUnfinishedPurchases} from './useUnfinishedPurchases';

type PurchaseAction = {type: 'buy'; planId: string} | {type: 'restore'};

export interface Purchase {
  startAction(action: PurchaseAction): void;
  runningAction: PurchaseAction['type'] | undefined;
  outcome: PurchaseOutcome | undefined;
  error: unknown;
  /** True once the organization shows the new year, also if a background submission added it. */
  isComplete: boolean;
}

export function useBillingPlansQuery(): UseQueryResult<BillingPlan[]> {
  const {billing} = usePlatform();
  return useQuery({queryKey: ['billingPlans'], queryFn: () => billing.getPlans()});
}

export function usePurchase(): Purchase {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const {id: orgId, planExpiresAt} = useOrganization().organization;
  const [initialExpiresAt] = useState(planExpiresAt);
  const {isActive} = usePlan();
  const backgroundOutcome = useUnfinishedPurchases();
  const mutation = useMutation({
    mutationFn: (action: PurchaseAction) =>
      action.type === 'buy' ? purchasePlan(platform, orgId, action.planId) : submitUnfinishedPurchases(platform, orgId),
    onSuccess: outcome => queryClient.setQueryData(UNFINISHED_PURCHASES_KEY, outcome),
  });
  const isActivated = mutation.data === 'activated';

  return {
    startAction: mutation.mutate,
    runningAction: mutation.isPending || isActivated ? mutation.variables?.type : undefined,
    outcome: mutation.data ?? backgroundOutcome,
    error: mutation.error,
    isComplete: isActive && (isActivated || (planExpiresAt ?? 0) > (initialExpiresAt ?? 0)),
  };
}
