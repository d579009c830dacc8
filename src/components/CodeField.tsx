import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CODE_LENGTH, extractCode} from '../../domain/signInCode';
import {sizes, spacing} from '../theme';
import {Field, type FieldProps, fieldStyles, Text, TextInput} from './ui';

interface CodeFieldProps extends Omit<FieldProps, 'label'> {
  code: string;
  onChange(code: string): void;
}

/** One input lies over the boxes, so that pasting, autofill and screen readers see a single field. */
export function CodeField({code, onChange, ...fieldProps}: CodeFieldProps): React.JSX.Element {
  const {t} = useTranslation();

  // Text that is typed or pasted after a complete code replaces it.
  function changeText(text: string): void {
    const isAppended = code.length === CODE_LENGTH && text.length > CODE_LENGTH && text.startsWith(code);
    onChange(extractCode(isAppended ? text.slice(CODE_LENGTH) : text));
  }

  return (
    <Field label={t('signIn.code.label')} {...fieldProps}>
      <View style={styles.boxes}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              fieldStyles.box,
              styles.box,
              index === code.length && fieldStyles.focused,
              Boolean(fieldProps.error) && fieldStyles.invalid,
            ]}>
            <Text variant="headline" weight="SemiBold">
              {code.charAt(index)}
            </Text>
          </View>
        ))}
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('signIn.code.label')}
          autoComplete="one-time-code"
          keyboardType="number-pad"
          value={code}
          onChangeText={changeText}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: {flexDirection: 'row', gap: spacing.sm},
  box: {flex: 1, minHeight: sizes.header, justifyContent: 'center', paddingHorizontal: 0},
  // iOS sends no touch to a view whose opacity is below 0.01.
  input: {opacity: 0.02, fontSize: 1},
});
