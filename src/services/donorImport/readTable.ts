import Papa from 'papaparse';
import type {FileSystem, PickedFile} from '../../platform/files';
import {ExpectedError} from '../expectedError';
import {type ColumnMapping, completeMapping, hasMobileCell, HEADER_SEARCH_ROW_COUNT, matchHeadings} from './columns';

const MAX_ROW_COUNT = 20_000;
const MAX_FILE_BYTES = 10 * 1024 * 1024;
const DELIMITERS = [',', ';', '\t'];

type FileProblem = 'tooLarge' | 'tooManyRows' | 'notUtf8' | 'empty' | 'unbalancedQuote';

export class ImportFileError extends ExpectedError {
  constructor(
    readonly problem: FileProblem,
    readonly rowNumber?: number,
  ) {
    super(`The file cannot be imported because of problem ${problem}`);
    this.name = 'ImportFileError';
  }
}

export interface TableRow {
  /** The number that a spreadsheet shows beside the row. */
  rowNumber: number;
  cells: string[];
}

export interface DonorTable {
  /** Empty if the file has no header. */
  headings: string[];
  /** The non-empty rows below the header. */
  rows: TableRow[];
  mapping: ColumnMapping;
}

/** Returns the first item with the highest score. */
function selectBest<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

function countHeadings({cells}: TableRow): number {
  return Object.keys(matchHeadings(cells)).length;
}

function parseRows(
  text: string,
  delimiter: string | undefined,
  maxRowCount: number,
): {rows: TableRow[]; malformedRowNumber?: number} {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let malformedRowNumber: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({data: cells, errors}, parser) {
      rowNumber += 1;
      if (errors.length > 0) {
        malformedRowNumber ??= rowNumber;
      }
      if (cells.join('').trim() !== '') {
        rows.push({rowNumber, cells});
      }
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return {rows, malformedRowNumber};
}

/** Title rows and commas in addresses mislead Papa Parse's own guess, so this counts what each delimiter reveals. */
function selectDelimiter(text: string): string | undefined {
  return selectBest(DELIMITERS, delimiter =>
    parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).rows.reduce(
      (score, row) => score + countHeadings(row) + Number(hasMobileCell(row.cells)),
      0,
    ),
  );
}

/** The header is the row with the most known headings. Below a mobile number, one heading could be a donor's text. */
function findHeader(rows: TableRow[]): TableRow | undefined {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const firstMobileRowNumber = topRows.find(({cells}) => hasMobileCell(cells))?.rowNumber ?? Infinity;
  const candidates = topRows.filter(
    row => !hasMobileCell(row.cells) && countHeadings(row) >= (row.rowNumber < firstMobileRowNumber ? 1 : 2),
  );
  return selectBest(candidates, countHeadings);
}

/** A typed file leaves the commas of an address or a note unquoted. In the last column, they are part of its text. */
function joinSurplusCells(rows: TableRow[], headings: string[], delimiter: string | undefined): TableRow[] {
  const {mobile, address, notes} = matchHeadings(headings);
  const lastIndex = headings.length - 1;
  if (mobile === undefined || ![address, notes].includes(lastIndex)) {
    return rows;
  }
  return rows.map(({rowNumber, cells}) => {
    const lastCells = cells.slice(lastIndex).filter(cell => cell.trim() !== '');
    return {rowNumber, cells: [...cells.slice(0, lastIndex), lastCells.join(delimiter)]};
  });
}

export function parseTable(fileText: string): DonorTable {
  // A workbook and UTF-16 text contain NUL, and bytes of any other encoding decode to U+FFFD.
  if (fileText.includes('\0') || fileText.includes('\uFFFD')) {
    throw new ImportFileError('notUtf8');
  }
  const text = fileText.replace(/\r\n?/g, '\n');
  const delimiter = selectDelimiter(text);
  const {rows: allRows, malformedRowNumber} = parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1);
  // An unclosed quote extends over the rows after it, so no part of such a file can be trusted.
  if (malformedRowNumber !== undefined) {
    throw new ImportFileError('unbalancedQuote', malformedRowNumber);
  }
  const header = findHeader(allRows);
  const rows = allRows.filter(({rowNumber}) => rowNumber > (header?.rowNumber ?? 0));
  if (rows.length === 0 || rows.length > MAX_ROW_COUNT) {
    throw new ImportFileError(rows.length === 0 ? 'empty' : 'tooManyRows');
  }
  const headings = header?.cells ?? [];
  return {
    headings,
    rows: joinSurplusCells(rows, headings, delimiter),
    mapping: completeMapping(
      matchHeadings(headings),
      rows.map(({cells}) => cells),
    ),
  };
}

export async function readTable(files: FileSystem, {path, sizeBytes}: PickedFile): Promise<DonorTable> {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ImportFileError('tooLarge');
  }
  return parseTable(await files.readFile(path, 'utf8'));
}
