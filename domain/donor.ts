import {z} from 'zod';
import {timestampSchema} from './fields';

export const donorSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  /** Null for a donor who gave no number. */
  mobile: z.string().nullable(),
  address: z.string().nullable(),
  notes: z.string().nullable(),
  archived: z.boolean(),
  /** Marks a tombstone, which tells other phones to drop the donor. */
  isDeleted: z.boolean(),
  /** The sum of the donor's issued receipts, in paise. */
  totalAmount: z.int(),
  /** Includes cancelled receipts, which also block deletion. */
  receiptCount: z.int(),
  /** The donor's newest receipt that is not cancelled. */
  lastReceipt: z.object({amountPaise: z.int(), eventId: z.string()}).nullable(),
  createdBy: z.string(),
  createdAt: timestampSchema,
  /** A server timestamp that every write sets; phones sync by it. */
  updatedAt: timestampSchema,
});
export type Donor = z.infer<typeof donorSchema>;

/** The fields that a user types. */
export type DonorDetails = Pick<Donor, 'name' | 'mobile' | 'address' | 'notes'>;

export const NEW_DONOR_DEFAULTS = {
  archived: false,
  isDeleted: false,
  totalAmount: 0,
  receiptCount: 0,
  lastReceipt: null,
} satisfies Partial<Donor>;
