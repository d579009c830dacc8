import Clock from 'lucide-react-native/icons/clock';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../hooks/useDateFormat';
import type {LiveQuery} from '../hooks/useLiveQuery';
import {useIsOnline} from '../hooks/usePlatform';
import {colors} from '../theme';
import {Banner, Text} from './ui';

const RESPONSE_TIMEOUT_MS = 4000;

/** Becomes true if the server has sent nothing within RESPONSE_TIMEOUT_MS of mounting, as on a stalled network. */
function useIsResponseOverdue(updatedAtMs: number): boolean {
  const [cutoffMs, setCutoffMs] = useState(0);
  useEffect(() => {
    const mountedAtMs = Date.now();
    const timeout = setTimeout(() => setCutoffMs(mountedAtMs), RESPONSE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);
  return updatedAtMs < cutoffMs;
}

/** States the time of figures that may be out of date. It renders nothing while they are current. */
export function FiguresStatus({
  query: {data, updatedAtMs = 0, isDisconnected, error, refetch},
}: {
  query: Omit<LiveQuery<unknown>, 'isDisconnected'> & {isDisconnected?: boolean};
}): React.JSX.Element | null {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const isOnline = useIsOnline();
  const isCurrent = !useIsResponseOverdue(updatedAtMs) && isOnline && !isDisconnected && !error;
  if (data === undefined || isCurrent) {
    return null;
  }

  const message = t('home.figuresAsOf', {time: formatDateTime(updatedAtMs)});
  return isOnline && error ? (
    <Banner icon={Clock} message={message} actionLabel={t('common.retry')} onPress={refetch} />
  ) : (
    <Text variant="label" color={colors.warning} align="center">
      {message}
    </Text>
  );
}
