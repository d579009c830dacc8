import {z} from 'zod';
import {MINUTE_MS} from './istDate';
import {normalizeDigits} from './text';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 5;
export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;

const CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

export const codeSchema = z.string().length(CODE_LENGTH).regex(/^\d+$/);

/** Returns the code in a pasted message, or else the first digits of `text`. */
export function extractCode(text: string): string {
  const normalizedText = normalizeDigits(text);
  return CODE_PATTERN.exec(normalizedText)?.[0] ?? normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
