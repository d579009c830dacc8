import {parseMobileNumber} from '../../../domain/mobileNumber';

// What a spreadsheet adds to a number: `'98…`, `="98…"`, thousands separators and a zero fraction.
const SPREADSHEET_FORMAT_PATTERN = /^['="]+|"$|[.,]00?$|,/g;

export function parseMobileCell(cell: string): string | null {
  return parseMobileNumber(cell.trim().replace(SPREADSHEET_FORMAT_PATTERN, ''));
}

/** A number saved as `9.87654E+09` has lost its last digits. */
export function isScientificNotation(cell: string): boolean {
  return /^\d([.,]\d+)?e\+?\d+$/i.test(cell.trim());
}

export function isBlankCell(cell: string): boolean {
  return /^(|[-–—]+|0|#?n\.?\/?a\.?|nil|none|null)$/i.test(cell.trim());
}
