import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface LinkProps {
  label: string;
  onPress(): void;
}

/** A text action whose touch target extends beyond its text. */
export function Link({label, onPress}: LinkProps): React.JSX.Element {
  return (
    <Touchable label={label} onPress={onPress} hitSlop={spacing.lg}>
      <Text variant="strong" color={colors.primary}>
        {label}
      </Text>
    </Touchable>
  );
}

export function SectionHeader({title, action}: {title: string; action?: LinkProps}): React.JSX.Element {
  return (
    <View style={styles.header}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Link {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
