import MailOpen from 'lucide-react-native/icons/mail-open';
import {useTranslation} from 'react-i18next';
import {AccountHeader} from '../../components/AccountHeader';
import {EmptyState, ListCard, ListRow, Screen, SectionHeader} from '../../components/ui';
import {useMemberships} from '../../hooks/useSession';
import type {StackScreenProps} from '../../navigation/types';
import {Invitation} from './Invitation';

export default function JoinOrganizationScreen({
  navigation,
  route,
}: StackScreenProps<'JoinOrganization'>): React.JSX.Element {
  const {t} = useTranslation();
  const invites = useMemberships('invited');
  const activeMemberships = useMemberships('active');
  // An accepted invite stays on screen until its organization opens.
  const invite = [...invites, ...activeMemberships].find(({orgId}) => orgId === route.params?.orgId) ?? invites[0];
  const otherInvites = invites.filter(other => other !== invite);

  if (!invite) {
    return (
      <Screen header={<AccountHeader title={t('members.join.header')} />}>
        <EmptyState
          icon={MailOpen}
          title={t('members.join.none')}
          action={{label: t('common.done'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  return (
    <Invitation key={invite.orgId} invite={invite}>
      {otherInvites.length > 0 && (
        <>
          <SectionHeader title={t('members.join.others')} />
          <ListCard>
            {otherInvites.map(({orgId, orgName}) => (
              <ListRow key={orgId} icon={MailOpen} title={orgName} onPress={() => navigation.setParams({orgId})} />
            ))}
          </ListCard>
        </>
      )}
    </Invitation>
  );
}
