import {useRef} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {DonorPicker} from '../../components/DonorPicker';
import {PurposePicker} from '../../components/PurposePicker';
import {Banner, Button, Header, Screen} from '../../components/ui';
import {useValidationMessage} from '../../hooks/useValidationMessage';
import {AmountChips} from './AmountChips';
import {AmountField} from './AmountField';
import {FreeLimitBanner} from './FreeLimitBanner';
import {PaymentFields} from './PaymentFields';
import {PendingItemFields} from './PendingItemFields';
import type {DraftForm} from './useDraftForm';

interface ReceiptFormProps {
  draftForm: DraftForm;
  onShowQr(): void;
  onConfirm(): void;
}

export function ReceiptForm({draftForm, onShowQr, onConfirm}: ReceiptFormProps): React.JSX.Element {
  const {t} = useTranslation();
  const {form, draft, hasSaveFailed, changeValues} = draftForm;
  const {donorId, donorEntry, amount, purpose} = draft.values;
  const number = draft.correction?.original.number;
  const amountInputRef = useRef<TextInput>(null);
  const {errors} = useFormState({control: form.control});
  const donorError = useValidationMessage(errors.donorId?.message);
  const amountError = useValidationMessage(errors.amount?.message);
  const purposeError = useValidationMessage(errors.purpose?.message);

  function changeDonor(selectedId: string | null): void {
    changeValues({donorId: selectedId});
    if (selectedId !== null && amount === '') {
      amountInputRef.current?.focus();
    }
  }

  const title = number ? t('newReceipt.correction.title', {number}) : t('common.tabs.NewReceipt');
  return (
    <Screen
      header={<Header title={title} leading="close" />}
      footer={<Button label={t('newReceipt.confirm')} onPress={form.handleSubmit(onConfirm)} />}>
      {hasSaveFailed && <Banner tone="error" message={t('sync.storageError')} />}
      <FreeLimitBanner />
      {number && <Banner tone="primary" message={t('newReceipt.correction.notice', {number})} />}
      <DonorPicker
        donorId={donorId}
        initialEntry={donorEntry}
        error={donorError}
        autoFocus
        onChange={changeDonor}
        onEntryChange={entry => changeValues({donorEntry: entry})}
      />
      <AmountField
        ref={amountInputRef}
        value={amount}
        error={amountError}
        autoFocus={donorId !== null && amount === ''}
        onChange={text => changeValues({amount: text})}
      />
      <AmountChips donorId={donorId} value={amount} onChange={text => changeValues({amount: text})} />
      <PendingItemFields draftForm={draftForm} />
      <PurposePicker value={purpose} error={purposeError} onChange={text => changeValues({purpose: text})} />
      <PaymentFields draftForm={draftForm} onShowQr={onShowQr} />
    </Screen>
  );
}
