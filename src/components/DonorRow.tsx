import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatMobileNumber} from '../../domain/mobileNumber';
import type {LocalDonor} from '../hooks/useDonors';
import {colors, spacing} from '../theme';
import {SyncBadge} from './SyncBadge';
import {Amount, Avatar, Badge, ListRow} from './ui';

export function DonorRow({donor, onPress}: {donor: LocalDonor; onPress(): void}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <ListRow
      title={donor.name}
      subtitle={donor.mobile ? formatMobileNumber(donor.mobile) : t('donors.noMobile')}
      leading={<Avatar name={donor.name} />}
      trailing={
        <View style={styles.trailing}>
          <Amount
            isTabular
            amountPaise={donor.totalAmount}
            color={donor.totalAmount > 0 ? colors.text : colors.secondaryText}
          />
          {donor.archived && <Badge label={t('donors.archived')} tone="warning" />}
          <SyncBadge status={donor.syncStatus} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({trailing: {alignItems: 'flex-end', gap: spacing.xs}});
