import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import type {DayReport} from '../../../domain/homeFigures';
import type {DateKey} from '../../../domain/istDate';
import {formatRupees} from '../../../domain/money';
import {Text, Touchable} from '../../components/ui';
import {useDateFormat} from '../../hooks/useDateFormat';
import {colors, spacing} from '../../theme';

const CHART_HEIGHT = 72;
/** gifted-charts leaves this much space above the tallest bar. */
const CHART_TOP_INSET = 10;
const BAR_GAP = 3;
const BAR_RADIUS = 3;
const MIN_BAR_HEIGHT = 4;
const LABEL_ALIGNMENTS = ['left', 'center', 'right'] as const;

interface DailyBarChartProps {
  days: DayReport[];
  highlightedKey: DateKey;
  onPressDay(dateKey: DateKey): void;
}

export function DailyBarChart({days, highlightedKey, onPressDay}: DailyBarChartProps): React.JSX.Element {
  const {formatRelativeDay} = useDateFormat();
  const [width, setWidth] = useState(0);
  const lastIndex = days.length - 1;
  const labelledDays = days.filter((_, index) => [0, Math.floor(lastIndex / 2), lastIndex].includes(index));

  function getBarColor({dateKey, issued}: DayReport): string {
    if (dateKey === highlightedKey) {
      return colors.primary;
    }
    return issued.receiptCount === 0 ? colors.chip : colors.chartBar;
  }

  return (
    <View>
      <View style={styles.chart} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <View aria-hidden>
            <BarChart
              data={days.map(day => ({value: day.issued.totalPaise, frontColor: getBarColor(day)}))}
              maxValue={Math.max(1, ...days.map(day => day.issued.totalPaise))}
              width={width}
              height={CHART_HEIGHT}
              minHeight={MIN_BAR_HEIGHT}
              barWidth={(width - BAR_GAP * lastIndex) / days.length}
              barBorderRadius={BAR_RADIUS}
              spacing={BAR_GAP}
              initialSpacing={0}
              endSpacing={0}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisThickness={0}
              hideAxesAndRules
              disablePress
              disableScroll
            />
          </View>
        )}
        {/* The library's bars have no accessibility label, and a short bar is too small to press. */}
        <View style={[StyleSheet.absoluteFill, styles.row]}>
          {days.map(({dateKey, issued}) => (
            <Touchable
              key={dateKey}
              label={`${formatRelativeDay(dateKey)}, ${formatRupees(issued.totalPaise)}`}
              onPress={() => onPressDay(dateKey)}
              style={styles.column}>
              {null}
            </Touchable>
          ))}
        </View>
      </View>
      <View aria-hidden style={[styles.row, styles.axis]}>
        {labelledDays.map(({dateKey}, index) => (
          <Text
            key={dateKey}
            variant="caption"
            color={colors.secondaryText}
            align={LABEL_ALIGNMENTS[index]}
            style={styles.column}>
            {formatRelativeDay(dateKey)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT + CHART_TOP_INSET, overflow: 'hidden'},
  row: {flexDirection: 'row'},
  column: {flex: 1},
  axis: {marginTop: spacing.xs},
});
