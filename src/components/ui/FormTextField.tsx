import {
  type FieldPathByValue,
  type FieldPath,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import {useValidationMessage} from '../../hooks/useValidationMessage';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'error'> {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPathByValue<Input, string | null | undefined>;
  /** The field that the keyboard's Next key focuses. */
  nextName?: FieldPath<Input>;
}

/** A TextField bound to react-hook-form. The schema's error messages are translation keys. */
export function FormTextField<Input extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...props
}: FormTextFieldProps<Input, Output>): React.JSX.Element {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control: form.control, name});
  const error = useValidationMessage(fieldState.error?.message);
  const nextKeyProps: Partial<TextFieldProps> = nextName
    ? {returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName)}
    : {};
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...nextKeyProps}
      {...props}
    />
  );
}
