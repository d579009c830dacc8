import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ErrorBanner, Header, Screen, Text} from '../../components/ui';
import {useSyncNow, useUnsentChanges} from '../../hooks/useSync';
import type {StackScreenProps} from '../../navigation/types';
import {hasFailed} from '../../services/sync/outbox';
import {colors} from '../../theme';
import {UnsentChangeCard} from './UnsentChangeCard';

export default function UnsentChangesScreen({navigation}: StackScreenProps<'UnsentChanges'>): React.JSX.Element {
  const {t} = useTranslation();
  const syncNow = useSyncNow();
  const unsentChanges = useUnsentChanges();
  const queuedChanges = unsentChanges.filter(unsentChange => !hasFailed(unsentChange));

  return (
    <Screen
      header={<Header title={t('sync.title')} />}
      footer={
        queuedChanges.length > 0 && (
          <>
            <ErrorBanner error={syncNow.error} />
            <Button label={t('sync.sendNow')} isLoading={syncNow.isPending} onPress={syncNow.mutate} />
          </>
        )
      }>
      {unsentChanges.length === 0 ? (
        <EmptyState
          badgeColor={colors.successButton}
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
          action={{label: t('common.done'), onPress: navigation.goBack}}
        />
      ) : (
        <Text color={colors.secondaryText}>{t('sync.explanation')}</Text>
      )}
      {[...unsentChanges.filter(hasFailed), ...queuedChanges].map(unsentChange => (
        <UnsentChangeCard key={unsentChange.id} unsentChange={unsentChange} />
      ))}
    </Screen>
  );
}
