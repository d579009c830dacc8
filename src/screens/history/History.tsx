import Download from 'lucide-react-native/icons/download';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {ReceiptFilter, ReceiptPeriod} from '../../../domain/receiptFilter';
import {ExportSheet} from '../../components/ExportSheet';
import {Header, IconButton, ListScreen, SearchField} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {type ReceiptSearch, useReceiptSearch} from '../../hooks/useReceiptSearch';
import {DonorBanner} from './DonorBanner';
import {FilterChips} from './FilterChips';
import {HistoryList} from './HistoryList';
import {SearchResults} from './SearchResults';

interface HistoryProps {
  leading: 'back' | 'none';
  initialFilter?: ReceiptFilter;
  /** Applies until the user chooses a period, but not to a search, where it would hide earlier receipts. */
  defaultPeriod?: ReceiptPeriod;
}

/** Returns the id of the matching donor if the search can mean nothing else. */
function findOnlyDonorId({donors, receipts, hasAllDonors, error}: ReceiptSearch): string | undefined {
  return donors.length === 1 && receipts.length === 0 && hasAllDonors && !error ? donors[0]?.id : undefined;
}

export function History({leading, initialFilter = {}, defaultPeriod}: HistoryProps): React.JSX.Element {
  const {t} = useTranslation();
  const {isOwner} = useOrganization();
  const [chosenFilter, setChosenFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const [chosenDonorId, setChosenDonorId] = useState<string>();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const search = useReceiptSearch(searchText.trim());

  const isSearching = searchText.trim() !== '';
  const donorId = chosenDonorId ?? findOnlyDonorId(search);
  const isChoosingResult = isSearching && !donorId;
  const filter: ReceiptFilter = isSearching ? {...chosenFilter, donorId} : {period: defaultPeriod, ...chosenFilter};

  function handleSearchTextChange(text: string): void {
    setSearchText(text);
    setChosenDonorId(undefined);
  }

  function handleDonorPress(pressedDonorId: string): void {
    Keyboard.dismiss();
    setChosenDonorId(pressedDonorId);
  }

  const header = (
    <Header title={t('common.tabs.History')} leading={leading}>
      {isOwner && (
        <IconButton
          icon={Download}
          label={t('history.export.title')}
          isDisabled={isChoosingResult}
          onPress={() => setIsExportOpen(true)}
        />
      )}
    </Header>
  );
  return (
    <ListScreen header={header}>
      <SearchField
        placeholder={t('history.searchPlaceholder')}
        value={searchText}
        onChangeText={handleSearchTextChange}
      />
      {isChoosingResult ? (
        <SearchResults search={search} onDonorPress={handleDonorPress} onClear={() => handleSearchTextChange('')} />
      ) : (
        <>
          <FilterChips filter={filter} onChange={fields => setChosenFilter({...chosenFilter, ...fields})} />
          <HistoryList
            key={JSON.stringify(filter)}
            filter={filter}
            onClearFilters={() => setChosenFilter({period: undefined})}>
            <DonorBanner
              donorId={filter.donorId}
              onChange={chosenDonorId ? () => setChosenDonorId(undefined) : undefined}
            />
          </HistoryList>
        </>
      )}
      {isOwner && <ExportSheet filter={filter} isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />}
    </ListScreen>
  );
}
