import {zodResolver} from '@hookform/resolvers/zod';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {organizationDetailsSchema, organizationSchema} from '../../../domain/organization';
import {OrganizationFields, padAddressLines} from '../../components/OrganizationFields';
import {Banner} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {useSaveProfile} from '../../hooks/useReceiptBook';
import {MediaField} from './MediaField';
import {ProfileEditor} from './ProfileEditor';

const formSchema = organizationDetailsSchema.extend({logoPath: organizationSchema.shape.logoPath});

export default function OrganizationDetailsScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {name, type, addressLines, regNo, logoPath} = useOrganization().organization;
  const saveProfile = useSaveProfile();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {name, type, addressLines: padAddressLines(addressLines), regNo: regNo ?? '', logoPath},
  });

  return (
    <ProfileEditor
      title={t('receiptBook.details.title')}
      mutation={saveProfile}
      hasChanges={form.formState.isDirty}
      onSave={form.handleSubmit(fields => saveProfile.mutate(fields))}>
      <MediaField form={form} name="logoPath" kind="logo" />
      <FormProvider {...form}>
        <OrganizationFields />
      </FormProvider>
      <Banner tone="neutral" message={t('receiptBook.newReceiptsOnly')} />
    </ProfileEditor>
  );
}
