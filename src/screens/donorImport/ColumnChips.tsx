import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, Field, OptionSheet} from '../../components/ui';
import {
  type ColumnMapping,
  HEADER_SEARCH_ROW_COUNT,
  IMPORT_FIELDS,
  type ImportField,
} from '../../services/donorImport/columns';
import type {DonorTable} from '../../services/donorImport/readTable';
import {spacing} from '../../theme';

interface ColumnChipsProps {
  table: DonorTable;
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}

export function ColumnChips({table: {headings, rows}, mapping, onChange}: ColumnChipsProps): React.JSX.Element {
  const {t} = useTranslation();
  const [editedField, setEditedField] = useState<ImportField>('name');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const sampleRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const columnCount = Math.max(headings.length, ...sampleRows.map(({cells}) => cells.length));
  const options = Array.from({length: columnCount}, (_, index) => ({
    value: index,
    label: headings[index]?.trim() || t('donorImport.column', {number: index + 1}),
    description: sampleRows.map(({cells}) => cells[index]).find(Boolean),
  }));

  function editField(field: ImportField): void {
    setEditedField(field);
    setIsSheetOpen(true);
  }

  return (
    <Field label={t('donorImport.columns')}>
      <View style={styles.chips}>
        {IMPORT_FIELDS.map(field => {
          const column = options.find(({value}) => value === mapping[field]);
          const fieldName = t(`donorImport.fields.${field}`);
          return (
            <Chip
              key={field}
              hasMenu
              label={column ? `${fieldName}: ${column.label}` : fieldName}
              isSelected={column !== undefined}
              onPress={() => editField(field)}
            />
          );
        })}
      </View>
      <OptionSheet<number | undefined>
        isOpen={isSheetOpen}
        title={t('donorImport.chooseColumn', {field: t(`donorImport.fields.${editedField}`)})}
        options={[...options, {value: undefined, label: t('donorImport.noColumn')}]}
        selectedValue={mapping[editedField]}
        onSelect={columnIndex => onChange({...mapping, [editedField]: columnIndex})}
        onClose={() => setIsSheetOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm}});
