import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {createContext, type ReactNode, useEffect, useEffectEvent, useRef, useState} from 'react';
import {BackHandler, Keyboard, Platform, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';
import {useHideScreens} from './SheetHost';
import {Backdrop, Background, Handle, LockedBackdrop} from './SheetParts';
import {Text} from './Text';
import {useDismissToast} from './Toast';

// Under reduced motion, Reanimated completes the animation in its first frame.
const ANIMATION = {duration: 220};

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called for a swipe, a tap on the backdrop and the hardware back button. It must set `isOpen` to false. */
  onClose(): void;
  /** Prevents dismissal, such as while a request is running. */
  isLocked?: boolean;
  children?: ReactNode;
}

function MountedSheet({isOpen, title, onClose, isLocked = false, children}: SheetProps): React.JSX.Element {
  const sheetRef = useRef<BottomSheet>(null);
  const {top, bottom} = useSafeAreaInsets();

  function dismissSheet(): void {
    if (!isLocked) {
      onClose();
    }
  }

  const handleBackPress = useEffectEvent(() => {
    dismissSheet();
    return true;
  });
  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.close();
      return undefined;
    }
    const subscription =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', handleBackPress) : null;
    return () => subscription?.remove();
  }, [isOpen]);

  return (
    <View
      collapsable={false}
      aria-hidden={!isOpen}
      onAccessibilityEscape={dismissSheet}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={top + spacing.lg}
        animationConfigs={ANIMATION}
        enablePanDownToClose={!isLocked}
        keyboardBlurBehavior="restore"
        backdropComponent={isLocked ? LockedBackdrop : Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={isOpen ? onClose : undefined}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, {paddingBottom: bottom + spacing.lg}]}>
            <Text variant="title" weight="Bold" role="heading">
              {title}
            </Text>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

/** A bottom sheet as tall as its content. The content is mounted anew each time that it opens. */
export function Sheet(props: SheetProps): React.JSX.Element | null {
  const {isOpen} = props;
  const [state, setState] = useState({isOpen, isMounted: isOpen, openCount: 0});
  if (isOpen !== state.isOpen) {
    setState({isOpen, isMounted: true, openCount: state.openCount + Number(isOpen)});
  }

  useHideScreens(isOpen);
  useDismissToast(isOpen);
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
    if (isOpen || !state.isMounted) {
      return undefined;
    }
    const timeout = setTimeout(() => setState(current => ({...current, isMounted: false})), ANIMATION.duration);
    return () => clearTimeout(timeout);
  }, [isOpen, state.isMounted]);

  return state.isMounted ? (
    <Portal>
      <MountedSheet key={state.openCount} {...props} />
    </Portal>
  ) : null;
}

const styles = StyleSheet.create({
  closing: {pointerEvents: 'none'},
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
});
