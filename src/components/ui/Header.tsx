import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface HeaderProps {
  title: string;
  leading?: 'back' | 'close' | 'none';
  /** Replaces going back. */
  onLeadingPress?(): void;
  /** Actions at the end of the header. */
  children?: ReactNode;
}

export function Header({title, leading = 'back', onLeadingPress, children}: HeaderProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          label={t(`common.${leading}`)}
          onPress={onLeadingPress ?? navigation.goBack}
        />
      )}
      <Text variant="title" role="heading" numberOfLines={2} style={[styles.title, leading === 'none' && styles.inset]}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs},
  title: {flex: 1},
  inset: {marginLeft: spacing.md},
});
