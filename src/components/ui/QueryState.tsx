import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOnline} from '../../hooks/usePlatform';
import {colors} from '../../theme';
import {EmptyState} from './EmptyState';
import {ListSkeleton} from './Skeleton';

export function ErrorState({error, onRetry}: {error: unknown; onRetry(): void}): React.JSX.Element {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon={TriangleAlert}
      badgeColor={colors.error}
      title={t('common.errorTitle')}
      message={getErrorMessage(error)}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}

interface NoDataStateProps {
  error: unknown;
  onRetry(): void;
  skeleton?: ReactNode;
}

/** What shows while there is no data: the offline, error or loading state. */
export function NoDataState({error, onRetry, skeleton = <ListSkeleton />}: NoDataStateProps): ReactNode {
  const {t} = useTranslation();
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon={WifiOff}
        badgeColor={colors.text}
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  return error ? <ErrorState error={error} onRetry={onRetry} /> : skeleton;
}

interface QueryStateProps<Value> {
  /** A react-query result or a LiveQuery. */
  query: {data: Value | undefined; error: unknown; refetch(): unknown};
  skeleton?: ReactNode;
  children(data: Value): ReactNode;
}

export function QueryState<Value>({query, skeleton, children}: QueryStateProps<Value>): ReactNode {
  return query.data === undefined ? (
    <NoDataState error={query.error} onRetry={query.refetch} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
