import {z} from 'zod';
import {timestampSchema} from './fields';
import {ORGANIZATION_TYPES, receiptDesignSchema} from './organization';

export const PAYMENT_MODES = ['cash', 'upi', 'cheque'] as const;
export const paymentModeSchema = z.enum(PAYMENT_MODES);
export type PaymentMode = z.infer<typeof paymentModeSchema>;

/** The organization's header and design at the time of issue. */
const receiptSnapshotSchema = z.object({
  orgName: z.string(),
  orgType: z.enum(ORGANIZATION_TYPES),
  addressLines: z.array(z.string()),
  regNo: z.string().nullable(),
  logoPath: z.string().nullable(),
  design: receiptDesignSchema,
  eventName: z.string().nullable(),
});
export type ReceiptSnapshot = z.infer<typeof receiptSnapshotSchema>;

const receiptLinkSchema = z.object({id: z.string(), number: z.string()});

export const receiptSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  number: z.string(),
  seq: z.int(),
  donorId: z.string(),
  donorName: z.string(),
  donorMobile: z.string().nullable(),
  donorAddress: z.string().nullable(),
  amountPaise: z.int(),
  purpose: z.string(),
  /** False if the summaries count the receipt under OTHER_PURPOSES_KEY. */
  isPurposeItemized: z.boolean().default(true),
  mode: paymentModeSchema,
  reference: z.string().nullable(),
  verifiedBy: z.string().nullable(),
  verifiedByName: z.string().nullable(),
  collectorUid: z.string(),
  collectorName: z.string(),
  issuedAt: timestampSchema,
  eventId: z.string(),
  pendingItemId: z.string().nullable(),
  snapshot: receiptSnapshotSchema,
  verificationToken: z.string(),
  status: z.enum(['issued', 'cancelled']),
  cancelReason: z.string().nullable(),
  cancelledBy: z.string().nullable(),
  cancelledByName: z.string().nullable(),
  cancelledAt: timestampSchema.nullable(),
  replaces: receiptLinkSchema.nullable(),
  replacedBy: receiptLinkSchema.nullable(),
  pdfPath: z.string().nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;
export type ReceiptStatus = Receipt['status'];
