import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import QrCode from 'lucide-react-native/icons/qr-code';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PaymentMode} from '../../../domain/receipt';
import {Text, Touchable} from '../../components/ui';
import {colors, radii, spacing} from '../../theme';

const ICONS = {cash: Banknote, upi: QrCode, cheque: Landmark};

interface ModeTileProps {
  mode: PaymentMode;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function ModeTile({mode, isSelected, isDisabled, onPress}: ModeTileProps): React.JSX.Element {
  const {t} = useTranslation();
  const Icon = ICONS[mode];
  const label = t(`common.modes.${mode}`);
  const color = isSelected ? colors.primary : colors.text;
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected, isDisabled && styles.disabled]}>
      <Icon size={24} color={color} />
      <Text variant="strong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  // One line height for every script keeps the icons of the three tiles level.
  label: {lineHeight: 24},
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
  disabled: {opacity: 0.4},
});
