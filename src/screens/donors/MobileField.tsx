import {useState} from 'react';
import {type UseFormReturn, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DonorDetails} from '../../../domain/donor';
import {MOBILE_INPUT_PROPS} from '../../components/inputProps';
import {Checkbox, FormTextField} from '../../components/ui';
import type {DonorFormValues} from './donorForm';

interface MobileFieldProps {
  form: UseFormReturn<DonorFormValues, unknown, DonorDetails>;
  autoFocus: boolean;
}

/** The mobile number, or the choice "No mobile number". Typing a digit clears that choice. */
export function MobileField({form, autoFocus}: MobileFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const mobile = useWatch({control: form.control, name: 'mobile'});
  const [previousText, setPreviousText] = useState('');
  const hasNoMobile = mobile === null;

  function toggleNoMobile(): void {
    setPreviousText(mobile ?? '');
    form.setValue('mobile', hasNoMobile ? previousText : null, {shouldDirty: true});
    form.clearErrors('mobile');
  }

  return (
    <View>
      <FormTextField
        {...MOBILE_INPUT_PROPS}
        form={form}
        name="mobile"
        nextName="address"
        label={t('donors.mobile')}
        autoFocus={autoFocus}
      />
      <Checkbox label={t('donors.noMobile')} isChecked={hasNoMobile} onChange={toggleNoMobile} />
    </View>
  );
}
