import type {ParseKeys} from 'i18next';
import {useTranslation} from 'react-i18next';
import {Banner, Button, ErrorBanner} from '../../components/ui';
import {usePlan} from '../../hooks/usePlan';
import type {Purchase} from '../../hooks/usePurchase';
import type {BillingPlan} from '../../platform/billing';
import {ExpectedError} from '../../services/expectedError';
import {isAwaitingConfirmation, type PurchaseOutcome} from '../../services/purchases/purchasePlan';
import type {Tone} from '../../theme';

const NOTICES: Record<Exclude<PurchaseOutcome, 'activated'>, {tone: Tone; messageKey: ParseKeys}> = {
  cancelled: {tone: 'neutral', messageKey: 'upgrade.cancelled'},
  nothingToRestore: {tone: 'neutral', messageKey: 'upgrade.nothingToRestore'},
  refunded: {tone: 'neutral', messageKey: 'reasons.PURCHASE_REFUNDED'},
  pending: {tone: 'warning', messageKey: 'reasons.PURCHASE_PENDING'},
  unconfirmed: {tone: 'warning', messageKey: 'reasons.STORE_UNAVAILABLE'},
  otherOrganization: {tone: 'warning', messageKey: 'reasons.PURCHASE_FOR_OTHER_ORGANIZATION'},
  invalid: {tone: 'error', messageKey: 'reasons.PURCHASE_INVALID'},
};

function PurchaseNotice({outcome, error}: Pick<Purchase, 'outcome' | 'error'>): React.JSX.Element | null {
  const {t} = useTranslation();
  if (error instanceof ExpectedError) {
    return <ErrorBanner error={error} />;
  }
  if (error) {
    return <Banner tone="error" message={t('upgrade.failed')} />;
  }
  if (outcome === undefined || outcome === 'activated') {
    return null;
  }
  return <Banner tone={NOTICES[outcome].tone} message={t(NOTICES[outcome].messageKey)} />;
}

export function PurchaseFooter({plan, purchase}: {plan: BillingPlan; purchase: Purchase}): React.JSX.Element {
  const {t} = useTranslation();
  const {isActive} = usePlan();
  const {startAction, runningAction, outcome, error} = purchase;
  const notice = <PurchaseNotice outcome={outcome} error={error} />;

  if (isAwaitingConfirmation(outcome)) {
    return (
      <>
        {notice}
        <Button
          label={t('upgrade.checkPayment')}
          isLoading={runningAction !== undefined}
          onPress={() => startAction({type: 'restore'})}
        />
      </>
    );
  }
  return (
    <>
      {notice}
      <Button
        label={t(isActive ? 'upgrade.extend' : 'upgrade.buy', {price: plan.price})}
        isLoading={runningAction === 'buy'}
        isDisabled={runningAction === 'restore'}
        onPress={() => startAction({type: 'buy', planId: plan.id})}
      />
      <Button
        isCompact
        variant="text"
        label={t('upgrade.restore')}
        isLoading={runningAction === 'restore'}
        isDisabled={runningAction === 'buy'}
        onPress={() => startAction({type: 'restore'})}
      />
    </>
  );
}
