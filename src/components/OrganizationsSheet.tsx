import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {useOrganization} from '../hooks/useOrganization';
import {useMemberships, useSession} from '../hooks/useSession';
import {colors} from '../theme';
import {OrganizationLogo} from './OrganizationLogo';
import {Avatar, ListCard, ListRow, Sheet, type SheetProps} from './ui';

export function OrganizationsSheet({isOpen, onClose}: Pick<SheetProps, 'isOpen' | 'onClose'>): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const {organization, member} = useOrganization();
  const otherMemberships = useMemberships('active').filter(({orgId}) => orgId !== organization.id);
  const invites = useMemberships('invited');

  function openInvite(orgId: string): void {
    onClose();
    navigation.navigate('JoinOrganization', {orgId});
  }

  function openCreateOrganization(): void {
    onClose();
    navigation.navigate('CreateOrganization');
  }

  return (
    <Sheet isOpen={isOpen} title={t('members.switcher.title')} onClose={onClose}>
      <ListCard>
        <ListRow
          title={organization.name}
          subtitle={t(`common.roles.${member.role}`)}
          leading={<OrganizationLogo size={40} />}
          trailing={<Check size={22} color={colors.primary} />}
          onPress={onClose}
        />
        {otherMemberships.map(({orgId, orgName, role}) => (
          <ListRow
            key={orgId}
            title={orgName}
            subtitle={t(`common.roles.${role}`)}
            leading={<Avatar name={orgName} size={40} />}
            onPress={() => session.selectOrganization(orgId)}
          />
        ))}
        {invites.map(({orgId, orgName}) => (
          <ListRow
            key={orgId}
            icon={MailOpen}
            tone="success"
            title={orgName}
            accessibilityLabel={t('members.join.title', {orgName})}
            subtitle={t('members.switcher.newInvite')}
            onPress={() => openInvite(orgId)}
          />
        ))}
        <ListRow icon={Plus} title={t('members.switcher.create')} onPress={openCreateOrganization} />
      </ListCard>
    </Sheet>
  );
}
