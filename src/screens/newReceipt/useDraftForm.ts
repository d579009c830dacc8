import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn, useWatch} from 'react-hook-form';
import {useDraft, useSaveDraft} from '../../hooks/useDrafts';
import {type Draft, type DraftValues, type ReceiptFormOutput, receiptFormSchema} from '../../services/drafts/draft';
import {applyValueChanges, editDraft, hasTypedValues} from '../../services/drafts/editDraft';

export interface DraftForm {
  form: UseFormReturn<DraftValues, unknown, ReceiptFormOutput>;
  draft: Draft;
  /** Whether a change was worth storing since the form opened. */
  isEdited: boolean;
  saveError: Error | null;
  /** The only way to change the form. It also stores the draft, so that typed values survive a restart. */
  changeValues(changes: Partial<DraftValues>): void;
}

export function useDraftForm(initialDraft: Draft): DraftForm {
  const form = useForm({resolver: zodResolver(receiptFormSchema), defaultValues: initialDraft.values});
  const values = useWatch({control: form.control, compute: (formValues: DraftValues) => ({...formValues})});
  const isStored = useDraft(initialDraft.receiptId) !== undefined;
  const saving = useSaveDraft();

  function changeValues(changes: Partial<DraftValues>): void {
    const changedValues = applyValueChanges(form.getValues(), changes);
    form.setValues(changedValues);
    form.clearErrors(Object.keys(changes) as (keyof DraftValues)[]);
    if (isStored || hasTypedValues(changedValues)) {
      saving.mutate(editDraft(initialDraft, changedValues));
    }
  }

  return {
    form,
    draft: editDraft(initialDraft, values),
    isEdited: !saving.isIdle,
    saveError: saving.error,
    changeValues,
  };
}
