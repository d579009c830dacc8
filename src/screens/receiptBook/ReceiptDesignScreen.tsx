import {zodResolver} from '@hookform/resolvers/zod';
import Eye from 'lucide-react-native/icons/eye';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner, Button, FormTextField, IconButton, Sheet} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {useSaveProfile} from '../../hooks/useReceiptBook';
import {ColorPicker} from './ColorPicker';
import {designFormSchema} from './designForm';
import {DesignPreview} from './DesignPreview';
import {MediaField} from './MediaField';
import {ProfileEditor} from './ProfileEditor';

export default function ReceiptDesignScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {logoPath, receiptPrefix, receiptDesign} = useOrganization().organization;
  const saveProfile = useSaveProfile();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(designFormSchema),
    defaultValues: {logoPath, receiptPrefix, receiptDesign},
  });
  const {value: color, onChange: setColor} = useController({control: form.control, name: 'receiptDesign.color'}).field;

  return (
    <ProfileEditor
      title={t('receiptBook.design.title')}
      headerAction={
        <IconButton icon={Eye} label={t('receiptBook.design.preview')} onPress={() => setIsPreviewOpen(true)} />
      }
      mutation={saveProfile}
      hasChanges={form.formState.isDirty}
      onSave={form.handleSubmit(fields => saveProfile.mutate(fields))}>
      <ColorPicker value={color} onChange={setColor} />
      <DesignPreview control={form.control} />
      <FormTextField
        form={form}
        name="receiptDesign.invocation"
        nextName="receiptDesign.title"
        label={t('receiptBook.design.invocation')}
        hint={t('receiptBook.design.invocationHint')}
      />
      <FormTextField
        form={form}
        name="receiptDesign.title"
        nextName="receiptPrefix"
        label={t('receiptBook.design.receiptTitle')}
        hint={t('receiptBook.design.receiptTitleHint')}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="receiptPrefix"
        nextName="receiptDesign.footerNote"
        label={t('receiptBook.design.prefix')}
        hint={t('receiptBook.design.prefixHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="receiptDesign.footerNote"
        label={t('receiptBook.design.footerNote')}
        hint={t('receiptBook.design.footerNoteHint')}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <MediaField form={form} name="logoPath" kind="logo" />
      <MediaField form={form} name="receiptDesign.signaturePath" kind="signature" />
      <Banner tone="neutral" message={t('receiptBook.newReceiptsOnly')} />
      <Sheet isOpen={isPreviewOpen} title={t('receiptBook.design.preview')} onClose={() => setIsPreviewOpen(false)}>
        <DesignPreview control={form.control} />
        <Button variant="secondary" label={t('common.keepEditing')} onPress={() => setIsPreviewOpen(false)} />
      </Sheet>
    </ProfileEditor>
  );
}
