import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {calculateCashInHandPaise, type CashBalance} from '../../../domain/cashBalance';
import {formatRupees} from '../../../domain/money';
import {Amount, Banner, Card, Text, Touchable} from '../../components/ui';
import {useOpenHistory} from '../../hooks/useOpenHistory';
import {colors, spacing} from '../../theme';

export function BalanceCard({balance}: {balance: CashBalance}): React.JSX.Element {
  const {t} = useTranslation();
  const openHistory = useOpenHistory();
  const {collectorUid, collectedPaise, handedOverPaise} = balance;
  const cashInHandPaise = calculateCashInHandPaise(balance);
  return (
    <Card variant="soft">
      <View>
        <Text variant="small" color={colors.secondaryText}>
          {t('cash.notHandedOver')}
        </Text>
        <Amount
          amountPaise={cashInHandPaise}
          variant="display"
          color={cashInHandPaise < 0 ? colors.error : colors.success}
        />
      </View>
      {cashInHandPaise < 0 && <Banner message={t('cash.overpaid', {amount: formatRupees(-cashInHandPaise)})} />}
      <Divider />
      <Touchable
        label={`${t('cash.collected')}, ${formatRupees(collectedPaise)}`}
        hitSlop={spacing.lg}
        onPress={() => openHistory({collectorUid, mode: 'cash'})}
        style={styles.row}>
        <Text weight="Medium" color={colors.primary}>
          {t('cash.collected')}
        </Text>
        <ChevronRight size={16} color={colors.primary} />
        <Amount amountPaise={collectedPaise} variant="strong" align="right" isTabular style={styles.amount} />
      </Touchable>
      <View style={styles.row}>
        <Text color={colors.label}>{t('cash.handedOver')}</Text>
        <Amount amountPaise={handedOverPaise} variant="strong" align="right" isTabular style={styles.amount} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  amount: {flex: 1},
});
