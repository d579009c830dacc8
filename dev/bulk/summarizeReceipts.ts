import {getIstDateKey} from '../../domain/istDate';
import type {Receipt} from '../../domain/receipt';
import {getSummaryId, type Subtotal, type Summary, type SummaryKey} from '../../domain/summary';
import {hashPurpose} from '../../functions/src/receipts/purposes';
import {listSummaryKeys} from '../../functions/src/receipts/totals';

const ZERO: Subtotal = {totalPaise: 0, receiptCount: 0};

function createSummary(key: SummaryKey): Summary {
  return {...key, ...ZERO, cancelledPaise: 0, cancelledCount: 0, byMode: {}, byDay: {}, byCollector: {}, byPurpose: {}};
}

function addToSummary(summary: Summary, receipt: Receipt): void {
  const subtotals = [
    summary,
    (summary.byMode[receipt.mode] ??= {...ZERO}),
    (summary.byDay[getIstDateKey(receipt.issuedAt)] ??= {...ZERO}),
    (summary.byCollector[receipt.collectorUid] ??= {...ZERO, name: receipt.collectorName}),
    (summary.byPurpose[hashPurpose(receipt.purpose)] ??= {...ZERO, name: receipt.purpose}),
  ];
  if (receipt.status === 'cancelled') {
    summary.cancelledPaise += receipt.amountPaise;
    summary.cancelledCount += 1;
    return;
  }
  for (const subtotal of subtotals) {
    subtotal.totalPaise += receipt.amountPaise;
    subtotal.receiptCount += 1;
  }
}

/** Returns the summaries that issuing and cancelling `receipts` one by one would leave. */
export function summarizeReceipts(receipts: Receipt[]): Summary[] {
  const summariesById = new Map<string, Summary>();
  for (const receipt of receipts) {
    for (const key of listSummaryKeys(receipt)) {
      const summary = summariesById.get(getSummaryId(key)) ?? createSummary(key);
      addToSummary(summary, receipt);
      summariesById.set(getSummaryId(key), summary);
    }
  }
  return [...summariesById.values()];
}
