import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {type ReactNode, useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createRequiredContext} from '../../hooks/createRequiredContext';
import {colors, radii, shadows, spacing} from '../../theme';
import {Text} from './Text';

const TOAST_DURATION_MS = 3500;
// Clears the raised tab and a footer of two buttons.
const BOTTOM_OFFSET = 144;
const FADE_IN: CSSAnimationProperties = {animationName: {from: {opacity: 0}}, animationDuration: 150};

type ToastType = 'success' | 'error';
type ShowToast = (message: string, type?: ToastType) => void;

const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastContext');
export {useToast};

interface ToastProps {
  message: string;
  type: ToastType;
}

function Toast({message, type}: ToastProps): React.JSX.Element {
  const {bottom} = useSafeAreaInsets();
  const Icon = type === 'error' ? CircleAlert : CircleCheck;
  return (
    <KeyboardStickyView style={[styles.container, {bottom: bottom + BOTTOM_OFFSET}]}>
      <Animated.View style={[styles.toast, type === 'error' && styles.error, FADE_IN]}>
        <Icon size={20} color={colors.onPrimary} />
        <Text weight="Medium" color={colors.onPrimary} style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </KeyboardStickyView>
  );
}

export function ToastProvider({children}: {children: ReactNode}): React.JSX.Element {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback<ShowToast>((message, type = 'success') => setToast({message, type}), []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', left: spacing.xl, right: spacing.xl, alignItems: 'center', pointerEvents: 'none'},
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
    boxShadow: shadows.card,
  },
  error: {backgroundColor: colors.error},
  message: {flexShrink: 1},
});
