import {z} from 'zod';
import {nameSchema, optionalNameSchema, shortTextSchema, timestampSchema} from './fields';
import {languageSchema} from './language';
import {MAX_ADDRESS_LINE_COUNT} from './limits';

export const ORGANIZATION_TYPES = [
  'festival',
  'trust',
  'temple',
  'ngo',
  'housingSociety',
  'club',
  'education',
  'eventOrganizer',
  'other',
] as const;
export type OrganizationType = (typeof ORGANIZATION_TYPES)[number];

export const RECEIPT_COLORS = ['maroon', 'green', 'saffron', 'rose'] as const;
export type ReceiptColor = (typeof RECEIPT_COLORS)[number];

export const receiptDesignSchema = z.object({
  color: z.enum(RECEIPT_COLORS),
  /** Null prints the default title in the receipt's language. */
  title: z.string().nullable(),
  invocation: z.string().nullable(),
  footerNote: z.string().nullable(),
  signaturePath: z.string().nullable(),
});
export type ReceiptDesign = z.infer<typeof receiptDesignSchema>;

export const organizationSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(ORGANIZATION_TYPES),
  addressLines: z.array(z.string()),
  regNo: z.string().nullable(),
  logoPath: z.string().nullable(),
  upiQrPath: z.string().nullable(),
  upiId: z.string().nullable(),
  receiptPrefix: z.string(),
  receiptDesign: receiptDesignSchema,
  purposes: z.array(z.string()),
  language: languageSchema,
  currentEventId: z.string(),
  nextReceiptNo: z.int(),
  receiptsIssued: z.int(),
  plan: z.enum(['free', 'paid']),
  planExpiresAt: timestampSchema.nullable(),
  ownerUid: z.string(),
  createdAt: timestampSchema,
  /** When the owner's deletion request can no longer be withdrawn. */
  deletionDueAt: timestampSchema.nullable().default(null),
});
export type Organization = z.infer<typeof organizationSchema>;

/** The details that an owner types, on creation and in Settings. */
export const organizationDetailsSchema = z.object({
  name: nameSchema,
  type: z.enum(ORGANIZATION_TYPES, 'validation.choose'),
  addressLines: z
    .array(shortTextSchema)
    .max(MAX_ADDRESS_LINE_COUNT)
    .transform(lines => lines.filter(line => line !== '')),
  regNo: optionalNameSchema,
});
