import {Image, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {EMBLEM} from '../../services/documents/emblem';
import type {ReceiptViewModel} from '../../services/documents/receiptViewModel';
import {radii, spacing} from '../../theme';
import {PrintText} from './PrintText';

const LOGO_SIZE = 46;

interface ReceiptHeaderProps {
  viewModel: ReceiptViewModel;
  logoUri?: string;
}

export function ReceiptHeader({viewModel, logoUri}: ReceiptHeaderProps): React.JSX.Element {
  const {invocation, orgName, headerLines, title, palette} = viewModel;
  const color = palette.foreground;
  return (
    <View style={styles.header}>
      {invocation !== null && (
        <PrintText variant="caption" color={color} align="center">
          {invocation}
        </PrintText>
      )}
      <View style={styles.letterhead}>
        {logoUri ? (
          <Image source={{uri: logoUri}} resizeMode="contain" style={styles.logo} />
        ) : (
          <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox={EMBLEM.viewBox}>
            <Path d={EMBLEM.path} fill="none" stroke={color} strokeWidth={EMBLEM.strokeWidth} />
          </Svg>
        )}
        <View style={styles.details}>
          <PrintText typeface="display" fontSize={18} color={color} align="center" allowFontScaling={false}>
            {orgName}
          </PrintText>
          {headerLines.map((line, index) => (
            <PrintText key={index} variant="caption" color={color} align="center">
              {line}
            </PrintText>
          ))}
        </View>
      </View>
      <View style={[styles.title, {backgroundColor: color}]}>
        <PrintText weight="SemiBold" color={palette.background} align="center">
          {title}
        </PrintText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.xs},
  letterhead: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  logo: {width: LOGO_SIZE, height: LOGO_SIZE},
  details: {flex: 1},
  title: {alignSelf: 'center', paddingHorizontal: spacing.lg, paddingVertical: 2, borderRadius: radii.hero},
});
