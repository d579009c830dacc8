import {z} from 'zod';
import {idSchema} from '../fields';

interface CallableContract {
  request: z.ZodType;
  response: z.ZodType;
  /** The values of `details.reason` that the callable adds to COMMON_REASONS. */
  reasons: readonly string[];
}
export type CallableContracts = Record<string, CallableContract>;

export const COMMON_REASONS = ['INVALID_REQUEST', 'NOT_A_MEMBER', 'OWNER_REQUIRED', 'PERMISSION_DENIED'] as const;

export const emptySchema = z.object({});
export const organizationRequestSchema = z.object({orgId: idSchema});
