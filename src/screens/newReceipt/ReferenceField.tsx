import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../components/ui';
import type {DraftForm} from './useDraftForm';

/** The cheque number or the UTR. Cash has no reference. */
export function ReferenceField({draftForm}: {draftForm: DraftForm}): React.JSX.Element | null {
  const {t} = useTranslation();
  const {form, draft, changeValues} = draftForm;
  const {mode, reference} = draft.values;
  return mode === 'cash' ? null : (
    <FormTextField
      key={mode}
      form={form}
      name="reference"
      label={t(`newReceipt.references.${mode}.label`)}
      placeholder={t(`newReceipt.references.${mode}.placeholder`)}
      keyboardType="number-pad"
      returnKeyType="done"
      autoFocus={mode === 'cheque' && reference === ''}
      onChangeText={text => changeValues({reference: text})}
    />
  );
}
