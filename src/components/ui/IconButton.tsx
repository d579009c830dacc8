import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {colors, sizes} from '../../theme';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({icon: Icon, color = colors.text, ...props}: IconButtonProps): React.JSX.Element {
  return (
    <Touchable style={[styles.button, props.isDisabled && styles.disabled]} {...props}>
      <Icon size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center'},
  disabled: {opacity: 0.3},
});
