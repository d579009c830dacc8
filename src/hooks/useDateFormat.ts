import {useTranslation} from 'react-i18next';
import {
  addDays,
  type DateKey,
  type DateRange,
  getDayStartMs,
  getIstDateKey,
  getIstDateParts,
} from '../../domain/istDate';

interface DateFormat {
  /** `Sep 2027` */
  formatMonth(dateKey: DateKey): string;
  /** `5 Sep` */
  formatDayAndMonth(dateKey: DateKey): string;
  /** `5 Sep`, with the year unless it is the current one. */
  formatDay(dateKey: DateKey): string;
  /** `Today`, `Yesterday` or the result of `formatDay`. */
  formatRelativeDay(dateKey: DateKey): string;
  /** `5 Sep`, `5 Sep – 14 Sep` or `1 Apr 2026 – 31 Mar 2027` */
  formatRange(range: DateRange): string;
  /** `6:42 pm` */
  formatTime(timeMs: number): string;
  /** `5 Sep, 6:42 pm` */
  formatDateTime(timeMs: number): string;
}

function getYear(dateKey: DateKey): number {
  return getIstDateParts(getDayStartMs(dateKey)).year;
}

/** Formats IST dates from the translations, because `Intl` output differs between phones. */
export function useDateFormat(): DateFormat {
  const {t} = useTranslation();

  function getMonthName(dateKey: DateKey): string {
    return t('common.monthNames').split(',')[getIstDateParts(getDayStartMs(dateKey)).month - 1] ?? '';
  }

  function formatMonth(dateKey: DateKey): string {
    return `${getMonthName(dateKey)} ${getYear(dateKey)}`;
  }

  function formatDayAndMonth(dateKey: DateKey): string {
    return `${getIstDateParts(getDayStartMs(dateKey)).day} ${getMonthName(dateKey)}`;
  }

  function formatFullDate(dateKey: DateKey): string {
    return `${formatDayAndMonth(dateKey)} ${getYear(dateKey)}`;
  }

  function formatDay(dateKey: DateKey): string {
    return getYear(dateKey) === getIstDateParts(Date.now()).year ? formatDayAndMonth(dateKey) : formatFullDate(dateKey);
  }

  function formatRelativeDay(dateKey: DateKey): string {
    const todayKey = getIstDateKey(Date.now());
    if (dateKey === todayKey) {
      return t('common.today');
    }
    return dateKey === addDays(todayKey, -1) ? t('common.yesterday') : formatDay(dateKey);
  }

  function formatRange({startKey, endKey}: DateRange): string {
    if (startKey === endKey) {
      return formatDay(startKey);
    }
    return getYear(startKey) === getYear(endKey)
      ? `${formatDayAndMonth(startKey)} – ${formatDay(endKey)}`
      : `${formatFullDate(startKey)} – ${formatFullDate(endKey)}`;
  }

  function formatTime(timeMs: number): string {
    const {hour, minute} = getIstDateParts(timeMs);
    return `${hour % 12 || 12}:${String(minute).padStart(2, '0')} ${hour < 12 ? 'am' : 'pm'}`;
  }

  function formatDateTime(timeMs: number): string {
    return `${formatDay(getIstDateKey(timeMs))}, ${formatTime(timeMs)}`;
  }

  return {formatMonth, formatDayAndMonth, formatDay, formatRelativeDay, formatRange, formatTime, formatDateTime};
}
