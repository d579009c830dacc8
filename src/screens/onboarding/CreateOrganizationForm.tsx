import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Account} from '../../../domain/account';
import {nameSchema} from '../../../domain/fields';
import {organizationDetailsSchema} from '../../../domain/organization';
import {AccountHeader} from '../../components/AccountHeader';
import {ImageField} from '../../components/ImageField';
import {NAME_INPUT_PROPS} from '../../components/inputProps';
import {LanguageChips} from '../../components/LanguageChips';
import {OrganizationFields, padAddressLines} from '../../components/OrganizationFields';
import {Button, DiscardGuard, ErrorBanner, Field, FormTextField, Screen} from '../../components/ui';
import {useCreateOrganization} from '../../hooks/useCreateOrganization';
import {useChangeLanguage, useLanguage, useMemberships} from '../../hooks/useSession';
import {buildDataUri} from '../../services/media/dataUri';
import {JoinHelp} from './JoinHelp';

const formSchema = organizationDetailsSchema.extend({ownerName: nameSchema});

export function CreateOrganizationForm({account}: {account: Account}): React.JSX.Element {
  const {t} = useTranslation();
  const language = useLanguage();
  const changeLanguage = useChangeLanguage();
  const hasOrganization = useMemberships('active').length > 0;
  const createOrganization = useCreateOrganization();
  const [logoBase64, setLogoBase64] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {ownerName: account.name ?? '', name: '', addressLines: padAddressLines([]), regNo: ''},
  });

  return (
    <Screen
      header={<AccountHeader title={t('onboarding.title')} />}
      footer={
        <>
          <ErrorBanner error={createOrganization.error} />
          <Button
            label={t('onboarding.title')}
            // Home opens when the new membership arrives, which can be after the response.
            isLoading={createOrganization.isPending || createOrganization.isSuccess}
            onPress={form.handleSubmit(values => createOrganization.mutate({...values, language, logoBase64}))}
          />
        </>
      }>
      {!hasOrganization && <JoinHelp account={account} />}
      <Field label={t('settings.language')}>
        <LanguageChips value={language} onChange={changeLanguage} />
      </Field>
      <FormTextField
        {...NAME_INPUT_PROPS}
        form={form}
        name="ownerName"
        nextName="name"
        label={t('onboarding.ownerName')}
        hint={t('onboarding.ownerNameHint')}
        autoComplete="name"
      />
      <FormProvider {...form}>
        <OrganizationFields />
      </FormProvider>
      <ImageField
        kind="logo"
        uri={logoBase64 && buildDataUri(logoBase64)}
        onPick={setLogoBase64}
        onRemove={() => setLogoBase64(null)}
      />
      {hasOrganization && <DiscardGuard hasChanges={form.formState.isDirty || logoBase64 !== null} />}
    </Screen>
  );
}
