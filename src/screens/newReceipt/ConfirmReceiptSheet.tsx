import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RESTRICTED_CASH_PAISE} from '../../../domain/limits';
import {parseAmountPaise} from '../../../domain/money';
import {Checkbox} from '../../components/Checkbox';
import {Banner, Button, Sheet} from '../../components/ui';
import type {Draft} from '../../services/drafts/draft';
import {DraftPreview} from './DraftPreview';
import {UpiVerificationBanner} from './UpiBanners';

interface ConfirmReceiptSheetProps {
  draft: Draft;
  isOpen: boolean;
  isIssuing: boolean;
  hasSaveFailed: boolean;
  onShowQr(): void;
  onIssue(): void;
  onClose(): void;
}

function SheetContent({
  draft,
  isIssuing,
  hasSaveFailed,
  onShowQr,
  onIssue,
}: ConfirmReceiptSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {amount, mode, isPaymentVerified} = draft.values;
  const [isCashAccepted, setIsCashAccepted] = useState(false);
  const isCashRestricted = mode === 'cash' && (parseAmountPaise(amount) ?? 0) >= RESTRICTED_CASH_PAISE;
  const isUpiUnverified = mode === 'upi' && !isPaymentVerified;
  return (
    <>
      {isUpiUnverified && <UpiVerificationBanner isVerified={false} onShowQr={onShowQr} />}
      {isCashRestricted && (
        <>
          <Banner tone="error" icon={TriangleAlert} message={t('newReceipt.restrictedCash')} />
          <Checkbox
            label={t('newReceipt.acceptRestrictedCash')}
            isChecked={isCashAccepted}
            onChange={setIsCashAccepted}
          />
        </>
      )}
      <DraftPreview draft={draft} />
      {hasSaveFailed && <Banner tone="error" message={t('sync.storageError')} />}
      <Button
        label={t('newReceipt.issue')}
        isDisabled={isUpiUnverified || (isCashRestricted && !isCashAccepted)}
        isLoading={isIssuing}
        onPress={onIssue}
      />
    </>
  );
}

export function ConfirmReceiptSheet(props: ConfirmReceiptSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Sheet
      isOpen={props.isOpen}
      title={t('newReceipt.confirmTitle')}
      isLocked={props.isIssuing}
      onClose={props.onClose}>
      <SheetContent {...props} />
    </Sheet>
  );
}
