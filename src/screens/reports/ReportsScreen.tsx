import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReceiptPeriod} from '../../../domain/receiptFilter';
import {hasReceipts} from '../../../domain/report';
import {FiguresStatus} from '../../components/FiguresStatus';
import {PeriodSheet} from '../../components/PeriodSheet';
import {Chip, ChipRow, EmptyState, Header, ListScreen, QueryState, Skeleton, SkeletonBlock} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {usePeriodLabel} from '../../hooks/usePeriodLabel';
import {useReportQuery} from '../../hooks/useSummaries';
import type {StackScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {ReportActions} from './ReportActions';
import {ReportBreakdown} from './ReportBreakdown';
import {type Grouping, GROUPINGS} from './useBreakdownRows';

function ReportSkeleton(): React.JSX.Element {
  return (
    <Skeleton>
      <SkeletonBlock height={84} />
      {(['100%', '70%', '85%', '45%'] as const).map(width => (
        <SkeletonBlock key={width} height={48} width={width} />
      ))}
    </Skeleton>
  );
}

export default function ReportsScreen({route}: StackScreenProps<'Reports'>): React.JSX.Element {
  const {t} = useTranslation();
  const eventId = useOrganization().organization.currentEventId;
  const [period, setPeriod] = useState<ReceiptPeriod>(route.params?.period ?? {type: 'event', eventId});
  const [grouping, setGrouping] = useState<Grouping>('day');
  const [isPeriodOpen, setIsPeriodOpen] = useState(false);
  const periodLabel = usePeriodLabel(period);
  const {data, dataUpdatedAt, error, refetch} = useReportQuery(period);
  const query = {data, updatedAtMs: dataUpdatedAt, error, refetch};

  const header = (
    <Header title={t('reports.title')}>
      <View style={styles.period}>
        <Chip label={periodLabel} isSelected hasMenu onPress={() => setIsPeriodOpen(true)} />
      </View>
    </Header>
  );
  const footer = data && hasReceipts(data) && (
    <ReportActions period={period} report={data} fetchedAtMs={dataUpdatedAt} />
  );
  return (
    <ListScreen header={header} footer={footer}>
      <ChipRow>
        {GROUPINGS.map(value => (
          <Chip
            key={value}
            label={t(`reports.groupings.${value}`)}
            isSelected={value === grouping}
            onPress={() => setGrouping(value)}
          />
        ))}
      </ChipRow>
      <FiguresStatus query={query} />
      <QueryState query={query} skeleton={<ReportSkeleton />}>
        {report =>
          hasReceipts(report) ? (
            <ReportBreakdown report={report} period={period} grouping={grouping} onRefresh={refetch} />
          ) : (
            <EmptyState
              icon={ChartColumn}
              title={t('reports.emptyTitle')}
              action={{label: t('reports.changePeriod'), onPress: () => setIsPeriodOpen(true)}}
            />
          )
        }
      </QueryState>
      <PeriodSheet isOpen={isPeriodOpen} period={period} onSelect={setPeriod} onClose={() => setIsPeriodOpen(false)} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({period: {maxWidth: '60%', marginRight: spacing.md}});
