import type {DateKey, DateRange} from './istDate';
import {getMonthStartKey} from './istMonth';
import type {Member} from './member';
import {PAYMENT_MODES, type PaymentMode} from './receipt';
import {getPeriodRange, type ReceiptPeriod} from './receiptFilter';
import {OTHER_PURPOSES_KEY, type Subtotal, type Summary} from './summary';

export interface ReportRow<Key extends string = string> extends Subtotal {
  key: Key;
}

export interface NamedReportRow extends ReportRow {
  name: string;
}

/** The sum of several summaries. */
export interface Report {
  issued: Subtotal;
  cancelled: Subtotal;
  /** Keyed by date key, newest first. */
  byDay: ReportRow[];
  /** Keyed by the date key of the month's first day, newest first. */
  byMonth: ReportRow[];
  /** Every mode, in the order of PAYMENT_MODES. */
  byMode: ReportRow<PaymentMode>[];
  /** Keyed by uid, largest total first. */
  byCollector: NamedReportRow[];
  /** Largest total first. */
  byPurpose: NamedReportRow[];
}

/** An undefined subtotal counts as zero. */
export function sumSubtotals(subtotals: (Subtotal | undefined)[]): Subtotal {
  return {
    totalPaise: subtotals.reduce((sum, subtotal) => sum + (subtotal?.totalPaise ?? 0), 0),
    receiptCount: subtotals.reduce((sum, subtotal) => sum + (subtotal?.receiptCount ?? 0), 0),
  };
}

/** Sums the entries of each key, and omits a key whose receipts were all cancelled. */
function groupSubtotals<Value extends Subtotal>(entries: [string, Value][]): (Value & ReportRow)[] {
  const rowsByKey = new Map<string, Value & ReportRow>();
  for (const [key, value] of entries) {
    rowsByKey.set(key, {...value, key, ...sumSubtotals([rowsByKey.get(key), value])});
  }
  return [...rowsByKey.values()].filter(row => row.receiptCount > 0);
}

function compareByTotalDescending(first: Subtotal, second: Subtotal): number {
  return second.totalPaise - first.totalPaise;
}

function compareByKeyDescending(first: ReportRow, second: ReportRow): number {
  return first.key < second.key ? 1 : -1;
}

export function buildReport(summaries: Summary[]): Report {
  const byDay = groupSubtotals(summaries.flatMap(summary => Object.entries(summary.byDay))).sort(
    compareByKeyDescending,
  );
  return {
    issued: sumSubtotals(summaries),
    cancelled: sumSubtotals(
      summaries.map(summary => ({totalPaise: summary.cancelledPaise, receiptCount: summary.cancelledCount})),
    ),
    byDay,
    byMonth: groupSubtotals(byDay.map(day => [getMonthStartKey(day.key), day])),
    byMode: PAYMENT_MODES.map(mode => ({key: mode, ...sumSubtotals(summaries.map(({byMode}) => byMode[mode]))})),
    byCollector: groupSubtotals(summaries.flatMap(({byCollector}) => Object.entries(byCollector))).sort(
      compareByTotalDescending,
    ),
    byPurpose: groupSubtotals(summaries.flatMap(({byPurpose}) => Object.entries(byPurpose))).sort(
      compareByTotalDescending,
    ),
  };
}

/** Formats the share of `partPaise` in `totalPaise` as a whole percentage. */
export function formatShare(partPaise: number, totalPaise: number): string {
  const percent = totalPaise === 0 ? 0 : (partPaise * 100) / totalPaise;
  return percent > 0 && percent < 1 ? '<1%' : `${Math.round(percent)}%`;
}

/** A summary holds the name that a collector had at their last receipt. This replaces it with the current one. */
export function applyCurrentNames(
  collectors: NamedReportRow[],
  membersByUid: Map<string, Pick<Member, 'name'>>,
): NamedReportRow[] {
  return collectors.map(row => ({...row, name: membersByUid.get(row.key)?.name ?? row.name}));
}

/** The subtotal under OTHER_PURPOSES_KEY is stored without a name. This gives it the translated `name`. */
export function nameOtherPurposes(purposes: NamedReportRow[], name: string): NamedReportRow[] {
  return purposes.map(row => (row.key === OTHER_PURPOSES_KEY ? {...row, name} : row));
}

/** Cancelled receipts count. */
export function hasReceipts({issued, cancelled}: Report): boolean {
  return issued.receiptCount + cancelled.receiptCount > 0;
}

/** Returns the part of `period` that lies in `range`. The two must overlap. */
export function narrowPeriod(period: ReceiptPeriod, range: DateRange, todayKey: DateKey): ReceiptPeriod {
  if (period.type === 'event') {
    return {...period, range};
  }
  const {startKey, endKey} = getPeriodRange(period, todayKey);
  return {
    type: 'custom',
    startKey: range.startKey > startKey ? range.startKey : startKey,
    endKey: range.endKey < endKey ? range.endKey : endKey,
  };
}
