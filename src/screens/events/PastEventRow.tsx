import {useNavigation} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useTranslation} from 'react-i18next';
import type {OrganizationEvent} from '../../../domain/event';
import {getIstDateKey} from '../../../domain/istDate';
import {Amount, ListRow} from '../../components/ui';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useEventSummaryQuery} from '../../hooks/useSummaries';

export function PastEventRow({id, name, startedAt, endedAt}: OrganizationEvent & {endedAt: number}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay} = useDateFormat();
  const summary = useEventSummaryQuery(id).data;
  return (
    <ListRow
      icon={CalendarCheck}
      title={name ?? t('events.unnamed')}
      subtitle={`${formatDay(getIstDateKey(startedAt))} – ${formatDay(getIstDateKey(endedAt))}`}
      trailing={
        summary === undefined ? undefined : <Amount amountPaise={summary?.totalPaise ?? 0} variant="strong" isTabular />
      }
      onPress={() => navigation.navigate('Reports', {period: {type: 'event', eventId: id}})}
    />
  );
}
