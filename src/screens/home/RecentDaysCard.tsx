import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {HomeFigures} from '../../../domain/homeFigures';
import {formatRupees} from '../../../domain/money';
import type {ReceiptPeriod} from '../../../domain/receiptFilter';
import {Button, Card, IconButton, Link, Text, Touchable} from '../../components/ui';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useOpenHistory} from '../../hooks/useOpenHistory';
import {useOrganization} from '../../hooks/useOrganization';
import {colors, spacing} from '../../theme';
import {DailyBarChart, DayAxis} from './DailyBarChart';
import {ModeSplit} from './ModeSplit';

const NO_SELECTION = -1;

/** The title and the split by mode cover the last 30 days, or the selected day. */
export function RecentDaysCard({figures}: {figures: HomeFigures}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRelativeDay} = useDateFormat();
  const {isOwner} = useOrganization();
  const openHistory = useOpenHistory();
  const [selectedIndex, setSelectedIndex] = useState(NO_SELECTION);

  const {today, recent, recentDays, recentRange} = figures;
  const selectedDay = recentDays[selectedIndex];
  const range = selectedDay ? {startKey: selectedDay.dateKey, endKey: selectedDay.dateKey} : recentRange;
  const period: ReceiptPeriod = {type: 'custom', ...range};

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text
          variant="strong"
          role="heading"
          aria-live="polite"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.fill}>
          {selectedDay
            ? `${formatRelativeDay(selectedDay.dateKey)} · ${formatRupees(selectedDay.issued.totalPaise)}`
            : t('home.recentDays')}
        </Text>
        {selectedDay ? (
          <Touchable
            label={t('home.showRecentDays')}
            hitSlop={spacing.md}
            onPress={() => setSelectedIndex(NO_SELECTION)}>
            <CircleX size={24} color={colors.secondaryText} />
          </Touchable>
        ) : (
          isOwner && <Link label={t('reports.title')} onPress={() => navigation.navigate('Reports')} />
        )}
      </View>
      <DailyBarChart days={recentDays} highlightedDay={selectedDay ?? today} onSelectIndex={setSelectedIndex} />
      {selectedDay ? (
        <View style={styles.row}>
          <IconButton
            icon={ChevronLeft}
            label={t('home.previousDay')}
            isDisabled={selectedIndex === 0}
            onPress={() => setSelectedIndex(selectedIndex - 1)}
          />
          <Button
            isCompact
            variant="secondary"
            icon={ReceiptText}
            label={t('common.receiptCount', {count: selectedDay.issued.receiptCount})}
            onPress={() => openHistory({period})}
            style={styles.fill}
          />
          <IconButton
            icon={ChevronRight}
            label={t('home.nextDay')}
            isDisabled={selectedIndex === recentDays.length - 1}
            onPress={() => setSelectedIndex(selectedIndex + 1)}
          />
        </View>
      ) : (
        <DayAxis days={recentDays} />
      )}
      <ModeSplit modes={(selectedDay ?? recent).byMode} onPressMode={mode => openHistory({period, mode})} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.md, paddingBottom: spacing.lg},
  row: {minHeight: spacing.xl, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
});
