import Sanscript from '@indic-transliteration/sanscript';
import {MAX_PREFIX_LENGTH} from '../../../domain/limits';

const DEFAULT_PREFIX = 'R';

/** Returns the Latin initials of `orgName`: both "Navjeevan Mitra Mandal" and "नवजीवन मित्र मंडळ" give NMM. */
export function suggestReceiptPrefix(orgName: string): string {
  const latinName = Sanscript.t(Sanscript.t(orgName, 'gujarati', 'itrans'), 'devanagari', 'itrans');
  const initials = latinName.split(' ').map(word => /[a-z]/i.exec(word)?.[0] ?? '');
  return initials.join('').toUpperCase().slice(0, MAX_PREFIX_LENGTH) || DEFAULT_PREFIX;
}
