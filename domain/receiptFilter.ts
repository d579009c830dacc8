import {
  addDays,
  type DateKey,
  type DateRange,
  getDayStartMs,
  getFinancialYear,
  getFinancialYearRange,
  getIstDateKey,
} from './istDate';
import {getMonthRange} from './istMonth';
import type {PaymentMode, Receipt, ReceiptStatus} from './receipt';

export type DatePeriod =
  | {type: 'today' | 'yesterday' | 'thisMonth' | 'thisFinancialYear' | 'lastFinancialYear'}
  | ({type: 'custom'} & DateRange);

/** An event's `range` narrows it to some of its days. */
export type ReceiptPeriod = DatePeriod | {type: 'event'; eventId: string; range?: DateRange};

/** A receipt matches if it satisfies every field that is set. */
export interface ReceiptFilter {
  period?: ReceiptPeriod;
  collectorUid?: string;
  donorId?: string;
  mode?: PaymentMode;
  purpose?: string;
  status?: ReceiptStatus;
}

/** A filter whose period no longer depends on the current day. */
export interface ReceiptCriteria extends Omit<ReceiptFilter, 'period'> {
  eventId?: string;
  range?: DateRange;
}

/** The criteria that are compared with the receipt's field of the same name. */
export const EQUALITY_FIELDS = ['eventId', 'collectorUid', 'donorId', 'mode', 'purpose', 'status'] as const;

export function getPeriodRange(period: DatePeriod, todayKey: DateKey): DateRange {
  const financialYear = getFinancialYear(getDayStartMs(todayKey));
  switch (period.type) {
    case 'today':
      return {startKey: todayKey, endKey: todayKey};
    case 'yesterday':
      return getPeriodRange({type: 'today'}, addDays(todayKey, -1));
    case 'thisMonth':
      return getMonthRange(todayKey);
    case 'thisFinancialYear':
      return getFinancialYearRange(financialYear);
    case 'lastFinancialYear':
      return getFinancialYearRange(financialYear - 1);
    case 'custom':
      return {startKey: period.startKey, endKey: period.endKey};
  }
}

export function resolveFilter({period, ...fields}: ReceiptFilter, todayKey: DateKey): ReceiptCriteria {
  if (!period) {
    return fields;
  }
  return period.type === 'event'
    ? {...fields, eventId: period.eventId, range: period.range}
    : {...fields, range: getPeriodRange(period, todayKey)};
}

export function isInRange(dateKey: DateKey, {startKey, endKey}: DateRange): boolean {
  return startKey <= dateKey && dateKey <= endKey;
}

export function matchesCriteria(receipt: Receipt, criteria: ReceiptCriteria): boolean {
  return (
    EQUALITY_FIELDS.every(field => criteria[field] === undefined || criteria[field] === receipt[field]) &&
    (!criteria.range || isInRange(getIstDateKey(receipt.issuedAt), criteria.range))
  );
}
