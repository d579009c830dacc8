export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

// IST has no daylight saving, and Hermes does not report time-zone offsets reliably.
const IST_OFFSET_MS = 330 * MINUTE_MS;

/** An IST calendar day as `YYYY-MM-DD`. Keys sort chronologically. */
export type DateKey = string;

/** Both ends are inclusive. */
export interface DateRange {
  startKey: DateKey;
  endKey: DateKey;
}

export interface IstDateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  hour: number;
  minute: number;
}

function shiftToIst(date: Date | number): Date {
  return new Date(date.valueOf() + IST_OFFSET_MS);
}

export function getIstDateKey(date: Date | number): DateKey {
  return shiftToIst(date).toISOString().slice(0, 10);
}

export function getIstDateParts(date: Date | number): IstDateParts {
  const shiftedDate = shiftToIst(date);
  return {
    year: shiftedDate.getUTCFullYear(),
    month: shiftedDate.getUTCMonth() + 1,
    day: shiftedDate.getUTCDate(),
    hour: shiftedDate.getUTCHours(),
    minute: shiftedDate.getUTCMinutes(),
  };
}

/** Returns the epoch time of the IST midnight that starts `dateKey`. */
export function getDayStartMs(dateKey: DateKey): number {
  return Date.parse(`${dateKey}T00:00:00Z`) - IST_OFFSET_MS;
}

export function addDays(dateKey: DateKey, dayCount: number): DateKey {
  return getIstDateKey(getDayStartMs(dateKey) + dayCount * DAY_MS);
}

export function countDaysBetween(startKey: DateKey, endKey: DateKey): number {
  return (getDayStartMs(endKey) - getDayStartMs(startKey)) / DAY_MS;
}

/** Formats the IST day as `DD/MM/YYYY`, the form printed on documents. */
export function formatIstDate(date: Date | number): string {
  return getIstDateKey(date).split('-').reverse().join('/');
}

/** Returns the calendar year in which the financial year (1 April to 31 March) of `date` starts. */
export function getFinancialYear(date: Date | number): number {
  const {year, month} = getIstDateParts(date);
  return month >= 4 ? year : year - 1;
}

export function getFinancialYearRange(startYear: number): DateRange {
  return {startKey: `${startYear}-04-01`, endKey: `${startYear + 1}-03-31`};
}

/** Formats `2026` as `2026–27`. */
export function formatFinancialYear(startYear: number): string {
  return `${startYear}–${String(startYear + 1).slice(-2)}`;
}
