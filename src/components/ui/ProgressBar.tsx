import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. A larger value fills the bar. */
  fraction: number;
  label: string;
  color?: string;
  trackColor?: string;
}

export function ProgressBar({
  fraction,
  label,
  color = colors.primary,
  trackColor = colors.border,
}: ProgressBarProps): React.JSX.Element {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: trackColor}]}>
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: color}]} />
    </View>
  );
}

const styles = StyleSheet.create({bar: {height: 6, borderRadius: radii.pill}});
