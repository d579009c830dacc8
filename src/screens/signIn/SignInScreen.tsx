import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {emailSchema, mobileTextSchema} from '../../../domain/fields';
import {convertToE164} from '../../../domain/mobileNumber';
import {EMAIL_INPUT_PROPS, MOBILE_INPUT_PROPS} from '../../components/inputProps';
import {Button, ErrorBanner, FormTextField, Screen} from '../../components/ui';
import {useRequestCode} from '../../hooks/useSignIn';
import type {StackScreenProps} from '../../navigation/types';
import {ConnectionError, hasReason} from '../../services/api/apiError';
import {colors, spacing} from '../../theme';
import {SignInGradient} from './SignInGradient';
import {SignInHero} from './SignInHero';
import {SignInLinks} from './SignInLinks';

const phoneTextSchema = mobileTextSchema.transform(convertToE164);
const hiddenEmailSchema = z.string().transform(() => null);

export default function SignInScreen({navigation, route}: StackScreenProps<'SignIn'>): React.JSX.Element {
  const {t} = useTranslation();
  const hasEmailField = route.params?.hasEmailField ?? false;
  const codeRequest = useRequestCode();
  const isEmailRequired = hasReason(codeRequest.error, 'EMAIL_REQUIRED');
  const form = useForm({
    resolver: zodResolver(z.object({phone: phoneTextSchema, email: hasEmailField ? emailSchema : hiddenEmailSchema})),
    defaultValues: {phone: '', email: ''},
  });
  const hasError = form.formState.errors.phone !== undefined || codeRequest.isError;

  const requestCode = form.handleSubmit(request =>
    codeRequest.mutate(request, {
      onSuccess: sentAtMs => navigation.navigate('SignInCode', {request, sentAtMs}),
      onError(error) {
        if (hasReason(error, 'EMAIL_REQUIRED')) {
          navigation.setParams({hasEmailField: true});
        }
      },
    }),
  );

  async function openCodeScreen(): Promise<void> {
    if (await form.trigger('phone', {shouldFocus: true})) {
      const phone = phoneTextSchema.parse(form.getValues('phone'));
      const email = hasEmailField ? (emailSchema.safeParse(form.getValues('email')).data ?? null) : null;
      navigation.navigate('SignInCode', {request: {phone, email}, sentAtMs: null});
    }
  }

  return (
    <Screen
      backgroundColor={colors.gradientEnd}
      header={<SignInGradient />}
      footer={
        <>
          {!isEmailRequired && <ErrorBanner error={codeRequest.error} />}
          <Button
            label={t(codeRequest.error instanceof ConnectionError ? 'common.retry' : 'common.continue')}
            isLoading={codeRequest.isPending}
            onPress={requestCode}
          />
          <SignInLinks
            hasEmailField={hasEmailField}
            onToggleEmailField={() => navigation.setParams({hasEmailField: !hasEmailField})}
            onEnterCode={openCodeScreen}
          />
        </>
      }>
      <SignInHero isFormExpanded={hasEmailField || hasError} />
      <View style={styles.fields}>
        <FormTextField
          {...MOBILE_INPUT_PROPS}
          {...(hasEmailField ? {nextName: 'email'} : {returnKeyType: 'done', onSubmitEditing: () => requestCode()})}
          form={form}
          name="phone"
          label={t('signIn.mobile')}
          autoComplete="tel"
          onChange={() => form.clearErrors('phone')}
        />
        {hasEmailField && (
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            form={form}
            name="email"
            label={t('signIn.email')}
            hint={isEmailRequired ? t('reasons.EMAIL_REQUIRED') : undefined}
            autoComplete="email"
            autoFocus={form.getValues('phone') !== ''}
            returnKeyType="done"
            onSubmitEditing={() => requestCode()}
          />
        )}
      </View>
    </Screen>
  );
}

// The negative margin offsets the screen's bottom padding, so that the fields sit directly above Continue.
const styles = StyleSheet.create({fields: {gap: spacing.md, marginBottom: spacing.xs - spacing.xxl}});
