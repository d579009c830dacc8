import {z} from 'zod';
import {nameSchema, optionalNameSchema, optionalNoteSchema, shortTextSchema, timestampSchema} from './fields';
import {languageSchema} from './language';
import {MAX_ADDRESS_LINE_COUNT, MAX_PREFIX_LENGTH} from './limits';
import {normalizeDigits, normalizeText} from './text';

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

/** Returns the paths of the current logo, signature and UPI QR. */
export function getImagePaths({logoPath, receiptDesign, upiQrPath}: Organization): string[] {
  return [logoPath, receiptDesign.signaturePath, upiQrPath].filter(path => path !== null);
}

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

// The owner writes the fields below directly, so each rule here must be at least as strict as firestore.rules.

export const receiptDesignInputSchema = receiptDesignSchema.extend({
  title: optionalNameSchema,
  invocation: optionalNameSchema,
  footerNote: optionalNoteSchema,
});

export const receiptPrefixSchema = z
  .string()
  .overwrite(normalizeDigits)
  .toUpperCase()
  .regex(new RegExp(`^[A-Z0-9]{1,${MAX_PREFIX_LENGTH}}$`), 'receiptBook.design.prefixError');

/** A typed UPI ID, or null if the text is empty. UPI IDs are case-insensitive and never contain a space. */
export const upiIdSchema = z
  .string()
  .overwrite(text => normalizeDigits(text).replaceAll(' ', ''))
  .toLowerCase()
  .regex(/^$|^[\w.-]{2,60}@[a-z][a-z0-9.]{1,30}$/, 'receiptBook.upi.idError')
  .transform(text => text || null);

function foldName(name: string): string {
  // Keyboards differ in whether they put a joiner inside a conjunct.
  return normalizeText(name)
    .replace(/\u200C|\u200D/g, '')
    .toLowerCase();
}

/** Compares two typed names, ignoring case, extra spaces and invisible characters. */
export function isSameName(name: string, otherName: string): boolean {
  return foldName(name) === foldName(otherName);
}
