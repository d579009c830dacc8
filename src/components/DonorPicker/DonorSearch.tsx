import UserPlus from 'lucide-react-native/icons/user-plus';
import {type Ref, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput, View} from 'react-native';
import {MAX_NAME_LENGTH} from '../../../domain/limits';
import {parseMobileNumber, parseMobilePrefix} from '../../../domain/mobileNumber';
import {useDonorByMobile} from '../../hooks/useDonors';
import type {DonorEntry} from '../../services/drafts/draft';
import {spacing} from '../../theme';
import {NAME_INPUT_PROPS} from '../inputProps';
import {Button, Chip, ChipRow, TextField} from '../ui';
import {DonorMatches} from './DonorMatches';
import {NewDonorForm, type NewDonorFormHandle} from './NewDonorForm';

const TEN_DIGITS_PATTERN = /(\d\D*){10}/;
const LETTER_PATTERN = /[a-zअ-हઅ-હ]/i;

interface DonorSearchProps {
  entry: DonorEntry;
  error: string | undefined;
  autoFocus: boolean;
  inputRef: Ref<TextInput>;
  newDonorFormRef: Ref<NewDonorFormHandle>;
  onEntryChange(entry: DonorEntry): void;
  onSelect(donorId: string): void;
}

export function DonorSearch({
  entry,
  error,
  autoFocus,
  inputRef,
  newDonorFormRef,
  onEntryChange,
  onSelect,
}: DonorSearchProps): React.JSX.Element {
  const {t} = useTranslation();
  const {searchText, name, hasNoMobile} = entry;
  const mobile = parseMobileNumber(searchText);
  const isMobileInvalid = mobile === null && TEN_DIGITS_PATTERN.test(parseMobilePrefix(searchText) ?? searchText);
  const searchedName = LETTER_PATTERN.test(searchText) ? searchText : '';
  const [isNameSearch, setIsNameSearch] = useState(searchedName !== '');
  const [shouldFocus, setShouldFocus] = useState(autoFocus);

  const knownDonorId = useDonorByMobile(mobile)?.id;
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
          {...NAME_INPUT_PROPS}
          ref={isNewDonor ? null : inputRef}
          label={t('newReceipt.donor.label')}
          placeholder={t(isNameSearch ? 'newReceipt.donor.namePlaceholder' : 'newReceipt.donor.mobilePlaceholder')}
          hint={name !== '' && !isNewDonor && !isNameSearch ? t('newReceipt.donor.enterMobileOf', {name}) : undefined}
          error={isNewDonor ? undefined : searchError}
          value={searchText}
          keyboardType={isNameSearch ? 'default' : 'phone-pad'}
          maxLength={MAX_NAME_LENGTH}
          autoFocus={shouldFocus}
          onChangeText={text => onEntryChange({...entry, searchText: text})}
        />
      )}
      {isNewDonor && (
        <NewDonorForm
          ref={newDonorFormRef}
          inputRef={inputRef}
          mobile={mobile}
          name={name}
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
