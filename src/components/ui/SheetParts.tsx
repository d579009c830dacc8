import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';

// These replace the library's defaults, which announce English labels.

export function Backdrop(props: BottomSheetBackdropProps & {pressBehavior?: 'none'}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
      {...props}
    />
  );
}

export function LockedBackdrop(props: BottomSheetBackdropProps): React.JSX.Element {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Backdrop pressBehavior="none" {...props} />
    </View>
  );
}

export function Background({style}: BottomSheetBackgroundProps): React.JSX.Element {
  return <View style={[style, styles.background]} />;
}

export function Handle(): React.JSX.Element {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  background: {borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.background},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
});
