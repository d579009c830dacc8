import {z} from 'zod';
import {timestampSchema} from './fields';

/** Receipts increment `collectedPaise` and handovers `handedOverPaise`, so either can be absent. */
export const cashBalanceSchema = z.object({
  collectorUid: z.string(),
  collectedPaise: z.int().default(0),
  handedOverPaise: z.int().default(0),
});
export type CashBalance = z.infer<typeof cashBalanceSchema>;

export const handoverSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  collectorUid: z.string(),
  amountPaise: z.int(),
  note: z.string().nullable(),
  recordedBy: z.string(),
  recordedAt: timestampSchema,
  /** Null unless the handover is voided. */
  voidedAt: timestampSchema.nullable(),
});
export type Handover = z.infer<typeof handoverSchema>;

/** The limits of a receipt do not apply: a balance can be less than ₹1 or more than ₹10,00,000. */
export const handoverAmountSchema = z.int('validation.amountFormat').positive('validation.amountRequired');

/**
 * `balance` is null for a collector with no cash receipt. The result is negative if a receipt was cancelled
 * after its cash was handed over.
 */
export function calculateCashInHandPaise(balance: CashBalance | null): number {
  return balance ? balance.collectedPaise - balance.handedOverPaise : 0;
}
