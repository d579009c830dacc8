import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {Banner, ErrorBanner, Text} from '../../components/ui';
import {usePlan} from '../../hooks/usePlan';
import {useIsOnline} from '../../hooks/usePlatform';
import {RejectedError} from '../../services/api/apiError';
import type {Draft} from '../../services/drafts/draft';
import {colors} from '../../theme';
import {FreeLimitBanner} from './FreeLimitBanner';

/** Shows while the phone is offline, or after a request failed on a network that looked connected. */
export function ConnectBanner({hasConnectionFailed}: {hasConnectionFailed: boolean}): React.JSX.Element | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return isOnline && !hasConnectionFailed ? null : <Banner icon={WifiOff} message={t('newReceipt.drafts.connect')} />;
}

interface DraftStatusProps {
  draft: Draft;
  hasConnectionFailed: boolean;
  isRefusedByLimit: boolean;
}

/** Says why `draft` is still waiting. */
export function DraftStatus({
  draft: {status, rejection},
  hasConnectionFailed,
  isRefusedByLimit,
}: DraftStatusProps): React.JSX.Element {
  const {t} = useTranslation();
  // A sent draft may itself be the last free receipt, until the server refuses its retry.
  const isUpgradeRequired = usePlan().isLimitReached && (status !== 'sent' || isRefusedByLimit);
  return (
    <>
      <ConnectBanner hasConnectionFailed={hasConnectionFailed} />
      {isUpgradeRequired && <FreeLimitBanner />}
      {rejection ? (
        <ErrorBanner error={new RejectedError(rejection.reason, rejection.values)} />
      ) : (
        <Text variant="small" color={colors.label}>
          {t(status === 'sent' ? 'newReceipt.drafts.sentHint' : 'newReceipt.drafts.confirmedHint')}
        </Text>
      )}
    </>
  );
}
