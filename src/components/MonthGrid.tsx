import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DateKey, DateRange} from '../../domain/istDate';
import {getMonthWeeks} from '../../domain/istMonth';
import {isInRange} from '../../domain/receiptFilter';
import {useTodayKey} from '../hooks/useClock';
import {useDateFormat} from '../hooks/useDateFormat';
import {colors, radii, sizes} from '../theme';
import {Text, Touchable} from './ui';

const MAX_WEEK_COUNT = 6;

interface MonthGridProps {
  /** Any day of the month to show. */
  monthKey: DateKey;
  selectedRange: DateRange | null;
  enabledRange: DateRange;
  onDayPress(dateKey: DateKey): void;
}

export function MonthGrid({monthKey, selectedRange, enabledRange, onDayPress}: MonthGridProps): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const todayKey = useTodayKey();

  function renderDay(dateKey: DateKey): React.JSX.Element {
    const isSelected = selectedRange !== null && isInRange(dateKey, selectedRange);
    const isStart = dateKey === selectedRange?.startKey;
    const isEnd = dateKey === selectedRange?.endKey;
    const isDisabled = !isInRange(dateKey, enabledRange);
    return (
      <Touchable
        key={dateKey}
        label={formatDay(dateKey)}
        aria-selected={isSelected}
        isDisabled={isDisabled}
        onPress={() => onDayPress(dateKey)}
        style={[styles.cell, isDisabled && styles.disabled]}>
        {isSelected && <View style={[styles.band, isStart && styles.bandStart, isEnd && styles.bandEnd]} />}
        <View style={[styles.day, dateKey === todayKey && styles.today, (isStart || isEnd) && styles.endpoint]}>
          <Text weight="Medium" color={isStart || isEnd ? colors.onPrimary : colors.text}>
            {String(Number(dateKey.slice(-2)))}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {t('history.calendar.weekdayNames')
          .split(',')
          .map(name => (
            <Text key={name} variant="label" color={colors.secondaryText} align="center" style={styles.weekday}>
              {name}
            </Text>
          ))}
      </View>
      <View style={styles.weeks}>
        {getMonthWeeks(monthKey).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((dateKey, index) => (dateKey ? renderDay(dateKey) : <View key={index} style={styles.cell} />))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the month arrows at the same position for every month.
  weeks: {height: MAX_WEEK_COUNT * sizes.touchTarget},
  week: {flexDirection: 'row'},
  weekday: {flex: 1},
  cell: {flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center'},
  disabled: {opacity: 0.3},
  day: {width: 40, height: 40, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center'},
  today: {borderWidth: 1.5, borderColor: colors.primary},
  endpoint: {backgroundColor: colors.primary},
  band: {position: 'absolute', left: 0, right: 0, height: 40, backgroundColor: colors.primaryTint},
  bandStart: {left: '50%'},
  bandEnd: {right: '50%'},
});
