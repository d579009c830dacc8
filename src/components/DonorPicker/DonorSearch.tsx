import UserPlus from 'lucide-react-native/icons/user-plus';
import {type Ref, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput, View} from 'react-native';
import {MAX_NAME_LENGTH} from '../../../domain/limits';
import {parseMobileNumber} from '../../../domain/mobileNumber';
import {useSync, useSyncState} from '../../hooks/useSync';
import type {DonorEntry} from '../../services/drafts/draft';
import {spacing} from '../../theme';
import {Button, Chip, ChipRow, TextField} from '../ui';
import {DonorMatches} from './DonorMatches';
import {NewDonorForm} from './NewDonorForm';

const TEN_DIGITS_PATTERN = /(\d\D*){10}/;
const LETTER_PATTERN = /[a-zअ-हઅ-હ]/i;

interface DonorSearchProps {
  entry: DonorEntry;
  error: string | undefined;
  autoFocus: boolean;
  inputRef: Ref<TextInput> | undefined;
  onEntryChange(entry: DonorEntry): void;
  onSelect(donorId: string): void;
}

export function DonorSearch({
  entry,
  error,
  autoFocus,
  inputRef,
  onEntryChange,
  onSelect,
}: DonorSearchProps): React.JSX.Element {
  const {t} = useTranslation();
  const {searchText, name, hasNoMobile} = entry;
  const mobile = parseMobileNumber(searchText);
  const isMobileInvalid = mobile === null && TEN_DIGITS_PATTERN.test(searchText);
  const searchedName = LETTER_PATTERN.test(searchText) ? searchText : '';
  const [isNameSearch, setIsNameSearch] = useState(searchedName !== '');
  const [shouldFocus, setShouldFocus] = useState(autoFocus);

  const {findDonorByMobile} = useSync();
  const knownDonorId = useSyncState(() => findDonorByMobile(mobile)?.id);
  const isNewDonor = hasNoMobile || (mobile !== null && knownDonorId === undefined);
  // An effect, because the donor can also arrive from storage or the server after the number was typed.
  const selectKnownDonor = useEffectEvent(onSelect);
  useEffect(() => {
    if (knownDonorId !== undefined) {
      selectKnownDonor(knownDonorId);
    }
  }, [knownDonorId]);

  function restartSearch(isByName: boolean, changes: Partial<DonorEntry> = {}): void {
    setIsNameSearch(isByName);
    setShouldFocus(true);
    onEntryChange({searchText: '', name, hasNoMobile: false, ...changes});
  }

  const searchError = isMobileInvalid ? t('validation.mobile') : error;
  return (
    <View style={styles.search}>
      {!hasNoMobile && (
        <TextField
          // A new input opens the other keyboard.
          key={String(isNameSearch)}
          ref={inputRef}
          label={t('newReceipt.donor.label')}
          placeholder={t(isNameSearch ? 'newReceipt.donor.namePlaceholder' : 'newReceipt.donor.mobilePlaceholder')}
          hint={name !== '' && !isNewDonor && !isNameSearch ? t('newReceipt.donor.enterMobileOf', {name}) : undefined}
          error={isNewDonor ? undefined : searchError}
          value={searchText}
          keyboardType={isNameSearch ? 'default' : 'phone-pad'}
          maxLength={MAX_NAME_LENGTH}
          autoFocus={shouldFocus}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={text => onEntryChange({...entry, searchText: text})}
        />
      )}
      {isNewDonor && (
        <NewDonorForm
          mobile={mobile}
          name={name}
          isDonorMissing={error !== undefined}
          onNameChange={text => onEntryChange({...entry, name: text})}
          onAdded={onSelect}
        />
      )}
      <DonorMatches searchText={hasNoMobile ? name : searchText} onSelect={onSelect} />
      {searchedName !== '' && (
        <Button
          label={t('donors.add')}
          icon={UserPlus}
          variant="secondary"
          onPress={() => restartSearch(false, {name: searchedName})}
        />
      )}
      {mobile === null && (
        <ChipRow>
          <Chip
            label={t(isNameSearch ? 'newReceipt.donor.searchByMobile' : 'newReceipt.donor.searchByName')}
            onPress={() => restartSearch(!isNameSearch)}
          />
          <Chip
            label={t('donors.noMobile')}
            isSelected={hasNoMobile}
            onPress={() => restartSearch(false, {name: searchedName || name, hasNoMobile: !hasNoMobile})}
          />
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({search: {gap: spacing.sm}});
