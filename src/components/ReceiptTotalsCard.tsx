import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ReceiptTotals} from '../services/api/receiptTotals';
import {colors, sizes, spacing} from '../theme';
import {Amount, Banner, Card, Skeleton, SkeletonBlock, Text} from './ui';

/** The count and total of a whole filter. */
export function ReceiptTotalsCard({query}: {query: UseQueryResult<ReceiptTotals>}): React.JSX.Element {
  const {t} = useTranslation();
  if (query.isError) {
    return (
      <Banner tone="error" message={t('history.totalsError')} actionLabel={t('common.retry')} onPress={query.refetch} />
    );
  }
  if (!query.data) {
    return (
      <Skeleton>
        <SkeletonBlock height={sizes.control} />
      </Skeleton>
    );
  }
  const {totalPaise, receiptCount, cancelledCount} = query.data;
  const countLabels = [t('common.receiptCount', {count: receiptCount})];
  if (cancelledCount > 0) {
    countLabels.push(t('history.cancelledCount', {cancelledCount}));
  }
  return (
    <Card variant="soft" style={styles.card}>
      <Text color={colors.secondaryText} style={styles.counts}>
        {countLabels.join(' · ')}
      </Text>
      <Amount amountPaise={totalPaise} variant="title" weight="Bold" color={colors.primary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs},
  counts: {flex: 1},
});
