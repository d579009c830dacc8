import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeTargetProgress, type OrganizationEvent} from '../../../domain/event';
import {getIstDateKey} from '../../../domain/istDate';
import {FiguresStatus} from '../../components/FiguresStatus';
import {Amount, Badge, Button, Card, ProgressBar, QueryState, Skeleton, SkeletonBlock, Text} from '../../components/ui';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useEventSummaryQuery} from '../../hooks/useSummaries';
import {colors, spacing} from '../../theme';

function EventProgress({totalPaise, targetPaise}: {totalPaise: number; targetPaise: number | null}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <>
      <Amount amountPaise={totalPaise} variant="display" color={colors.primary} />
      {targetPaise !== null && (
        <>
          <ProgressBar fraction={totalPaise / targetPaise} label={t('events.progress')} />
          <Text variant="small" color={colors.secondaryText}>
            {t('events.targetProgress', describeTargetProgress(totalPaise, targetPaise))}
          </Text>
        </>
      )}
    </>
  );
}

export function CurrentEventCard({event}: {event: OrganizationEvent}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay} = useDateFormat();
  const summaryQuery = useEventSummaryQuery(event.id);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={42} width="50%" />
    </Skeleton>
  );
  return (
    <Card>
      <View style={styles.status}>
        <Badge label={t('events.current')} tone="success" />
        <Text variant="small" color={colors.secondaryText}>
          {t('events.since', {day: formatDay(getIstDateKey(event.startedAt))})}
        </Text>
      </View>
      <Text variant="title">{event.name ?? t('events.unnamed')}</Text>
      <QueryState query={summaryQuery} skeleton={skeleton}>
        {summary => <EventProgress totalPaise={summary?.totalPaise ?? 0} targetPaise={event.targetPaise} />}
      </QueryState>
      <FiguresStatus query={summaryQuery} />
      <Button
        label={t('events.edit')}
        icon={Pencil}
        variant="secondary"
        style={styles.action}
        onPress={() => navigation.navigate('EditEvent', {event})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between'},
  action: {marginTop: spacing.sm},
});
