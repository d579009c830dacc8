import type {z} from 'zod';
import type {PaymentMode} from './receipt';
import {normalizeDigits} from './text';

const REFERENCE_RULES = {
  upi: {pattern: /^(\d{12})?$/, message: 'newReceipt.utrFormat'},
  cheque: {pattern: /^\d{6}$/, message: 'newReceipt.chequeFormat'},
};

/**
 * A zod transform that reads `reference` as `mode` requires: an optional 12-digit UTR, a 6-digit
 * cheque number, or null for cash.
 */
export function parsePaymentReference<Payment extends {mode: PaymentMode; reference?: string | null}>(
  payment: Payment,
  context: z.RefinementCtx,
): Omit<Payment, 'reference'> & {reference: string | null} {
  if (payment.mode === 'cash') {
    return {...payment, reference: null};
  }
  const {pattern, message} = REFERENCE_RULES[payment.mode];
  const digits = normalizeDigits(payment.reference ?? '').replace(/[ -]/g, '');
  if (!pattern.test(digits)) {
    context.addIssue({code: 'custom', path: ['reference'], message});
  }
  return {...payment, reference: digits || null};
}
