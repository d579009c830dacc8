import {useNavigation} from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {DonorRow} from '../../components/DonorRow';
import {OfflineBanner} from '../../components/OfflineBanner';
import {SyncedList} from '../../components/SyncedList';
import {Chip, ChipRow, Header, IconButton, ListScreen, SearchField} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {searchDonors} from '../../services/search/searchDonors';
import {DONOR_FILTERS, type DonorFilter, matchesDonorFilter} from './donorFilter';
import {DonorListEmptyState, DonorListStatus} from './DonorListStates';
import {useDonorsWhileFocused} from './useDonorsWhileFocused';

export default function DonorsScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {organization, isOwner} = useOrganization();
  const {currentEventId} = organization;
  const donors = useDonorsWhileFocused();
  const [filter, setFilter] = useState<DonorFilter>('all');
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText.trim());
  const isSearching = searchText !== '';
  // Above the keyboard, the matches need the space of an unused filter.
  const hasFilterChips = donors.length > 0 && (!isSearching || filter !== 'all');

  const matches = useMemo(
    () =>
      searchDonors(donors, searchText).filter(donor => matchesDonorFilter(donor, filter, currentEventId, isSearching)),
    [donors, searchText, filter, currentEventId, isSearching],
  );

  function openForm(): void {
    navigation.navigate('DonorForm', {searchText});
  }

  return (
    <ListScreen
      header={
        <Header title={t('common.tabs.Donors')} leading="none">
          {isOwner && (
            <IconButton
              icon={FileUp}
              label={t('donorImport.title')}
              onPress={() => navigation.navigate('ImportDonors')}
            />
          )}
          <IconButton icon={Plus} label={t('donors.add')} onPress={openForm} />
        </Header>
      }>
      <OfflineBanner />
      <SearchField placeholder={t('donors.searchPlaceholder')} value={typedText} onChangeText={setTypedText} />
      {hasFilterChips && (
        <ChipRow>
          {DONOR_FILTERS.map(value => (
            <Chip
              key={value}
              label={value === 'all' ? t('common.all') : t(`donors.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      )}
      <SyncedList
        // A new key starts the other list at its top.
        key={`${filter}/${isSearching}`}
        data={matches}
        renderItem={({item}) => (
          <DonorRow donor={item} onPress={() => navigation.navigate('DonorDetail', {donorId: item.id})} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<DonorListStatus matchCount={matches.length} />}
        ListEmptyComponent={
          <DonorListEmptyState
            filter={filter}
            searchText={searchText}
            onAdd={openForm}
            onShowAll={() => setFilter('all')}
          />
        }
      />
    </ListScreen>
  );
}
