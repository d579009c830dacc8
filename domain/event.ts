import {z} from 'zod';
import {timestampSchema} from './fields';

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
