import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FREE_RECEIPT_LIMIT} from '../../domain/limits';
import {useOrganization} from '../hooks/useOrganization';
import {usePlan} from '../hooks/usePlan';
import {colors, spacing} from '../theme';
import {Button, Card, ProgressBar, Text} from './ui';

export function PlanCard({hasUpgradeButton = true}: {hasUpgradeButton?: boolean}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {receiptsIssued} = useOrganization().organization;
  const {isActive, isExpiring, isLimitReached, expiryDate} = usePlan();
  const usage = t('upgrade.usage', {used: Math.min(receiptsIssued, FREE_RECEIPT_LIMIT), limit: FREE_RECEIPT_LIMIT});

  return (
    <Card variant="soft" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="heading">{t(isActive ? 'upgrade.yearlyPlan' : 'upgrade.freePlan')}</Text>
          <Text variant="small" color={colors.secondaryText}>
            {isActive ? t('upgrade.unlimitedReceipts') : usage}
          </Text>
          {expiryDate !== null && (
            <Text variant="small" color={isActive && !isExpiring ? colors.secondaryText : colors.warning}>
              {t(isActive ? 'upgrade.validUntil' : 'upgrade.endedOn', {date: expiryDate})}
            </Text>
          )}
        </View>
        {hasUpgradeButton && (
          <Button
            isCompact
            variant={isActive && !isExpiring ? 'text' : 'primary'}
            label={t(expiryDate === null ? 'upgrade.title' : 'upgrade.renew')}
            onPress={() => navigation.navigate('Upgrade')}
          />
        )}
      </View>
      {!isActive && <ProgressBar fraction={receiptsIssued / FREE_RECEIPT_LIMIT} label={usage} />}
      {isLimitReached && (
        <Text variant="small" color={colors.label}>
          {t('upgrade.limitReached')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
