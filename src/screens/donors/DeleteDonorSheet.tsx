import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmSheet, Sheet, Text, useToast} from '../../components/ui';
import {type LocalDonor, useDeleteDonor} from '../../hooks/useDonors';
import {useDrafts} from '../../hooks/useDrafts';
import {usePendingItems} from '../../hooks/usePendingItems';
import {colors} from '../../theme';
import {useSetArchived} from './useSetArchived';

interface DeleteDonorSheetProps {
  donor: LocalDonor;
  isOpen: boolean;
  onClose(): void;
}

/** Returns why `donor` cannot be deleted, or null. The server checks again when the change arrives. */
function useRefusalMessage({id, receiptCount}: LocalDonor): string | null {
  const {t} = useTranslation();
  const hasPendingItems = usePendingItems().some(({donorId}) => donorId === id);
  const hasDrafts = useDrafts().some(({values}) => values.donorId === id);
  if (receiptCount > 0 || hasDrafts) {
    return t('reasons.DONOR_HAS_RECEIPTS');
  }
  return hasPendingItems ? t('reasons.DONOR_HAS_PENDING_ITEMS') : null;
}

export function DeleteDonorSheet({donor, isOpen, onClose}: DeleteDonorSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const deleteDonor = useDeleteDonor();
  const setArchived = useSetArchived();
  const refusalMessage = useRefusalMessage(donor);

  function archiveDonor(): void {
    onClose();
    setArchived(donor, true);
  }

  async function confirmDeletion(): Promise<void> {
    try {
      await deleteDonor.mutateAsync(donor.id);
      showToast(t('donors.deletedToast'));
      navigation.goBack();
    } catch {
      showToast(t('sync.storageError'), 'error');
    }
  }

  return refusalMessage ? (
    <Sheet isOpen={isOpen} title={t('donors.deleteRefusedTitle')} onClose={onClose}>
      <Text color={colors.label}>{refusalMessage}</Text>
      {!donor.archived && <Button label={t('donors.archive')} onPress={archiveDonor} />}
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </Sheet>
  ) : (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      isLoading={deleteDonor.isPending}
      title={t('donors.deleteTitle', {name: donor.name})}
      message={t('donors.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
