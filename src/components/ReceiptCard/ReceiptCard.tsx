import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import type {Language} from '../../../domain/language';
import {useMediaUri} from '../../hooks/useMedia';
import {usePlatform} from '../../hooks/usePlatform';
import {buildReceiptViewModel, type PrintableReceipt} from '../../services/documents/receiptViewModel';
import {colors, radii, shadows, spacing} from '../../theme';
import {PrintText} from './PrintText';
import {ReceiptField} from './ReceiptField';
import {ReceiptFooter} from './ReceiptFooter';
import {ReceiptHeader} from './ReceiptHeader';

interface ReceiptCardProps {
  receipt: PrintableReceipt;
  language: Language;
}

/** A receipt in the layout of a paper receipt book. */
export function ReceiptCard({receipt, language}: ReceiptCardProps): React.JSX.Element {
  const viewModel = buildReceiptViewModel(receipt, language, usePlatform().firebase.functionsUrl);
  const logoUri = useMediaUri(receipt.snapshot.logoPath);
  const signatureUri = useMediaUri(receipt.snapshot.design.signaturePath);
  const {foreground: color, background} = viewModel.palette;
  return (
    <View style={[styles.card, {backgroundColor: background}]}>
      <View style={styles.perforation}>
        <Svg width={2} height="100%">
          <Line x1={1} x2={1} y2="100%" stroke={color} strokeOpacity={0.4} strokeWidth={2} strokeDasharray="2 4" />
        </Svg>
      </View>
      <View style={[styles.outerBorder, {borderColor: color}]}>
        <View style={[styles.innerBorder, {borderColor: color}]}>
          <ReceiptHeader viewModel={viewModel} logoUri={logoUri} />
          <View style={styles.row}>
            <ReceiptField field={viewModel.number} color={color} valueColor={colors.receiptSerial} />
            <ReceiptField field={viewModel.date} color={color} />
          </View>
          <ReceiptField field={viewModel.donor} color={color} isStacked />
          <ReceiptField field={viewModel.amountInWords} color={color} isStacked />
          <View style={styles.row}>
            <ReceiptField field={viewModel.purpose} color={color} />
            <ReceiptField field={viewModel.payment} color={color} />
          </View>
          <ReceiptFooter viewModel={viewModel} signatureUri={signatureUri} />
        </View>
      </View>
      {viewModel.watermark !== null && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={styles.watermark}>
            <PrintText fontSize={40} weight="Bold" color={colors.receiptSerial} allowFontScaling={false}>
              {viewModel.watermark}
            </PrintText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.sm, paddingLeft: 20, borderRadius: radii.badge, boxShadow: shadows.card},
  perforation: {position: 'absolute', top: 0, bottom: 0, left: spacing.sm},
  outerBorder: {padding: 2, borderWidth: 1, borderRadius: radii.badge + 3},
  innerBorder: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.badge,
  },
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  overlay: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
  watermark: {
    paddingHorizontal: spacing.lg,
    borderWidth: 4,
    borderRadius: radii.control,
    borderColor: colors.receiptSerial,
    opacity: 0.3,
    transform: [{rotate: '-18deg'}],
  },
});
