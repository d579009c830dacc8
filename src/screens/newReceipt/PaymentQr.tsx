import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {buildUpiPaymentUri} from '../../../domain/upiPayment';
import {Button, Chip, ChipRow, Skeleton, SkeletonBlock, Text} from '../../components/ui';
import {useMediaQuery} from '../../hooks/useMedia';
import {useOrganization} from '../../hooks/useOrganization';
import {colors, radii, spacing} from '../../theme';

function UploadedQr({path, size}: {path: string; size: number}): React.JSX.Element {
  const {t} = useTranslation();
  const query = useMediaQuery(path);
  if (query.data) {
    return (
      <Image
        accessible
        role="img"
        aria-label={t('newReceipt.upi.qrCode')}
        source={{uri: query.data}}
        resizeMode="contain"
        style={{width: size, height: size}}
      />
    );
  }
  if (query.isError || query.isPaused) {
    return (
      <View style={[styles.failure, {width: size, minHeight: size}]}>
        <Text color={colors.label} align="center">
          {t('newReceipt.upi.qrUnavailable')}
        </Text>
        <Button label={t('common.retry')} variant="secondary" onPress={query.refetch} />
      </View>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock width={size} height={size} />
    </Skeleton>
  );
}

/** Shows the uploaded QR and, if the organization has a UPI ID, offers a generated one that carries the amount. */
export function PaymentQr({amountPaise}: {amountPaise: number}): React.JSX.Element | null {
  const {t} = useTranslation();
  const {name: payeeName, upiId, upiQrPath} = useOrganization().organization;
  const {width, height} = useWindowDimensions();
  const [isGenerated, setIsGenerated] = useState(false);
  const size = Math.round(Math.min(width * 0.7, height * 0.36));
  if (upiQrPath === null) {
    return null;
  }
  return (
    <>
      <View style={styles.frame}>
        {isGenerated && upiId !== null ? (
          <View accessible role="img" aria-label={t('newReceipt.upi.qrCode')}>
            <QRCode value={buildUpiPaymentUri({upiId, payeeName, amountPaise})} size={size} color={colors.qrModule} />
          </View>
        ) : (
          <UploadedQr path={upiQrPath} size={size} />
        )}
      </View>
      {upiId !== null && (
        <ChipRow isCentered>
          <Chip
            label={t('newReceipt.upi.uploadedQr')}
            isSelected={!isGenerated}
            onPress={() => setIsGenerated(false)}
          />
          <Chip label={t('newReceipt.upi.amountQr')} isSelected={isGenerated} onPress={() => setIsGenerated(true)} />
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.hero,
  },
  failure: {justifyContent: 'center', gap: spacing.md},
});
