import type {Script} from '../../domain/script';

export {detectScript, type Script} from '../../domain/script';
export type FontWeight = 'Regular' | 'Medium' | 'SemiBold' | 'Bold';
/** `print` and `display` are the faces of a receipt: its text, and the organization's name. */
export type Typeface = 'interface' | 'print' | 'display';

const FONT_NAMES: Record<Typeface, Record<Script, string>> = {
  interface: {latin: 'Outfit', devanagari: 'Mukta', gujarati: 'NotoSansGujarati'},
  print: {latin: 'Mukta', devanagari: 'Mukta', gujarati: 'NotoSansGujarati'},
  display: {latin: 'Baloo2', devanagari: 'Baloo2', gujarati: 'BalooBhai2'},
};

export const textVariants = {
  caption: {fontSize: 12, weight: 'Regular'},
  small: {fontSize: 13, weight: 'Regular'},
  label: {fontSize: 13, weight: 'Medium'},
  body: {fontSize: 15, weight: 'Regular'},
  strong: {fontSize: 15, weight: 'SemiBold'},
  heading: {fontSize: 17, weight: 'SemiBold'},
  title: {fontSize: 20, weight: 'SemiBold'},
  headline: {fontSize: 24, weight: 'Bold'},
  display: {fontSize: 32, weight: 'Bold'},
} satisfies Record<string, {fontSize: number; weight: FontWeight}>;
export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 1.5;

/** Returns the PostScript name, which is also the name of the font's file. */
export function getFontFamily(script: Script, weight: FontWeight, typeface: Typeface = 'interface'): string {
  return `${FONT_NAMES[typeface][script]}-${typeface === 'display' ? 'Bold' : weight}`;
}

/** Indic vowel signs extend above and below the line, so they need more height. */
export function getLineHeight(script: Script, fontSize: number): number {
  return Math.ceil(fontSize * (script === 'latin' ? 1.3 : 1.5));
}
