import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../hooks/usePlatform';
import {useSyncState, useUnsentChanges} from '../hooks/useSync';
import {hasFailed} from '../services/sync/outbox';
import {Banner} from './ui';

/** Says that the phone is offline or that changes are not sent. It renders nothing otherwise. */
export function OfflineBanner(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasPushFailed = useSyncState(state => state.hasPushFailed);
  const unsentChanges = useUnsentChanges();
  const failedCount = unsentChanges.filter(hasFailed).length;
  const queuedCount = unsentChanges.length - failedCount;

  function openUnsentChanges(): void {
    navigation.navigate('UnsentChanges');
  }

  return (
    <>
      {!isOnline && queuedCount === 0 && <Banner tone="inverse" icon={WifiOff} message={t('sync.offline')} />}
      {(!isOnline || hasPushFailed) && queuedCount > 0 && (
        <Banner
          tone="inverse"
          icon={isOnline ? CloudOff : WifiOff}
          message={t(isOnline ? 'sync.unreachableWithChanges' : 'sync.offlineWithChanges', {count: queuedCount})}
          onPress={openUnsentChanges}
        />
      )}
      {failedCount > 0 && (
        <Banner
          tone="error"
          icon={TriangleAlert}
          message={t('sync.failedChanges', {count: failedCount})}
          actionLabel={t('sync.review')}
          onPress={openUnsentChanges}
        />
      )}
    </>
  );
}
