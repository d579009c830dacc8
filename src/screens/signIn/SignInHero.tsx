import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {LanguageChips} from '../../components/LanguageChips';
import {Illustration, Text} from '../../components/ui';
import {useChangeLanguage, useLanguage} from '../../hooks/useSession';
import {colors, sizes, spacing} from '../../theme';

const TALL_WINDOW_HEIGHT = 740;

/** Scrolls away when the keyboard opens. On a short screen, the illustration gives its space to an expanded form. */
export function SignInHero({isFormExpanded}: {isFormExpanded: boolean}): React.JSX.Element {
  const {t} = useTranslation();
  const language = useLanguage();
  const changeLanguage = useChangeLanguage();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const isLarge = isTall && !isFormExpanded;
  const variant = isLarge ? 'display' : 'headline';

  return (
    <>
      <View style={styles.header}>
        <Text variant="headline" fontSize={28} color={colors.primary} style={styles.wordmark}>
          saabhar
        </Text>
      </View>
      <View style={[styles.hero, isLarge && styles.large]}>
        {(isTall || !isFormExpanded) && <Illustration width={isLarge ? 200 : 150} />}
        <View accessible role="heading">
          <Text variant={variant} align="center">
            {t('signIn.headline')}
          </Text>
          <Text variant={variant} align="center" color={colors.primary}>
            {t('signIn.headlineAccent')}
          </Text>
        </View>
        <LanguageChips isCentered value={language} backgroundColor={colors.background} onChange={changeLanguage} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: sizes.control, justifyContent: 'center', marginBottom: -spacing.md},
  wordmark: {letterSpacing: -0.5},
  hero: {flexGrow: 1, justifyContent: 'center', gap: spacing.sm},
  large: {gap: spacing.xl},
});
