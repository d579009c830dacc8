import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Member} from '../../../domain/member';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {Avatar, Card, Text} from '../../components/ui';
import {colors, spacing} from '../../theme';
import {MemberStatusBadge} from './MemberStatusBadge';

export function MemberSummary({member: {name, phone, email, status}}: {member: Member}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Card variant="soft" style={styles.card}>
      <Avatar name={name} size={56} />
      <View style={styles.text}>
        <Text variant="heading">{name}</Text>
        <Text color={colors.label}>{phone ? formatMobileNumber(phone) : t('members.accountDeleted')}</Text>
        {email ? (
          <Text variant="small" color={colors.label}>
            {email}
          </Text>
        ) : null}
      </View>
      <MemberStatusBadge status={status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
