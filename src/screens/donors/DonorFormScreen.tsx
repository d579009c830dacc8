import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {DonorDetails} from '../../../domain/donor';
import {parseMobileNumber} from '../../../domain/mobileNumber';
import {NAME_INPUT_PROPS} from '../../components/inputProps';
import {StorageErrorBanner} from '../../components/StorageErrorBanner';
import {Banner, Button, DiscardGuard, FormTextField, Header, Screen, useToast} from '../../components/ui';
import {useDonor, useDonorByMobile, useSaveDonor} from '../../hooks/useDonors';
import {useOutboxEntry} from '../../hooks/useSync';
import type {StackScreenProps} from '../../navigation/types';
import {createId} from '../../services/createId';
import {donorFormSchema, getInitialValues, getRejectedDetails} from './donorForm';
import {MobileField} from './MobileField';

export default function DonorFormScreen({route, navigation}: StackScreenProps<'DonorForm'>): React.JSX.Element {
  const {donorId, searchText, rejectedEntryId} = route.params ?? {};
  const isNew = donorId === undefined;
  const {t} = useTranslation();
  const showToast = useToast();
  const saveDonor = useSaveDonor();
  // The id is fixed before the first submit, so a double tap saves one donor.
  const [formDonorId] = useState(() => donorId ?? createId());
  const donor = useDonor(donorId);
  const rejectedChange = useOutboxEntry(rejectedEntryId)?.change;
  const initialDetails = rejectedChange?.type === 'saveDonor' ? getRejectedDetails(rejectedChange, donor) : donor;
  const defaultValues = getInitialValues(initialDetails, searchText);
  const form = useForm({resolver: zodResolver(donorFormSchema), defaultValues});

  const donorWithMobile = useDonorByMobile(parseMobileNumber(useWatch({control: form.control, name: 'mobile'}) ?? ''));
  // While a new donor is being saved, the donor with its number is that donor itself.
  const isSaving = saveDonor.isPending || saveDonor.isSuccess;
  const duplicate = isSaving || donorWithMobile === donor ? undefined : donorWithMobile;

  // Navigation waits for the render in which DiscardGuard stops blocking it.
  const [donorIdToOpen, setDonorIdToOpen] = useState<string | null>(null);
  useEffect(() => {
    if (donorIdToOpen) {
      navigation.replace('DonorDetail', {donorId: donorIdToOpen});
    }
  }, [donorIdToOpen, navigation]);

  function handleSaved(savedDonorId: string): void {
    showToast(duplicate ? t('donors.duplicate', {name: duplicate.name}) : t('common.saved'));
    if (isNew) {
      setDonorIdToOpen(savedDonorId);
    }
  }

  function saveDetails(details: DonorDetails): void {
    if (duplicate && !isNew) {
      form.setError('mobile', {message: 'reasons.MOBILE_IN_USE'}, {shouldFocus: true});
    } else {
      saveDonor.mutate(
        {...details, donorId: duplicate ? undefined : formDonorId, rejectedEntryId},
        {onSuccess: handleSaved},
      );
    }
  }

  return (
    <Screen
      header={<Header title={t(isNew ? 'donors.add' : 'donors.edit')} leading="close" />}
      footer={
        <>
          <StorageErrorBanner error={saveDonor.error} />
          <Button label={t('common.save')} isLoading={isSaving} onPress={form.handleSubmit(saveDetails)} />
        </>
      }>
      <FormTextField
        {...NAME_INPUT_PROPS}
        form={form}
        name="name"
        nextName="mobile"
        label={t('donors.name')}
        autoFocus={defaultValues.name === ''}
      />
      <MobileField form={form} autoFocus={isNew && defaultValues.name !== ''} />
      {duplicate && (
        <Banner
          message={t('donors.duplicate', {name: duplicate.name})}
          actionLabel={t('donors.open')}
          onPress={() =>
            isNew ? setDonorIdToOpen(duplicate.id) : navigation.push('DonorDetail', {donorId: duplicate.id})
          }
        />
      )}
      <FormTextField form={form} name="address" nextName="notes" label={t('donors.address')} autoCapitalize="words" />
      <FormTextField form={form} name="notes" label={t('donors.notes')} multiline />
      <DiscardGuard hasChanges={form.formState.isDirty && !donorIdToOpen} isSaved={!isNew && saveDonor.isSuccess} />
    </Screen>
  );
}
