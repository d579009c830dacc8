import {convertToE164} from './mobileNumber';

/** WhatsApp identifies a chat by its E.164 number without the plus sign. */
export function getWhatsAppNumber(mobile: string): string {
  return convertToE164(mobile).slice(1);
}

/** Returns a link that opens the chat with `text` typed in, even if `mobile` is not a saved contact. */
export function buildWhatsAppUrl(mobile: string, text: string): string {
  return `https://wa.me/${getWhatsAppNumber(mobile)}?text=${encodeURIComponent(text)}`;
}
