import {
  addDays,
  countDaysBetween,
  type DateKey,
  type DateRange,
  getDayStartMs,
  getIstDateKey,
  getIstDateParts,
} from './istDate';

const DAYS_PER_WEEK = 7;

/** Returns the first day of the month that is `monthOffset` months after that of `dateKey`. */
export function getMonthStartKey(dateKey: DateKey, monthOffset = 0): DateKey {
  const {year, month} = getIstDateParts(getDayStartMs(dateKey));
  return getIstDateKey(Date.UTC(year, month - 1 + monthOffset));
}

export function getMonthRange(dateKey: DateKey): DateRange {
  return {startKey: getMonthStartKey(dateKey), endKey: addDays(getMonthStartKey(dateKey, 1), -1)};
}

/** Returns the weeks, Sunday first, of the month of `dateKey`. A day of an adjacent month is null. */
export function getMonthWeeks(dateKey: DateKey): (DateKey | null)[][] {
  const {startKey, endKey} = getMonthRange(dateKey);
  const firstWeekdayIndex = new Date(`${startKey}T00:00:00Z`).getUTCDay();
  const dayCount = countDaysBetween(startKey, endKey) + 1;
  return Array.from({length: Math.ceil((firstWeekdayIndex + dayCount) / DAYS_PER_WEEK)}, (_week, weekIndex) =>
    Array.from({length: DAYS_PER_WEEK}, (_day, weekdayIndex) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + weekdayIndex - firstWeekdayIndex;
      return dayIndex >= 0 && dayIndex < dayCount ? addDays(startKey, dayIndex) : null;
    }),
  );
}
