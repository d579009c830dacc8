import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatRupees} from '../../../domain/money';
import type {PaymentMode} from '../../../domain/receipt';
import type {ReportRow} from '../../../domain/report';
import {Amount, Text, Touchable} from '../../components/ui';
import {colors, modeBarColors, modeTones, radii, spacing, tones} from '../../theme';

const LEGEND_HIT_SLOP = {top: spacing.lg, bottom: spacing.lg};

interface ModeSplitProps {
  modes: ReportRow<PaymentMode>[];
  onPressMode(mode: PaymentMode): void;
}

export function ModeSplit({modes, onPressMode}: ModeSplitProps): React.JSX.Element {
  const {t} = useTranslation();
  const usedModes = modes.filter(({totalPaise}) => totalPaise > 0);
  return (
    <>
      <View style={[styles.bar, usedModes.length === 0 && styles.emptyBar]}>
        {usedModes.map(({key, totalPaise}) => (
          <View key={key} style={[styles.segment, {flexGrow: totalPaise, backgroundColor: modeBarColors[key]}]} />
        ))}
      </View>
      <View style={styles.legend}>
        {modes.map(({key, totalPaise}) => (
          <Touchable
            key={key}
            label={`${t(`common.modes.${key}`)}, ${formatRupees(totalPaise)}`}
            hitSlop={LEGEND_HIT_SLOP}
            onPress={() => onPressMode(key)}
            style={styles.legendItem}>
            <Text variant="small" weight="SemiBold" color={tones[modeTones[key]].foreground}>
              {t(`common.modes.${key}`)}
            </Text>
            <Amount amountPaise={totalPaise} variant="small" />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {height: spacing.sm, flexDirection: 'row', gap: spacing.xs, borderRadius: radii.pill},
  emptyBar: {backgroundColor: colors.chip},
  segment: {flexBasis: spacing.sm, borderRadius: radii.pill},
  legend: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.xs},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
