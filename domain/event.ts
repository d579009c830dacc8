import {z} from 'zod';
import {timestampSchema} from './fields';
import {MIN_AMOUNT_PAISE} from './limits';
import {formatRupees} from './money';

/** ₹100 crore. firestore.rules has the same limit. */
const MAX_TARGET_PAISE = 100_000_000_000;

export const eventSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** Null until the owner names the event; a null name is not printed. */
  name: z.string().nullable(),
  targetPaise: z.int().nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
});
export type OrganizationEvent = z.infer<typeof eventSchema>;

/** The fields that an owner sets. */
export type EventDetails = Pick<OrganizationEvent, 'name' | 'targetPaise'>;

export const targetPaiseSchema = z
  .int('validation.amountFormat')
  .min(MIN_AMOUNT_PAISE, 'validation.amountTooSmall')
  .max(MAX_TARGET_PAISE, 'events.targetTooLarge');

/** `percent` is rounded down, so that it is 100 only once the target is reached. */
export function describeTargetProgress(totalPaise: number, targetPaise: number): {percent: number; target: string} {
  return {percent: Math.floor((totalPaise * 100) / targetPaise), target: formatRupees(targetPaise)};
}
