import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {nameSchema} from '../../../domain/fields';
import {Button, ConfirmSheet, DiscardGuard, Header, Screen, useToast} from '../../components/ui';
import {useStartEvent} from '../../hooks/useEvents';
import {EventFields, targetTextSchema} from './EventFields';

const formSchema = z.object({name: nameSchema, targetPaise: targetTextSchema});

export default function StartEventScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const showToast = useToast();
  const startMutation = useStartEvent();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {name: '', targetPaise: ''}});
  const name = useWatch({control: form.control, name: 'name'}).trim();
  const startEvent = form.handleSubmit(details =>
    startMutation.mutate(details, {onSuccess: () => showToast(t('events.started', {name}))}),
  );

  return (
    <Screen
      header={<Header title={t('events.startNext')} />}
      footer={<Button label={t('common.continue')} onPress={form.handleSubmit(() => setIsConfirming(true))} />}>
      <EventFields form={form} />
      <ConfirmSheet
        isOpen={isConfirming && !startMutation.isSuccess}
        title={t('events.confirmTitle', {name})}
        message={t('events.confirmMessage')}
        confirmLabel={t('events.start')}
        isLoading={startMutation.isPending}
        error={startMutation.error}
        onConfirm={startEvent}
        onClose={() => setIsConfirming(false)}
      />
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={startMutation.isSuccess} />
    </Screen>
  );
}
