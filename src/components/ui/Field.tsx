import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, and its error or hint below. */
export function Field({label, hint, error, children}: FieldProps & {children: ReactNode}): React.JSX.Element {
  return (
    <View style={styles.field}>
      <Text variant="label" color={colors.label}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="small" color={colors.error} role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="small" color={colors.secondaryText}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

interface SelectFieldProps extends FieldProps {
  value: string | undefined;
  placeholder: string;
  onPress(): void;
}

/** A field that opens a sheet. */
export function SelectField({value, placeholder, onPress, ...fieldProps}: SelectFieldProps): React.JSX.Element {
  return (
    <Field {...fieldProps}>
      <Touchable
        label={fieldProps.label}
        aria-valuetext={value}
        onPress={onPress}
        style={[fieldStyles.box, Boolean(fieldProps.error) && fieldStyles.invalid]}>
        <Text fontSize={17} color={value ? colors.text : colors.secondaryText} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <ChevronDown size={20} color={colors.secondaryText} />
      </Touchable>
    </Field>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  focused: {borderColor: colors.primary, backgroundColor: colors.background},
  invalid: {borderColor: colors.error},
});

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  value: {flex: 1},
});
