import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/ui';
import {useCachedReceipts} from '../../hooks/ReceiptCacheProvider';
import {useOrganization} from '../../hooks/useOrganization';

/** `onClearFilters` is undefined when no filter is set, as for a donor whose receipts other collectors issued. */
export function EmptyHistory({onClearFilters}: {onClearFilters?(): void}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isOwner} = useOrganization();

  if (useCachedReceipts().length === 0) {
    return (
      <EmptyState
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
        action={{label: t('common.tabs.NewReceipt'), icon: Plus, onPress: () => navigation.navigate('NewReceipt')}}
      />
    );
  }
  return (
    <EmptyState
      icon={Search}
      title={t('history.noMatchTitle')}
      message={t(isOwner ? 'history.noMatchMessage' : 'history.search.ownReceiptsOnly')}
      action={onClearFilters && {label: t('history.clearFilters'), onPress: onClearFilters}}
    />
  );
}
