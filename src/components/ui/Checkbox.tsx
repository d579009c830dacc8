import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({label, isChecked, onChange}: CheckboxProps): React.JSX.Element {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}>
      {isChecked ? <SquareCheck size={24} color={colors.primary} /> : <Square size={24} color={colors.secondaryText} />}
      <Text weight="Medium" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});
