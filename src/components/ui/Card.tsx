import {Children, Fragment, type ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {Divider} from 'react-native-paper';
import {colors, radii, spacing} from '../../theme';

interface CardProps {
  variant?: 'bordered' | 'soft';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({variant = 'bordered', style, children}: CardProps): React.JSX.Element {
  return <View style={[styles.card, styles[variant], style]}>{children}</View>;
}

/** A bordered card of rows with a divider between them. */
export function ListCard({children}: {children: ReactNode}): React.JSX.Element {
  return (
    <Card style={styles.list}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.lg, gap: spacing.sm, borderRadius: radii.control},
  bordered: {borderWidth: 1, borderColor: colors.border, backgroundColor: colors.background},
  soft: {backgroundColor: colors.softCard},
  list: {paddingVertical: 0, paddingHorizontal: spacing.md, gap: 0},
});
