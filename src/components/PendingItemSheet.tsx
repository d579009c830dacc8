import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatRupees} from '../../domain/money';
import {canChangeDocument} from '../../domain/ownership';
import {useDonor} from '../hooks/useDonors';
import {useOrganization} from '../hooks/useOrganization';
import {type LocalPendingItem, useDropPendingItem} from '../hooks/usePendingItems';
import {StorageErrorBanner} from './StorageErrorBanner';
import {Banner, ConfirmSheet, ListCard, ListRow, Sheet, useToast} from './ui';

interface PendingItemSheetProps {
  item: LocalPendingItem;
  isOpen: boolean;
  hasDonorLink?: boolean;
  onClose(): void;
}

/** Offers Edit and Delete, or says who may use them. */
export function PendingItemSheet({
  item,
  isOpen,
  hasDonorLink = false,
  onClose,
}: PendingItemSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const canChange = canChangeDocument(useOrganization().member, item.collectorUid);
  const dropItem = useDropPendingItem();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = useDonor(item.donorId)?.name ?? t('donors.donor');
  const amount = formatRupees(item.amountPaise);

  function openDonor(): void {
    onClose();
    navigation.navigate('DonorDetail', {donorId: item.donorId});
  }

  function openForm(): void {
    onClose();
    navigation.navigate('PendingForm', {pendingItemId: item.id});
  }

  function askToDelete(): void {
    onClose();
    dropItem.reset();
    setIsConfirming(true);
  }

  function handleDeleted(): void {
    setIsConfirming(false);
    showToast(t('pending.deletedToast'));
  }

  return (
    <>
      <Sheet isOpen={isOpen} title={`${name} · ${amount}`} onClose={onClose}>
        {(hasDonorLink || canChange) && (
          <ListCard>
            {hasDonorLink && <ListRow icon={UserRound} title={t('pending.viewDonor')} onPress={openDonor} />}
            {canChange && <ListRow icon={Pencil} title={t('common.edit')} onPress={openForm} />}
            {canChange && <ListRow icon={Trash2} tone="error" title={t('common.delete')} onPress={askToDelete} />}
          </ListCard>
        )}
        {!canChange && <Banner tone="neutral" message={t('reasons.PENDING_ITEM_NOT_OWNED')} />}
      </Sheet>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        isLoading={dropItem.isPending}
        title={t('pending.deleteTitle')}
        message={t('pending.deleteMessage', {name, amount})}
        confirmLabel={t('common.delete')}
        onConfirm={() => dropItem.mutate(item, {onSuccess: handleDeleted})}
        onClose={() => setIsConfirming(false)}>
        <StorageErrorBanner error={dropItem.error} />
      </ConfirmSheet>
    </>
  );
}
