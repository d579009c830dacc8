import {z} from 'zod';
import {paymentModeSchema} from './receipt';

/** After this many purposes in an event, further typed ones share the subtotal under OTHER_PURPOSES_KEY. */
export const MAX_ITEMIZED_PURPOSE_COUNT = 100;
export const OTHER_PURPOSES_KEY = 'other';

const subtotalSchema = z.object({totalPaise: z.int(), receiptCount: z.int()});
export type Subtotal = z.infer<typeof subtotalSchema>;

/** The totals of one IST day or one event. Only the two `cancelled` fields include cancelled receipts. */
export const summarySchema = subtotalSchema.extend({
  period: z.enum(['day', 'event']),
  /** A date key or an event id. */
  periodKey: z.string(),
  /** Null in the organization's summary. */
  collectorUid: z.string().nullable(),
  cancelledPaise: z.int(),
  cancelledCount: z.int(),
  byMode: z.partialRecord(paymentModeSchema, subtotalSchema),
  /** Keyed by IST date key. */
  byDay: z.record(z.string(), subtotalSchema),
  /** Keyed by uid. */
  byCollector: z.record(z.string(), subtotalSchema.extend({name: z.string()})),
  /** Keyed by a hash of the purpose, because user text is not a safe field name. */
  byPurpose: z.record(z.string(), subtotalSchema.extend({name: z.string()})),
});
export type Summary = z.infer<typeof summarySchema>;
export type SummaryKey = Pick<Summary, 'period' | 'periodKey' | 'collectorUid'>;

export function getSummaryId({period, periodKey, collectorUid}: SummaryKey): string {
  return `${period}_${periodKey}_${collectorUid ?? 'organization'}`;
}
