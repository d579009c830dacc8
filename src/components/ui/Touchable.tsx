import type {ReactNode} from 'react';
import {Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'disabled'> {
  /** The translated accessibility label. */
  label: string;
  isDisabled?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role and a label, and shows that it was pressed. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  ...props
}: TouchableProps): React.JSX.Element {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}});
