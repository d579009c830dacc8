export type Script = 'latin' | 'devanagari' | 'gujarati';

/** Returns the Indic script that `text` contains, if any. */
export function detectScript(text: string): Script {
  if (/[\u0A80-\u0AFF]/.test(text)) {
    return 'gujarati';
  }
  return /[\u0900-\u097F]/.test(text) ? 'devanagari' : 'latin';
}
