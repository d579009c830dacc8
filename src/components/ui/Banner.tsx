import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import {StyleSheet, View} from 'react-native';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {radii, sizes, spacing, type Tone, tones} from '../../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Replaces the chevron of a pressable banner. */
  actionLabel?: string;
  onPress?(): void;
}

export function Banner({
  message,
  tone = 'warning',
  icon: Icon = Info,
  actionLabel,
  onPress,
}: BannerProps): React.JSX.Element {
  const {foreground, background} = tones[tone];
  const style = [styles.banner, {backgroundColor: background}];
  const content = (
    <>
      <Icon size={20} color={foreground} />
      <Text variant="small" color={foreground} role="alert" style={styles.message}>
        {message}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={actionLabel ?? message}
      accessibilityHint={actionLabel && message}
      onPress={onPress}
      style={style}>
      {content}
      {actionLabel ? (
        <Text variant="label" weight="Bold" color={foreground} align="right" style={styles.action}>
          {actionLabel}
        </Text>
      ) : (
        <ChevronRight size={20} color={foreground} />
      )}
    </Touchable>
  );
}

/** Shows why an action failed. It renders nothing while `error` is null. */
export function ErrorBanner({error}: {error: unknown}): React.JSX.Element | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Banner tone="error" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  message: {flex: 1},
  action: {maxWidth: '35%'},
});
