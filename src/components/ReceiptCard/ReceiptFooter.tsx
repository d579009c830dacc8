import {Image, StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type {ReceiptViewModel} from '../../services/documents/receiptViewModel';
import {colors, radii, spacing} from '../../theme';
import {PrintText} from './PrintText';

const QR_CODE_SIZE = 60;

interface ReceiptFooterProps {
  viewModel: ReceiptViewModel;
  signatureUri?: string;
}

export function ReceiptFooter({viewModel, signatureUri}: ReceiptFooterProps): React.JSX.Element {
  const {amount, amountNote, verification, collectorName, signatureLabel, statusNote, footerNote, palette} = viewModel;
  const color = palette.foreground;
  return (
    <View style={styles.footer}>
      <View style={styles.row}>
        <View style={[styles.amountBox, {borderColor: color}]}>
          <View style={[styles.rupeeSign, {backgroundColor: color}]}>
            <PrintText variant="title" color={palette.background}>
              ₹
            </PrintText>
          </View>
          <PrintText variant="title" color={colors.receiptValue} style={styles.amount}>
            {amount}
          </PrintText>
        </View>
        {verification && (
          <View accessible role="img" aria-label={verification.label}>
            <QRCode
              value={verification.url}
              size={QR_CODE_SIZE}
              ecl="L"
              color={colors.qrModule}
              backgroundColor={palette.background}
            />
          </View>
        )}
        <View style={styles.signature}>
          {signatureUri ? (
            <Image source={{uri: signatureUri}} resizeMode="contain" style={styles.signatureImage} />
          ) : null}
          <PrintText weight="SemiBold" color={colors.receiptValue} align="center">
            {collectorName}
          </PrintText>
          <View style={[styles.signatureLine, {backgroundColor: color}]} />
          <PrintText variant="caption" color={color} align="center">
            {signatureLabel}
          </PrintText>
        </View>
      </View>
      <PrintText variant="caption" color={color}>
        {[amountNote, statusNote, footerNote].filter(Boolean).join('\n')}
      </PrintText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {gap: spacing.xs, marginTop: spacing.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.md},
  amountBox: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  rupeeSign: {justifyContent: 'center', paddingHorizontal: spacing.sm},
  amount: {paddingHorizontal: spacing.sm, paddingVertical: spacing.xs},
  signature: {flexGrow: 1, flexBasis: 80},
  signatureImage: {height: 32},
  signatureLine: {height: 1},
});
