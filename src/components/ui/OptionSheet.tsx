import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {colors, sizes, spacing} from '../../theme';
import {Sheet, type SheetProps} from './Sheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: Option<Value>[];
  selectedValue?: Value;
  onSelect(value: Value): void;
}

/** A single choice. Choosing closes the sheet. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): React.JSX.Element {
  function handleSelect(value: Value): void {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(({value, label, description}, index) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={index}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => handleSelect(value)}
              style={styles.option}>
              <View style={styles.text}>
                <Text
                  variant="heading"
                  weight={isSelected ? 'SemiBold' : 'Regular'}
                  color={isSelected ? colors.primary : colors.text}>
                  {label}
                </Text>
                {description !== undefined && (
                  <Text variant="small" color={colors.secondaryText}>
                    {description}
                  </Text>
                )}
              </View>
              {isSelected && <Check size={22} color={colors.primary} />}
            </Touchable>
          );
        })}
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.chip,
  },
  text: {flex: 1},
});
