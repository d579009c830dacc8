import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type DimensionValue, StyleSheet, View} from 'react-native';
import Animated, {type CSSAnimationProperties, useReducedMotion} from 'react-native-reanimated';
import {colors, radii, spacing} from '../../theme';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: {to: {opacity: 0.45}},
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Pulses the SkeletonBlocks inside it and announces them once. */
export function Skeleton({children}: {children: ReactNode}): React.JSX.Element {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, !isMotionReduced && PULSE_ANIMATION]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({height, width, borderRadius = radii.control}: SkeletonBlockProps): React.JSX.Element {
  return <View style={[styles.block, {height, width, borderRadius}]} />;
}

export function ListSkeleton({rowCount = 6}: {rowCount?: number}): React.JSX.Element {
  return (
    <Skeleton>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock height={44} width={44} borderRadius={radii.pill} />
          <View style={styles.lines}>
            <SkeletonBlock height={14} width="60%" />
            <SkeletonBlock height={12} width="85%" />
          </View>
          <SkeletonBlock height={16} width={56} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.md},
  block: {backgroundColor: colors.border},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs},
  lines: {flex: 1, gap: spacing.sm},
});
