import {useRef} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {DonorPicker, type NewDonorFormHandle} from '../../components/DonorPicker';
import {PurposePicker} from '../../components/PurposePicker';
import {StorageErrorBanner} from '../../components/StorageErrorBanner';
import {Banner, Button, Header, Screen} from '../../components/ui';
import {useValidationMessage} from '../../hooks/useValidationMessage';
import type {DonorEntry} from '../../services/drafts/draft';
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
  const {form, draft, saveError, changeValues} = draftForm;
  const {donorId, donorEntry, amount, purpose} = draft.values;
  const number = draft.correction?.original.number;
  const donorInputRef = useRef<TextInput>(null);
  const amountInputRef = useRef<TextInput>(null);
  const purposeInputRef = useRef<TextInput>(null);
  const newDonorFormRef = useRef<NewDonorFormHandle>(null);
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

  function changeDonorEntry(entry: DonorEntry): void {
    changeValues({donorEntry: entry});
    form.clearErrors('donorId');
  }

  // Focusing also scrolls the field and its error into view.
  function focusInvalidField(): void {
    if (form.getFieldState('donorId').invalid) {
      donorInputRef.current?.focus();
    } else if (form.getFieldState('amount').invalid) {
      amountInputRef.current?.focus();
    } else if (form.getFieldState('purpose').invalid) {
      purposeInputRef.current?.focus();
    }
  }

  async function confirmIfValid(): Promise<void> {
    await newDonorFormRef.current?.addDonor();
    await form.handleSubmit(onConfirm, focusInvalidField)();
  }

  // The QR panel leads straight to the preview, so the fields that it hides must be valid.
  async function showQrIfValid(): Promise<void> {
    await newDonorFormRef.current?.addDonor();
    if (await form.trigger(['donorId', 'amount', 'purpose'])) {
      onShowQr();
    } else {
      focusInvalidField();
    }
  }

  const title = number ? t('newReceipt.correction.title', {number}) : t('common.tabs.NewReceipt');
  return (
    <Screen
      header={<Header title={title} leading="close" />}
      footer={<Button label={t('newReceipt.confirm')} onPress={confirmIfValid} />}>
      <StorageErrorBanner error={saveError} />
      <FreeLimitBanner />
      {number && <Banner tone="primary" message={t('newReceipt.correction.notice', {number})} />}
      <DonorPicker
        donorId={donorId}
        inputRef={donorInputRef}
        newDonorFormRef={newDonorFormRef}
        initialEntry={donorEntry}
        error={donorError}
        autoFocus
        onChange={changeDonor}
        onEntryChange={changeDonorEntry}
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
      <PurposePicker
        value={purpose}
        error={purposeError}
        inputRef={purposeInputRef}
        onChange={text => changeValues({purpose: text})}
      />
      <PaymentFields draftForm={draftForm} onShowQr={showQrIfValid} />
    </Screen>
  );
}
