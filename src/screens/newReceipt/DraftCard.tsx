import {useNavigation} from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {parseAmountPaise} from '../../../domain/money';
import {Amount, Avatar, Badge, Button, Card, IconButton, IconTile, ListRow} from '../../components/ui';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useDonor} from '../../hooks/useDonors';
import {type Draft, isDraftReady} from '../../services/drafts/draft';
import {colors, spacing} from '../../theme';

const STATUS_TONES = {editing: 'neutral', confirmed: 'success', sent: 'warning', rejected: 'error'} as const;

interface DraftCardProps {
  draft: Draft;
  isIssuing: boolean;
  isDisabled: boolean;
  onIssue(): void;
  onDiscard(): void;
}

export function DraftCard({draft, isIssuing, isDisabled, onIssue, onDiscard}: DraftCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateTime} = useDateFormat();
  const {receiptId: draftId, values, correction} = draft;
  const donorName = useDonor(values.donorId)?.name ?? values.donorEntry.name;
  const status = draft.rejection ? 'rejected' : draft.status;
  const details = [
    correction && t('newReceipt.correction.title', {number: correction.original.number}),
    values.purpose,
    t(`common.modes.${values.mode}`),
  ];

  function openDraft(): void {
    navigation.navigate(status === 'editing' ? 'NewReceipt' : 'Draft', {draftId});
  }

  const action = isDraftReady(draft)
    ? {label: t('newReceipt.issue'), onPress: onIssue}
    : {label: t(status === 'editing' ? 'common.continue' : 'newReceipt.drafts.review'), onPress: openDraft};
  return (
    <Card style={styles.card}>
      <ListRow
        title={donorName || t('newReceipt.drafts.noDonor')}
        subtitle={`${details.filter(Boolean).join(' · ')}\n${formatDateTime(draft.createdAt)}`}
        leading={donorName ? <Avatar name={donorName} /> : <IconTile icon={FileClock} tone="neutral" />}
        trailing={<Amount amountPaise={parseAmountPaise(values.amount) ?? 0} weight="Bold" isTabular />}
        onPress={isDisabled ? undefined : openDraft}
      />
      <View style={styles.actions}>
        <View style={styles.status}>
          {!isIssuing && <Badge label={t(`newReceipt.drafts.statuses.${status}`)} tone={STATUS_TONES[status]} />}
        </View>
        <IconButton
          icon={Trash}
          label={t('newReceipt.drafts.discard')}
          color={colors.secondaryText}
          isDisabled={isDisabled}
          onPress={onDiscard}
        />
        <Button {...action} variant="secondary" isCompact isLoading={isIssuing} isDisabled={isDisabled && !isIssuing} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: 0, paddingBottom: spacing.sm, paddingHorizontal: spacing.md, marginBottom: spacing.md},
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  status: {flex: 1, alignItems: 'flex-start'},
});
