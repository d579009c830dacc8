import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ErrorBanner, ErrorState, Header, ListSkeleton, Screen} from '../../components/ui';
import {useLeaveOrganization, useWorkspacePurge} from '../../hooks/useAccessEnded';
import {useSessionState} from '../../hooks/useSession';
import {useUnsentWorkQuery} from '../../hooks/useUnsentWork';
import {findEndedOrganization, type OpenedOrganization} from '../../store/sessionState';
import {colors} from '../../theme';
import {UnsentWorkHandoff} from './UnsentWorkHandoff';

function AccessEnded({uid, organization}: {uid: string; organization: OpenedOrganization}): React.JSX.Element {
  const {t} = useTranslation();
  const {orgId, orgName} = organization;
  const {data: items, error, refetch} = useUnsentWorkQuery(uid, [orgId]);
  const leave = useLeaveOrganization(orgId);
  useWorkspacePurge(uid, orgId, items?.length === 0);

  const header = <Header title={t('members.accessEnded.header')} leading="none" />;
  if (!items) {
    return <Screen header={header}>{error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}</Screen>;
  }
  if (items.length > 0) {
    return <UnsentWorkHandoff header={header} orgName={orgName} items={items} leave={leave} />;
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorBanner error={leave.error} />
          <Button label={t('common.continue')} isLoading={leave.isPending} onPress={leave.mutate} />
        </>
      }>
      <EmptyState
        icon={Lock}
        badgeColor={colors.text}
        title={t('members.accessEnded.title', {orgName})}
        message={t('members.accessEnded.message')}
      />
    </Screen>
  );
}

export default function AccessEndedScreen(): React.JSX.Element | null {
  const user = useSessionState(state => state.user);
  const organization = user && findEndedOrganization(user);
  return organization ? <AccessEnded key={organization.orgId} uid={user.uid} organization={organization} /> : null;
}
