import {type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type TextInput as NativeTextInput, StyleSheet, View} from 'react-native';
import {formatAmountInWords} from '../../../domain/amountInWords';
import {amountTextSchema} from '../../../domain/fields';
import {formatAmount} from '../../../domain/money';
import {Text, TextInput} from '../../components/ui';
import {useLanguage} from '../../hooks/useSession';
import {colors, detectScript, getFontFamily, spacing} from '../../theme';

const MAX_FONT_SIZE = 60;
/** The longest text that fits a 360-point screen at MAX_FONT_SIZE. */
const FULL_SIZE_LENGTH = 7;
const MAX_TEXT_LENGTH = 20;
/** The width of ₹ and of a digit, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.62;

interface AmountFieldProps {
  ref: Ref<NativeTextInput>;
  value: string;
  error: string | undefined;
  autoFocus: boolean;
  onChange(text: string): void;
}

/** One large amount with its words below. The input spans the screen, so a tap anywhere on the line focuses it. */
export function AmountField({ref, value, error, autoFocus, onChange}: AmountFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const language = useLanguage();
  const [isFocused, setIsFocused] = useState(false);
  const amountPaise = amountTextSchema.safeParse(value).data;
  const text = isFocused || amountPaise === undefined ? value : formatAmount(amountPaise);
  const caption = amountPaise === undefined ? t('newReceipt.amount') : formatAmountInWords(amountPaise, language);
  const isEmpty = text === '';
  const fontSize = Math.round((MAX_FONT_SIZE * FULL_SIZE_LENGTH) / Math.max(FULL_SIZE_LENGTH, text.length));
  const glyphWidth = fontSize * GLYPH_WIDTH_RATIO;
  const textProps = {weight: 'Bold', fontSize, allowFontScaling: false} as const;

  return (
    <View style={styles.field}>
      <View style={styles.line}>
        {/* A transparent copy of the text places ₹ before the centred input. */}
        <View aria-hidden style={styles.backdrop}>
          <Text {...textProps} color={colors.primary} align="right" style={{width: glyphWidth}}>
            ₹
          </Text>
          <Text {...textProps} color={isEmpty ? colors.chartBar : colors.transparent} numberOfLines={1}>
            {text || '0'}
          </Text>
        </View>
        <TextInput
          ref={ref}
          aria-label={t('newReceipt.amount')}
          value={text}
          keyboardType="decimal-pad"
          returnKeyType="done"
          maxLength={MAX_TEXT_LENGTH}
          autoFocus={autoFocus}
          allowFontScaling={false}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            {fontSize, fontFamily: getFontFamily(detectScript(text), 'Bold'), paddingLeft: glyphWidth},
            isEmpty && {paddingLeft: 2 * glyphWidth + spacing.sm},
          ]}
        />
      </View>
      <Text color={error ? colors.error : colors.secondaryText} align="center" role={error ? 'alert' : undefined}>
        {error ?? caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {flexGrow: 1, maxHeight: 176, justifyContent: 'center'},
  line: {height: 80, flexDirection: 'row'},
  backdrop: {
    pointerEvents: 'none',
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {paddingVertical: 0, color: colors.primary, textAlign: 'center'},
});
