import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatRupees} from '../../../domain/money';
import {formatShare} from '../../../domain/report';
import {Amount, Text, Touchable} from '../../components/ui';
import {useOpenHistory} from '../../hooks/useOpenHistory';
import {colors, spacing} from '../../theme';
import type {BreakdownRow} from './useBreakdownRows';

interface BreakdownBarProps {
  row: BreakdownRow;
  reportTotalPaise: number;
  /** The total of the largest row, whose bar fills the width. */
  maxRowPaise: number;
}

export function BreakdownBar({row, reportTotalPaise, maxRowPaise}: BreakdownBarProps): React.JSX.Element {
  const {t} = useTranslation();
  const openHistory = useOpenHistory();
  const {name, totalPaise, receiptCount, filter} = row;
  const barColor = row.barColor ?? (totalPaise === maxRowPaise ? colors.primary : colors.chartBar);
  const countText = t('common.receiptCount', {count: receiptCount});
  const shareText = formatShare(totalPaise, reportTotalPaise);
  return (
    <Touchable
      label={`${name}, ${formatRupees(totalPaise)}, ${countText}, ${shareText}`}
      isDisabled={!filter}
      onPress={() => filter && openHistory(filter)}
      style={styles.row}>
      <View style={styles.line}>
        <Text weight="Medium" numberOfLines={2} style={styles.fill}>
          {name}
        </Text>
        <Amount amountPaise={totalPaise} variant="strong" isTabular />
      </View>
      <View style={styles.line}>
        <View style={styles.fill}>
          {totalPaise > 0 && (
            <View style={[styles.bar, {width: `${(totalPaise * 100) / maxRowPaise}%`, backgroundColor: barColor}]} />
          )}
        </View>
        <Text variant="small" color={colors.secondaryText} align="right" style={styles.caption}>
          {`${countText} · ${shareText}`}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingVertical: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.chip},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
  bar: {height: spacing.md, minWidth: spacing.xs, borderRadius: spacing.xs},
  // A fixed width gives every row's bar the same scale.
  caption: {width: '40%'},
});
