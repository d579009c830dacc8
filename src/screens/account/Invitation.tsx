import UserPlus from 'lucide-react-native/icons/user-plus';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../../domain/member';
import {AccountHeader} from '../../components/AccountHeader';
import {
  Avatar,
  Button,
  ConfirmSheet,
  EmptyState,
  ErrorBanner,
  ListCard,
  ListRow,
  Screen,
  useToast,
} from '../../components/ui';
import {useAcceptInvite, useDeclineInvite} from '../../hooks/useInvites';

export function Invitation({invite, children}: {invite: Member; children: ReactNode}): React.JSX.Element {
  const {t} = useTranslation();
  const showToast = useToast();
  const [isDeclineOpen, setIsDeclineOpen] = useState(false);
  const acceptance = useAcceptInvite(invite);
  const decline = useDeclineInvite(invite, () => showToast(t('members.join.declined')));
  const {orgName, name} = invite;

  return (
    <Screen
      header={<AccountHeader title={t('members.join.header')} />}
      footer={
        <>
          <ErrorBanner error={acceptance.error} />
          <Button
            label={t('members.join.accept')}
            isLoading={acceptance.isPending || acceptance.isSuccess}
            onPress={acceptance.mutate}
          />
          <Button
            variant="secondary"
            label={t('members.join.decline')}
            isDisabled={acceptance.isPending}
            onPress={() => setIsDeclineOpen(true)}
          />
        </>
      }>
      <EmptyState icon={UserPlus} title={t('members.join.title', {orgName})} message={t('members.join.message')} />
      <ListCard>
        <ListRow leading={<Avatar name={name} />} title={name} subtitle={t('members.join.nameHint')} />
      </ListCard>
      {children}
      <ConfirmSheet
        isDestructive
        isOpen={isDeclineOpen}
        title={t('members.join.declineTitle')}
        message={t('members.join.declineMessage', {orgName})}
        confirmLabel={t('members.join.decline')}
        isLoading={decline.isPending}
        error={decline.error}
        onConfirm={decline.mutate}
        onClose={() => setIsDeclineOpen(false)}
      />
    </Screen>
  );
}
