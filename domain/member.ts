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
  phone: z.string(),
  accountKind: accountKindSchema,
  role: z.enum(['owner', 'member']),
  status: z.enum(['invited', 'active', 'removed']),
  addedAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;
