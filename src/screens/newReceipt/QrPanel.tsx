import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {amountTextSchema} from '../../../domain/fields';
import {Amount, Banner, Button, Header, Screen, Text} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {colors} from '../../theme';
import {PaymentQr} from './PaymentQr';
import {ReferenceField} from './ReferenceField';
import type {DraftForm} from './useDraftForm';

interface QrPanelProps {
  /** Its amount must be valid. */
  draftForm: DraftForm;
  onVerified(): void;
  onClose(): void;
}

export function QrPanel({draftForm, onVerified, onClose}: QrPanelProps): React.JSX.Element {
  const {t} = useTranslation();
  const {organization} = useOrganization();
  const {form, draft, changeValues} = draftForm;
  const amountPaise = amountTextSchema.parse(draft.values.amount);

  function verifyPayment(): void {
    changeValues({isPaymentVerified: true});
    onVerified();
  }

  return (
    <Screen
      header={<Header title={t('newReceipt.upi.title')} leading="close" onLeadingPress={onClose} />}
      footer={
        <Button
          label={t('newReceipt.upi.verify')}
          icon={Check}
          variant="success"
          onPress={form.handleSubmit(verifyPayment)}
        />
      }>
      <View>
        <Amount
          amountPaise={amountPaise}
          weight="Bold"
          fontSize={44}
          color={colors.primary}
          align="center"
          allowFontScaling={false}
        />
        <Text variant="strong" align="center">
          {organization.name}
        </Text>
      </View>
      <PaymentQr amountPaise={amountPaise} />
      <Banner message={t('newReceipt.upi.manualCheck')} />
      <ReferenceField draftForm={draftForm} />
    </Screen>
  );
}
