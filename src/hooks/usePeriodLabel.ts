import {useTranslation} from 'react-i18next';
import {type DateRange, getDayStartMs, getIstDateParts} from '../../domain/istDate';
import type {ReceiptPeriod} from '../../domain/receiptFilter';
import {useDateFormat} from './useDateFormat';
import {useEventsQuery} from './useEvents';
import {useOrganization} from './useOrganization';

/** Returns a function that formats a range as `5 Sep`, `5 Sep – 14 Sep` or `1 Apr 2026 – 31 Mar 2027`. */
export function useRangeFormat(): (range: DateRange) => string {
  const {formatDay, formatMonth} = useDateFormat();
  return ({startKey, endKey}) => {
    if (startKey === endKey) {
      return formatDay(startKey);
    }
    const start = getIstDateParts(getDayStartMs(startKey));
    const end = getIstDateParts(getDayStartMs(endKey));
    return start.year === end.year
      ? `${start.day} ${formatMonth(start.month)} – ${formatDay(endKey)}`
      : [start, end].map(({day, month, year}) => `${day} ${formatMonth(month)} ${year}`).join(' – ');
  };
}

/** Names `period` briefly, for a chip. An undefined period covers all time. */
export function usePeriodLabel(period: ReceiptPeriod | undefined): string {
  const {t} = useTranslation();
  const formatRange = useRangeFormat();
  const {currentEventId} = useOrganization().organization;
  const events = useEventsQuery().data;

  if (period?.type === 'custom') {
    return formatRange(period);
  }
  if (period?.type !== 'event') {
    return t(`history.periods.${period?.type ?? 'allTime'}`);
  }
  const eventLabel =
    period.eventId === currentEventId
      ? t('history.periods.thisEvent')
      : (events?.find(({id}) => id === period.eventId)?.name ?? t('history.periods.earlierEvent'));
  return period.range ? `${formatRange(period.range)} · ${eventLabel}` : eventLabel;
}
