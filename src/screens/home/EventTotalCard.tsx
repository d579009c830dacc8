import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeTargetProgress} from '../../../domain/event';
import {formatRupees} from '../../../domain/money';
import type {Subtotal} from '../../../domain/summary';
import {Amount, ProgressBar, Text, Touchable} from '../../components/ui';
import {useCurrentEvent} from '../../hooks/useEvents';
import {useOpenHistory} from '../../hooks/useOpenHistory';
import {useOrganization} from '../../hooks/useOrganization';
import {colors, radii, spacing} from '../../theme';

const TARGET_HIT_SLOP = {top: spacing.lg, bottom: spacing.lg};

function TargetCaption({totalPaise, targetPaise}: {totalPaise: number; targetPaise: number | null}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const progress = targetPaise && describeTargetProgress(totalPaise, targetPaise);

  if (!useOrganization().isOwner) {
    return (
      <Text variant="small" color={colors.onPrimary}>
        {progress ? t('home.ownTargetProgress', progress) : t('home.ownTotal')}
      </Text>
    );
  }
  const caption = progress ? t('events.targetProgress', progress) : t('home.setTarget');
  return (
    <Touchable
      label={caption}
      hitSlop={TARGET_HIT_SLOP}
      onPress={() => navigation.navigate('Events')}
      style={styles.row}>
      <Text variant="small" color={colors.onPrimary} style={styles.fill}>
        {caption}
      </Text>
      <ChevronRight size={16} color={colors.onPrimary} />
    </Touchable>
  );
}

export function EventTotalCard({total: {totalPaise, receiptCount}}: {total: Subtotal}): React.JSX.Element {
  const {t} = useTranslation();
  const eventId = useOrganization().organization.currentEventId;
  const event = useCurrentEvent();
  const openHistory = useOpenHistory();
  const title = event?.name ?? t('home.thisEvent');
  const countText = t('common.receiptCount', {count: receiptCount});
  const targetPaise = event?.targetPaise ?? null;

  return (
    <View style={styles.card}>
      <Touchable
        label={`${title} · ${countText}, ${formatRupees(totalPaise)}`}
        onPress={() => openHistory({period: {type: 'event', eventId}})}>
        <View style={styles.row}>
          <Text color={colors.onPrimary} numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <Text variant="small" color={colors.onPrimary}>
            {countText}
          </Text>
        </View>
        <Amount amountPaise={totalPaise} variant="display" fontSize={40} color={colors.onPrimary} />
      </Touchable>
      {targetPaise !== null && (
        <ProgressBar
          fraction={totalPaise / targetPaise}
          label={t('events.progress')}
          color={colors.onPrimary}
          trackColor={colors.onPrimaryTrack}
        />
      )}
      {event && <TargetCaption totalPaise={totalPaise} targetPaise={targetPaise} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, padding: spacing.lg, borderRadius: radii.hero, backgroundColor: colors.primary},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
});
