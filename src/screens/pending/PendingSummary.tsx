import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {type PendingItem, summarizePendingItems} from '../../../domain/pendingItem';
import {Amount, Card, Chip, ChipRow, Skeleton, SkeletonBlock, Text} from '../../components/ui';
import {colors, spacing} from '../../theme';

const SCOPES = ['all', 'mine', 'overdue'] as const;
type Scope = (typeof SCOPES)[number];

interface PendingSummaryProps {
  /** The items within `scope`. */
  items: PendingItem[];
  scope: Scope;
  onScopeChange(scope: Scope): void;
}

export function PendingSummary({items, scope, onScopeChange}: PendingSummaryProps): React.JSX.Element {
  const {t} = useTranslation();
  const {totalPaise, donorCount} = summarizePendingItems(items);
  return (
    <View style={styles.summary}>
      <Card variant="soft" style={styles.total}>
        <Text variant="small" color={colors.secondaryText}>
          {`${t(`pending.totals.${scope}`)} · ${t('common.donorCount', {count: donorCount})}`}
        </Text>
        <Amount variant="display" amountPaise={totalPaise} color={colors.pendingAmount} />
      </Card>
      <ChipRow>
        {SCOPES.map(value => (
          <Chip
            key={value}
            label={value === 'all' ? t('common.all') : t(`pending.scopes.${value}`)}
            isSelected={value === scope}
            onPress={() => onScopeChange(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function PendingSkeleton(): React.JSX.Element {
  return (
    <Skeleton>
      <SkeletonBlock height={96} />
      <SkeletonBlock height={40} width="60%" />
      <SkeletonBlock height={124} />
      <SkeletonBlock height={124} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.sm, paddingBottom: spacing.sm},
  total: {gap: 0},
});
