import CircleCheck from 'lucide-react-native/icons/circle-check';
import {type ReactNode, useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createRequiredContext} from '../../hooks/createRequiredContext';
import {radii, shadows, spacing} from '../../theme';
import {Banner} from './Banner';

const TOAST_DURATION_MS = 3500;
const FADE_IN: CSSAnimationProperties = {animationName: {from: {opacity: 0}}, animationDuration: 150};

type ToastType = 'success' | 'error';
type ShowToast = (message: string, type?: ToastType) => void;

const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastContext');
export {useToast};

/** Shows toasts at the top, where no footer, tab bar or keyboard covers them. */
export function ToastProvider({children}: {children: ReactNode}): React.JSX.Element {
  const {top} = useSafeAreaInsets();
  const [toast, setToast] = useState<{message: string; type: ToastType} | null>(null);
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
      {toast && (
        <Animated.View style={[styles.toast, {top: top + spacing.sm}, FADE_IN]}>
          {toast.type === 'error' ? (
            <Banner tone="error" message={toast.message} />
          ) : (
            <Banner tone="inverse" icon={CircleCheck} message={toast.message} />
          )}
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.control,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
});
