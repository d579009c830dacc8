import {FREE_RECEIPT_LIMIT} from './limits';
import type {Organization} from './organization';

type PlanFields = Pick<Organization, 'plan' | 'planExpiresAt' | 'receiptsIssued'>;

export function isPlanActive({plan, planExpiresAt}: PlanFields, nowMs: number): boolean {
  return plan === 'paid' && (planExpiresAt === null || planExpiresAt > nowMs);
}

/** Returns Infinity on an active plan. Cancelled receipts count toward the free limit. */
export function countRemainingReceipts(organization: PlanFields, nowMs: number): number {
  return isPlanActive(organization, nowMs) ? Infinity : Math.max(0, FREE_RECEIPT_LIMIT - organization.receiptsIssued);
}
