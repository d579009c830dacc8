import {StyleSheet, View} from 'react-native';
import type {ReceiptCriteria} from '../../../domain/receiptFilter';
import {Amount, Text} from '../../components/ui';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useReceiptTotalsQuery} from '../../hooks/useReceiptTotals';
import type {ReceiptDay} from '../../services/history/groupByDay';
import {colors, spacing} from '../../theme';

interface DayHeaderProps {
  day: ReceiptDay;
  criteria: ReceiptCriteria;
  /** False in a partial list, whose rows do not add up to the whole day. */
  hasTotal: boolean;
}

/** Shows the total of the whole day. The server adds up a day that is only partly loaded. */
export function DayHeader({day, criteria, hasTotal}: DayHeaderProps): React.JSX.Element {
  const {formatRelativeDay} = useDateFormat();
  const serverTotals = useReceiptTotalsQuery(
    {...criteria, range: {startKey: day.dateKey, endKey: day.dateKey}},
    {isEnabled: hasTotal && day.totalPaise === null},
  ).data;
  const totalPaise = day.totalPaise ?? serverTotals?.totalPaise;

  return (
    <View accessible role="heading" style={styles.header}>
      <Text variant="label" weight="SemiBold" color={colors.secondaryText}>
        {formatRelativeDay(day.dateKey)}
      </Text>
      {hasTotal && totalPaise !== undefined && (
        <Amount amountPaise={totalPaise} variant="label" color={colors.secondaryText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingTop: spacing.lg},
});
