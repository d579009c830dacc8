import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccountHeader} from '../../components/AccountHeader';
import {SignOutSheet} from '../../components/SignOutSheet';
import {EmptyState, NoDataState, Screen} from '../../components/ui';
import {useAccount, useSession, useSessionState} from '../../hooks/useSession';
import {CreateOrganizationForm} from './CreateOrganizationForm';

export default function CreateOrganizationScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const session = useSession();
  const account = useAccount();
  const listenerError = useSessionState(state => state.listenerError);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  if (account?.kind === 'personal') {
    return <CreateOrganizationForm account={account} />;
  }
  return (
    <Screen header={<AccountHeader title={t('onboarding.title')} />}>
      {account ? (
        <EmptyState
          icon={Users}
          title={t('onboarding.collectorTitle')}
          message={t('onboarding.collectorMessage')}
          action={{label: t('members.signOut.action'), variant: 'secondary', onPress: () => setIsSignOutOpen(true)}}
        />
      ) : (
        <NoDataState error={listenerError} onRetry={session.restartListeners} />
      )}
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
