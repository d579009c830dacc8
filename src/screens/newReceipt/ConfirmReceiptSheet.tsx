import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RESTRICTED_CASH_PAISE} from '../../../domain/limits';
import {parseAmountPaise} from '../../../domain/money';
import {StorageErrorBanner} from '../../components/StorageErrorBanner';
import {Banner, Button, Checkbox, Sheet} from '../../components/ui';
import type {Draft} from '../../services/drafts/draft';
import {spacing} from '../../theme';
import {DraftPreview} from './DraftPreview';
import {UpiVerificationBanner} from './UpiBanners';

/** The handle, the title, the button and their margins. */
const SHEET_CONTROLS_HEIGHT = 180;

interface ConfirmReceiptSheetProps {
  draft: Draft;
  isOpen: boolean;
  isIssuing: boolean;
  saveError: Error | null;
  onShowQr(): void;
  onIssue(): void;
  onClose(): void;
}

function SheetContent({draft, isIssuing, saveError, onShowQr, onIssue}: ConfirmReceiptSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {amount, mode, isPaymentVerified} = draft.values;
  const {height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isCashAccepted, setIsCashAccepted] = useState(false);
  const isCashRestricted = mode === 'cash' && (parseAmountPaise(amount) ?? 0) >= RESTRICTED_CASH_PAISE;
  const isUpiUnverified = mode === 'upi' && !isPaymentVerified;

  // A banner comes first. Without one, the donor and the amount matter more than the organization's header.
  function scrollToDetails(): void {
    if (saveError || isUpiUnverified || isCashRestricted) {
      scrollViewRef.current?.scrollTo({y: 0, animated: false});
    } else {
      scrollViewRef.current?.scrollToEnd({animated: false});
    }
  }
  return (
    <>
      {/* A tall receipt scrolls by itself, so that Issue stays on the screen. */}
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        onContentSizeChange={scrollToDetails}
        style={[styles.preview, {maxHeight: height - top - bottom - SHEET_CONTROLS_HEIGHT}]}
        contentContainerStyle={styles.previewContent}>
        <StorageErrorBanner error={saveError} />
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
      </ScrollView>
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

// The padding inside the scroll view keeps the card's shadow from being clipped.
const styles = StyleSheet.create({
  preview: {marginHorizontal: -spacing.lg, marginVertical: -spacing.sm},
  previewContent: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md},
});
