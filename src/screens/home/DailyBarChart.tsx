import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import type {DayReport} from '../../../domain/homeFigures';
import {formatRupees} from '../../../domain/money';
import {Text} from '../../components/ui';
import {useDateFormat} from '../../hooks/useDateFormat';
import {colors} from '../../theme';
import {DaySlider} from './DaySlider';

const CHART_HEIGHT = 72;
/** gifted-charts leaves this much space above the tallest bar. */
const CHART_TOP_INSET = 10;
const BAR_GAP = 3;
const BAR_RADIUS = 3;
const MIN_BAR_HEIGHT = 4;
const LABEL_ALIGNMENTS = ['left', 'center', 'right'] as const;

interface DailyBarChartProps {
  days: DayReport[];
  highlightedDay: DayReport;
  onSelectIndex(dayIndex: number): void;
}

export function DailyBarChart({days, highlightedDay, onSelectIndex}: DailyBarChartProps): React.JSX.Element {
  const {formatRelativeDay} = useDateFormat();
  const [width, setWidth] = useState(0);

  function getBarColor({dateKey, issued}: DayReport): string {
    if (dateKey === highlightedDay.dateKey) {
      return colors.primary;
    }
    return issued.receiptCount === 0 ? colors.border : colors.chartBar;
  }

  return (
    <DaySlider
      width={width}
      dayCount={days.length}
      dayIndex={days.findIndex(({dateKey}) => dateKey === highlightedDay.dateKey)}
      valueText={`${formatRelativeDay(highlightedDay.dateKey)}, ${formatRupees(highlightedDay.issued.totalPaise)}`}
      onChange={onSelectIndex}>
      <View aria-hidden style={styles.chart} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <BarChart
            data={days.map(day => ({value: day.issued.totalPaise, frontColor: getBarColor(day)}))}
            maxValue={Math.max(1, ...days.map(day => day.issued.totalPaise))}
            width={width}
            height={CHART_HEIGHT}
            minHeight={MIN_BAR_HEIGHT}
            barWidth={(width + BAR_GAP) / days.length - BAR_GAP}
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
        )}
      </View>
    </DaySlider>
  );
}

/** Labels the first, the middle and the last of `days`. */
export function DayAxis({days}: {days: DayReport[]}): React.JSX.Element {
  const {formatDayAndMonth, formatRelativeDay} = useDateFormat();
  const lastIndex = days.length - 1;
  const labelledDays = days.filter((_, index) => [0, Math.floor(lastIndex / 2), lastIndex].includes(index));
  return (
    <View aria-hidden style={styles.axis}>
      {labelledDays.map((day, index) => (
        <Text
          key={day.dateKey}
          variant="caption"
          color={colors.secondaryText}
          align={LABEL_ALIGNMENTS[index]}
          style={styles.label}>
          {day === days.at(-1) ? formatRelativeDay(day.dateKey) : formatDayAndMonth(day.dateKey)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT + CHART_TOP_INSET, overflow: 'hidden', pointerEvents: 'box-only'},
  axis: {flexDirection: 'row'},
  label: {flex: 1},
});
