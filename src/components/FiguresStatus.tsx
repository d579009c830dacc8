import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../hooks/useDateFormat';
import type {LiveQuery} from '../hooks/useLiveQuery';
import {useIsOnline} from '../hooks/usePlatform';
import {colors} from '../theme';
import {Banner, Text} from './ui';

/** States the time of figures that have stopped updating, because the phone is offline or the listener failed. */
export function FiguresStatus({query}: {query: LiveQuery<unknown>}): React.JSX.Element | null {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const isOnline = useIsOnline();
  if (query.data === undefined || query.updatedAtMs === undefined || (isOnline && !query.error)) {
    return null;
  }

  const message = t('home.figuresAsOf', {time: formatDateTime(query.updatedAtMs)});
  return isOnline ? (
    <Banner icon={Clock} message={message} actionLabel={t('common.retry')} onPress={query.refetch} />
  ) : (
    <Text variant="label" color={colors.warning} align="center">
      {message}
    </Text>
  );
}
