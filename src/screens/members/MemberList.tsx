import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import type {Member} from '../../../domain/member';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {Avatar, List, ListRow} from '../../components/ui';
import {MemberStatusBadge} from './MemberStatusBadge';

const GROUP_ORDER = ['owner', 'invited', 'active', 'removed'];

function getGroupIndex({role, status}: Member): number {
  return GROUP_ORDER.indexOf(role === 'owner' ? role : status);
}

function compareMembers(first: Member, second: Member): number {
  return getGroupIndex(first) - getGroupIndex(second) || first.name.localeCompare(second.name);
}

function MemberRow({member: {uid, name, phone, role, status}}: {member: Member}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={name}
      subtitle={`${t(`common.roles.${role}`)} · ${phone ? formatMobileNumber(phone) : t('members.accountDeleted')}`}
      leading={<Avatar name={name} />}
      trailing={<MemberStatusBadge status={status} />}
      accessibilityLabel={`${name}, ${t(`members.statuses.${status}`)}`}
      onPress={() => (role === 'owner' ? navigation.navigate('Profile') : navigation.navigate('Member', {uid}))}
    />
  );
}

export function MemberList({members}: {members: Member[]}): React.JSX.Element {
  return (
    <List
      data={[...members].sort(compareMembers)}
      keyExtractor={({uid}) => uid}
      renderItem={({item}) => <MemberRow member={item} />}
      ItemSeparatorComponent={Divider}
    />
  );
}
