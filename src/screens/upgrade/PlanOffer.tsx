import InfinityIcon from 'lucide-react-native/icons/infinity';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListCard, ListRow, Text} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {colors, radii, spacing} from '../../theme';

export function PlanOffer({price}: {price: string}): React.JSX.Element {
  const {t} = useTranslation();
  const {organization} = useOrganization();
  return (
    <>
      <View style={styles.hero}>
        <Text variant="strong" color={colors.onPrimary}>
          {t('upgrade.yearlyPlan')}
        </Text>
        <Text variant="display" color={colors.onPrimary}>
          {price}
        </Text>
        <Text variant="small" color={colors.onPrimary}>
          {t('upgrade.priceTerms')}
        </Text>
      </View>
      <ListCard>
        <ListRow
          icon={InfinityIcon}
          title={t('upgrade.unlimitedReceipts')}
          subtitle={t('upgrade.unlimitedReceiptsDetail')}
        />
        <ListRow
          icon={Users}
          title={t('upgrade.allCollectors')}
          subtitle={t('upgrade.allCollectorsDetail', {organization: organization.name})}
        />
        <ListRow icon={ShieldCheck} title={t('upgrade.recordsKept')} subtitle={t('upgrade.recordsKeptDetail')} />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {gap: spacing.xs, padding: spacing.lg, borderRadius: radii.hero, backgroundColor: colors.primary},
});
