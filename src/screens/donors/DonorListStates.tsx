import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Card, EmptyState, NoDataState, Text} from '../../components/ui';
import {useDonors} from '../../hooks/useDonors';
import {useIsOnline} from '../../hooks/usePlatform';
import {useDownloadState} from '../../hooks/useSync';
import {colors} from '../../theme';
import type {DonorFilter} from './donorFilter';

/** Shows the number of rows or, until the first download has finished, its progress. */
export function DonorListStatus({matchCount}: {matchCount: number}): React.JSX.Element | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const downloadedCount = useDonors().length;
  const download = useDownloadState('hasDownloadedDonors');

  if (download.isComplete || downloadedCount === 0) {
    return matchCount === 0 ? null : (
      <Text variant="label" color={colors.secondaryText}>
        {t('common.donorCount', {count: matchCount})}
      </Text>
    );
  }
  return isOnline && !download.error ? (
    <Banner tone="primary" icon={CloudDownload} message={t('donors.downloading', {downloadedCount})} />
  ) : (
    <Banner message={t('donors.downloadIncomplete')} actionLabel={t('common.retry')} onPress={download.retry} />
  );
}

interface DonorListEmptyStateProps {
  filter: DonorFilter;
  searchText: string;
  onAdd(): void;
  onShowAll(): void;
}

export function DonorListEmptyState({
  filter,
  searchText,
  onAdd,
  onShowAll,
}: DonorListEmptyStateProps): React.JSX.Element {
  const {t} = useTranslation();
  const download = useDownloadState('hasDownloadedDonors');
  const action =
    filter === 'all'
      ? {label: t('donors.add'), icon: Plus, onPress: onAdd}
      : {label: t('donors.showAll'), onPress: onShowAll};

  if (searchText !== '') {
    // An illustration would push the action under the open keyboard.
    return (
      <Card variant="soft">
        <Text variant="heading" role="heading">
          {t('donors.noMatchTitle')}
        </Text>
        <Text color={colors.secondaryText}>
          {download.isComplete ? t('donors.noMatchMessage', {searchText}) : t('donors.downloadIncomplete')}
        </Text>
        <Button {...action} />
      </Card>
    );
  }
  return download.isComplete ? (
    <EmptyState
      icon={Users}
      title={t(`donors.empty.${filter}.title`)}
      message={t(`donors.empty.${filter}.message`)}
      action={action}
    />
  ) : (
    <NoDataState error={download.error} onRetry={download.retry} />
  );
}
