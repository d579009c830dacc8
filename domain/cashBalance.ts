import {z} from 'zod';

/** Receipts increment `collectedPaise` and handovers `handedOverPaise`, so either can be absent. */
export const cashBalanceSchema = z.object({
  collectorUid: z.string(),
  collectedPaise: z.int().default(0),
  handedOverPaise: z.int().default(0),
});
export type CashBalance = z.infer<typeof cashBalanceSchema>;
