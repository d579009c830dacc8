import {zodResolver} from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {isSameName} from '../../../domain/organization';
import {Button, Checkbox, ErrorBanner, FormTextField, Header, ListCard, ListRow, Screen} from '../../components/ui';
import {useDeleteOrganization} from '../../hooks/useDeletion';
import {useOrganization} from '../../hooks/useOrganization';
import {useMemberships} from '../../hooks/useSession';
import {ExportOffer} from './ExportOffer';

export function DeleteOrganizationForm(): React.JSX.Element {
  const {t} = useTranslation();
  const {name} = useOrganization().organization;
  const ownedCount = useMemberships('active').filter(({role}) => role === 'owner').length;
  const deleteOrganization = useDeleteOrganization();
  const [shouldDeleteAccount, setShouldDeleteAccount] = useState(false);
  const formSchema = z.object({
    orgName: z.string().refine(text => isSameName(text, name), 'reasons.ORGANIZATION_NAME_MISMATCH'),
  });
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {orgName: ''}});

  return (
    <Screen
      header={<Header title={t('settings.deleteOrganization.title')} />}
      footer={
        <>
          <ErrorBanner error={deleteOrganization.error} />
          <Button
            variant="danger"
            label={t('settings.deleteOrganization.confirm')}
            isLoading={deleteOrganization.isPending || deleteOrganization.isSuccess}
            onPress={form.handleSubmit(({orgName}) => deleteOrganization.mutate({orgName, shouldDeleteAccount}))}
          />
        </>
      }>
      <ListCard>
        <ListRow
          icon={Trash}
          tone="error"
          title={t('settings.deleteOrganization.erasedTitle')}
          subtitle={t('settings.deleteOrganization.erasedMessage')}
        />
        <ListRow
          icon={Clock}
          tone="warning"
          title={t('settings.deleteOrganization.delayTitle')}
          subtitle={t('settings.deleteOrganization.delayMessage')}
        />
      </ListCard>
      <ExportOffer />
      <Checkbox
        label={t(`settings.deleteOrganization.${ownedCount > 1 ? 'deleteAccountIfLast' : 'deleteAccount'}`)}
        isChecked={shouldDeleteAccount}
        onChange={setShouldDeleteAccount}
      />
      <FormTextField
        form={form}
        name="orgName"
        label={t('settings.deleteOrganization.nameLabel', {name})}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </Screen>
  );
}
