// The WebView of iOS neither repeats a table header nor keeps a row on one page, so each page is its own table.
// The heights are estimates that leave room to spare. They depend on the template's font size and column widths.
const PAGE_HEIGHT_POINTS = 700;
const LETTERHEAD_HEIGHT_POINTS = 190;
const LINE_HEIGHT_POINTS = 13.5;
const CELL_PADDING_POINTS = 7;
const LINE_LENGTHS = {number: 11, donorName: 24, purpose: 15, collectorName: 15, note: 100};
const CAPITAL_EXTRA_WIDTH = 0.5;

export interface RegisterRow extends Record<keyof typeof LINE_LENGTHS | 'date' | 'mode' | 'amount', string> {
  reference: string | null;
  isCancelled: boolean;
}

export const REGISTER_TEMPLATE = `{{#pages}}
<table style="table-layout: fixed; font-size: 9pt{{^isFirst}}; page-break-before: always{{/isFirst}}">
  <thead>
    <tr>
      <th style="width: 66pt">{{labels.number}}</th>
      <th style="width: 58pt">{{labels.date}}</th>
      <th>{{labels.donor}}</th>
      <th style="width: 80pt">{{labels.purpose}}</th>
      <th style="width: 57pt">{{labels.mode}}</th>
      <th style="width: 80pt">{{labels.collector}}</th>
      <th style="width: 64pt" class="number">{{labels.amount}}</th>
    </tr>
  </thead>
  {{#rows}}
  <tbody class="unbroken{{#isCancelled}} cancelled{{/isCancelled}}">
    <tr>
      <td{{#note}} rowspan="2"{{/note}}>{{number}}</td>
      <td class="nowrap">{{date}}</td>
      <td>{{donorName}}</td>
      <td>{{purpose}}</td>
      <td class="nowrap">{{mode}}{{#reference}}<br><small>{{reference}}</small>{{/reference}}</td>
      <td>{{collectorName}}</td>
      <td class="number">{{#isCancelled}}<s>{{amount}}</s>{{/isCancelled}}{{^isCancelled}}{{amount}}{{/isCancelled}}</td>
    </tr>
    {{#note}}<tr><td colspan="6">{{note}}</td></tr>{{/note}}
  </tbody>
  {{/rows}}
</table>
{{/pages}}
<div class="unbroken">
  <h2>{{labels.totalsByMode}}</h2>
  <table>
    <tr><th>{{labels.mode}}</th><th class="number">{{labels.receipts}}</th><th class="number">{{labels.amount}}</th></tr>
    {{#totalRows}}
    <tr class="{{className}}">
      <td>{{label}}</td><td class="number">{{receiptCount}}</td><td class="number">{{amount}}</td>
    </tr>
    {{/totalRows}}
  </table>
  <div class="signatures">{{#signatories}}<p>{{.}}</p>{{/signatories}}</div>
</div>`;

function estimateHeightPoints(row: RegisterRow): number {
  function countLines(field: keyof typeof LINE_LENGTHS): number {
    const capitalCount = row[field].match(/[A-Z]/g)?.length ?? 0;
    return Math.ceil((row[field].length + capitalCount * CAPITAL_EXTRA_WIDTH) / LINE_LENGTHS[field]);
  }

  const cellLineCounts = (['number', 'donorName', 'purpose', 'collectorName'] as const).map(countLines);
  const lineCount = Math.max(...cellLineCounts, row.reference ? 2 : 1) + countLines('note');
  return lineCount * LINE_HEIGHT_POINTS + (row.note ? 2 : 1) * CELL_PADDING_POINTS;
}

export function paginateRows(rows: RegisterRow[]): {isFirst: boolean; rows: RegisterRow[]}[] {
  let pageRows: RegisterRow[] = [];
  let usedHeightPoints = LETTERHEAD_HEIGHT_POINTS;
  const pages = [{isFirst: true, rows: pageRows}];
  for (const row of rows) {
    const heightPoints = estimateHeightPoints(row);
    if (usedHeightPoints + heightPoints > PAGE_HEIGHT_POINTS) {
      pageRows = [];
      usedHeightPoints = 0;
      pages.push({isFirst: false, rows: pageRows});
    }
    pageRows.push(row);
    usedHeightPoints += heightPoints;
  }
  return pages;
}
