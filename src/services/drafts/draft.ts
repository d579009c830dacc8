import {z} from 'zod';
import {ERROR_REASONS} from '../../../domain/callables';
import {amountTextSchema, nameSchema} from '../../../domain/fields';
import {parsePaymentReference} from '../../../domain/paymentReference';
import {paymentModeSchema, receiptSchema} from '../../../domain/receipt';

/** What is typed while no donor is selected. */
const donorEntrySchema = z.object({searchText: z.string(), name: z.string(), hasNoMobile: z.boolean()});
export type DonorEntry = z.infer<typeof donorEntrySchema>;
export const EMPTY_DONOR_ENTRY: DonorEntry = {searchText: '', name: '', hasNoMobile: false};

/** The New receipt form as typed, valid or not. */
const draftValuesSchema = z.object({
  donorId: z.string().nullable(),
  donorEntry: donorEntrySchema,
  amount: z.string(),
  purpose: z.string(),
  mode: paymentModeSchema,
  reference: z.string(),
  isPaymentVerified: z.boolean(),
  pendingItemId: z.string().nullable(),
  shouldKeepRemainder: z.boolean(),
});
export type DraftValues = z.infer<typeof draftValuesSchema>;

export const receiptFormSchema = draftValuesSchema
  .extend({
    donorId: z.string().nullable().pipe(z.string('newReceipt.donor.required')),
    amount: amountTextSchema,
    purpose: nameSchema,
  })
  .transform(({donorEntry, amount, ...values}, context) =>
    parsePaymentReference({...values, amountPaise: amount}, context),
  );
export type ReceiptFormOutput = z.output<typeof receiptFormSchema>;

const correctionSchema = z.object({original: receiptSchema, reason: z.string()});
export type Correction = z.infer<typeof correctionSchema>;

export const draftSchema = z.object({
  /** Assigned before the first attempt, so that every retry is a replay. */
  receiptId: z.string(),
  createdAt: z.number(),
  /** `confirmed`: the user pressed Issue. `sent`: a request got no response, so the receipt may exist. */
  status: z.enum(['editing', 'confirmed', 'sent']),
  /** The number of the latest request, stored before it is sent. */
  attemptNumber: z.int().default(0),
  values: draftValuesSchema,
  correction: correctionSchema.nullable(),
  isDuplicateUtrConfirmed: z.boolean(),
  /** Why the server refused the last attempt. */
  rejection: z.object({reason: z.enum(ERROR_REASONS), values: z.record(z.string(), z.unknown())}).nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

/** Whether `draft` can be issued without a further decision by the user. */
export function isDraftReady({status, rejection}: Draft): boolean {
  return status !== 'editing' && rejection === null;
}
