import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {useState} from 'react';
import {type UseFormReturn, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DonorDetails} from '../../../domain/donor';
import {FormTextField, Text, Touchable} from '../../components/ui';
import {colors, sizes, spacing} from '../../theme';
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
  const CheckboxIcon = hasNoMobile ? SquareCheck : Square;

  function toggleNoMobile(): void {
    setPreviousText(mobile ?? '');
    form.setValue('mobile', hasNoMobile ? previousText : null, {shouldDirty: true});
    form.clearErrors('mobile');
  }

  return (
    <View>
      <FormTextField
        form={form}
        name="mobile"
        nextName="address"
        label={t('donors.mobile')}
        prefix="+91"
        keyboardType="phone-pad"
        autoComplete="off"
        autoFocus={autoFocus}
      />
      <Touchable
        role="checkbox"
        label={t('donors.noMobile')}
        aria-checked={hasNoMobile}
        onPress={toggleNoMobile}
        style={styles.checkbox}>
        <CheckboxIcon size={22} color={hasNoMobile ? colors.primary : colors.secondaryText} />
        <Text>{t('donors.noMobile')}</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
