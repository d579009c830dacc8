import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isOverdue} from '../../../domain/pendingItem';
import {OfflineBanner} from '../../components/OfflineBanner';
import {PendingItemCard} from '../../components/PendingItemCard';
import {PendingItemSheet} from '../../components/PendingItemSheet';
import {SyncedList} from '../../components/SyncedList';
import {EmptyState, Header, IconButton, ListScreen, NoDataState} from '../../components/ui';
import {useTodayKey} from '../../hooks/useClock';
import {type LocalPendingItem, usePendingItems} from '../../hooks/usePendingItems';
import {useDownloadState} from '../../hooks/useSync';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {TabRoutes} from '../../navigation/types';
import {spacing} from '../../theme';
import {PendingSkeleton, PendingSummary} from './PendingSummary';

function CardSeparator(): React.JSX.Element {
  return <View style={styles.separator} />;
}

export default function PendingScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabRoutes, 'Pending'>): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {uid} = useWorkspace();
  const todayKey = useTodayKey();
  const allItems = usePendingItems();
  const download = useDownloadState('hasDownloadedPendingItems');
  const [sheet, setSheet] = useState<{item: LocalPendingItem; isOpen: boolean} | null>(null);

  const scope = route.params?.scope ?? 'all';
  const items = {
    all: allItems,
    mine: allItems.filter(({collectorUid}) => collectorUid === uid),
    overdue: allItems.filter(item => isOverdue(item, todayKey)),
  }[scope];
  const addAction = {label: t('pending.add'), icon: Plus, onPress: () => navigation.navigate('PendingForm')};
  const showAllAction = {label: t('pending.showAll'), onPress: () => tabNavigation.setParams({scope: 'all'})};
  const emptyScope = allItems.length === 0 ? 'all' : scope;

  return (
    <ListScreen
      header={
        <Header title={t('pending.title')} leading="none">
          <IconButton {...addAction} />
        </Header>
      }>
      <OfflineBanner />
      <SyncedList
        data={items}
        renderItem={({item}) => <PendingItemCard item={item} onPress={() => setSheet({item, isOpen: true})} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          download.isComplete && allItems.length > 0 ? (
            <PendingSummary
              items={items}
              scope={scope}
              onScopeChange={value => tabNavigation.setParams({scope: value})}
            />
          ) : null
        }
        ListEmptyComponent={
          download.isComplete ? (
            <EmptyState
              title={t(`pending.empty.${emptyScope}.title`)}
              message={t(`pending.empty.${emptyScope}.message`)}
              action={emptyScope === 'all' ? addAction : showAllAction}
            />
          ) : (
            <NoDataState error={download.error} onRetry={download.retry} skeleton={<PendingSkeleton />} />
          )
        }
      />
      {sheet && <PendingItemSheet hasDonorLink {...sheet} onClose={() => setSheet({...sheet, isOpen: false})} />}
    </ListScreen>
  );
}

const styles = StyleSheet.create({separator: {height: spacing.md}});
