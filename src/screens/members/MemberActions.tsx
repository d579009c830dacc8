import {useNavigation} from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../../domain/member';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {Button, ListCard, ListRow} from '../../components/ui';
import {InvitationPrompt} from './InvitationPrompt';
import {RemoveMemberRow} from './RemoveMemberRow';
import {SignInCodeRow} from './SignInCodeRow';

export function MemberActions({member}: {member: Member}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {uid, name, phone, email, status, accountKind} = member;

  return (
    <>
      {phone !== null && status === 'invited' && <InvitationPrompt member={member} phone={phone} />}
      {phone !== null && status === 'removed' && (
        <Button
          icon={UserPlus}
          label={t('members.invite.again')}
          onPress={() =>
            navigation.navigate('InviteMember', {name, phone: formatMobileNumber(phone), email: email ?? ''})
          }
        />
      )}
      <ListCard>
        {phone !== null && status !== 'removed' && accountKind === 'collector' && (
          <SignInCodeRow member={member} phone={phone} />
        )}
        {status !== 'invited' && (
          <ListRow
            icon={ReceiptText}
            title={t('members.receipts')}
            onPress={() => navigation.navigate('FilteredHistory', {filter: {collectorUid: uid}})}
          />
        )}
        {status !== 'invited' && (
          <ListRow
            icon={Banknote}
            tone="success"
            title={t('members.cashInHand')}
            onPress={() => navigation.navigate('CollectorCash', {collectorUid: uid})}
          />
        )}
        {status !== 'removed' && <RemoveMemberRow member={member} />}
      </ListCard>
    </>
  );
}
