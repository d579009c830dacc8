import {DefaultTheme, type Theme} from '@react-navigation/native';
import {configureFonts, MD3LightTheme, type MD3Theme} from 'react-native-paper';
import {colors} from './tokens';
import {getFontFamily} from './typography';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({config: {fontFamily: getFontFamily('latin', 'Regular'), fontWeight: '400', letterSpacing: 0}}),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryTint,
    onPrimaryContainer: colors.primary,
    secondary: colors.label,
    secondaryContainer: colors.primaryTint,
    onSecondaryContainer: colors.primary,
    tertiary: colors.label,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.background,
    onSurface: colors.text,
    surfaceVariant: colors.chip,
    onSurfaceVariant: colors.secondaryText,
    inverseSurface: colors.text,
    inversePrimary: colors.chartBar,
    outline: colors.border,
    outlineVariant: colors.chip,
    error: colors.error,
    elevation: {
      level0: colors.transparent,
      level1: colors.background,
      level2: colors.background,
      level3: colors.background,
      level4: colors.background,
      level5: colors.background,
    },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
};
