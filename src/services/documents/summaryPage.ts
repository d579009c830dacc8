import type {TFunction} from 'i18next';
import {describeTargetProgress, type OrganizationEvent} from '../../../domain/event';
import {type DateRange, formatIstDate} from '../../../domain/istDate';
import type {Language} from '../../../domain/language';
import {formatRupees} from '../../../domain/money';
import type {Organization} from '../../../domain/organization';
import {formatShare, nameOtherPurposes, type Report, sumSubtotals} from '../../../domain/report';
import type {Subtotal} from '../../../domain/summary';
import {getTranslator} from '../../i18n';
import type {HtmlDocument} from './printDocument';
import {formatDateRange, renderReportPage} from './reportPage';

// With single-line rows, these counts fit on one page under the tallest letterhead.
const MAX_PURPOSE_ROW_COUNT = 7;
const MAX_COLLECTOR_ROW_COUNT = 12;

const BODY_TEMPLATE = `<style>
.overview { text-align: center; }
.overview strong { display: block; font-size: 28pt; font-weight: 600; line-height: 1.3; }
.columns, .notes { display: flex; justify-content: space-between; }
.columns > div { width: 48.5%; }
.columns table { margin-top: 14pt; font-size: 9.5pt; table-layout: fixed; }
.columns th, .columns td { padding: 2pt 3pt; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.notes { margin-top: 10pt; }
</style>
<div class="overview">
  <strong>{{total}}</strong>
  <p>{{receiptCount}}{{#targetProgress}} · {{.}}{{/targetProgress}}</p>
</div>
<div class="columns">
  {{#columns}}<div>{{#tables}}<table>
    <col><col style="width: 44pt"><col style="width: 76pt"><col style="width: 34pt">
    <tr><th>{{heading}}</th>{{#figureHeadings}}<th class="number">{{.}}</th>{{/figureHeadings}}</tr>
    {{#rows}}<tr><td>{{name}}</td>{{#figures}}<td class="number">{{.}}</td>{{/figures}}</tr>{{/rows}}
  </table>{{/tables}}</div>{{/columns}}
</div>
<div class="notes"><p class="cancelled">{{#cancelledNote}}{{.}}{{/cancelledNote}}</p><p class="muted">{{figuresDate}}</p></div>
<div class="signatures">{{#signatories}}<p>{{.}}</p>{{/signatories}}</div>`;

type NamedSubtotal = Subtotal & {name: string};

interface SummaryPage {
  organization: Organization;
  logoUri: string | undefined;
  language: Language;
  range: DateRange;
  /** Undefined if the report's period is not an event. */
  event: OrganizationEvent | undefined;
  report: Report;
  fetchedAtMs: number;
}

/** Sums the rows that do not fit into a last row, so that the table still adds up to the total. */
function limitRows(t: TFunction, rows: NamedSubtotal[], maxRowCount: number): NamedSubtotal[] {
  if (rows.length <= maxRowCount) {
    return rows;
  }
  const otherRows = rows.slice(maxRowCount - 1);
  const name = t('reports.summary.others', {total: otherRows.length});
  return [...rows.slice(0, maxRowCount - 1), {name, ...sumSubtotals(otherRows)}];
}

function buildColumns(t: TFunction, {issued, byMode, byPurpose, byCollector}: Report): object[] {
  function buildTable(grouping: 'mode' | 'purpose' | 'collector', rows: NamedSubtotal[]): object {
    return {
      heading: t(`reports.groupings.${grouping}`),
      rows: rows.map(({name, receiptCount, totalPaise}) => ({
        name,
        figures: [String(receiptCount), formatRupees(totalPaise), formatShare(totalPaise, issued.totalPaise)],
      })),
    };
  }

  const modeRows = byMode.map(row => ({...row, name: t(`common.modes.${row.key}`)}));
  const purposeRows = nameOtherPurposes(byPurpose, t('reports.otherPurposes'));
  return [
    {tables: [buildTable('mode', modeRows), buildTable('purpose', limitRows(t, purposeRows, MAX_PURPOSE_ROW_COUNT))]},
    {tables: [buildTable('collector', limitRows(t, byCollector, MAX_COLLECTOR_ROW_COUNT))]},
  ];
}

/** Lays out the one-page summary for the committee. */
export function renderSummaryPage({range, event, report, fetchedAtMs, ...letterhead}: SummaryPage): HtmlDocument {
  const t = getTranslator(letterhead.language);
  const {issued, cancelled} = report;
  const dates = formatDateRange(range);
  return renderReportPage({
    ...letterhead,
    title: t('reports.summary.title'),
    subtitle: event?.name ? `${event.name} · ${dates}` : dates,
    bodyTemplate: BODY_TEMPLATE,
    view: {
      total: formatRupees(issued.totalPaise),
      receiptCount: t('common.receiptCount', {count: issued.receiptCount}),
      targetProgress:
        event?.targetPaise && t('events.targetProgress', describeTargetProgress(issued.totalPaise, event.targetPaise)),
      figureHeadings: [t('history.register.receipts'), t('history.register.amount'), t('reports.summary.share')],
      columns: buildColumns(t, report),
      cancelledNote:
        cancelled.receiptCount > 0 &&
        `${t('history.register.cancelledTotal')}: ${t('common.receiptCount', {count: cancelled.receiptCount})}, ${formatRupees(cancelled.totalPaise)}`,
      figuresDate: t('home.figuresAsOf', {time: formatIstDate(fetchedAtMs)}),
      signatories: [t('history.register.treasurer'), t('history.register.president')],
    },
  });
}
