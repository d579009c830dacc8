import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import type {Receipt} from '../../../domain/receipt';
import type {ReceiptFilter} from '../../../domain/receiptFilter';
import {ReceiptRow} from '../../components/ReceiptRow';
import {ReceiptTotalsCard} from '../../components/ReceiptTotalsCard';
import {List, ListSkeleton, NoDataState} from '../../components/ui';
import {useIsOnline} from '../../hooks/usePlatform';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useReceiptCriteria} from '../../hooks/useReceiptCriteria';
import {useReceiptList} from '../../hooks/useReceipts';
import {useReceiptTotalsQuery} from '../../hooks/useReceiptTotals';
import {groupByDay, type ReceiptDay} from '../../services/history/groupByDay';
import {spacing} from '../../theme';
import {DayHeader} from './DayHeader';
import {EmptyHistory} from './EmptyHistory';
import {PartialListBanner} from './PartialListBanner';

const PREFETCH_SCREEN_COUNT = 1.5;

interface HistoryListProps {
  filter: ReceiptFilter;
  onClearFilters(): void;
  /** Scrolls with the list, above its totals. */
  children: ReactNode;
}

export function HistoryList({filter, onClearFilters, children}: HistoryListProps): React.JSX.Element {
  const isOnline = useIsOnline();
  const criteria = useReceiptCriteria(filter);
  const totalsQuery = useReceiptTotalsQuery(criteria);
  const {data: receipts, error, isConfirmed, hasNextPage, isFetching, fetchNextPage, refetch} = useReceiptList(filter);
  const refreshProps = usePullToRefresh(refetch);
  const items = useMemo(() => groupByDay(receipts ?? [], hasNextPage), [receipts, hasNextPage]);
  const isLoadingMore = items.length > 0 && isOnline && (isConfirmed ? hasNextPage : isFetching);
  const hasChipFilter = Object.values({...filter, donorId: undefined}).some(Boolean);

  function renderItem({item}: {item: ReceiptDay | Receipt}): React.JSX.Element {
    return 'dateKey' in item ? (
      <DayHeader day={item} criteria={criteria} hasTotal={isConfirmed} />
    ) : (
      <>
        <ReceiptRow receipt={item} isUnderDayHeader />
        <Divider />
      </>
    );
  }

  const header = (
    <View style={styles.header}>
      {children}
      {isOnline && !error && receipts?.length !== 0 && <ReceiptTotalsCard query={totalsQuery} />}
    </View>
  );
  const emptyState = isConfirmed ? (
    <EmptyHistory onClearFilters={hasChipFilter ? onClearFilters : undefined} />
  ) : (
    <NoDataState error={error} onRetry={refetch} />
  );

  return (
    <>
      {items.length > 0 && <PartialListBanner error={error} onRetry={hasNextPage ? fetchNextPage : refetch} />}
      <List
        data={items}
        renderItem={renderItem}
        keyExtractor={item => ('dateKey' in item ? item.dateKey : item.id)}
        getItemType={item => ('dateKey' in item ? 'day' : 'receipt')}
        ListHeaderComponent={header}
        ListFooterComponent={<View style={styles.spaced}>{isLoadingMore && <ListSkeleton rowCount={2} />}</View>}
        ListEmptyComponent={<View style={styles.spaced}>{emptyState}</View>}
        // The list reports its end only once, so it must not report it while another request is running.
        onEndReached={isConfirmed && !isFetching ? fetchNextPage : undefined}
        onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
        {...refreshProps}
      />
    </>
  );
}

const styles = StyleSheet.create({header: {gap: spacing.sm}, spaced: {paddingTop: spacing.md}});
