import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../theme';
import {Field, type FieldProps, fieldStyles} from './Field';
import {Text} from './Text';
import {TextInput, type TextInputProps} from './TextInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Fixed text before the value, such as +91 or ₹. */
  prefix?: string;
  /** IconButtons at the end of the box. */
  trailing?: ReactNode;
  onBlur?(): void;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, Boolean(error) && fieldStyles.invalid]}>
        {prefix !== undefined && (
          <Text fontSize={17} color={colors.secondaryText}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top'},
  trailing: {flexDirection: 'row', marginRight: -spacing.lg},
});
