import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {organizationSchema, upiIdSchema} from '../../../domain/organization';
import {Banner, FormTextField} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {useSaveProfile} from '../../hooks/useReceiptBook';
import {MediaField} from './MediaField';
import {ProfileEditor} from './ProfileEditor';

const formSchema = organizationSchema.pick({upiQrPath: true}).extend({upiId: upiIdSchema});

export default function UpiSettingsScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {upiQrPath, upiId} = useOrganization().organization;
  const saveProfile = useSaveProfile();
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {upiQrPath, upiId: upiId ?? ''}});
  const hasQr = useWatch({control: form.control, name: 'upiQrPath'}) !== null;

  return (
    <ProfileEditor
      title={t('receiptBook.upi.title')}
      mutation={saveProfile}
      hasChanges={form.formState.isDirty}
      onSave={form.handleSubmit(fields => saveProfile.mutate(fields))}>
      <Banner tone="primary" message={t(hasQr ? 'receiptBook.upi.checkAdvice' : 'receiptBook.upi.uploadAdvice')} />
      <MediaField form={form} name="upiQrPath" kind="upiQr" />
      <FormTextField
        form={form}
        name="upiId"
        label={t('receiptBook.upi.id')}
        hint={t('receiptBook.upi.idHint')}
        placeholder="name@bank"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </ProfileEditor>
  );
}
