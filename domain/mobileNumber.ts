import {normalizeDigits} from './text';

const COUNTRY_CODE = '+91';
const SEPARATOR_PATTERN = /[\s().\u2010-\u2015-]/g;
const MOBILE_PATTERN = /^(?:\+91|0091|091|91)?0?([6-9]\d{9})$/;

function removeSeparators(text: string): string {
  return normalizeDigits(text.normalize('NFKC')).replace(SEPARATOR_PATTERN, '');
}

/** Returns the 10 digits of an Indian mobile number, or null if `text` is not exactly one. */
export function parseMobileNumber(text: string): string | null {
  return MOBILE_PATTERN.exec(removeSeparators(text))?.[1] ?? null;
}

/** Returns the digits typed so far of a mobile number, or null if `text` is not numeric. */
export function parseMobilePrefix(text: string): string | null {
  return parseMobileNumber(text) ?? /^(?:\+91|0)?(\d{0,10})$/.exec(removeSeparators(text))?.[1] ?? null;
}

/** Formats a 10-digit mobile number or its E.164 form as `98765 43210`. */
export function formatMobileNumber(mobileOrPhone: string): string {
  return `${mobileOrPhone.slice(-10, -5)} ${mobileOrPhone.slice(-5)}`;
}

export function convertToE164(mobile: string): string {
  return COUNTRY_CODE + mobile;
}
