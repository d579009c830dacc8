import {getDonorIdentity, type ImportedDonor, importedDonorSchema} from '../../../domain/callables/donorImport';
import {normalizeText} from '../../../domain/text';
import type {ColumnMapping, ImportField} from './columns';
import {isBlankCell, isScientificNotation, parseMobileCell} from './mobileCell';
import type {TableRow} from './readTable';

type RowProblem =
  | 'nameMissing'
  | 'nameTooLong'
  | 'textLost'
  | 'textTooLong'
  | 'mobileMissing'
  | 'mobileInvalid'
  | 'mobileRounded'
  | 'repeated';

interface ReadableRow {
  rowNumber: number;
  donor: ImportedDonor;
}

interface UnreadableRow {
  rowNumber: number;
  name: string;
  problem: RowProblem;
  /** The rejected mobile number, or the number of the row that this one repeats. */
  value?: string;
}

export type DonorRow = ReadableRow | UnreadableRow;

export interface ImportPlan {
  new: ReadableRow[];
  existing: ReadableRow[];
  unreadable: UnreadableRow[];
}

interface ImportOptions {
  mapping: ColumnMapping;
  /** The owner's explicit choice to add rows that have no number as donors with no mobile. */
  isMobileOptional: boolean;
}

function parseRow({rowNumber, cells}: TableRow, {mapping, isMobileOptional}: ImportOptions): DonorRow {
  const getCell = (field: ImportField): string => cells[mapping[field] ?? -1] ?? '';
  const name = normalizeText(`${getCell('name')} ${getCell('surname')}`);
  const mobileCell = normalizeText(getCell('mobile'));
  const mobile = parseMobileCell(mobileCell);

  if (name === '') {
    return {rowNumber, name, problem: 'nameMissing'};
  }
  // Excel's plain "CSV" format saves every Indic letter as a question mark.
  if (`${name} ${getCell('address')}`.includes('??')) {
    return {rowNumber, name, problem: 'textLost'};
  }
  if (mobile === null && !isBlankCell(mobileCell)) {
    return {
      rowNumber,
      name,
      problem: isScientificNotation(mobileCell) ? 'mobileRounded' : 'mobileInvalid',
      value: mobileCell,
    };
  }
  if (mobile === null && !isMobileOptional) {
    return {rowNumber, name, problem: 'mobileMissing'};
  }
  const {data: donor, error} = importedDonorSchema.safeParse({
    name,
    mobile,
    address: getCell('address'),
    notes: getCell('notes'),
  });
  if (error) {
    return {rowNumber, name, problem: error.issues[0]?.path[0] === 'name' ? 'nameTooLong' : 'textTooLong'};
  }
  return {rowNumber, donor};
}

/** A donor's second row is reported, so that two names on one number are never merged silently. */
export function parseDonorRows(rows: TableRow[], options: ImportOptions): DonorRow[] {
  const rowNumbersByIdentity = new Map<string, number>();
  return rows.map(tableRow => {
    const row = parseRow(tableRow, options);
    if ('problem' in row) {
      return row;
    }
    const identity = getDonorIdentity(row.donor);
    const firstRowNumber = rowNumbersByIdentity.get(identity);
    if (firstRowNumber !== undefined) {
      return {rowNumber: row.rowNumber, name: row.donor.name, problem: 'repeated', value: String(firstRowNumber)};
    }
    rowNumbersByIdentity.set(identity, row.rowNumber);
    return row;
  });
}

export function groupRows(rows: DonorRow[], knownDonors: readonly Omit<ImportedDonor, 'notes'>[]): ImportPlan {
  const knownIdentities = new Set(knownDonors.map(getDonorIdentity));
  const plan: ImportPlan = {new: [], existing: [], unreadable: []};
  for (const row of rows) {
    if ('problem' in row) {
      plan.unreadable.push(row);
    } else {
      plan[knownIdentities.has(getDonorIdentity(row.donor)) ? 'existing' : 'new'].push(row);
    }
  }
  return plan;
}
