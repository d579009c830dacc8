import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../../theme';

/** Lies behind the rest of the screen and fades into its background colour. */
export function SignInGradient(): React.JSX.Element {
  return (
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
  );
}

const styles = StyleSheet.create({
  gradient: {position: 'absolute', top: 0, left: 0, right: 0, height: '70%', pointerEvents: 'none'},
});
