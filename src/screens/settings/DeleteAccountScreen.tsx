import Building from 'lucide-react-native/icons/building';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmSheet, EmptyState, Header, ListCard, ListRow, Screen, useToast} from '../../components/ui';
import {useDeleteAccount} from '../../hooks/useDeletion';
import {useMemberships, useSession} from '../../hooks/useSession';

const EFFECTS = [
  {key: 'account', icon: UserRoundX, tone: 'error'},
  {key: 'phone', icon: Smartphone, tone: 'warning'},
  {key: 'receipts', icon: ReceiptText, tone: 'neutral'},
] as const;

export default function DeleteAccountScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const showToast = useToast();
  const session = useSession();
  const ownership = useMemberships('active').find(({role}) => role === 'owner');
  const deleteAccount = useDeleteAccount(() => showToast(t('settings.deleteAccount.deleted')));
  const [isConfirming, setIsConfirming] = useState(false);
  const header = <Header title={t('settings.deleteAccount.title')} />;

  if (ownership) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Building}
          title={t('settings.deleteAccount.ownerTitle', {name: ownership.orgName})}
          message={t('reasons.ACCOUNT_OWNS_ORGANIZATION')}
          action={{
            label: t('settings.deleteAccount.openOrganization'),
            onPress: () => session.selectOrganization(ownership.orgId),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button variant="danger" label={t('settings.deleteAccount.title')} onPress={() => setIsConfirming(true)} />
      }>
      <ListCard>
        {EFFECTS.map(({key, icon, tone}) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`settings.deleteAccount.effects.${key}.title`)}
            subtitle={t(`settings.deleteAccount.effects.${key}.message`)}
          />
        ))}
      </ListCard>
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('settings.deleteAccount.confirmTitle')}
        message={t('settings.deleteAccount.confirmMessage')}
        confirmLabel={t('settings.deleteAccount.confirm')}
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={deleteAccount.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
