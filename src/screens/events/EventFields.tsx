import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {targetPaiseSchema} from '../../../domain/event';
import {parseAmountPaise} from '../../../domain/money';
import {FormTextField} from '../../components/ui';

/** A typed target, read as paise. An empty field is no target. */
export const targetTextSchema = z
  .string()
  .trim()
  .transform(text => text || null)
  .pipe(z.string().transform(parseAmountPaise).pipe(targetPaiseSchema).nullable());

interface EventFieldsProps<Output> {
  form: UseFormReturn<{name: string; targetPaise: string}, unknown, Output>;
}

export function EventFields<Output>({form}: EventFieldsProps<Output>): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextName="targetPaise"
        label={t('events.name')}
        hint={t('events.nameHint')}
        autoCapitalize="words"
        autoFocus
      />
      <FormTextField
        form={form}
        name="targetPaise"
        label={t('events.target')}
        hint={t('events.targetHint')}
        prefix="₹"
        keyboardType="decimal-pad"
      />
    </>
  );
}
