import {useNavigation} from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {HomeFigures} from '../../../domain/homeFigures';
import type {DateKey} from '../../../domain/istDate';
import {formatRupees} from '../../../domain/money';
import type {ReceiptPeriod} from '../../../domain/receiptFilter';
import {Card, Link, Text, Touchable} from '../../components/ui';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useOpenHistory} from '../../hooks/useOpenHistory';
import {useOrganization} from '../../hooks/useOrganization';
import {colors, spacing} from '../../theme';
import {DailyBarChart} from './DailyBarChart';
import {ModeSplit} from './ModeSplit';

/** The title and the split by mode cover the last 30 days, or the day whose bar is selected. */
export function RecentDaysCard({figures}: {figures: HomeFigures}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRelativeDay} = useDateFormat();
  const {isOwner} = useOrganization();
  const openHistory = useOpenHistory();
  const [selectedKey, setSelectedKey] = useState<DateKey | null>(null);

  const selectedDay = figures.recentDays.find(({dateKey}) => dateKey === selectedKey);
  const range = selectedDay ? {startKey: selectedDay.dateKey, endKey: selectedDay.dateKey} : figures.recentRange;
  const period: ReceiptPeriod = {type: 'custom', ...range};

  return (
    <Card style={styles.card}>
      {selectedDay ? (
        <View style={styles.row}>
          <Touchable
            label={t('home.showRecentDays')}
            hitSlop={spacing.md}
            onPress={() => setSelectedKey(null)}
            style={[styles.row, styles.title]}>
            <Text variant="strong" style={styles.title}>
              {`${formatRelativeDay(selectedDay.dateKey)} · ${formatRupees(selectedDay.issued.totalPaise)}`}
            </Text>
            <CircleX size={18} color={colors.secondaryText} />
          </Touchable>
          <Link
            label={t('common.receiptCount', {count: selectedDay.issued.receiptCount})}
            onPress={() => openHistory({period})}
          />
        </View>
      ) : (
        <View style={styles.row}>
          <Text variant="strong" role="heading">
            {t('home.recentDays')}
          </Text>
          {isOwner && <Link label={t('reports.title')} onPress={() => navigation.navigate('Reports')} />}
        </View>
      )}
      <DailyBarChart
        days={figures.recentDays}
        highlightedKey={range.endKey}
        onPressDay={dateKey => setSelectedKey(dateKey === selectedKey ? null : dateKey)}
      />
      <ModeSplit modes={(selectedDay ?? figures.recent).byMode} onPressMode={mode => openHistory({period, mode})} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.md, paddingBottom: spacing.lg},
  row: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: {flexShrink: 1},
});
