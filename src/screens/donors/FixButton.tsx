import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {canChangeDocument} from '../../../domain/ownership';
import {Button, type ButtonProps, useToast} from '../../components/ui';
import {useDonor} from '../../hooks/useDonors';
import {useOrganization} from '../../hooks/useOrganization';
import {useRetryEntry} from '../../hooks/useSync';
import {isDonorChange} from '../../services/sync/change';
import type {OutboxEntry} from '../../services/sync/outbox';
import {useSetArchived} from './useSetArchived';

/** Offers the way forward for a rejected entry. It renders nothing if the entry can only be discarded. */
export function FixButton({entry}: {entry: OutboxEntry}): React.JSX.Element | null {
  const {id: rejectedEntryId, change, rejectionReason} = entry;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const retryEntry = useRetryEntry();
  const setArchived = useSetArchived();
  const donor = useDonor(isDonorChange(change) ? change.donorId : null);
  const {member} = useOrganization();

  function openForm(): void {
    if (change.type === 'savePendingItem') {
      navigation.navigate('PendingForm', {pendingItemId: change.pendingItemId, rejectedEntryId});
    } else if (change.type === 'saveDonor') {
      // A deleted donor is never restored, so its details are saved as a new one.
      const donorId = rejectionReason === 'DONOR_DELETED' ? undefined : change.donorId;
      navigation.navigate('DonorForm', {donorId, rejectedEntryId});
    }
  }

  function selectAction(): ButtonProps | undefined {
    const fixAction = {label: t('sync.fix'), onPress: openForm};
    switch (rejectionReason) {
      case 'DONOR_DELETED':
      case 'MOBILE_IN_USE':
        return fixAction;
      case 'DONOR_MERGED':
        return donor && canChangeDocument(member, donor.createdBy) ? fixAction : undefined;
      case 'DONOR_HAS_PENDING_ITEMS':
      case 'DONOR_HAS_RECEIPTS':
        return donor && {label: t('donors.archive'), onPress: () => setArchived(donor, true, rejectedEntryId)};
      case 'DONOR_NOT_OWNED':
      case 'PENDING_ITEM_NOT_EDITABLE':
      case 'PENDING_ITEM_NOT_OWNED':
        return undefined;
      default:
        return {
          label: t('common.retry'),
          onPress: () => retryEntry.mutate(entry, {onError: () => showToast(t('sync.storageError'), 'error')}),
        };
    }
  }

  const action = selectAction();
  return action ? <Button isCompact {...action} /> : null;
}
