import Check from 'lucide-react-native/icons/check';
import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import Animated, {type CSSAnimationProperties, useReducedMotion} from 'react-native-reanimated';
import {colors, radii, spacing} from '../../theme';

const BADGE_SIZE = 40;

const SLIDE_IN_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: {opacity: 0, transform: [{translateY: -20}, {rotate: '-2deg'}]},
    to: {opacity: 1, transform: [{translateY: 0}, {rotate: '0deg'}]},
  },
  animationDuration: 350,
  animationTimingFunction: 'ease-out',
};

const SCALE_IN_ANIMATION: CSSAnimationProperties = {
  animationName: {from: {transform: [{scale: 0}]}, '60%': {transform: [{scale: 1.2}]}, to: {transform: [{scale: 1}]}},
  animationDelay: 300,
  animationDuration: 350,
  animationFillMode: 'backwards',
};

/** Slides a new receipt in and marks it with a tick. With reduced motion, both are static. */
export function IssuedAnimation({children}: {children: ReactNode}): React.JSX.Element {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const notice = t('receipt.issuedNotice');
  useEffect(() => AccessibilityInfo.announceForAccessibility(notice), [notice]);

  return (
    <Animated.View style={!isMotionReduced && SLIDE_IN_ANIMATION}>
      {children}
      <Animated.View
        accessible
        role="img"
        aria-label={notice}
        style={[styles.badge, !isMotionReduced && SCALE_IN_ANIMATION]}>
        <Check size={22} strokeWidth={3} color={colors.onPrimary} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.sm,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.background,
    backgroundColor: colors.successButton,
  },
});
