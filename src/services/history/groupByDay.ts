import {type DateKey, getIstDateKey} from '../../../domain/istDate';
import type {Receipt} from '../../../domain/receipt';

export interface ReceiptDay {
  dateKey: DateKey;
  /** The sum of the day's issued receipts, or null if the day can continue on the next page. */
  totalPaise: number | null;
}

/** Returns `receipts`, which are in order of time, with a ReceiptDay before the first of each IST day. */
export function groupByDay(receipts: Receipt[], hasNextPage: boolean): (ReceiptDay | Receipt)[] {
  const items: (ReceiptDay | Receipt)[] = [];
  let day: {dateKey: DateKey; totalPaise: number} | undefined;
  for (const receipt of receipts) {
    const dateKey = getIstDateKey(receipt.issuedAt);
    if (day?.dateKey !== dateKey) {
      day = {dateKey, totalPaise: 0};
      items.push(day);
    }
    day.totalPaise += receipt.status === 'issued' ? receipt.amountPaise : 0;
    items.push(receipt);
  }
  if (day && hasNextPage) {
    items[items.lastIndexOf(day)] = {dateKey: day.dateKey, totalPaise: null};
  }
  return items;
}
