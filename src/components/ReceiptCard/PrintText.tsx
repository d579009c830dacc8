import {Text, type TextProps} from '../ui';

export function PrintText(props: TextProps): React.JSX.Element {
  return <Text typeface="print" variant="small" {...props} />;
}
