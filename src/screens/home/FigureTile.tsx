import {StyleSheet} from 'react-native';
import {formatRupees} from '../../../domain/money';
import {Amount, Card, SkeletonBlock, Text, Touchable} from '../../components/ui';
import {colors, spacing} from '../../theme';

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

export function FigureTileSkeleton(): React.JSX.Element {
  return (
    <Card style={styles.card}>
      <SkeletonBlock height={14} width={104} />
      <SkeletonBlock height={24} width={80} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1},
  card: {flexGrow: 1, minHeight: 76, justifyContent: 'space-between', gap: spacing.xs, padding: spacing.md},
});
