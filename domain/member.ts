import {z} from 'zod';
import {accountKindSchema} from './account';
import {timestampSchema} from './fields';

export const memberSchema = z.object({
  orgId: z.string(),
  /** The organization's name at the time of the invite; an invited user cannot read the organization. */
  orgName: z.string(),
  uid: z.string(),
  /** Printed on the receipts that this member issues. */
  name: z.string(),
  /** Null once the person has deleted their account. */
  phone: z.string().nullable(),
  /** The address that the owner typed when inviting a personal account. */
  email: z.string().nullish(),
  accountKind: accountKindSchema,
  role: z.enum(['owner', 'member']),
  status: z.enum(['invited', 'active', 'removed']),
  /** The time of the most recent invite. */
  addedAt: timestampSchema,
  /** The time of the most recent removal. A new invite keeps it. */
  removedAt: timestampSchema.optional(),
});
export type Member = z.infer<typeof memberSchema>;
