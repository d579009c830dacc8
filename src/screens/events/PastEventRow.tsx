import {useNavigation} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useTranslation} from 'react-i18next';
import type {OrganizationEvent} from '../../../domain/event';
import {getIstDateKey} from '../../../domain/istDate';
import {formatRupees} from '../../../domain/money';
import {Amount, ListRow} from '../../components/ui';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useEventSummaryQuery} from '../../hooks/useSummaries';

export function PastEventRow({id, name, startedAt, endedAt}: OrganizationEvent & {endedAt: number}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRange} = useDateFormat();
  const summary = useEventSummaryQuery(id).data;
  const title = name ?? t('events.unnamed');
  const isLoaded = summary !== undefined;
  const totalPaise = summary?.totalPaise ?? 0;
  return (
    <ListRow
      icon={CalendarCheck}
      title={title}
      subtitle={formatRange({startKey: getIstDateKey(startedAt), endKey: getIstDateKey(endedAt)})}
      accessibilityLabel={isLoaded ? `${title}, ${formatRupees(totalPaise)}` : title}
      trailing={isLoaded && <Amount amountPaise={totalPaise} variant="strong" isTabular />}
      onPress={() => navigation.navigate('Reports', {period: {type: 'event', eventId: id}})}
    />
  );
}
