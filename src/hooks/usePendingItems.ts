import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {formatRupees} from '../../domain/money';
import {buildWhatsAppUrl} from '../../domain/whatsApp';
import type {PendingItemInput} from '../services/sync/localEdits';
import type {LocalDonor, LocalPendingItem} from '../services/sync/overlay';
import {useDateFormat} from './useDateFormat';
import {useOrganization} from './useOrganization';
import {usePlatform} from './usePlatform';
import {useSync, useSyncState} from './useSync';

export type {LocalPendingItem};

/** The organization's open items with unsent changes applied, earliest due date first. */
export function usePendingItems(): LocalPendingItem[] {
  return useSyncState(state => state.pendingItems);
}

/** Resolves once the change is stored on the phone. */
export function useSavePendingItem(): UseMutationResult<void, Error, PendingItemInput> {
  return useMutation({mutationFn: useSync().savePendingItem});
}

export function useDropPendingItem(): UseMutationResult<void, Error, LocalPendingItem> {
  return useMutation({mutationFn: useSync().dropPendingItem});
}

/** Opens the donor's WhatsApp chat with a reminder, or the share sheet for a donor without a mobile number. */
export function useSendReminder(): UseMutationResult<void, Error, {item: LocalPendingItem; donor: LocalDonor}> {
  const {t} = useTranslation();
  const {device, sharing} = usePlatform();
  const {organization, member} = useOrganization();
  const {formatDay} = useDateFormat();
  return useMutation({
    mutationFn({item, donor}) {
      const values = {
        donor: donor.name,
        amount: formatRupees(item.amountPaise),
        purpose: item.purpose,
        collector: member.name,
        organization: organization.name,
      };
      const message = item.dueDate
        ? t('pending.reminderWithDate', {...values, date: formatDay(item.dueDate)})
        : t('pending.reminder', values);
      return donor.mobile ? device.openUrl(buildWhatsAppUrl(donor.mobile, message)) : sharing.shareText(message);
    },
  });
}
