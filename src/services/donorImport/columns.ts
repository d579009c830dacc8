import {normalizeText} from '../../../domain/text';
import {parseMobileCell} from './mobileCell';

export const IMPORT_FIELDS = ['name', 'surname', 'mobile', 'address', 'notes'] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The index of each field's column. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

/** How many non-empty rows are searched for the header, which can follow title rows. */
export const HEADER_SEARCH_ROW_COUNT = 20;

// Each pattern takes the first free column that it matches, so the specific ones come first. Model-labelled.
const HEADING_PATTERNS: [ImportField, RegExp][] = [
  ['mobile', /\b(mob(ile)?(no|number)?|mo|cell|whats ?app)\b|मोबा|भ्रमणध्वनी|^मो( |$)|મોબા|^મો( |$)/],
  ['name', /(donor|member|owner|resident|full)( ?s)? ?name|name of (the )?(donor|member)|^(name|नाम|नाव|नांव|નામ)$/],
  ['surname', /\b(sur|last|family) ?name|आडनाव|उपनाम|सरनेम|અટક/],
  ['address', /\b(address|addr)\b|पत्ता|(^| )पता|સરનામ/],
  ['address', /\b(flat|house|building|area|village|city)\b|फ़?्ल[ैॅ]ट|सदनिका|(^| )(गाव|गांव|गाँव|ગામ)( |$)|ફ્લેટ/],
  ['notes', /\b(notes?|remarks?|comments?)\b|टिप्पणी|(^| )(टीप|नोंद|शेरा|नोट|नोट्स|નોંધ)( |$)/],
  ['name', /^(donor|member)s?$|दानदाता|देणगीदार|वर्गणीदार|सभासदाचे|सदस्य का|દાતા|સભ્યનું/],
  ['name', /\b(first)?names?\b|(^| )(नाम|नाव|नांव|નામ)( |$)/],
  ['mobile', /\b((tele)?phone(no|number)?|ph|tel|contact)\b|फ़?ोन|संपर्क|दूरध्वनी|दूरभाष|ફોન|સંપર્ક/],
];

/** Maps the cells of one row that are known headings. */
export function matchHeadings(cells: string[]): ColumnMapping {
  const headings = cells.map(cell => normalizeText(cell.toLowerCase().replace(/[_.:*'’()/-]/g, ' ')));
  const mapping: ColumnMapping = {};
  for (const [field, pattern] of HEADING_PATTERNS) {
    const usedIndexes = Object.values(mapping);
    const columnIndex = headings.findIndex((heading, index) => !usedIndexes.includes(index) && pattern.test(heading));
    if (columnIndex !== -1) {
      mapping[field] ??= columnIndex;
    }
  }
  return mapping;
}

export function hasMobileCell(cells: string[]): boolean {
  return cells.some(cell => parseMobileCell(cell) !== null);
}

/** Adds the name and mobile columns that have no known heading, from the first row with a mobile number. */
export function completeMapping(mapping: ColumnMapping, dataRows: string[][]): ColumnMapping {
  const sampleCells = dataRows.slice(0, HEADER_SEARCH_ROW_COUNT).find(hasMobileCell) ?? [];

  function findFreeColumn(isMatch: (cell: string) => boolean): number | undefined {
    const columnIndex = sampleCells.findIndex(
      (cell, index) => !Object.values(mapping).includes(index) && isMatch(cell),
    );
    return columnIndex === -1 ? undefined : columnIndex;
  }

  return {
    ...mapping,
    name: mapping.name ?? findFreeColumn(cell => /^[^\d]{2,}$/.test(cell.trim())),
    mobile: mapping.mobile ?? findFreeColumn(cell => parseMobileCell(cell) !== null),
  };
}
