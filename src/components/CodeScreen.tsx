import type {UseMutationResult} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CODE_LENGTH, CODE_LIFETIME_MINUTES} from '../../domain/signInCode';
import {useCountdown} from '../hooks/useCountdown';
import {useErrorMessage} from '../hooks/useErrorMessage';
import {ConnectionError, hasReason} from '../services/api/apiError';
import {colors, sizes} from '../theme';
import {CodeField} from './CodeField';
import {Button, ErrorBanner, Header, Screen, Text, useToast} from './ui';

const RESEND_DELAY_MS = 30_000;

interface CodeScreenProps<Request> {
  message: string;
  submitLabel: string;
  verification: UseMutationResult<unknown, Error, string>;
  /** Sends a new code for `request`, and results in the time at which it was sent. */
  resend: UseMutationResult<number, Error, Request>;
  request: Request;
  /** Null if the user came with a code that this phone did not request. */
  sentAtMs: number | null;
  onResent(sentAtMs: number): void;
  children?: ReactNode;
}

/** Takes a one-time code, and submits it as soon as it is complete. */
export function CodeScreen<Request>({
  message,
  submitLabel,
  verification,
  resend,
  request,
  sentAtMs,
  onResent,
  children,
}: CodeScreenProps<Request>): React.JSX.Element {
  const {t} = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const remainingTime = useCountdown((sentAtMs ?? 0) + RESEND_DELAY_MS);

  function changeCode(newCode: string): void {
    // Submitting the same code again would use up an attempt.
    if (verification.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === CODE_LENGTH) {
      verification.mutate(newCode);
    }
  }

  function handleResent(newSentAtMs: number): void {
    changeCode('');
    onResent(newSentAtMs);
    showToast(t('signIn.code.resent'));
  }

  return (
    <Screen
      header={<Header title={t('signIn.code.title')} />}
      footer={
        <Button
          label={verification.error instanceof ConnectionError ? t('common.retry') : submitLabel}
          isDisabled={code.length < CODE_LENGTH || hasReason(verification.error, 'CODE_INCORRECT')}
          isLoading={verification.isPending || verification.isSuccess}
          onPress={() => verification.mutate(code)}
        />
      }>
      <Text color={colors.label}>{message}</Text>
      <CodeField
        code={code}
        hint={t('signIn.code.lifetime', {minuteCount: CODE_LIFETIME_MINUTES})}
        error={verification.error ? getErrorMessage(verification.error) : undefined}
        onChange={changeCode}
      />
      <ErrorBanner error={resend.error} />
      <View style={styles.resend}>
        {remainingTime ? (
          <Text color={colors.secondaryText} align="center">
            {t('signIn.code.resendIn', {time: remainingTime})}
          </Text>
        ) : (
          <Button
            variant="secondary"
            label={t('signIn.code.resend')}
            isLoading={resend.isPending}
            onPress={() => resend.mutate(request, {onSuccess: handleResent})}
          />
        )}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({resend: {minHeight: sizes.control, justifyContent: 'center'}});
