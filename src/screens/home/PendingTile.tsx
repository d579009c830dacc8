import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {summarizePendingItems} from '../../../domain/pendingItem';
import {Skeleton} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {usePendingItems} from '../../hooks/usePendingItems';
import {useSyncState} from '../../hooks/useSync';
import {colors} from '../../theme';
import {FigureTile, FigureTileSkeleton} from './FigureTile';

/** Sums every open item for an owner, and a member's own items for that member. */
export function usePendingTotal(): ReturnType<typeof summarizePendingItems> {
  const {member, isOwner} = useOrganization();
  return summarizePendingItems(usePendingItems().filter(({collectorUid}) => isOwner || collectorUid === member.uid));
}

export function PendingTile(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const scope = useOrganization().isOwner ? 'all' : 'mine';
  const {totalPaise, donorCount} = usePendingTotal();

  if (!useSyncState(state => state.hasDownloadedPendingItems)) {
    return (
      <View style={styles.placeholder}>
        <Skeleton>
          <FigureTileSkeleton />
        </Skeleton>
      </View>
    );
  }
  return (
    <FigureTile
      caption={`${t('common.tabs.Pending')} · ${t('common.donorCount', {count: donorCount})}`}
      amountPaise={totalPaise}
      amountColor={colors.pendingAmount}
      onPress={() => navigation.navigate('Tabs', {screen: 'Pending', params: {scope}})}
    />
  );
}

const styles = StyleSheet.create({placeholder: {flex: 1}});
