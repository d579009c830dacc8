import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PAYMENT_MODES, type PaymentMode} from '../../../domain/receipt';
import {Field} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {spacing} from '../../theme';
import {ModeTile} from './ModeTile';
import {ReferenceField} from './ReferenceField';
import {UpiSetupBanner, UpiVerificationBanner} from './UpiBanners';
import type {DraftForm} from './useDraftForm';

interface PaymentFieldsProps {
  draftForm: DraftForm;
  onShowQr(): void;
}

export function PaymentFields({draftForm, onShowQr}: PaymentFieldsProps): React.JSX.Element {
  const {t} = useTranslation();
  const {form, draft, changeValues} = draftForm;
  const {mode, isPaymentVerified} = draft.values;
  // A draft or a correction can already be a UPI payment when the QR is removed.
  const isUpiDisabled = useOrganization().organization.upiQrPath === null && mode !== 'upi';

  function selectMode(selectedMode: PaymentMode): void {
    changeValues({mode: selectedMode});
    form.clearErrors('reference');
    if (selectedMode === 'upi') {
      onShowQr();
    }
  }

  return (
    <>
      <Field label={t('newReceipt.paidBy')}>
        <View role="radiogroup" style={styles.tiles}>
          {PAYMENT_MODES.map(tileMode => (
            <ModeTile
              key={tileMode}
              mode={tileMode}
              isSelected={tileMode === mode}
              isDisabled={tileMode === 'upi' && isUpiDisabled}
              onPress={() => selectMode(tileMode)}
            />
          ))}
        </View>
      </Field>
      <ReferenceField draftForm={draftForm} />
      {mode === 'upi' && <UpiVerificationBanner isVerified={isPaymentVerified} onShowQr={onShowQr} />}
      {isUpiDisabled && <UpiSetupBanner />}
    </>
  );
}

const styles = StyleSheet.create({tiles: {flexDirection: 'row', gap: spacing.sm}});
