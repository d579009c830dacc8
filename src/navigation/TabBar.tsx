import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from '../components/ui';
import {colors, radii, shadows, sizes, spacing} from '../theme';
import type {TabRoutes} from './types';

const RAISED_ACTION_SIZE = 56;

export function TabBar({state, navigation, insets}: BottomTabBarProps): React.JSX.Element {
  const {t} = useTranslation();

  function renderTab(name: keyof TabRoutes | 'NewReceipt', Icon: LucideIcon): React.JSX.Element {
    const isRaised = name === 'NewReceipt';
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? colors.primary : colors.secondaryText;
    const label = t(`common.tabs.${name}`);
    return (
      <Touchable
        role={isRaised ? 'button' : 'tab'}
        label={label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={[styles.tab, isRaised && styles.raisedTab]}>
        {isRaised ? (
          <View style={styles.raisedAction}>
            <Icon size={28} color={colors.onPrimary} />
          </View>
        ) : (
          <Icon size={24} color={color} />
        )}
        <Text
          variant="caption"
          weight={isSelected ? 'SemiBold' : 'Regular'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={styles.label}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={[styles.bar, {height: sizes.tabBar + insets.bottom, paddingBottom: insets.bottom}]}>
      {renderTab('Home', House)}
      {renderTab('History', ReceiptText)}
      {renderTab('NewReceipt', Plus)}
      {renderTab('Donors', Users)}
      {renderTab('Pending', Clock)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
    boxShadow: shadows.tabBar,
  },
  tab: {flex: 1, minHeight: sizes.tabBar, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.sm},
  raisedTab: {flex: 1.15},
  raisedAction: {
    width: RAISED_ACTION_SIZE,
    height: RAISED_ACTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.raisedAction,
  },
  label: {marginTop: spacing.xs},
});
