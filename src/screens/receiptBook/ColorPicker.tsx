import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RECEIPT_COLORS, type ReceiptColor} from '../../../domain/organization';
import {Text, Touchable} from '../../components/ui';
import {colors, radii, receiptPalettes, spacing} from '../../theme';

interface ColorPickerProps {
  value: ReceiptColor;
  onChange(color: ReceiptColor): void;
}

export function ColorPicker({value, onChange}: ColorPickerProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('receiptBook.design.color')} style={styles.row}>
      {RECEIPT_COLORS.map(color => {
        const {foreground, background} = receiptPalettes[color];
        const label = t(`receiptBook.design.colors.${color}`);
        const isSelected = color === value;
        return (
          <Touchable
            key={color}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={[
              styles.option,
              {backgroundColor: background, borderColor: isSelected ? foreground : colors.border},
            ]}>
            <View style={[styles.swatch, {backgroundColor: foreground}]}>
              {isSelected && <Check size={16} color={background} strokeWidth={3} />}
            </View>
            <Text variant="label" color={foreground} align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.control,
  },
  swatch: {width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
