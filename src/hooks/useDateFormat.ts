import {useTranslation} from 'react-i18next';
import {addDays, type DateKey, getDayStartMs, getIstDateKey, getIstDateParts} from '../../domain/istDate';

interface DateFormat {
  /** `Sep`, for a month from 1 to 12. */
  formatMonth(month: number): string;
  /** `5 Sep`, with the year unless it is the current one. */
  formatDay(dateKey: DateKey): string;
  /** `Today`, `Yesterday` or the result of `formatDay`. */
  formatRelativeDay(dateKey: DateKey): string;
  /** `6:42 pm` */
  formatTime(timeMs: number): string;
  /** `5 Sep, 6:42 pm` */
  formatDateTime(timeMs: number): string;
}

/** Formats IST dates from the translations, because `Intl` output differs between phones. */
export function useDateFormat(): DateFormat {
  const {t} = useTranslation();

  function formatMonth(month: number): string {
    return t('common.monthNames').split(',')[month - 1] ?? '';
  }

  function formatDay(dateKey: DateKey): string {
    const {year, month, day} = getIstDateParts(getDayStartMs(dateKey));
    const dayAndMonth = `${day} ${formatMonth(month)}`;
    return year === getIstDateParts(Date.now()).year ? dayAndMonth : `${dayAndMonth} ${year}`;
  }

  function formatRelativeDay(dateKey: DateKey): string {
    const todayKey = getIstDateKey(Date.now());
    if (dateKey === todayKey) {
      return t('common.today');
    }
    return dateKey === addDays(todayKey, -1) ? t('common.yesterday') : formatDay(dateKey);
  }

  function formatTime(timeMs: number): string {
    const {hour, minute} = getIstDateParts(timeMs);
    return `${hour % 12 || 12}:${String(minute).padStart(2, '0')} ${hour < 12 ? 'am' : 'pm'}`;
  }

  function formatDateTime(timeMs: number): string {
    return `${formatDay(getIstDateKey(timeMs))}, ${formatTime(timeMs)}`;
  }

  return {formatMonth, formatDay, formatRelativeDay, formatTime, formatDateTime};
}
