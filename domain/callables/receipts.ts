import {z} from 'zod';
import {amountPaiseSchema, idSchema, nameSchema, noteSchema} from '../fields';
import {parsePaymentReference} from '../paymentReference';
import {paymentModeSchema, receiptSchema} from '../receipt';
import {type CallableContracts, organizationRequestSchema} from './contract';

const receiptPayloadSchema = z
  .object({
    receiptId: idSchema,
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
  cancelReceipt: {request: cancelRequestSchema, response: receiptResponseSchema, reasons: ['RECEIPT_NOT_FOUND']},
  correctReceipt: {
    request: cancelRequestSchema.extend({payload: receiptPayloadSchema}),
    response: receiptResponseSchema,
    reasons: [...ISSUE_REASONS, 'RECEIPT_NOT_FOUND', 'RECEIPT_ALREADY_CANCELLED'],
  },
} as const satisfies CallableContracts;
