import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOrganization} from '../hooks/useOrganization';
import {useMemberships} from '../hooks/useSession';
import {colors, sizes, spacing} from '../theme';
import {OrganizationLogo} from './OrganizationLogo';
import {OrganizationsSheet} from './OrganizationsSheet';
import {Badge, Text, Touchable} from './ui';

export function OrganizationSwitcher(): React.JSX.Element {
  const {t} = useTranslation();
  const {organization, member} = useOrganization();
  const hasInvite = useMemberships('invited').length > 0;
  const [isOpen, setIsOpen] = useState(false);
  // A collector account belongs to one organization.
  const canSwitch = member.accountKind === 'personal';

  const content = (
    <>
      <OrganizationLogo size={40} />
      <View style={styles.shrinking}>
        <View style={styles.line}>
          <Text variant="heading" numberOfLines={1} style={styles.shrinking}>
            {organization.name}
          </Text>
          {canSwitch && (
            <View>
              <ChevronDown size={18} color={colors.text} />
            </View>
          )}
        </View>
        <View style={styles.line}>
          <Text variant="small" color={colors.secondaryText}>
            {t(`common.roles.${member.role}`)}
          </Text>
          {hasInvite && <Badge tone="primary" label={t('members.switcher.newInvite')} />}
        </View>
      </View>
    </>
  );

  if (!canSwitch) {
    return <View style={styles.switcher}>{content}</View>;
  }
  return (
    <>
      <Touchable
        label={t('members.switcher.open')}
        accessibilityHint={organization.name}
        onPress={() => setIsOpen(true)}
        style={styles.switcher}>
        {content}
      </Touchable>
      <OrganizationsSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  shrinking: {flexShrink: 1},
});
