import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {calculateCashInHandPaise, type CashBalance} from '../../../domain/cashBalance';
import type {Member} from '../../../domain/member';
import {formatRupees} from '../../../domain/money';
import {Amount, Avatar, Badge, ListRow} from '../../components/ui';
import {colors, spacing} from '../../theme';

interface BalanceRowProps {
  balance: CashBalance;
  /** Undefined for a collector whose account was deleted. */
  member: Member | undefined;
}

export function BalanceRow({balance, member}: BalanceRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const name = member?.name ?? t('cash.formerCollector');
  const cashInHandPaise = calculateCashInHandPaise(balance);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t('cash.handedOverOf', {
        handedOver: formatRupees(balance.handedOverPaise),
        collected: formatRupees(balance.collectedPaise),
      })}
      accessibilityLabel={`${name}, ${formatRupees(cashInHandPaise)}`}
      trailing={
        <View style={styles.trailing}>
          <Amount
            amountPaise={cashInHandPaise}
            variant="strong"
            color={cashInHandPaise < 0 ? colors.error : colors.text}
            isTabular
          />
          {cashInHandPaise < 0 && <Badge label={t('cash.excess')} tone="error" />}
          {cashInHandPaise === 0 && <Badge label={t('cash.settled')} tone="success" />}
          {member?.status === 'removed' && <Badge label={t('cash.removed')} tone="neutral" />}
        </View>
      }
      onPress={() => navigation.navigate('CollectorCash', {collectorUid: balance.collectorUid})}
    />
  );
}

const styles = StyleSheet.create({trailing: {alignItems: 'flex-end', gap: spacing.xs}});
