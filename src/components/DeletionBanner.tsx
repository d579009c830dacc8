import {useNavigation} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../hooks/useDateFormat';
import {useOrganization} from '../hooks/useOrganization';
import {Banner} from './ui';

/** Tells every member that the organization is scheduled for deletion, and leads its owner to the withdrawal. */
export function DeletionBanner(): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateTime} = useDateFormat();
  const {organization, isOwner} = useOrganization();
  if (organization.deletionDueAt === null) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon={TriangleAlert}
      message={t('settings.deleteOrganization.banner', {date: formatDateTime(organization.deletionDueAt)})}
      onPress={isOwner ? () => navigation.navigate('DeleteOrganization') : undefined}
    />
  );
}
