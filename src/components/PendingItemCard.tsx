import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {countDaysBetween, type DateKey} from '../../domain/istDate';
import {formatRupees} from '../../domain/money';
import {useTodayKey} from '../hooks/useClock';
import {useDateFormat} from '../hooks/useDateFormat';
import {useDonor} from '../hooks/useDonors';
import type {LocalPendingItem} from '../hooks/usePendingItems';
import {spacing} from '../theme';
import {RemindButton} from './RemindButton';
import {SyncBadge} from './SyncBadge';
import {Amount, Avatar, Badge, Button, Card, ListRow} from './ui';

function DueDateBadge({dueDate}: {dueDate: DateKey}): React.JSX.Element {
  const {t} = useTranslation();
  const {formatRelativeDay} = useDateFormat();
  const lateDayCount = countDaysBetween(dueDate, useTodayKey());
  return lateDayCount > 0 ? (
    <Badge tone="error" label={t('pending.daysLate', {count: lateDayCount})} />
  ) : (
    <Badge tone={lateDayCount === 0 ? 'warning' : 'primary'} label={formatRelativeDay(dueDate)} />
  );
}

export function PendingItemCard({item, onPress}: {item: LocalPendingItem; onPress(): void}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const donor = useDonor(item.donorId);
  const donorName = donor?.name ?? t('donors.donor');

  return (
    <Card style={styles.card}>
      <ListRow
        title={donorName}
        subtitle={`${item.purpose} · ${item.collectorName}`}
        accessibilityLabel={`${donorName}, ${formatRupees(item.amountPaise)}`}
        leading={<Avatar name={donorName} />}
        trailing={
          <View style={styles.trailing}>
            <Amount isTabular amountPaise={item.amountPaise} />
            <SyncBadge status={item.syncStatus} />
          </View>
        }
        onPress={onPress}
      />
      <View style={styles.footer}>
        {item.dueDate !== null && <DueDateBadge dueDate={item.dueDate} />}
        <View style={styles.actions}>
          <RemindButton item={item} donor={donor} />
          <Button
            isCompact
            label={t('pending.collect')}
            onPress={() => navigation.navigate('NewReceipt', {pendingItemId: item.id})}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: 0, paddingHorizontal: spacing.md, paddingBottom: spacing.md},
  trailing: {alignItems: 'flex-end', gap: spacing.xs},
  footer: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
  actions: {flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm},
});
