import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {EmptyState, Header, NoDataState, Screen, Skeleton, SkeletonBlock} from '../../components/ui';
import {useReceiptQuery} from '../../hooks/useReceipts';
import type {StackScreenProps} from '../../navigation/types';
import {hasReason} from '../../services/api/apiError';
import {colors} from '../../theme';
import {ReceiptView} from './ReceiptView';

function ReceiptSkeleton(): React.JSX.Element {
  return (
    <Skeleton>
      <SkeletonBlock height={360} />
      <SkeletonBlock height={40} />
      <SkeletonBlock height={72} />
    </Skeleton>
  );
}

export default function ReceiptScreen({route, navigation}: StackScreenProps<'Receipt'>): React.JSX.Element {
  const {receiptId, isNew = false} = route.params;
  const {t} = useTranslation();
  const {data: receipt, error, refetch} = useReceiptQuery(receiptId);
  if (receipt) {
    return <ReceiptView key={receiptId} receipt={receipt} isNew={isNew} />;
  }

  const isDenied = hasReason(error, 'PERMISSION_DENIED');
  return (
    <Screen header={<Header title={t('receipt.print.title')} />}>
      {isDenied || receipt === null ? (
        <EmptyState
          icon={isDenied ? Lock : Search}
          badgeColor={colors.text}
          title={t(isDenied ? 'receipt.deniedTitle' : 'receipt.notFoundTitle')}
          message={t(isDenied ? 'receipt.deniedMessage' : 'receipt.notFoundMessage')}
          action={{label: t('common.back'), onPress: navigation.goBack}}
        />
      ) : (
        <NoDataState error={error} onRetry={refetch} skeleton={<ReceiptSkeleton />} />
      )}
    </Screen>
  );
}
