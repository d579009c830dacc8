import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, EmptyState, Header, NoDataState, Screen, Skeleton, SkeletonBlock} from '../../components/ui';
import {useReceiptQuery} from '../../hooks/useReceipts';
import type {StackScreenProps} from '../../navigation/types';
import {hasReason} from '../../services/api/apiError';
import {colors, spacing} from '../../theme';
import {ReceiptView} from './ReceiptView';

function ReceiptSkeleton(): React.JSX.Element {
  return (
    <Skeleton>
      <Card style={styles.card}>
        <View style={styles.letterhead}>
          <SkeletonBlock height={20} width="70%" />
          <SkeletonBlock height={12} width="50%" />
          <SkeletonBlock height={24} width="35%" />
        </View>
        {(['100%', '80%', '100%', '60%'] as const).map((width, index) => (
          <SkeletonBlock key={index} height={14} width={width} />
        ))}
        <SkeletonBlock height={44} width="40%" />
      </Card>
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

const styles = StyleSheet.create({card: {gap: spacing.xl}, letterhead: {alignItems: 'center', gap: spacing.sm}});
