import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {formatRupees} from '../../../domain/money';
import type {LocalDonor} from '../../hooks/useDonors';
import {sizes, spacing} from '../../theme';
import {Avatar, Button, Card, ListRow} from '../ui';

export function SelectedDonor({donor, onChange}: {donor: LocalDonor; onChange(): void}): React.JSX.Element {
  const {t} = useTranslation();
  const mobile = donor.mobile ? formatMobileNumber(donor.mobile) : t('donors.noMobile');
  const subtitle = donor.lastReceipt
    ? t('newReceipt.donor.lastAmount', {mobile, amount: formatRupees(donor.lastReceipt.amountPaise)})
    : mobile;
  return (
    <Card variant="soft" style={styles.card}>
      <ListRow
        title={donor.name}
        subtitle={subtitle}
        leading={<Avatar name={donor.name} />}
        trailing={<Button label={t('common.change')} variant="text" style={styles.button} onPress={onChange} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 0, paddingHorizontal: spacing.md},
  button: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, paddingHorizontal: 0},
});
