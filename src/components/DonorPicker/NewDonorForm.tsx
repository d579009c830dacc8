import UserPlus from 'lucide-react-native/icons/user-plus';
import {type Ref, useImperativeHandle, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {nameSchema} from '../../../domain/fields';
import {useSaveDonor} from '../../hooks/useDonors';
import {useValidationMessage} from '../../hooks/useValidationMessage';
import {NAME_INPUT_PROPS} from '../inputProps';
import {StorageErrorBanner} from '../StorageErrorBanner';
import {Button, TextField} from '../ui';

export interface NewDonorFormHandle {
  /** Adds and selects the donor, or shows why it cannot. Never rejects. */
  addDonor(): Promise<void>;
}

interface NewDonorFormProps {
  ref: Ref<NewDonorFormHandle>;
  inputRef: Ref<TextInput>;
  mobile: string | null;
  name: string;
  onNameChange(name: string): void;
  onAdded(donorId: string): void;
}

export function NewDonorForm({
  ref,
  inputRef,
  mobile,
  name,
  onNameChange,
  onAdded,
}: NewDonorFormProps): React.JSX.Element {
  const {t} = useTranslation();
  const saving = useSaveDonor();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedName = nameSchema.safeParse(name);
  const nameError = useValidationMessage(isSubmitted ? parsedName.error?.issues[0]?.message : undefined);

  async function addDonor(): Promise<void> {
    setIsSubmitted(true);
    if (parsedName.success && !saving.isPending) {
      // StorageErrorBanner shows a failure.
      await saving.mutateAsync({name: parsedName.data, mobile}).then(onAdded, () => undefined);
    }
  }

  useImperativeHandle(ref, () => ({addDonor}));

  return (
    <>
      <TextField
        {...NAME_INPUT_PROPS}
        ref={inputRef}
        label={t('newReceipt.donor.name')}
        hint={t('newReceipt.donor.nameHint')}
        error={nameError}
        value={name}
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={onNameChange}
        onSubmitEditing={addDonor}
      />
      <StorageErrorBanner error={saving.error} />
      <Button
        label={t('donors.add')}
        icon={UserPlus}
        variant="secondary"
        isLoading={saving.isPending}
        onPress={addDonor}
      />
    </>
  );
}
