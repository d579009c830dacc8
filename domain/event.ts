import {z} from 'zod';
import {timestampSchema} from './fields';
import {MIN_AMOUNT_PAISE} from './limits';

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

/** Rounds down, so that 100% shows only once the target is reached. */
export function calculateTargetPercent(totalPaise: number, targetPaise: number): number {
  return Math.floor((totalPaise * 100) / targetPaise);
}
