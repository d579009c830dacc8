import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {convertToE164, formatMobileNumber} from '../../../domain/mobileNumber';
import {SyncBadge} from '../../components/SyncBadge';
import {Amount, Avatar, Card, Text, Touchable} from '../../components/ui';
import {useSharing} from '../../components/useSharing';
import type {LocalDonor} from '../../hooks/useDonors';
import {useOrganization} from '../../hooks/useOrganization';
import {colors, radii, spacing} from '../../theme';

function ActionTile({
  icon: Icon,
  label,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}): React.JSX.Element {
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      <Icon size={20} color={colors.primary} />
      <Text variant="label" weight="SemiBold" color={colors.primary} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

function DetailLine({icon: Icon, text}: {icon: LucideIcon; text: string}): React.JSX.Element {
  return (
    <View style={styles.row}>
      <Icon size={18} color={colors.secondaryText} />
      <Text selectable color={colors.label} style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

export function DonorProfile({donor}: {donor: LocalDonor}): React.JSX.Element {
  const {id, name, mobile, address, notes} = donor;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {openUrl, sendMessage} = useSharing();
  const hasStatement = useOrganization().isOwner && donor.receiptCount > 0;

  return (
    <>
      <View style={styles.row}>
        <Avatar name={name} size={64} />
        <View style={[styles.fill, styles.identity]}>
          <Text variant="title" weight="Bold">
            {name}
          </Text>
          <Text selectable color={colors.secondaryText}>
            {mobile ? formatMobileNumber(mobile) : t('donors.noMobile')}
          </Text>
          <SyncBadge status={donor.syncStatus} />
        </View>
      </View>
      {address !== null && <DetailLine icon={MapPin} text={address} />}
      {notes !== null && <DetailLine icon={StickyNote} text={notes} />}
      {(mobile !== null || hasStatement) && (
        <View style={styles.tiles}>
          {mobile !== null && (
            <>
              <ActionTile
                icon={Phone}
                label={t('donors.call')}
                onPress={() => openUrl(`tel:${convertToE164(mobile)}`)}
              />
              <ActionTile icon={MessageCircle} label={t('donors.whatsApp')} onPress={() => sendMessage(mobile, '')} />
            </>
          )}
          {hasStatement && (
            <ActionTile
              icon={FileText}
              label={t('donors.statement')}
              onPress={() => navigation.navigate('DonorStatement', {donorId: id})}
            />
          )}
        </View>
      )}
      <Card variant="soft" style={styles.row}>
        <Text color={colors.secondaryText} style={styles.fill}>
          {t('donors.totalGiven')}
        </Text>
        <Amount variant="headline" amountPaise={donor.totalAmount} color={colors.primary} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  identity: {alignItems: 'flex-start'},
  tiles: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
});
