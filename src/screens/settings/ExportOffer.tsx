import Download from 'lucide-react-native/icons/download';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReceiptFilter} from '../../../domain/receiptFilter';
import {ExportSheet} from '../../components/ExportSheet';
import {ListCard, ListRow} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';

const ALL_RECEIPTS: ReceiptFilter = {};

/** Offers every receipt as a file before the organization is erased. */
export function ExportOffer(): React.JSX.Element | null {
  const {t} = useTranslation();
  const {receiptsIssued} = useOrganization().organization;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (receiptsIssued === 0) {
    return null;
  }
  return (
    <>
      <ListCard>
        <ListRow
          icon={Download}
          title={t('settings.deleteOrganization.export')}
          subtitle={t('common.receiptCount', {count: receiptsIssued})}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      <ExportSheet filter={ALL_RECEIPTS} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
