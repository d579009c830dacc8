import {StyleSheet} from 'react-native';
import {formatRupees} from '../../../domain/money';
import {Amount, Card, Text, Touchable} from '../../components/ui';
import {colors, spacing} from '../../theme';

export const TILE_HEIGHT = 76;

interface FigureTileProps {
  caption: string;
  amountPaise: number;
  amountColor?: string;
  onPress(): void;
}

export function FigureTile({caption, amountPaise, amountColor, onPress}: FigureTileProps): React.JSX.Element {
  return (
    <Touchable label={`${caption}, ${formatRupees(amountPaise)}`} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <Text variant="small" color={colors.secondaryText}>
          {caption}
        </Text>
        <Amount
          amountPaise={amountPaise}
          variant="title"
          weight="Bold"
          color={amountColor}
          numberOfLines={1}
          adjustsFontSizeToFit
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, minHeight: TILE_HEIGHT},
  card: {flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs, padding: spacing.md},
});
