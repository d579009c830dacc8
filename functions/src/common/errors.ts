import {type FunctionsErrorCode, HttpsError} from 'firebase-functions/https';
import type {ErrorReason} from '../../../domain/callables';

/** The app translates `reason`, with `values` as its placeholders, and never shows `message`. */
export function createCallableError(
  code: FunctionsErrorCode,
  reason: ErrorReason,
  message: string,
  values: Record<string, string | number> = {},
): HttpsError {
  return new HttpsError(code, message, {...values, reason});
}
