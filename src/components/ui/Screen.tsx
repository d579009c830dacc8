import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactNode, useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../theme';
import {useToastAboveFooter} from './Toast';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  backgroundColor?: string;
  children: ReactNode;
}

/** The tab bar covers the bottom inset on the screens that it shows. */
function useScreenInsets(): {paddingTop: number; paddingBottom: number} {
  const {top, bottom} = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return {paddingTop: top, paddingBottom: isInTabs ? 0 : bottom};
}

function Footer({children}: {children: ReactNode}): React.JSX.Element {
  const [height, setHeight] = useState(0);
  useToastAboveFooter(height);
  return (
    <View onLayout={event => setHeight(event.nativeEvent.layout.height)} style={styles.footer}>
      {children}
    </View>
  );
}

/** A screen whose content scrolls and keeps the focused field above the keyboard and the footer. */
export function Screen({
  header,
  footer,
  backgroundColor = colors.background,
  children,
}: ScreenProps): React.JSX.Element {
  const insets = useScreenInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.fill, insets, {backgroundColor}]}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[styles.content, styles.scrollContent]}>
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{opened: insets.paddingBottom}}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={{backgroundColor}}>
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** A screen for content that scrolls by itself, such as a FlashList. It shrinks above the keyboard. */
export function ListScreen({
  header,
  footer,
  backgroundColor = colors.background,
  children,
}: ScreenProps): React.JSX.Element {
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, {backgroundColor}]}>
      <View style={[styles.fill, useScreenInsets()]}>
        {header}
        <View style={[styles.fill, styles.content]}>{children}</View>
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
  scrollContent: {flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.xxl},
  footer: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md},
});
