import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import Building from 'lucide-react-native/icons/building';
import Palette from 'lucide-react-native/icons/palette';
import QrCode from 'lucide-react-native/icons/qr-code';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../../domain/member';
import {ListCard, ListRow} from '../../components/ui';
import {useMembersQuery} from '../../hooks/useMembers';
import {useOrganization} from '../../hooks/useOrganization';

const NAMED_PURPOSE_COUNT = 2;

function describePurposes(t: TFunction, purposes: string[]): string {
  if (purposes.length === 0) {
    return t('settings.noPurposes');
  }
  const names = purposes.slice(0, NAMED_PURPOSE_COUNT).join(', ');
  const otherCount = purposes.length - NAMED_PURPOSE_COUNT;
  return otherCount > 0 ? t('settings.purposesSummary', {names, otherCount}) : names;
}

function describeMembers(t: TFunction, members: Member[]): string {
  const activeCount = members.filter(({status}) => status === 'active').length;
  const invitedCount = members.filter(({status}) => status === 'invited').length;
  const activeText = t('settings.activeMembers', {activeCount});
  return invitedCount > 0 ? `${activeText} · ${t('settings.invitedMembers', {invitedCount})}` : activeText;
}

/** Owner only. */
export function OrganizationSettings(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {receiptDesign, receiptPrefix, upiQrPath, purposes} = useOrganization().organization;
  const members = useMembersQuery().data;
  return (
    <ListCard>
      <ListRow
        icon={Building}
        title={t('receiptBook.details.title')}
        subtitle={t('settings.detailsSummary')}
        onPress={() => navigation.navigate('OrganizationDetails')}
      />
      <ListRow
        icon={Palette}
        title={t('receiptBook.design.title')}
        subtitle={t('settings.designSummary', {
          color: t(`receiptBook.design.colors.${receiptDesign.color}`),
          prefix: receiptPrefix,
        })}
        onPress={() => navigation.navigate('ReceiptDesign')}
      />
      <ListRow
        icon={QrCode}
        title={t('receiptBook.upi.title')}
        subtitle={t(upiQrPath === null ? 'settings.qrMissing' : 'settings.qrUploaded')}
        onPress={() => navigation.navigate('UpiSettings')}
      />
      <ListRow
        icon={Tags}
        title={t('receiptBook.purposes.title')}
        subtitle={describePurposes(t, purposes)}
        onPress={() => navigation.navigate('Purposes')}
      />
      <ListRow
        icon={Users}
        title={t('settings.members')}
        subtitle={members && describeMembers(t, members)}
        onPress={() => navigation.navigate('Members')}
      />
    </ListCard>
  );
}
