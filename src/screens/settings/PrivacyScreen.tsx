import ExternalLink from 'lucide-react-native/icons/external-link';
import {useTranslation} from 'react-i18next';
import {PRIVACY_POLICIES} from '../../../domain/privacyPolicy';
import {Button, Card, Header, Screen, SectionHeader, Text} from '../../components/ui';
import {useSharing} from '../../components/useSharing';
import {usePlatform} from '../../hooks/usePlatform';
import {useLanguage} from '../../hooks/useSession';
import {colors} from '../../theme';

export default function PrivacyScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {openUrl} = useSharing();
  const language = useLanguage();
  const contactUrl = `${usePlatform().firebase.functionsUrl}/privacy?language=${language}#contact`;
  const {summary, sections} = PRIVACY_POLICIES[language];

  return (
    <Screen header={<Header title={t('settings.privacy')} />}>
      <Card variant="soft">
        <Text variant="strong">{summary}</Text>
      </Card>
      {sections.map(({heading, paragraphs}) => (
        <Card key={heading}>
          <SectionHeader title={heading} />
          {paragraphs.map(paragraph => (
            <Text key={paragraph} color={colors.label}>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t('settings.contact')}
        onPress={() => openUrl(contactUrl)}
      />
    </Screen>
  );
}
