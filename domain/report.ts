import {PAYMENT_MODES, type PaymentMode} from './receipt';
import type {Subtotal, Summary} from './summary';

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

export function buildReport(summaries: Summary[]): Report {
  return {
    issued: sumSubtotals(summaries),
    cancelled: sumSubtotals(
      summaries.map(summary => ({totalPaise: summary.cancelledPaise, receiptCount: summary.cancelledCount})),
    ),
    byMode: PAYMENT_MODES.map(mode => ({key: mode, ...sumSubtotals(summaries.map(({byMode}) => byMode[mode]))})),
    byCollector: groupSubtotals(summaries.flatMap(({byCollector}) => Object.entries(byCollector))).sort(
      compareByTotalDescending,
    ),
    byPurpose: groupSubtotals(summaries.flatMap(({byPurpose}) => Object.entries(byPurpose))).sort(
      compareByTotalDescending,
    ),
  };
}
