import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {StorageErrorBanner} from '../../components/StorageErrorBanner';
import {SyncBadge} from '../../components/SyncBadge';
import {Button, Card, ConfirmSheet, Text} from '../../components/ui';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useDescribeUnsentChange, useDiscardEntry} from '../../hooks/useSync';
import type {Change} from '../../services/sync/change';
import {hasFailed, isReadable, type UnsentChange} from '../../services/sync/outbox';
import {colors, spacing} from '../../theme';
import {FixButton} from './FixButton';

function listDetails(change: Change): string[] {
  if (change.type === 'saveDonor') {
    const {mobile, address, notes} = change;
    return [mobile && formatMobileNumber(mobile), address, notes].filter(detail => detail !== null);
  }
  return change.type === 'savePendingItem' ? [change.purpose] : [];
}

/** Only a failed change can be discarded: a queued one may already have reached the server. */
export function UnsentChangeCard({unsentChange}: {unsentChange: UnsentChange}): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const description = useDescribeUnsentChange()(unsentChange);
  const discardEntry = useDiscardEntry();
  const [isConfirming, setIsConfirming] = useState(false);
  const entry = isReadable(unsentChange) ? unsentChange : null;
  const details = entry ? listDetails(entry.change) : [];

  function describeFailure(): string {
    if (!entry?.rejectionReason) {
      return t('sync.unreadableHint');
    }
    return entry.rejectionReason === 'DONOR_MERGED' ? t('sync.donorMerged') : t(`reasons.${entry.rejectionReason}`);
  }

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.description}>
          <Text variant="strong">{description}</Text>
          {entry && (
            <Text variant="small" color={colors.secondaryText}>
              {formatDateTime(entry.queuedAt)}
            </Text>
          )}
        </View>
        <SyncBadge status={hasFailed(unsentChange) ? 'rejected' : 'queued'} />
      </View>
      {details.length > 0 && <Text color={colors.label}>{details.join(' · ')}</Text>}
      {hasFailed(unsentChange) && (
        <>
          <Text variant="small" color={colors.error}>
            {describeFailure()}
          </Text>
          <View style={styles.actions}>
            <Button isCompact variant="secondary" label={t('common.discard')} onPress={() => setIsConfirming(true)} />
            {entry && <FixButton entry={entry} />}
          </View>
        </>
      )}
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        isLoading={discardEntry.isPending}
        title={t('sync.discardTitle')}
        message={description}
        confirmLabel={t('common.discard')}
        onConfirm={() => discardEntry.mutate(unsentChange.id)}
        onClose={() => setIsConfirming(false)}>
        <StorageErrorBanner error={discardEntry.error} />
      </ConfirmSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  description: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm},
});
