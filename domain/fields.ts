import {z} from 'zod';
import {MAX_AMOUNT_PAISE, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MIN_AMOUNT_PAISE} from './limits';
import {parseMobileNumber} from './mobileNumber';
import {parseAmountPaise} from './money';
import {normalizeText} from './text';

// The field rules that forms and callables share. Each message is a translation key.

/** A document id. The pattern excludes `/`, `.` and Firestore's reserved `__id__` form. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Reads a Firestore Timestamp, or its JSON form in a response or on the phone, as epoch milliseconds. */
export const timestampSchema = z.union([
  z.number(),
  z
    .custom<{toMillis(): number}>(value => typeof value === 'object' && value !== null && 'toMillis' in value)
    .transform(timestamp => timestamp.toMillis()),
]);

const lineSchema = z.string().overwrite(normalizeText);
export const shortTextSchema = lineSchema.max(MAX_NAME_LENGTH, 'validation.nameTooLong');
const longTextSchema = lineSchema.max(MAX_NOTE_LENGTH, 'validation.noteTooLong');

export const nameSchema = shortTextSchema.min(1, 'validation.required');
export const noteSchema = longTextSchema.min(1, 'validation.required');
export const optionalNameSchema = shortTextSchema.nullish().transform(text => text || null);
export const optionalNoteSchema = longTextSchema.nullish().transform(text => text || null);

export const mobileSchema = z.string('validation.mobile').regex(/^[6-9]\d{9}$/, 'validation.mobile');
export const phoneSchema = z.string().regex(/^\+91[6-9]\d{9}$/, 'validation.mobile');
export const emailSchema = lineSchema.toLowerCase().max(254, 'validation.email').pipe(z.email('validation.email'));
export const dateKeySchema = z.iso.date();

export const amountPaiseSchema = z
  .int('validation.amountFormat')
  .min(MIN_AMOUNT_PAISE, 'validation.amountTooSmall')
  .max(MAX_AMOUNT_PAISE, 'validation.amountTooLarge');

/** A typed mobile number, read as its 10 digits. */
export const mobileTextSchema = z.string().transform(parseMobileNumber).pipe(mobileSchema);

/** A typed amount, read as paise. */
export const amountTextSchema = z
  .string()
  .trim()
  .min(1, 'validation.amountRequired')
  .transform(parseAmountPaise)
  .pipe(amountPaiseSchema);
