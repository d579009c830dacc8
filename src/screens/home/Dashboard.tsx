import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {HomeFigures} from '../../../domain/homeFigures';
import {Card, ListSkeleton, Skeleton, SkeletonBlock} from '../../components/ui';
import {useOpenHistory} from '../../hooks/useOpenHistory';
import {useOrganization} from '../../hooks/useOrganization';
import {radii, spacing} from '../../theme';
import {EventTotalCard} from './EventTotalCard';
import {FigureTile, FigureTileSkeleton} from './FigureTile';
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
          <FigureTileSkeleton />
          <FigureTileSkeleton />
        </View>
        <Card>
          <SkeletonBlock height={16} width="35%" />
          <SkeletonBlock height={96} />
          <SkeletonBlock height={8} />
          <SkeletonBlock height={14} width="70%" />
        </Card>
      </Skeleton>
      <ListSkeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({tiles: {flexDirection: 'row', gap: spacing.md}});
