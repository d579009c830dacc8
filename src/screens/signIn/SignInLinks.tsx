import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Text, Touchable} from '../../components/ui';
import {colors, spacing} from '../../theme';

interface SignInLinksProps {
  hasEmailField: boolean;
  onToggleEmailField(): void;
  onEnterCode(): void;
}

export function SignInLinks({hasEmailField, onToggleEmailField, onEnterCode}: SignInLinksProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.row}>
        <Button
          variant="text"
          label={t(hasEmailField ? 'signIn.useNumberOnly' : 'signIn.useOwnEmail')}
          onPress={onToggleEmailField}
          style={styles.link}
        />
        <Button variant="text" label={t('signIn.haveCode')} onPress={onEnterCode} style={styles.link} />
      </View>
      <Touchable
        role="link"
        label={t('signIn.privacy')}
        hitSlop={{bottom: spacing.md, top: spacing.sm}}
        onPress={() => navigation.navigate('Privacy')}
        style={[styles.row, styles.privacy]}>
        <Text variant="small" color={colors.label}>
          {t('signIn.privacyPrompt')}
        </Text>
        <Text variant="small" weight="SemiBold" color={colors.primary}>
          {t('signIn.privacy')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs},
  link: {flex: 1, paddingHorizontal: 0},
  privacy: {minHeight: 28, flexWrap: 'wrap'},
});
