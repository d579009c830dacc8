import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {emailSchema} from '../../../domain/fields';
import {EMAIL_INPUT_PROPS} from '../../components/inputProps';
import {Button, ErrorBanner, FormTextField, Header, Screen, Text} from '../../components/ui';
import {useRequestEmailChangeCode} from '../../hooks/useProfile';
import type {StackScreenProps} from '../../navigation/types';
import {colors} from '../../theme';

const emailFormSchema = z.object({email: emailSchema});

export default function ChangeEmailScreen({navigation}: StackScreenProps<'ChangeEmail'>): React.JSX.Element {
  const {t} = useTranslation();
  const codeRequest = useRequestEmailChangeCode();
  const form = useForm({resolver: zodResolver(emailFormSchema), defaultValues: {email: ''}});

  const requestCode = form.handleSubmit(({email}) =>
    codeRequest.mutate(email, {onSuccess: sentAtMs => navigation.navigate('ChangeEmailCode', {email, sentAtMs})}),
  );

  return (
    <Screen
      header={<Header title={t('members.profile.changeEmail')} />}
      footer={
        <>
          <ErrorBanner error={codeRequest.error} />
          <Button label={t('members.profile.sendCode')} isLoading={codeRequest.isPending} onPress={requestCode} />
        </>
      }>
      <Text color={colors.label}>{t('members.profile.changeEmailHint')}</Text>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        autoFocus
        form={form}
        name="email"
        label={t('members.profile.newEmail')}
        autoComplete="email"
        returnKeyType="done"
        onSubmitEditing={() => requestCode()}
      />
    </Screen>
  );
}
