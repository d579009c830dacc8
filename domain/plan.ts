import {countDaysBetween, DAY_MS, getIstDateKey} from './istDate';
import {FREE_RECEIPT_LIMIT} from './limits';
import type {Organization} from './organization';

/** The product id in both stores: a Google Play consumable and an App Store non-renewing subscription. */
export const YEARLY_PLAN_ID = 'saabhar_plan_1_year';

const EXPIRY_REMINDER_DAY_COUNT = 14;
const TEST_PLAN_DURATION_MS = 30 * DAY_MS;

type PlanFields = Pick<Organization, 'plan' | 'planExpiresAt' | 'receiptsIssued'>;

export function isPlanActive({plan, planExpiresAt}: PlanFields, nowMs: number): boolean {
  return plan === 'paid' && (planExpiresAt === null || planExpiresAt > nowMs);
}

export function isPlanExpiring(organization: PlanFields, nowMs: number): boolean {
  const {planExpiresAt} = organization;
  return (
    planExpiresAt !== null &&
    isPlanActive(organization, nowMs) &&
    countDaysBetween(getIstDateKey(nowMs), getIstDateKey(planExpiresAt)) <= EXPIRY_REMINDER_DAY_COUNT
  );
}

/** Returns Infinity on an active plan. Cancelled receipts count toward the free limit. */
export function countRemainingReceipts(organization: PlanFields, nowMs: number): number {
  return isPlanActive(organization, nowMs) ? Infinity : Math.max(0, FREE_RECEIPT_LIMIT - organization.receiptsIssued);
}

/** Returns the expiry after a purchase: one calendar year after the later of `planExpiresAt` and `nowMs`. */
export function extendPlanExpiry(planExpiresAt: number | null, nowMs: number, isTestPurchase: boolean): number {
  // Store reviewers must see a purchase succeed. A test purchase is free, so its plan is short and never accumulates.
  if (isTestPurchase) {
    return Math.max(planExpiresAt ?? nowMs, nowMs + TEST_PLAN_DURATION_MS);
  }
  const start = new Date(Math.max(planExpiresAt ?? nowMs, nowMs));
  return start.setUTCFullYear(start.getUTCFullYear() + 1);
}
