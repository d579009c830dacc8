import {useFocusEffect} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {type Dispatch, type ReactNode, type SetStateAction, useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createRequiredContext} from '../../hooks/createRequiredContext';
import {colors, radii, shadows, sizes, spacing} from '../../theme';
import {Text} from './Text';

const TOAST_DURATION_MS = 3500;
/** The height of the tab bar with its raised action. */
const MIN_BOTTOM_OFFSET = sizes.tabBar + spacing.xxl;
const FADE_IN: CSSAnimationProperties = {animationName: {from: {opacity: 0}}, animationDuration: 150};

type ToastType = 'success' | 'error';
type ShowToast = (message: string, type?: ToastType) => void;

type FooterLayout = {height: number} | null;

const [FooterContext, useSetFooter] = createRequiredContext<Dispatch<SetStateAction<FooterLayout>>>('FooterContext');

/** Keeps toasts above a footer of this `height` while its screen is focused. */
export function useToastAboveFooter(height: number): void {
  const setFooter = useSetFooter();
  useFocusEffect(
    useCallback(() => {
      const footer = {height};
      setFooter(footer);
      // The next screen can set its footer before this one loses focus.
      return () => setFooter(current => (current === footer ? null : current));
    }, [height, setFooter]),
  );
}

interface ToastContent {
  message: string;
  type: ToastType;
}

const [ToastContext, useSetToast] =
  createRequiredContext<Dispatch<SetStateAction<ToastContent | null>>>('ToastContext');

/** Removes a success toast when a sheet opens, because it would cover the sheet's buttons. */
export function useDismissToast(isSheetOpen: boolean): void {
  const setToast = useSetToast();
  useEffect(() => {
    if (isSheetOpen) {
      setToast(toast => (toast?.type === 'error' ? toast : null));
    }
  }, [isSheetOpen, setToast]);
}

export function useToast(): ShowToast {
  const setToast = useSetToast();
  return useCallback((message, type = 'success') => setToast({message, type}), [setToast]);
}

function Toast({message, type, footerHeight}: ToastContent & {footerHeight: number}): React.JSX.Element {
  const bottom = useSafeAreaInsets().bottom + Math.max(MIN_BOTTOM_OFFSET, footerHeight) + spacing.sm;
  const Icon = type === 'error' ? CircleAlert : CircleCheck;
  return (
    <KeyboardStickyView style={[styles.container, {bottom}]}>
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
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [footer, setFooter] = useState<FooterLayout>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <FooterContext value={setFooter}>{children}</FooterContext>
      {toast && <Toast {...toast} footerHeight={footer?.height ?? 0} />}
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
