import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {HomeFigures} from '../../../domain/homeFigures';
import {ListSkeleton, Skeleton, SkeletonBlock} from '../../components/ui';
import {useOpenHistory} from '../../hooks/useOpenHistory';
import {useOrganization} from '../../hooks/useOrganization';
import {radii, spacing} from '../../theme';
import {EventTotalCard} from './EventTotalCard';
import {FigureTile, TILE_HEIGHT} from './FigureTile';
import {OwnCashRow} from './OwnCashRow';
import {OwnerLinks} from './OwnerLinks';
import {PendingTile} from './PendingTile';
import {RecentDaysCard} from './RecentDaysCard';
import {TopCollectors} from './TopCollectors';

export function Dashboard({figures}: {figures: HomeFigures}): React.JSX.Element {
  const {t} = useTranslation();
  const {isOwner} = useOrganization();
  const openHistory = useOpenHistory();
  const {totalPaise, receiptCount} = figures.today.issued;
  return (
    <>
      <EventTotalCard total={figures.event.issued} />
      <View style={styles.tiles}>
        <FigureTile
          caption={`${t('common.today')} · ${t('common.receiptCount', {count: receiptCount})}`}
          amountPaise={totalPaise}
          onPress={() => openHistory({period: {type: 'today'}})}
        />
        <PendingTile />
      </View>
      {!isOwner && <OwnCashRow />}
      <RecentDaysCard figures={figures} />
      {isOwner && <TopCollectors collectors={figures.event.byCollector} />}
      {isOwner && <OwnerLinks />}
    </>
  );
}

export function DashboardSkeleton(): React.JSX.Element {
  return (
    <>
      <Skeleton>
        <SkeletonBlock height={148} borderRadius={radii.hero} />
        <View style={styles.tiles}>
          <SkeletonBlock height={TILE_HEIGHT} width="48%" />
          <SkeletonBlock height={TILE_HEIGHT} width="48%" />
        </View>
        <SkeletonBlock height={200} />
      </Skeleton>
      <ListSkeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({tiles: {flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md}});
