import type {ErrorReason} from '../../../domain/callables';
import type {StorePurchase} from '../../platform/billing';
import type {PlatformServices} from '../../platform/services';
import {RejectedError} from '../api/apiError';
import {callFunction} from '../api/callFunction';

type PurchaseServices = Pick<PlatformServices, 'billing' | 'firebase'>;

// When several purchases are submitted together, the first of these that occurs is reported.
const SUBMISSION_OUTCOMES = [
  'activated',
  'unconfirmed',
  'pending',
  'otherOrganization',
  'invalid',
  'refunded',
] as const;
export type PurchaseOutcome = (typeof SUBMISSION_OUTCOMES)[number] | 'nothingToRestore' | 'cancelled';

const OUTCOMES_BY_REASON: Partial<Record<ErrorReason, PurchaseOutcome>> = {
  PURCHASE_PENDING: 'pending',
  PURCHASE_FOR_OTHER_ORGANIZATION: 'otherOrganization',
  PURCHASE_INVALID: 'invalid',
  PURCHASE_REFUNDED: 'refunded',
};

/** True if a later submission of the same purchase can still activate the plan. */
export function isAwaitingConfirmation(outcome: PurchaseOutcome | undefined): boolean {
  return outcome === 'pending' || outcome === 'unconfirmed';
}

function getFailureOutcome(error: unknown): PurchaseOutcome {
  return (error instanceof RejectedError && OUTCOMES_BY_REASON[error.reason]) || 'unconfirmed';
}

async function submitPurchase(
  {billing, firebase}: PurchaseServices,
  orgId: string,
  purchase: StorePurchase,
): Promise<PurchaseOutcome> {
  const request = callFunction(firebase, 'verifyPurchase', {orgId, store: billing.store, proof: purchase.proof});
  const outcome = await request.then(() => 'activated' as const, getFailureOutcome);
  if (outcome === 'activated' || outcome === 'refunded') {
    await billing.finishPurchase(purchase);
  }
  return outcome;
}

export async function submitUnfinishedPurchases(services: PurchaseServices, orgId: string): Promise<PurchaseOutcome> {
  const purchases = await services.billing.restore();
  const outcomes = await Promise.all(purchases.map(purchase => submitPurchase(services, orgId, purchase)));
  return SUBMISSION_OUTCOMES.find(outcome => outcomes.includes(outcome)) ?? 'nothingToRestore';
}

/** Submits unfinished purchases first, so that an owner who has already paid is not charged again. */
export async function purchasePlan(
  services: PurchaseServices,
  orgId: string,
  planId: string,
): Promise<PurchaseOutcome> {
  const {billing, firebase} = services;
  const earlierOutcome = await submitUnfinishedPurchases(services, orgId);
  // Google Play does not sell a product again while a purchase of it is unfinished.
  const isProductOwned = earlierOutcome === 'otherOrganization' && billing.store === 'googlePlay';
  if (earlierOutcome === 'activated' || isAwaitingConfirmation(earlierOutcome) || isProductOwned) {
    return earlierOutcome;
  }
  const {accountToken} = await callFunction(firebase, 'preparePurchase', {orgId, store: billing.store});
  const result = await billing.purchase(planId, accountToken);
  return result.status === 'purchased' ? submitPurchase(services, orgId, result.purchase) : result.status;
}
