import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {calculateCashInHandPaise, handoverAmountSchema} from '../../../domain/cashBalance';
import {optionalNoteSchema} from '../../../domain/fields';
import {formatAmountInput, formatRupees, parseAmountPaise} from '../../../domain/money';
import {Button, DiscardGuard, ErrorBanner, FormTextField, Header, Screen, useToast} from '../../components/ui';
import {useCashBalanceQuery, useRecordHandover} from '../../hooks/useCash';
import type {StackScreenProps} from '../../navigation/types';
import {hasReason} from '../../services/api/apiError';
import {CollectorIdentity} from './CollectorIdentity';

// Only the server compares the amount with the balance: after a lost response, a retry exceeds the reduced balance.
const formSchema = z.object({
  amountPaise: z
    .string()
    .trim()
    .min(1, 'validation.amountRequired')
    .transform(parseAmountPaise)
    .pipe(handoverAmountSchema),
  note: optionalNoteSchema,
});

export default function RecordHandoverScreen({route}: StackScreenProps<'RecordHandover'>): React.JSX.Element {
  const {t} = useTranslation();
  const showToast = useToast();
  const {collectorUid} = route.params;
  const cashInHandPaise = calculateCashInHandPaise(useCashBalanceQuery(collectorUid).data ?? null);
  const recordMutation = useRecordHandover();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {amountPaise: formatAmountInput(cashInHandPaise), note: ''},
  });

  const submitForm = form.handleSubmit(({amountPaise, note}) =>
    recordMutation.mutate(
      {collectorUid, amountPaise, note},
      {
        onSuccess: () => showToast(t('cash.recorded', {amount: formatRupees(amountPaise)})),
        onError(error) {
          if (hasReason(error, 'HANDOVER_EXCEEDS_BALANCE')) {
            form.setError('amountPaise', {message: `reasons.${error.reason}`}, {shouldFocus: true});
            recordMutation.reset();
          }
        },
      },
    ),
  );

  const footer = (
    <>
      <ErrorBanner error={recordMutation.error} />
      <Button label={t('common.save')} isLoading={recordMutation.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={<Header title={t('cash.record')} />} footer={footer}>
      <CollectorIdentity
        collectorUid={collectorUid}
        subtitle={t('cash.inHand', {amount: formatRupees(cashInHandPaise)})}
      />
      <FormTextField
        form={form}
        name="amountPaise"
        nextName="note"
        label={t('cash.amount')}
        hint={t('cash.amountHint')}
        prefix="₹"
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
      <FormTextField
        form={form}
        name="note"
        label={t('cash.note')}
        placeholder={t('cash.notePlaceholder')}
        returnKeyType="done"
      />
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={recordMutation.isSuccess} />
    </Screen>
  );
}
