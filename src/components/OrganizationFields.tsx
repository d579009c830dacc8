import {useImperativeHandle, useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {MAX_ADDRESS_LINE_COUNT} from '../../domain/limits';
import {ORGANIZATION_TYPES, type organizationDetailsSchema} from '../../domain/organization';
import {useValidationMessage} from '../hooks/useValidationMessage';
import {FormTextField, OptionSheet, SelectField} from './ui';

type DetailsInput = z.input<typeof organizationDetailsSchema>;

/** Returns one value for each address field. */
export function padAddressLines(addressLines: string[]): string[] {
  return Array.from({length: MAX_ADDRESS_LINE_COUNT}, (_, index) => addressLines[index] ?? '');
}

function TypeField(): React.JSX.Element {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    field: {ref, value, onChange},
    fieldState,
  } = useController<DetailsInput, 'type'>({name: 'type'});
  // The form focuses its first invalid field, which can be scrolled out of view.
  useImperativeHandle(ref, () => ({focus: () => setIsSheetOpen(true)}), []);
  return (
    <>
      <SelectField
        label={t('onboarding.type')}
        placeholder={t('onboarding.typePlaceholder')}
        value={value && t(`onboarding.types.${value}`)}
        error={useValidationMessage(fieldState.error?.message)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('onboarding.type')}
        options={ORGANIZATION_TYPES.map(type => ({value: type, label: t(`onboarding.types.${type}`)}))}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** The fields of `organizationDetailsSchema`, bound to the surrounding FormProvider. */
export function OrganizationFields(): React.JSX.Element {
  const {t} = useTranslation();
  const form = useFormContext<DetailsInput>();
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextName="addressLines.0"
        label={t('onboarding.name')}
        hint={t('onboarding.nameHint')}
        autoCapitalize="words"
      />
      <TypeField />
      {padAddressLines([]).map((_, index) => (
        <FormTextField
          key={index}
          form={form}
          name={`addressLines.${index}`}
          nextName={index + 1 < MAX_ADDRESS_LINE_COUNT ? `addressLines.${index + 1}` : 'regNo'}
          label={t('onboarding.addressLine', {number: index + 1})}
          autoCapitalize="words"
        />
      ))}
      <FormTextField form={form} name="regNo" label={t('onboarding.regNo')} autoCorrect={false} />
    </>
  );
}
