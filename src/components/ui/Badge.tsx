import {StyleSheet, View} from 'react-native';
import {radii, spacing, type Tone, tones} from '../../theme';
import {Text} from './Text';

export function Badge({label, tone}: {label: string; tone: Tone}): React.JSX.Element {
  return (
    <View style={[styles.badge, {backgroundColor: tones[tone].background}]}>
      <Text variant="caption" weight="SemiBold" color={tones[tone].foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {minHeight: 20, justifyContent: 'center', paddingHorizontal: spacing.sm, borderRadius: radii.badge},
});
