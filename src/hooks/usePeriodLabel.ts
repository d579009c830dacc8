import {useTranslation} from 'react-i18next';
import type {ReceiptPeriod} from '../../domain/receiptFilter';
import {useDateFormat} from './useDateFormat';
import {useEventsQuery} from './useEvents';
import {useOrganization} from './useOrganization';

/** Names `period` briefly, for a chip. An undefined period covers all time. */
export function usePeriodLabel(period: ReceiptPeriod | undefined): string {
  const {t} = useTranslation();
  const {formatRange} = useDateFormat();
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
