import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme';
import {fieldStyles} from './Field';
import {IconButton} from './IconButton';
import {TextInput, type TextInputProps} from './TextInput';

interface SearchFieldProps extends TextInputProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View style={[fieldStyles.box, styles.box]}>
      <Search size={20} color={colors.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        returnKeyType="search"
        autoCorrect={false}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          color={colors.secondaryText}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({box: {paddingRight: 0}, input: {fontSize: 15}});
