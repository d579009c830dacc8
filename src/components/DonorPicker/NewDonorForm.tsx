import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {nameSchema} from '../../../domain/fields';
import {useSaveDonor} from '../../hooks/useDonors';
import {useValidationMessage} from '../../hooks/useValidationMessage';
import {Button, ErrorBanner, TextField} from '../ui';

interface NewDonorFormProps {
  mobile: string | null;
  name: string;
  /** Whether the surrounding form was submitted without a donor. */
  isDonorMissing: boolean;
  onNameChange(name: string): void;
  onAdded(donorId: string): void;
}

export function NewDonorForm({
  mobile,
  name,
  isDonorMissing,
  onNameChange,
  onAdded,
}: NewDonorFormProps): React.JSX.Element {
  const {t} = useTranslation();
  const saving = useSaveDonor();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedName = nameSchema.safeParse(name);
  const nameError = useValidationMessage(isSubmitted ? parsedName.error?.issues[0]?.message : undefined);

  function addDonor(): void {
    setIsSubmitted(true);
    if (parsedName.success && !saving.isPending) {
      saving.mutate({name: parsedName.data, mobile}, {onSuccess: donorId => onAdded(donorId)});
    }
  }

  return (
    <>
      <TextField
        label={t('newReceipt.donor.name')}
        hint={t('newReceipt.donor.nameHint')}
        error={nameError ?? (isDonorMissing ? t('newReceipt.donor.addFirst') : undefined)}
        value={name}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={onNameChange}
        onSubmitEditing={addDonor}
      />
      <ErrorBanner error={saving.error} />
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
