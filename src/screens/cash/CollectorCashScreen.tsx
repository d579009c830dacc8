import HandCoins from 'lucide-react-native/icons/hand-coins';
import {useTranslation} from 'react-i18next';
import {calculateCashInHandPaise} from '../../../domain/cashBalance';
import {FiguresStatus} from '../../components/FiguresStatus';
import {Button, Header, QueryState, Screen, SectionHeader} from '../../components/ui';
import {useCashBalanceQuery} from '../../hooks/useCash';
import {useOrganization} from '../../hooks/useOrganization';
import type {StackScreenProps} from '../../navigation/types';
import {BalanceCard} from './BalanceCard';
import {CollectorIdentity} from './CollectorIdentity';
import {HandoverList} from './HandoverList';

export default function CollectorCashScreen({route, navigation}: StackScreenProps<'CollectorCash'>): React.JSX.Element {
  const {t} = useTranslation();
  const {collectorUid} = route.params;
  const {isOwner} = useOrganization();
  const query = useCashBalanceQuery(collectorUid);
  const canRecordHandover = isOwner && calculateCashInHandPaise(query.data ?? null) > 0;

  const footer = canRecordHandover && (
    <Button
      label={t('cash.record')}
      icon={HandCoins}
      onPress={() => navigation.navigate('RecordHandover', {collectorUid})}
    />
  );
  return (
    <Screen header={<Header title={t('cash.title')} />} footer={footer}>
      <FiguresStatus query={query} />
      {isOwner && <CollectorIdentity collectorUid={collectorUid} />}
      <QueryState query={query}>
        {balance => (
          <>
            <BalanceCard balance={balance ?? {collectorUid, collectedPaise: 0, handedOverPaise: 0}} />
            <SectionHeader title={t('cash.handovers')} />
            <HandoverList collectorUid={collectorUid} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
