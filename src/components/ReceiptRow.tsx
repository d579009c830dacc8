import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {getIstDateKey} from '../../domain/istDate';
import {formatRupees} from '../../domain/money';
import type {Receipt} from '../../domain/receipt';
import {useDateFormat} from '../hooks/useDateFormat';
import {colors, modeTones, spacing} from '../theme';
import {Amount, Avatar, Badge, ListRow} from './ui';

interface ReceiptRowProps {
  receipt: Receipt;
  /** Shows the time in place of the date, under a header that names the day. */
  isUnderDayHeader?: boolean;
}

/** Pressing the row opens the receipt. */
export function ReceiptRow({receipt, isUnderDayHeader = false}: ReceiptRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRelativeDay, formatTime} = useDateFormat();
  const {id, number, donorName, purpose, amountPaise, mode, issuedAt} = receipt;
  const isCancelled = receipt.status === 'cancelled';
  const badgeLabel = isCancelled ? t('common.statuses.cancelled') : t(`common.modes.${mode}`);
  const issuedAtLabel = isUnderDayHeader ? formatTime(issuedAt) : formatRelativeDay(getIstDateKey(issuedAt));

  function openReceipt(): void {
    // After a search, the keyboard would cover the receipt.
    Keyboard.dismiss();
    navigation.navigate('Receipt', {receiptId: id});
  }

  return (
    <ListRow
      title={donorName}
      subtitle={[number, purpose, issuedAtLabel.replaceAll(' ', '\u00A0')].join('\u00A0· ')}
      accessibilityLabel={[number, donorName, formatRupees(amountPaise), badgeLabel].join(', ')}
      leading={<Avatar name={donorName} />}
      trailing={
        <View style={styles.trailing}>
          <Amount
            amountPaise={amountPaise}
            isTabular
            weight={isCancelled ? 'Regular' : 'Bold'}
            style={isCancelled && styles.cancelled}
          />
          <Badge label={badgeLabel} tone={isCancelled ? 'error' : modeTones[mode]} />
        </View>
      }
      onPress={openReceipt}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {alignItems: 'flex-end', gap: spacing.xs},
  cancelled: {color: colors.secondaryText, textDecorationLine: 'line-through'},
});
