import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatRupees} from '../../../domain/money';
import {formatShare} from '../../../domain/report';
import {Amount, Text, Touchable} from '../../components/ui';
import {useOpenHistory} from '../../hooks/useOpenHistory';
import {colors, radii, spacing} from '../../theme';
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
  const {name, totalPaise, receiptCount, filter, barColor = colors.primary} = row;
  const countText = t('common.receiptCount', {count: receiptCount});
  const shareText = formatShare(totalPaise, reportTotalPaise);
  return (
    <Touchable
      label={`${name}, ${formatRupees(totalPaise)}, ${countText}, ${shareText}`}
      onPress={() => openHistory(filter)}
      style={styles.row}>
      <View style={styles.line}>
        <Text weight="Medium" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Amount amountPaise={totalPaise} variant="strong" isTabular />
      </View>
      <View style={styles.track}>
        {totalPaise > 0 && (
          <View style={[styles.bar, {width: `${(totalPaise * 100) / maxRowPaise}%`, backgroundColor: barColor}]} />
        )}
      </View>
      <View style={styles.line}>
        <Text variant="small" color={colors.secondaryText}>
          {countText}
        </Text>
        <Text variant="small" color={colors.secondaryText}>
          {shareText}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingVertical: spacing.sm},
  line: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md},
  name: {flex: 1},
  track: {height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.chip},
  bar: {flex: 1, minWidth: spacing.sm, borderRadius: radii.pill},
});
