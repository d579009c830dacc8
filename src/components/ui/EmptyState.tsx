import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, spacing} from '../../theme';
import {Button, type ButtonProps} from './Button';
import {Illustration} from './Illustration';
import {Text} from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  badgeColor?: string;
  action?: ButtonProps;
}

export function EmptyState({title, message, icon, badgeColor, action}: EmptyStateProps): React.JSX.Element {
  const {height} = useWindowDimensions();
  return (
    <View style={styles.state}>
      <Illustration icon={icon} badgeColor={badgeColor} width={Math.min(190, height * 0.22)} />
      <Text variant="title" weight="Bold" align="center" role="heading" style={styles.spaced}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color={colors.secondaryText} align="center">
          {message}
        </Text>
      )}
      {action && <Button style={styles.spaced} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {gap: spacing.xs, paddingVertical: spacing.lg},
  spaced: {marginTop: spacing.md},
});
