import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {type ColorPair, colors, radii, sizes, spacing, tones} from '../../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

const PALETTES = {
  primary: {foreground: colors.onPrimary, background: colors.primary},
  success: {foreground: colors.onPrimary, background: colors.successButton},
  danger: {foreground: colors.onPrimary, background: colors.error},
  secondary: {foreground: colors.text, background: colors.chip},
  dangerSecondary: tones.error,
  text: {foreground: colors.primary, background: colors.transparent},
} satisfies Record<string, ColorPair>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof PALETTES;
  icon?: LucideIcon;
  /** A 40-point button for cards and rows. Its touch target stays 48 points. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): React.JSX.Element {
  const {foreground, background} = PALETTES[variant];
  const isProminent = !isCompact && foreground === colors.onPrimary;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      hitSlop={isCompact ? spacing.xs : 0}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        {backgroundColor: background},
        style,
      ]}>
      {isLoading ? <ActivityIndicator color={foreground} /> : Icon && <Icon size={20} color={foreground} />}
      <Text variant={isProminent ? 'heading' : 'strong'} color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: {minHeight: 40, paddingHorizontal: spacing.lg},
  disabled: {opacity: 0.4},
  label: {flexShrink: 1},
});
