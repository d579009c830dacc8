import {z} from 'zod';
import {amountPaiseSchema, idSchema, nameSchema, noteSchema} from '../fields';
import {paymentModeSchema, receiptSchema} from '../receipt';
import {type CallableContracts, organizationRequestSchema} from './contract';

const receiptPayloadSchema = z.object({
  receiptId: idSchema,
  donorId: idSchema,
  amountPaise: amountPaiseSchema,
  purpose: nameSchema,
  mode: paymentModeSchema,
  reference: z.string().nullish(),
  isPaymentVerified: z.boolean().nullish(),
  pendingItemId: idSchema.nullish(),
  shouldKeepRemainder: z.boolean().nullish(),
});
const cancelRequestSchema = organizationRequestSchema.extend({receiptId: idSchema, reason: noteSchema});
const receiptResponseSchema = z.object({receipt: receiptSchema});

export const receiptContracts = {
  issueReceipt: {
    request: organizationRequestSchema.extend({payload: receiptPayloadSchema}),
    response: receiptResponseSchema,
    reasons: [],
  },
  cancelReceipt: {request: cancelRequestSchema, response: receiptResponseSchema, reasons: []},
  correctReceipt: {
    request: cancelRequestSchema.extend({payload: receiptPayloadSchema}),
    response: receiptResponseSchema,
    reasons: [],
  },
} as const satisfies CallableContracts;
