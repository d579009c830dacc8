import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {formatAmountInput, formatRupees, parseAmountPaise} from '../../../domain/money';
import {Banner, Checkbox} from '../../components/ui';
import {useDonor} from '../../hooks/useDonors';
import {type LocalPendingItem, usePendingItems} from '../../hooks/usePendingItems';
import type {DraftForm} from './useDraftForm';

function getPlaceholders({amountPaise, purpose}: LocalPendingItem): {amount: string; purpose: string} {
  return {amount: formatRupees(amountPaise), purpose};
}

/** Shows the pending item that the receipt collects, or offers the donor's open ones. */
export function PendingItemFields({draftForm}: {draftForm: DraftForm}): React.ReactNode {
  const {t} = useTranslation();
  const {draft, changeValues} = draftForm;
  const {amount, donorId, pendingItemId, shouldKeepRemainder} = draft.values;
  const donor = useDonor(donorId);
  const openItems = usePendingItems();
  const amountPaise = parseAmountPaise(amount) ?? Infinity;

  function renderRemainderCheckbox(label: string): React.JSX.Element {
    return (
      <Checkbox
        label={label}
        isChecked={shouldKeepRemainder}
        onChange={isChecked => changeValues({shouldKeepRemainder: isChecked})}
      />
    );
  }

  function collectItem(item: LocalPendingItem): void {
    changeValues({
      pendingItemId: item.id,
      purpose: item.purpose,
      amount: amount || formatAmountInput(item.amountPaise),
    });
  }

  if (draft.correction) {
    const {original} = draft.correction;
    const canLeaveRemainder = original.pendingItemId !== null && amountPaise < original.amountPaise;
    return canLeaveRemainder && renderRemainderCheckbox(t('newReceipt.pending.keepRest'));
  }
  if (pendingItemId === null) {
    return openItems
      .filter(item => item.donorId === donor?.id)
      .map(item => (
        <Banner
          key={item.id}
          icon={Clock}
          message={t('newReceipt.pending.available', getPlaceholders(item))}
          actionLabel={t('newReceipt.pending.collect')}
          onPress={() => collectItem(item)}
        />
      ));
  }
  const item = openItems.find(({id}) => id === pendingItemId);
  if (!item) {
    return <Banner message={t('newReceipt.pending.closed')} />;
  }
  const remainderPaise = item.amountPaise - amountPaise;
  return (
    <>
      <Banner tone="primary" icon={Clock} message={t('newReceipt.pending.linked', getPlaceholders(item))} />
      {remainderPaise > 0 &&
        renderRemainderCheckbox(t('newReceipt.pending.keepAmount', {amount: formatRupees(remainderPaise)}))}
    </>
  );
}
