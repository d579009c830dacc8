import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {emailSchema, mobileTextSchema, nameSchema} from '../../../domain/fields';
import {convertToE164} from '../../../domain/mobileNumber';
import {EMAIL_INPUT_PROPS, MOBILE_INPUT_PROPS, NAME_INPUT_PROPS} from '../../components/inputProps';
import {Banner, Button, DiscardGuard, ErrorBanner, FormTextField, Header, Screen} from '../../components/ui';
import {useInviteMember} from '../../hooks/useMembers';
import type {StackScreenProps} from '../../navigation/types';

const inviteFormSchema = z.object({
  name: nameSchema,
  phone: mobileTextSchema.transform(convertToE164),
  email: z
    .string()
    .transform(text => text.trim() || null)
    .pipe(emailSchema.nullable()),
});

export default function InviteMemberScreen({navigation, route}: StackScreenProps<'InviteMember'>): React.JSX.Element {
  const {t} = useTranslation();
  const invitation = useInviteMember();
  const form = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: route.params ?? {name: '', phone: '', email: ''},
  });
  const isSubmitted = invitation.isPending || invitation.isSuccess;

  const inviteMember = form.handleSubmit(invite =>
    invitation.mutate(invite, {onSuccess: ({uid}) => navigation.popTo('Member', {uid})}),
  );

  return (
    <Screen
      header={<Header title={t('members.invite.title')} leading="close" />}
      footer={
        <>
          <ErrorBanner error={invitation.error} />
          <Button label={t('members.invite.action')} isLoading={isSubmitted} onPress={inviteMember} />
        </>
      }>
      <FormTextField
        {...NAME_INPUT_PROPS}
        form={form}
        name="name"
        nextName="phone"
        label={t('members.invite.name')}
        hint={t('members.invite.nameHint')}
        autoFocus={!route.params}
      />
      <FormTextField {...MOBILE_INPUT_PROPS} form={form} name="phone" nextName="email" label={t('signIn.mobile')} />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        form={form}
        name="email"
        label={t('members.invite.email')}
        hint={t('members.invite.emailHint')}
        returnKeyType="done"
        onSubmitEditing={() => inviteMember()}
      />
      <Banner tone="primary" message={t('members.invite.permissions')} />
      <DiscardGuard hasChanges={form.formState.isDirty && !isSubmitted} />
    </Screen>
  );
}
