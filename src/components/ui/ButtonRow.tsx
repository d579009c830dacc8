import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Button, type ButtonProps} from './Button';

/** Buttons side by side. A longer label gets more of the width, so that large text stays on one line. */
export function ButtonRow({buttons}: {buttons: (ButtonProps | undefined)[]}): React.JSX.Element {
  return (
    <View style={styles.row}>
      {buttons.map(button => button && <Button key={button.label} style={styles.button} {...button} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm},
});
