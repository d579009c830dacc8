import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {noteSchema} from '../../domain/fields';
import {formatRupees} from '../../domain/money';
import type {Receipt} from '../../domain/receipt';
import {useCancelReceipt} from '../hooks/useCancelReceipt';
import {colors} from '../theme';
import {Button, Chip, ChipRow, ErrorBanner, FormTextField, Sheet, Text, useToast} from './ui';

const formSchema = z.object({reason: noteSchema});
const SUGGESTION_KEYS = ['wrongAmount', 'wrongDonor', 'duplicate', 'notPaid'] as const;

interface ReasonFormProps {
  isCancelling: boolean;
  error: unknown;
  onCancel(reason: string): void;
  onCorrect(reason: string): void;
}

function ReasonForm({isCancelling, error, onCancel, onCorrect}: ReasonFormProps): React.JSX.Element {
  const {t} = useTranslation();
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {reason: ''}});
  const suggestions = SUGGESTION_KEYS.map(key => t(`newReceipt.cancel.suggestions.${key}`));
  return (
    <>
      <FormTextField form={form} name="reason" label={t('newReceipt.cancel.reason')} returnKeyType="done" />
      <ChipRow>
        {suggestions.map(reason => (
          <Chip key={reason} label={reason} onPress={() => form.setValue('reason', reason, {shouldValidate: true})} />
        ))}
      </ChipRow>
      <ErrorBanner error={error} />
      <Button
        label={t('newReceipt.cancel.confirm')}
        variant="danger"
        isLoading={isCancelling}
        onPress={form.handleSubmit(({reason}) => onCancel(reason))}
      />
      <Button
        label={t('newReceipt.cancel.correct')}
        variant="secondary"
        isDisabled={isCancelling}
        onPress={form.handleSubmit(({reason}) => onCorrect(reason))}
      />
    </>
  );
}

interface CancelReceiptSheetProps {
  receipt: Receipt;
  isOpen: boolean;
  onClose(): void;
}

/** Asks the owner for a reason, then cancels `receipt` or opens its prefilled replacement. */
export function CancelReceiptSheet({receipt, isOpen, onClose}: CancelReceiptSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const cancellation = useCancelReceipt();
  const {id: receiptId, number} = receipt;

  function finishCancellation(): void {
    onClose();
    showToast(t('newReceipt.cancel.done', {number}));
  }

  function openCorrection(reason: string): void {
    onClose();
    navigation.navigate('NewReceipt', {correction: {original: receipt, reason}});
  }

  function dismissSheet(): void {
    cancellation.reset();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('newReceipt.cancel.title', {number})}
      isLocked={cancellation.isPending}
      onClose={dismissSheet}>
      <Text color={colors.label}>{t('newReceipt.cancel.message', {amount: formatRupees(receipt.amountPaise)})}</Text>
      <ReasonForm
        isCancelling={cancellation.isPending}
        error={cancellation.error}
        onCancel={reason => cancellation.mutate({receiptId, reason}, {onSuccess: finishCancellation})}
        onCorrect={openCorrection}
      />
    </Sheet>
  );
}
