import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {DonorRow} from '../../components/DonorRow';
import {ReceiptRow} from '../../components/ReceiptRow';
import {Banner, EmptyState, List, ListSkeleton, SectionHeader} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import type {ReceiptSearch} from '../../hooks/useReceiptSearch';
import {spacing} from '../../theme';
import {PartialListBanner} from './PartialListBanner';

interface SearchResultsProps {
  search: ReceiptSearch;
  onDonorPress(donorId: string): void;
  onClear(): void;
}

/** Offers everything that the search text can mean. */
export function SearchResults({search, onDonorPress, onClear}: SearchResultsProps): React.JSX.Element {
  const {t} = useTranslation();
  const {isOwner} = useOrganization();
  const {receipts, donors, hasAllDonors, isLoading, error, refetch} = search;

  const header = (
    <View style={styles.header}>
      <PartialListBanner error={error} onRetry={refetch} />
      {!hasAllDonors && <Banner message={t('history.search.donorsPartial')} />}
      {receipts.length > 0 && (
        <View>
          <SectionHeader title={t('history.search.receiptsTitle')} />
          {receipts.map(receipt => (
            <ReceiptRow key={receipt.id} receipt={receipt} />
          ))}
        </View>
      )}
      {receipts.length === 0 && isLoading && <ListSkeleton rowCount={1} />}
      {donors.length > 0 && <SectionHeader title={t('history.search.donorsTitle', {count: donors.length})} />}
    </View>
  );
  const noMatchState = (
    <EmptyState
      icon={Search}
      title={t('history.noMatchTitle')}
      message={t(isOwner ? 'history.search.noMatchMessage' : 'history.search.ownReceiptsOnly')}
      action={{label: t('history.search.clear'), variant: 'secondary', onPress: onClear}}
    />
  );

  return (
    <List
      data={donors}
      renderItem={({item: donor}) => (
        <>
          <DonorRow donor={donor} onPress={() => onDonorPress(donor.id)} />
          <Divider />
        </>
      )}
      keyExtractor={({id}) => id}
      ListHeaderComponent={header}
      ListEmptyComponent={receipts.length === 0 && !isLoading && !error ? noMatchState : null}
    />
  );
}

const styles = StyleSheet.create({header: {gap: spacing.md, paddingTop: spacing.xs}});
