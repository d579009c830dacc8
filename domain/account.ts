import {z} from 'zod';
import {timestampSchema} from './fields';
import {languageSchema} from './language';

export const accountKindSchema = z.enum(['personal', 'collector']);

export const accountSchema = z.object({
  uid: z.string(),
  kind: accountKindSchema,
  phone: z.string(),
  /** The address that receives a personal account's sign-in codes. */
  email: z.string().nullable(),
  /** The only organization that a collector account can join. */
  orgId: z.string().nullable(),
  name: z.string().nullable(),
  language: languageSchema.nullable(),
  createdAt: timestampSchema,
  /** Absent until the first sign-in, because an invite creates the account that it names. */
  hasSignedIn: z.boolean().optional(),
  /** When the owner was given the most recent codes of a collector account, newest first. */
  signInCodeTimes: z.array(timestampSchema).optional(),
});
export type Account = z.infer<typeof accountSchema>;
