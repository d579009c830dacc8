import {StackActions, useNavigation} from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import type {Receipt} from '../../../domain/receipt';
import {ListCard, ListRow, SectionHeader} from '../../components/ui';
import {useDateFormat} from '../../hooks/useDateFormat';
import {formatPayment} from '../../services/documents/receiptViewModel';
import {ArchivedPdfRow} from './ArchivedPdfRow';

const LINK_FIELDS = ['replaces', 'replacedBy'] as const;

export function ReceiptRecord({receipt}: {receipt: Receipt}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateTime} = useDateFormat();
  const {collectorName, issuedAt, verifiedByName, cancelledByName, cancelledAt, cancelReason} = receipt;
  return (
    <>
      <SectionHeader title={t('receipt.record.title')} />
      <ListCard>
        <ListRow
          icon={PenLine}
          title={t('receipt.record.issuedBy', {name: collectorName})}
          subtitle={formatDateTime(issuedAt)}
        />
        {verifiedByName !== null && (
          <ListRow
            icon={ShieldCheck}
            tone="success"
            title={t('receipt.record.verifiedBy', {name: verifiedByName})}
            subtitle={formatPayment(receipt, t)}
          />
        )}
        {cancelledAt !== null && (
          <ListRow
            icon={Ban}
            tone="error"
            title={t('receipt.record.cancelledBy', {name: cancelledByName})}
            subtitle={`${formatDateTime(cancelledAt)} · ${cancelReason}`}
          />
        )}
        {LINK_FIELDS.map(field => {
          const link = receipt[field];
          return (
            link && (
              <ListRow
                key={field}
                icon={ArrowLeftRight}
                tone="warning"
                title={t(`receipt.${field}`, {number: link.number})}
                onPress={() => navigation.dispatch(StackActions.push('Receipt', {receiptId: link.id}))}
              />
            )
          );
        })}
        {receipt.pdfPath !== null && <ArchivedPdfRow receipt={receipt} />}
      </ListCard>
    </>
  );
}
