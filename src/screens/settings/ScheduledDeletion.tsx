import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ErrorBanner, Header, Screen, useToast} from '../../components/ui';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useWithdrawDeletion} from '../../hooks/useDeletion';
import {colors} from '../../theme';
import {ExportOffer} from './ExportOffer';

export function ScheduledDeletion({dueAtMs}: {dueAtMs: number}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const {formatDateTime} = useDateFormat();
  const withdrawDeletion = useWithdrawDeletion(() => {
    showToast(t('settings.deleteOrganization.withdrawn'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<Header title={t('settings.deleteOrganization.title')} />}
      footer={
        <>
          <ErrorBanner error={withdrawDeletion.error} />
          <Button
            label={t('settings.deleteOrganization.withdraw')}
            isLoading={withdrawDeletion.isPending}
            onPress={withdrawDeletion.mutate}
          />
        </>
      }>
      <EmptyState
        icon={Clock}
        badgeColor={colors.error}
        title={t('settings.deleteOrganization.scheduledTitle')}
        message={t('settings.deleteOrganization.scheduledMessage', {date: formatDateTime(dueAtMs)})}
      />
      <ExportOffer />
    </Screen>
  );
}
