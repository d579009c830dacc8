import {z} from 'zod';
import {amountPaiseSchema, idSchema, nameSchema, noteSchema} from '../fields';
import {parsePaymentReference} from '../paymentReference';
import {paymentModeSchema, receiptSchema} from '../receipt';
import {type CallableContracts, organizationRequestSchema} from './contract';

/** Counts the requests that a phone has sent for one receiptId. */
const attemptNumberSchema = z.int().nonnegative();

const receiptPayloadSchema = z
  .object({
    receiptId: idSchema,
    attemptNumber: attemptNumberSchema.nullish(),
    donorId: idSchema,
    amountPaise: amountPaiseSchema,
    purpose: nameSchema,
    mode: paymentModeSchema,
    reference: z.string().nullish(),
    isPaymentVerified: z.boolean().nullish(),
    /** Accepts a UTR that is already on an issued receipt. */
    isDuplicateUtrConfirmed: z.boolean().nullish(),
    pendingItemId: idSchema.nullish(),
    shouldKeepRemainder: z.boolean().nullish(),
  })
  .transform(parsePaymentReference);
export type ReceiptPayload = z.output<typeof receiptPayloadSchema>;

const cancelRequestSchema = organizationRequestSchema.extend({receiptId: idSchema, reason: noteSchema});
const receiptResponseSchema = z.object({receipt: receiptSchema});

const ISSUE_REASONS = [
  'RECEIPT_CONFLICT',
  'FREE_LIMIT_REACHED',
  'DONOR_UNAVAILABLE',
  'PAYMENT_NOT_VERIFIED',
  'DUPLICATE_UTR',
] as const;

export const receiptContracts = {
  issueReceipt: {
    request: organizationRequestSchema.extend({payload: receiptPayloadSchema}),
    response: receiptResponseSchema,
    reasons: [...ISSUE_REASONS, 'PENDING_ITEM_ALREADY_COLLECTED', 'PENDING_ITEM_UNAVAILABLE'],
  },
  abortReceiptAttempts: {
    request: organizationRequestSchema.extend({receiptId: idSchema, attemptNumber: attemptNumberSchema}),
    /** `receipt` is null unless an attempt had already committed. */
    response: z.object({receipt: receiptSchema.nullable()}),
    reasons: [],
  },
  cancelReceipt: {request: cancelRequestSchema, response: receiptResponseSchema, reasons: ['RECEIPT_NOT_FOUND']},
  correctReceipt: {
    request: cancelRequestSchema.extend({payload: receiptPayloadSchema}),
    response: receiptResponseSchema,
    reasons: [...ISSUE_REASONS, 'RECEIPT_NOT_FOUND', 'RECEIPT_ALREADY_CANCELLED'],
  },
} as const satisfies CallableContracts;
