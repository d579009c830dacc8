import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {EmptyState, NoDataState, Screen} from '../../components/ui';
import {useAccount, useMemberships, useSession, useSessionState} from '../../hooks/useSession';
import {CreateOrganizationForm} from './CreateOrganizationForm';
import {OnboardingHeader} from './OnboardingHeader';

export default function CreateOrganizationScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const session = useSession();
  const account = useAccount();
  const listenerError = useSessionState(state => state.listenerError);
  const hasOrganization = useMemberships('active').length > 0;

  if (account?.kind === 'personal') {
    return <CreateOrganizationForm account={account} hasOrganization={hasOrganization} />;
  }
  return (
    <Screen header={<OnboardingHeader hasOrganization={hasOrganization} />}>
      {account ? (
        <EmptyState
          icon={Users}
          title={t('onboarding.collectorTitle')}
          message={t('onboarding.collectorMessage')}
          action={hasOrganization ? undefined : {label: t('members.signOut.action'), onPress: session.signOut}}
        />
      ) : (
        <NoDataState error={listenerError} onRetry={session.restartListeners} />
      )}
    </Screen>
  );
}
