import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {colors, getFontFamily, radii, receiptPalettes} from '../../theme';

const {foreground: printColor, background: paperColor} = receiptPalettes.maroon;

interface IllustrationProps {
  /** The badge on the receipt, which tells one state from another. */
  icon?: LucideIcon;
  badgeColor?: string;
  width?: number;
}

export function Illustration({
  icon: Icon = Check,
  badgeColor = colors.primary,
  width = 190,
}: IllustrationProps): React.JSX.Element {
  const badgeSize = width * 0.22;
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={width} height={width * 0.85} viewBox="0 0 200 170">
        <Circle cx={100} cy={85} r={84} fill={colors.primaryTint} />
        <Rect x={22} y={36} width={160} height={106} rx={10} fill={colors.errorTint} transform="rotate(7 100 85)" />
        <G transform="rotate(-5 100 85)">
          <Rect
            x={14}
            y={30}
            width={168}
            height={110}
            rx={10}
            fill={paperColor}
            stroke={printColor}
            strokeOpacity={0.18}
          />
          <Path d="M27 34v102" stroke={printColor} strokeOpacity={0.45} strokeWidth={1.5} strokeDasharray="3 4" />
          <Rect x={36} y={39} width={138} height={92} rx={5} fill="none" stroke={printColor} strokeWidth={1.6} />
          <Rect x={72} y={49} width={66} height={9} rx={4.5} fill={printColor} />
          <Path
            d="M48 76h84M48 91h110"
            stroke={colors.receiptValue}
            strokeOpacity={0.55}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
          <Rect x={46} y={103} width={50} height={20} rx={4} fill={printColor} />
          <Text
            x={71}
            y={118}
            textAnchor="middle"
            fontSize={14}
            fontFamily={getFontFamily('devanagari', 'Bold')}
            fill={paperColor}>
            ₹501
          </Text>
          <Path
            d="M120 121c8-20 12-16 14-7s7 7 10-3 7-8 14 4"
            fill="none"
            stroke={colors.receiptValue}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </G>
      </Svg>
      <View style={[styles.badge, {width: badgeSize, height: badgeSize, backgroundColor: badgeColor}]}>
        <Icon size={badgeSize * 0.56} color={colors.onPrimary} strokeWidth={2.5} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {alignSelf: 'center'},
  badge: {
    position: 'absolute',
    top: '4%',
    right: '2%',
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
