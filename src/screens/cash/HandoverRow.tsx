import HandCoins from 'lucide-react-native/icons/hand-coins';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Handover} from '../../../domain/cashBalance';
import {formatRupees} from '../../../domain/money';
import {Amount, Badge, Button, ConfirmSheet, IconTile, Text, useToast} from '../../components/ui';
import {useVoidHandover} from '../../hooks/useCash';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useOrganization} from '../../hooks/useOrganization';
import {colors, spacing} from '../../theme';

export function HandoverRow({handover}: {handover: Handover}): React.JSX.Element {
  const {t} = useTranslation();
  const showToast = useToast();
  const {formatDateTime} = useDateFormat();
  const {isOwner} = useOrganization();
  const voidMutation = useVoidHandover();
  const [isConfirming, setIsConfirming] = useState(false);
  const isVoided = handover.voidedAt !== null;

  function closeSheet(): void {
    setIsConfirming(false);
    voidMutation.reset();
  }

  return (
    <View style={styles.row}>
      <IconTile icon={HandCoins} tone={isVoided ? 'neutral' : 'success'} />
      <View style={styles.details}>
        <Amount
          amountPaise={handover.amountPaise}
          variant="strong"
          color={isVoided ? colors.secondaryText : colors.text}
          style={isVoided && styles.voided}
        />
        <Text variant="small" color={colors.secondaryText}>
          {formatDateTime(handover.recordedAt)}
        </Text>
        {handover.note !== null && (
          <Text variant="small" color={colors.label}>
            {handover.note}
          </Text>
        )}
      </View>
      {isVoided && <Badge label={t('cash.voided')} tone="error" />}
      {isOwner && !isVoided && (
        <Button label={t('cash.void')} variant="secondary" isCompact onPress={() => setIsConfirming(true)} />
      )}
      <ConfirmSheet
        isOpen={isConfirming && !voidMutation.isSuccess}
        isDestructive
        title={t('cash.voidTitle')}
        message={t('cash.voidMessage', {amount: formatRupees(handover.amountPaise)})}
        confirmLabel={t('cash.confirmVoid')}
        isLoading={voidMutation.isPending}
        error={voidMutation.error}
        onConfirm={() => voidMutation.mutate(handover.id, {onSuccess: () => showToast(t('cash.voidedToast'))})}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md},
  details: {flex: 1},
  voided: {textDecorationLine: 'line-through'},
});
