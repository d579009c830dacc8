import {type Ref, useState} from 'react';
import type {TextInput} from 'react-native';
import {useDonor} from '../../hooks/useDonors';
import {useSyncState} from '../../hooks/useSync';
import {type DonorEntry, EMPTY_DONOR_ENTRY} from '../../services/drafts/draft';
import {ListSkeleton} from '../ui';
import {DonorSearch} from './DonorSearch';
import type {NewDonorFormHandle} from './NewDonorForm';
import {SelectedDonor} from './SelectedDonor';

interface DonorPickerProps {
  donorId: string | null;
  onChange(donorId: string | null): void;
  error?: string;
  autoFocus?: boolean;
  /** The search field or, while a new donor is being entered, the name field. */
  inputRef: Ref<TextInput>;
  /** Lets the surrounding form add a typed donor on submit, because the keyboard can cover Add donor. */
  newDonorFormRef: Ref<NewDonorFormHandle>;
  /** With `onEntryChange`, lets a draft keep what is typed before a donor is selected. */
  initialEntry?: DonorEntry;
  onEntryChange?(entry: DonorEntry): void;
}

/** Shows the selected donor, or finds or adds one in place. It works offline. */
export function DonorPicker({
  donorId,
  onChange,
  error,
  autoFocus = false,
  inputRef,
  newDonorFormRef,
  initialEntry = EMPTY_DONOR_ENTRY,
  onEntryChange,
}: DonorPickerProps): React.JSX.Element {
  const donor = useDonor(donorId);
  const isLoaded = useSyncState(state => state.isLoaded);
  const [entry, setEntry] = useState(initialEntry);
  const [shouldFocus, setShouldFocus] = useState(autoFocus);

  function changeEntry(changedEntry: DonorEntry): void {
    setEntry(changedEntry);
    onEntryChange?.(changedEntry);
  }

  function changeDonor(selectedId: string | null): void {
    onChange(selectedId);
    changeEntry(EMPTY_DONOR_ENTRY);
    setShouldFocus(true);
  }

  if (donor) {
    return <SelectedDonor donor={donor} onChange={() => changeDonor(null)} />;
  }
  if (donorId !== null && !isLoaded) {
    return <ListSkeleton rowCount={1} />;
  }
  return (
    <DonorSearch
      entry={entry}
      error={error}
      autoFocus={shouldFocus}
      inputRef={inputRef}
      newDonorFormRef={newDonorFormRef}
      onEntryChange={changeEntry}
      onSelect={changeDonor}
    />
  );
}
