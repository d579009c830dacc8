import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {groupDigits} from '../../../domain/money';
import {Text, Touchable} from '../../components/ui';
import type {ImportPlan} from '../../services/donorImport/planImport';
import {colors, radii, spacing, tones} from '../../theme';

const GROUPS = [
  {group: 'new', ...tones.success},
  {group: 'existing', ...tones.neutral},
  {group: 'unreadable', ...tones.error},
] as const;

interface GroupTabsProps {
  plan: ImportPlan;
  selectedGroup: keyof ImportPlan;
  onSelect(group: keyof ImportPlan): void;
}

export function GroupTabs({plan, selectedGroup, onSelect}: GroupTabsProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {GROUPS.map(({group, foreground, background}) => {
        const name = t(`donorImport.groups.${group}`);
        const isSelected = group === selectedGroup;
        return (
          <Touchable
            key={group}
            role="tab"
            label={`${name}: ${plan[group].length}`}
            aria-selected={isSelected}
            onPress={() => onSelect(group)}
            style={[styles.tab, isSelected && {borderColor: foreground, backgroundColor: background}]}>
            <Text variant="title" weight="Bold" color={foreground}>
              {groupDigits(plan[group].length)}
            </Text>
            <Text variant="small" color={colors.label}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', gap: spacing.sm},
  tab: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
});
