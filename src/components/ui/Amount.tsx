import {StyleSheet} from 'react-native';
import {formatRupees} from '../../../domain/money';
import {Text, type TextProps} from './Text';

interface AmountProps extends Omit<TextProps, 'children'> {
  amountPaise: number;
  /** Aligns digits between the rows of a list. */
  isTabular?: boolean;
}

// A large amount shrinks to fit, because a number that wraps is misread.
const DISPLAY_PROPS = {numberOfLines: 1, adjustsFontSizeToFit: true};

export function Amount({amountPaise, isTabular = false, style, ...props}: AmountProps): React.JSX.Element {
  return (
    <Text
      variant="heading"
      style={[isTabular && styles.tabular, style]}
      {...(props.variant === 'display' && DISPLAY_PROPS)}
      {...props}>
      {formatRupees(amountPaise)}
    </Text>
  );
}

const styles = StyleSheet.create({tabular: {fontVariant: ['tabular-nums']}});
