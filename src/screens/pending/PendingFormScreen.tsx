import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {amountTextSchema, dateKeySchema, nameSchema} from '../../../domain/fields';
import {formatAmountInput} from '../../../domain/money';
import {DonorPicker, type NewDonorFormHandle} from '../../components/DonorPicker';
import {PurposePicker} from '../../components/PurposePicker';
import {StorageErrorBanner} from '../../components/StorageErrorBanner';
import {Banner, Button, DiscardGuard, FormTextField, Header, Screen, useToast} from '../../components/ui';
import {useDonor} from '../../hooks/useDonors';
import {useOrganization} from '../../hooks/useOrganization';
import {usePendingItems, useSavePendingItem} from '../../hooks/usePendingItems';
import {useOutboxEntry} from '../../hooks/useSync';
import {useValidationMessage} from '../../hooks/useValidationMessage';
import type {StackScreenProps} from '../../navigation/types';
import {createId} from '../../services/createId';
import {DueDateField} from './DueDateField';

const formSchema = z.object({
  donorId: z.string().nullable().pipe(z.string('newReceipt.donor.required')),
  amountPaise: amountTextSchema,
  purpose: nameSchema,
  dueDate: dateKeySchema.nullable(),
});

export default function PendingFormScreen({route}: StackScreenProps<'PendingForm'>): React.JSX.Element {
  const {pendingItemId, donorId, rejectedEntryId} = route.params ?? {};
  const {t} = useTranslation();
  const showToast = useToast();
  const {purposes} = useOrganization().organization;
  const saveItem = useSavePendingItem();
  const newDonorFormRef = useRef<NewDonorFormHandle>(null);
  const [hasDonorText, setHasDonorText] = useState(false);
  // The id is fixed before the first submit, so a double tap saves one item.
  const [itemId] = useState(() => pendingItemId ?? createId());
  const item = usePendingItems().find(({id}) => id === pendingItemId);
  const rejectedChange = useOutboxEntry(rejectedEntryId)?.change;
  const initialFields = rejectedChange?.type === 'savePendingItem' ? rejectedChange : item;
  const initialDonor = useDonor(initialFields?.donorId ?? donorId);
  const isClosed = pendingItemId !== undefined && !initialFields;

  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      donorId: initialDonor?.id ?? null,
      amountPaise: initialFields ? formatAmountInput(initialFields.amountPaise) : '',
      purpose: initialFields?.purpose ?? purposes[0] ?? '',
      dueDate: initialFields?.dueDate ?? null,
    },
  });
  const {control, formState} = form;
  const {ref: donorInputRef, ...donorField} = useController({control, name: 'donorId'}).field;
  const {ref: purposeInputRef, ...purposeField} = useController({control, name: 'purpose'}).field;
  const dueDateField = useController({control, name: 'dueDate'}).field;
  const donorError = useValidationMessage(formState.errors.donorId?.message);
  const purposeError = useValidationMessage(formState.errors.purpose?.message);

  function changeDonor(selectedId: string | null): void {
    donorField.onChange(selectedId);
    if (selectedId !== null && form.getValues('amountPaise') === '') {
      form.setFocus('amountPaise');
    }
  }

  function saveFields(fields: z.output<typeof formSchema>): void {
    saveItem.mutate(
      {...fields, pendingItemId: itemId, rejectedEntryId},
      {onSuccess: () => showToast(t('common.saved'))},
    );
  }

  async function submitForm(): Promise<void> {
    await newDonorFormRef.current?.addDonor();
    await form.handleSubmit(saveFields)();
  }

  return (
    <Screen
      header={<Header title={t(pendingItemId ? 'pending.edit' : 'pending.add')} leading="close" />}
      footer={
        <>
          {isClosed && <Banner message={t('reasons.PENDING_ITEM_NOT_EDITABLE')} />}
          <StorageErrorBanner error={saveItem.error} />
          <Button
            label={t('common.save')}
            isLoading={saveItem.isPending || saveItem.isSuccess}
            isDisabled={isClosed}
            onPress={submitForm}
          />
        </>
      }>
      <DonorPicker
        donorId={donorField.value}
        error={donorError}
        autoFocus={!initialDonor}
        inputRef={donorInputRef}
        newDonorFormRef={newDonorFormRef}
        onChange={changeDonor}
        onEntryChange={({searchText, name}) => setHasDonorText(searchText !== '' || name !== '')}
      />
      <FormTextField
        form={form}
        name="amountPaise"
        label={t('newReceipt.amount')}
        prefix="₹"
        keyboardType="decimal-pad"
        returnKeyType="done"
        autoFocus={Boolean(initialDonor) && !initialFields}
      />
      <PurposePicker
        value={purposeField.value}
        error={purposeError}
        inputRef={purposeInputRef}
        onChange={purposeField.onChange}
      />
      <DueDateField value={dueDateField.value} onChange={dueDateField.onChange} />
      <DiscardGuard hasChanges={formState.isDirty || hasDonorText} isSaved={saveItem.isSuccess} />
    </Screen>
  );
}
