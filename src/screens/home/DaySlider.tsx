import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface DaySliderProps {
  width: number;
  dayCount: number;
  dayIndex: number;
  /** What a screen reader announces for `dayIndex`. */
  valueText: string;
  onChange(dayIndex: number): void;
  children: ReactNode;
}

/** Makes the whole chart one target. A tap, a horizontal drag or a screen reader's adjustment selects a day. */
export function DaySlider({
  width,
  dayCount,
  dayIndex,
  valueText,
  onChange,
  children,
}: DaySliderProps): React.JSX.Element {
  const {t} = useTranslation();

  function selectIndex(index: number): void {
    onChange(Math.max(0, Math.min(dayCount - 1, index)));
  }

  function selectPosition({x}: {x: number}): void {
    selectIndex(Math.floor((x / width) * dayCount));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectPosition),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectPosition),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={t('home.chooseDay')}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          selectIndex(dayIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }>
        {children}
      </View>
    </GestureDetector>
  );
}
