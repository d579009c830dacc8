import Papa from 'papaparse';
import {getIstDateKey} from '../../../domain/istDate';
import type {Receipt} from '../../../domain/receipt';

/** The byte order mark makes spreadsheets read the file as UTF-8. */
export const CSV_HEADER = '\uFEFFnumber,date (IST),donor,mobile,amount (₹),purpose,mode,reference,collector,status\r\n';

// Text that a spreadsheet would convert: a flat such as 3/12, or a receipt number such as 2027-5, 1E-5 or MAR-12.
const NUMERIC_TEXT_PATTERN = /^\d[\d\s.,:/%e-]*$/i;
const MONTH_TEXT_PATTERN =
  /^(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)[\s/-]\d+$/i;

const UNPARSE_CONFIG: Papa.UnparseConfig = {
  escapeFormulae: true,
  // LibreOffice also splits at an unquoted semicolon by default, which would start a new, unescaped cell.
  quotes: value => String(value).includes(';'),
};

function escapeText(text: string): string {
  return NUMERIC_TEXT_PATTERN.test(text) || MONTH_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

/** Without its label, a UTR would show as 6.12E+11 and a cheque number would lose its leading zeros. */
function formatReference({mode, reference}: Receipt): string {
  return reference === null ? '' : `${mode === 'upi' ? 'UTR' : 'Cheque'} ${reference}`;
}

function buildRow(receipt: Receipt): string[] {
  return [
    escapeText(receipt.number),
    getIstDateKey(receipt.issuedAt),
    escapeText(receipt.donorName),
    receipt.donorMobile ?? '',
    (receipt.amountPaise / 100).toFixed(2),
    escapeText(receipt.purpose),
    receipt.mode,
    formatReference(receipt),
    escapeText(receipt.collectorName),
    receipt.status,
  ];
}

/** Returns one CRLF-terminated line for each receipt. */
export function formatCsvRows(receipts: Receipt[]): string {
  return receipts.length === 0 ? '' : `${Papa.unparse(receipts.map(buildRow), UNPARSE_CONFIG)}\r\n`;
}
