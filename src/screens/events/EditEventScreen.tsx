import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {shortTextSchema} from '../../../domain/fields';
import {formatAmountInput} from '../../../domain/money';
import {Button, DiscardGuard, ErrorBanner, Header, Screen, useToast} from '../../components/ui';
import {useUpdateEvent} from '../../hooks/useEvents';
import type {StackScreenProps} from '../../navigation/types';
import {EventFields, targetTextSchema} from './EventFields';

const formSchema = z.object({name: shortTextSchema.transform(name => name || null), targetPaise: targetTextSchema});

export default function EditEventScreen({route}: StackScreenProps<'EditEvent'>): React.JSX.Element {
  const {t} = useTranslation();
  const showToast = useToast();
  const {event} = route.params;
  const updateMutation = useUpdateEvent(event);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: event.name ?? '',
      targetPaise: event.targetPaise === null ? '' : formatAmountInput(event.targetPaise),
    },
  });
  const submitForm = form.handleSubmit(details =>
    updateMutation.mutate(details, {onSuccess: () => showToast(t('common.saved'))}),
  );

  const footer = (
    <>
      <ErrorBanner error={updateMutation.error} />
      <Button label={t('common.save')} isLoading={updateMutation.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={<Header title={t('events.current')} />} footer={footer}>
      <EventFields form={form} />
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={updateMutation.isSuccess} />
    </Screen>
  );
}
