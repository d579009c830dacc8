import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** Adds a chevron to a chip that opens a sheet. */
  hasMenu?: boolean;
  backgroundColor?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  hasMenu = false,
  backgroundColor = colors.chip,
}: ChipProps): React.JSX.Element {
  const color = isSelected ? colors.primary : colors.text;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      aria-selected={isSelected}
      hitSlop={spacing.xs}
      style={[styles.chip, {backgroundColor}, isSelected && styles.selected]}>
      <Text weight="Medium" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {hasMenu && <ChevronDown size={16} color={color} />}
    </Touchable>
  );
}

/** Scrolls sideways to the screen's edges. Its parent has the screen margin. */
export function ChipRow({
  children,
  isCentered = false,
}: {
  children: ReactNode;
  isCentered?: boolean;
}): React.JSX.Element {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.rowContent, isCentered && styles.centered]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 40,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
  label: {flexShrink: 1},
  row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  rowContent: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  centered: {flexGrow: 1, justifyContent: 'center'},
});
