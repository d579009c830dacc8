import type {LucideIcon} from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DateKey, DateRange} from '../../domain/istDate';
import {getMonthStartKey} from '../../domain/istMonth';
import {useTodayKey} from '../hooks/useClock';
import {useDateFormat} from '../hooks/useDateFormat';
import {MonthGrid} from './MonthGrid';
import {Button, IconButton, Sheet, type SheetProps, Text} from './ui';

interface DateLimits {
  minKey?: DateKey;
  maxKey?: DateKey;
}

interface Selection<Value> extends DateLimits {
  value: Value | null;
  onSelect(value: Value): void;
}

interface CalendarProps extends DateLimits {
  selectedRange: DateRange | null;
  onDayPress(dateKey: DateKey): void;
}

type DateSheetProps = Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> &
  (({mode: 'single'} & Selection<DateKey>) | ({mode: 'range'} & Selection<DateRange>));

function clampToRange(dateKey: DateKey, {startKey, endKey}: DateRange): DateKey {
  if (dateKey < startKey) {
    return startKey;
  }
  return dateKey > endKey ? endKey : dateKey;
}

function Calendar({minKey = '2000-01-01', maxKey = '2099-12-31', ...gridProps}: CalendarProps): React.JSX.Element {
  const {t} = useTranslation();
  const {formatMonth} = useDateFormat();
  const todayKey = useTodayKey();
  const [monthKey, setMonthKey] = useState(getMonthStartKey(gridProps.selectedRange?.startKey ?? todayKey));
  const enabledRange = {startKey: minKey, endKey: maxKey};

  function renderArrow(icon: LucideIcon, label: string, monthOffset: number): React.JSX.Element {
    const targetKey = getMonthStartKey(clampToRange(getMonthStartKey(monthKey, monthOffset), enabledRange));
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={targetKey === monthKey}
        onPress={() => setMonthKey(targetKey)}
      />
    );
  }

  return (
    <View>
      <View style={styles.monthBar}>
        {renderArrow(ChevronsLeft, t('history.calendar.previousYear'), -12)}
        {renderArrow(ChevronLeft, t('history.calendar.previousMonth'), -1)}
        <Text variant="heading" align="center" aria-live="polite" style={styles.monthName}>
          {formatMonth(monthKey)}
        </Text>
        {renderArrow(ChevronRight, t('history.calendar.nextMonth'), 1)}
        {renderArrow(ChevronsRight, t('history.calendar.nextYear'), 12)}
      </View>
      <MonthGrid monthKey={monthKey} enabledRange={enabledRange} {...gridProps} />
    </View>
  );
}

function RangePicker({value, onSelect, ...limits}: Selection<DateRange>): React.JSX.Element {
  const {t} = useTranslation();
  const {formatRange} = useDateFormat();
  const [range, setRange] = useState(value);
  const [firstKey, setFirstKey] = useState<DateKey | null>(null);

  function handleDayPress(dateKey: DateKey): void {
    const otherKey = firstKey ?? dateKey;
    setRange(dateKey < otherKey ? {startKey: dateKey, endKey: otherKey} : {startKey: otherKey, endKey: dateKey});
    setFirstKey(firstKey ? null : dateKey);
  }

  return (
    <>
      <Calendar selectedRange={range} onDayPress={handleDayPress} {...limits} />
      <Button
        label={range ? t('history.calendar.showRange', {range: formatRange(range)}) : t('history.calendar.rangePrompt')}
        isDisabled={!range}
        onPress={() => range && onSelect(range)}
      />
    </>
  );
}

/** Picks one IST day or a range of them. Choosing closes the sheet. */
export function DateSheet(props: DateSheetProps): React.JSX.Element {
  const {isOpen, title, onClose, minKey, maxKey} = props;

  function createSelectHandler<Value>(onSelect: (value: Value) => void): (value: Value) => void {
    return value => {
      onClose();
      onSelect(value);
    };
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      {props.mode === 'range' ? (
        <RangePicker
          value={props.value}
          minKey={minKey}
          maxKey={maxKey}
          onSelect={createSelectHandler(props.onSelect)}
        />
      ) : (
        <Calendar
          selectedRange={props.value ? {startKey: props.value, endKey: props.value} : null}
          minKey={minKey}
          maxKey={maxKey}
          onDayPress={createSelectHandler(props.onSelect)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  monthBar: {flexDirection: 'row', alignItems: 'center'},
  monthName: {flex: 1},
});
