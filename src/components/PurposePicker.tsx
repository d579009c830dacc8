import {type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {useOrganization} from '../hooks/useOrganization';
import {Chip, ChipRow, Field, TextField} from './ui';

interface PurposePickerProps {
  value: string;
  onChange(purpose: string): void;
  error?: string;
  inputRef: Ref<TextInput>;
}

/** Offers the organization's purposes and free text. */
export function PurposePicker({value, onChange, error, inputRef}: PurposePickerProps): React.JSX.Element {
  const {t} = useTranslation();
  const {purposes} = useOrganization().organization;
  // Keeps the text field open while its text passes through a listed purpose, as "Donation box" does.
  const [hasChosenOther, setHasChosenOther] = useState(false);
  // The row scrolls, so the initial purpose comes first to be visible.
  const [initialValue] = useState(value);
  const orderedPurposes = purposes.includes(initialValue) ? [...new Set([initialValue, ...purposes])] : purposes;
  const isFreeText = hasChosenOther || !purposes.includes(value);

  function selectPurpose(purpose: string): void {
    setHasChosenOther(false);
    onChange(purpose);
  }

  function selectOther(): void {
    if (!isFreeText) {
      setHasChosenOther(true);
      onChange('');
    }
  }

  function changeText(text: string): void {
    setHasChosenOther(true);
    onChange(text);
  }

  return (
    <Field label={t('newReceipt.purpose')}>
      <ChipRow>
        {orderedPurposes.map(purpose => (
          <Chip
            key={purpose}
            label={purpose}
            isSelected={!isFreeText && purpose === value}
            onPress={() => selectPurpose(purpose)}
          />
        ))}
        <Chip label={t('newReceipt.other')} isSelected={isFreeText} onPress={selectOther} />
      </ChipRow>
      {isFreeText && (
        <TextField
          ref={inputRef}
          label={t('newReceipt.otherPurpose')}
          value={value}
          error={error}
          autoFocus={hasChosenOther}
          returnKeyType="done"
          onChangeText={changeText}
        />
      )}
    </Field>
  );
}
