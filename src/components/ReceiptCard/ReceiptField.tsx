import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import type {LabelledValue} from '../../services/documents/receiptViewModel';
import {colors, spacing} from '../../theme';
import {PrintText} from './PrintText';

interface ReceiptFieldProps {
  field: LabelledValue;
  color: string;
  valueColor?: string;
  /** Puts the prefix on a line of its own. */
  isStacked?: boolean;
}

export function ReceiptField({
  field: {prefix, value, suffix},
  color,
  valueColor = colors.receiptValue,
  isStacked = false,
}: ReceiptFieldProps): React.JSX.Element {
  const prefixText = prefix ? <PrintText color={color}>{prefix}</PrintText> : null;
  return (
    <View style={styles.field}>
      {isStacked && prefixText}
      <View style={styles.row}>
        {!isStacked && prefixText}
        <View style={styles.value}>
          <PrintText variant="strong" color={valueColor} style={styles.valueText}>
            {value}
          </PrintText>
          {/* iOS cannot draw a dotted border on one side of a view. */}
          <View style={styles.underline}>
            <Svg width="100%" height={1}>
              <Line x2="100%" y1={0.5} y2={0.5} stroke={color} strokeDasharray="1 2" />
            </Svg>
          </View>
        </View>
        {suffix ? (
          <PrintText color={color} style={styles.suffix}>
            {suffix}
          </PrintText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {flexGrow: 1, maxWidth: '100%'},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  value: {flexGrow: 1, flexShrink: 1},
  valueText: {paddingHorizontal: 2},
  underline: {position: 'absolute', left: 0, right: 0, bottom: 0, height: 1},
  suffix: {maxWidth: '80%', flexShrink: 0},
});
