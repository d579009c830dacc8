import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

/** A FlashList whose last row clears the raised tab and whose new first row is visible at once. */
export function List<Item>(props: FlashListProps<Item>): React.JSX.Element {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({content: {paddingBottom: spacing.xxl}});
