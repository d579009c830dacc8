import {useTranslation} from 'react-i18next';
import {formatRupees} from '../../domain/money';
import {useDateFormat} from '../hooks/useDateFormat';
import type {LocalDonor} from '../hooks/useDonors';
import {useOrganization} from '../hooks/useOrganization';
import type {LocalPendingItem} from '../hooks/usePendingItems';
import {Button} from './ui';
import {useSharing} from './useSharing';

interface RemindButtonProps {
  item: LocalPendingItem;
  /** Undefined until the donor has been downloaded. */
  donor: LocalDonor | undefined;
}

export function RemindButton({item, donor}: RemindButtonProps): React.JSX.Element {
  const {t} = useTranslation();
  const {organization, member} = useOrganization();
  const {formatDay} = useDateFormat();
  const {sendMessage} = useSharing();

  function buildReminder(donorName: string): string {
    const values = {
      donor: donorName,
      amount: formatRupees(item.amountPaise),
      purpose: item.purpose,
      collector: member.name,
      organization: organization.name,
    };
    return item.dueDate
      ? t('pending.reminderWithDate', {...values, date: formatDay(item.dueDate)})
      : t('pending.reminder', values);
  }

  return (
    <Button
      isCompact
      variant="secondary"
      label={t('pending.remind')}
      isDisabled={!donor}
      onPress={() => donor && sendMessage(donor.mobile, buildReminder(donor.name))}
    />
  );
}
