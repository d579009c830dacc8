import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, type Option, OptionSheet} from '../../components/ui';

export interface FilterValueProps<Value> {
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

interface FilterChipProps<Value> extends FilterValueProps<Value> {
  title: string;
  options: Option<Value>[];
  onOpen?(): void;
}

/** A chip that shows `title` or the chosen option, and opens a sheet with "All" and `options`. */
export function FilterChip<Value>({
  title,
  options,
  value,
  onChange,
  onOpen,
}: FilterChipProps<Value>): React.JSX.Element {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handlePress(): void {
    setIsOpen(true);
    onOpen?.();
  }

  return (
    <>
      <Chip
        hasMenu
        label={options.find(option => option.value === value)?.label ?? title}
        isSelected={value !== undefined}
        onPress={handlePress}
      />
      <OptionSheet<Value | undefined>
        isOpen={isOpen}
        title={title}
        options={[{value: undefined, label: t('common.all')}, ...options]}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
