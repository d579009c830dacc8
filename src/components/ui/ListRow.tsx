import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, type Tone, tones} from '../../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function IconTile({icon: Icon, tone = 'primary'}: {icon: LucideIcon; tone?: Tone}): React.JSX.Element {
  return (
    <View style={[styles.tile, {backgroundColor: tones[tone].background}]}>
      <Icon size={20} color={tones[tone].foreground} />
    </View>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Draws an IconTile in `tone` at the start. */
  icon?: LucideIcon;
  tone?: Tone;
  /** Any other start element, such as an Avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  accessibilityLabel = title,
  onPress,
}: ListRowProps): React.JSX.Element {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color={colors.secondaryText}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <ChevronRight size={20} color={colors.secondaryText} />)}
    </>
  );
  return onPress ? (
    <Touchable label={accessibilityLabel} accessibilityHint={subtitle} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md},
  tile: {width: 40, height: 40, borderRadius: radii.control, alignItems: 'center', justifyContent: 'center'},
  text: {flex: 1},
});
