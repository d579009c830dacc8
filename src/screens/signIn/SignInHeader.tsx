import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {Text} from '../../components/ui';
import {colors, sizes, spacing} from '../../theme';

/** The wordmark, and a gradient that lies behind the rest of the screen and fades into its background colour. */
export function SignInHeader(): React.JSX.Element {
  return (
    <>
      <View aria-hidden style={styles.gradient}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="signInGradient" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#signInGradient)" />
        </Svg>
      </View>
      <View style={styles.header}>
        <Text variant="headline" fontSize={28} color={colors.primary} style={styles.wordmark}>
          saabhar
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  gradient: {position: 'absolute', top: 0, left: 0, right: 0, height: '70%', pointerEvents: 'none'},
  header: {minHeight: sizes.header, justifyContent: 'center', paddingHorizontal: spacing.lg},
  wordmark: {letterSpacing: -0.5},
});
