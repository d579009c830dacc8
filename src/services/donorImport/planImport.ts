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

export interface ReadableRow {
  rowNumber: number;
  donor: ImportedDonor;
}

export interface UnreadableRow {
  rowNumber: number;
  name: string;
  problem: RowProblem;
  /** The rejected mobile number, or the number of the row that this one repeats. */
  value?: string;
}

export interface ImportPlan {
  new: ReadableRow[];
  existing: ReadableRow[];
  unreadable: UnreadableRow[];
}

export interface ImportOptions {
  mapping: ColumnMapping;
  /** The owner's explicit choice to add rows that have no number as donors with no mobile. */
  allowsMissingMobile: boolean;
}

function parseRow(
  {rowNumber, cells}: TableRow,
  {mapping, allowsMissingMobile}: ImportOptions,
): ReadableRow | UnreadableRow {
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
  if (mobile === null && !allowsMissingMobile) {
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

/** Puts every row into exactly one group. */
export function planImport(
  rows: TableRow[],
  options: ImportOptions,
  knownDonors: readonly Pick<ImportedDonor, 'mobile' | 'name' | 'address'>[],
): ImportPlan {
  const knownIdentities = new Set(knownDonors.map(getDonorIdentity));
  const rowNumbersByIdentity = new Map<string, number>();
  const plan: ImportPlan = {new: [], existing: [], unreadable: []};

  for (const tableRow of rows) {
    const row = parseRow(tableRow, options);
    if ('problem' in row) {
      plan.unreadable.push(row);
      continue;
    }
    const identity = getDonorIdentity(row.donor);
    const firstRowNumber = rowNumbersByIdentity.get(identity);
    if (firstRowNumber === undefined) {
      rowNumbersByIdentity.set(identity, row.rowNumber);
      plan[knownIdentities.has(identity) ? 'existing' : 'new'].push(row);
    } else {
      plan.unreadable.push({
        rowNumber: row.rowNumber,
        name: row.donor.name,
        problem: 'repeated',
        value: String(firstRowNumber),
      });
    }
  }
  return plan;
}
