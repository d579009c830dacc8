import {zodResolver} from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {nameSchema} from '../../../domain/fields';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {NAME_INPUT_PROPS} from '../../components/inputProps';
import {
  Button,
  DiscardGuard,
  ErrorBanner,
  FormTextField,
  Header,
  ListCard,
  ListRow,
  Screen,
  useToast,
} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {useChangeName} from '../../hooks/useProfile';
import {useAccount} from '../../hooks/useSession';
import type {StackScreenProps} from '../../navigation/types';
import {SignInCodeHistory} from './SignInCodeHistory';

const profileFormSchema = z.object({name: nameSchema});

export default function ProfileScreen({navigation}: StackScreenProps<'Profile'>): React.JSX.Element {
  const {t} = useTranslation();
  const showToast = useToast();
  const account = useAccount();
  const {member} = useOrganization();
  const nameChange = useChangeName();
  const form = useForm({resolver: zodResolver(profileFormSchema), defaultValues: {name: member.name}});
  const {isDirty} = form.formState;

  const saveName = form.handleSubmit(({name}) =>
    nameChange.mutate(name, {onSuccess: () => showToast(t('common.saved'))}),
  );

  return (
    <Screen
      header={<Header title={t('members.profile.title')} />}
      footer={
        <>
          <ErrorBanner error={nameChange.error} />
          <Button label={t('common.save')} isDisabled={!isDirty} isLoading={nameChange.isPending} onPress={saveName} />
        </>
      }>
      <FormTextField
        {...NAME_INPUT_PROPS}
        form={form}
        name="name"
        label={t('members.profile.name')}
        hint={t('members.profile.nameHint')}
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
      {account && (
        <ListCard>
          <ListRow icon={Smartphone} title={t('signIn.mobile')} subtitle={formatMobileNumber(account.phone)} />
          {account.kind === 'personal' && (
            <ListRow
              icon={Mail}
              title={t('signIn.email')}
              subtitle={account.email ?? t('members.profile.noEmail')}
              accessibilityLabel={t('members.profile.changeEmail')}
              onPress={() => navigation.navigate('ChangeEmail')}
            />
          )}
        </ListCard>
      )}
      {account?.kind === 'collector' && <SignInCodeHistory timesMs={account.signInCodeTimes ?? []} />}
      <DiscardGuard hasChanges={isDirty} isSaved={nameChange.isSuccess} />
    </Screen>
  );
}
