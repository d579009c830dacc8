import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {calculateCashInHandPaise, type CashBalance} from '../../../domain/cashBalance';
import type {Member} from '../../../domain/member';
import {FiguresStatus} from '../../components/FiguresStatus';
import {Amount, Card, EmptyState, Header, ListCard, QueryState, Screen, Text} from '../../components/ui';
import {useCashBalancesQuery} from '../../hooks/useCash';
import {useMembersQuery} from '../../hooks/useMembers';
import {colors, spacing} from '../../theme';
import {BalanceRow} from './BalanceRow';

function BalanceList({balances, members}: {balances: CashBalance[]; members: Member[]}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (balances.length === 0) {
    return (
      <EmptyState
        icon={Wallet}
        title={t('cash.emptyTitle')}
        message={t('cash.emptyMessage')}
        action={{label: t('common.tabs.NewReceipt'), icon: Plus, onPress: () => navigation.navigate('NewReceipt')}}
      />
    );
  }

  const totalPaise = balances.reduce((sum, balance) => sum + calculateCashInHandPaise(balance), 0);
  const sortedBalances = [...balances].sort(
    (first, second) => calculateCashInHandPaise(second) - calculateCashInHandPaise(first),
  );
  return (
    <>
      <Card variant="soft" style={styles.total}>
        <Text variant="small" color={colors.secondaryText}>
          {t('cash.totalHeld')}
        </Text>
        <Amount amountPaise={totalPaise} variant="display" color={totalPaise < 0 ? colors.error : colors.success} />
        <Text variant="small" color={colors.secondaryText}>
          {t('cash.explanation')}
        </Text>
      </Card>
      <ListCard>
        {sortedBalances.map(balance => (
          <BalanceRow
            key={balance.collectorUid}
            balance={balance}
            member={members.find(({uid}) => uid === balance.collectorUid)}
          />
        ))}
      </ListCard>
    </>
  );
}

export default function CashInHandScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const balancesQuery = useCashBalancesQuery();
  const membersQuery = useMembersQuery();
  return (
    <Screen header={<Header title={t('cash.title')} />}>
      <FiguresStatus query={balancesQuery} />
      <QueryState query={balancesQuery}>
        {balances => (
          <QueryState query={membersQuery}>
            {members => <BalanceList balances={balances} members={members} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({total: {gap: spacing.xs}});
