import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {addDays, type DateKey} from '../../../domain/istDate';
import {DateSheet} from '../../components/DateSheet';
import {Chip, ChipRow, SelectField} from '../../components/ui';
import {useTodayKey} from '../../hooks/useClock';
import {useDateFormat} from '../../hooks/useDateFormat';
import {spacing} from '../../theme';

interface DueDateFieldProps {
  value: DateKey | null;
  onChange(dueDate: DateKey | null): void;
}

export function DueDateField({value, onChange}: DueDateFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const {formatRelativeDay} = useDateFormat();
  const todayKey = useTodayKey();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const presets = [
    {label: t('pending.noDueDate'), dueDate: null},
    {label: t('pending.tomorrow'), dueDate: addDays(todayKey, 1)},
    {label: t('pending.nextWeek'), dueDate: addDays(todayKey, 7)},
  ];
  return (
    <View style={styles.field}>
      <SelectField
        label={t('pending.dueDate')}
        value={value === null ? undefined : formatRelativeDay(value)}
        placeholder={t('pending.chooseDueDate')}
        onPress={() => setIsCalendarOpen(true)}
      />
      <ChipRow>
        {presets.map(({label, dueDate}) => (
          <Chip key={label} label={label} isSelected={dueDate === value} onPress={() => onChange(dueDate)} />
        ))}
      </ChipRow>
      <DateSheet
        mode="single"
        isOpen={isCalendarOpen}
        title={t('pending.chooseDueDate')}
        value={value}
        minKey={todayKey}
        onSelect={onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: spacing.xs}});
