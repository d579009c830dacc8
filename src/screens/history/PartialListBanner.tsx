import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/ui';
import {useIsOnline} from '../../hooks/usePlatform';

/** Says that receipts can be missing, while the phone is offline or after `error`. It renders nothing otherwise. */
export function PartialListBanner({error, onRetry}: {error: unknown; onRetry(): void}): React.JSX.Element | null {
  const {t} = useTranslation();
  if (!useIsOnline()) {
    return <Banner tone="inverse" icon={WifiOff} message={t('history.offlinePartial')} />;
  }
  return error ? (
    <Banner tone="error" message={t('history.errorPartial')} actionLabel={t('common.retry')} onPress={onRetry} />
  ) : null;
}
