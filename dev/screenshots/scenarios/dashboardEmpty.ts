import type {Backend} from '../../backend';
import {addOrganization, addReceipt} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens(
  {t, signIn, press, capture, waitForText, setOnline}: Driver,
  backend: Backend,
): Promise<void> {
  const owner = await addOrganization(backend);
  await signIn(owner.uid);
  await waitForText(t('home.emptyTitle'));
  await capture('home');
  await addReceipt(backend, owner, {mode: 'upi', isPaymentVerified: true});
  await waitForText(t('home.inThisEvent', {receipts: t('common.receiptCount', {count: 1})}));
  await capture('home-first-receipt');

  await press(t('cash.title'));
  await waitForText(t('cash.emptyTitle'));
  await capture('cash');
  await press(t('common.back'));
  await press(t('events.title'));
  await waitForText(t('events.noPast'));
  await capture('events');
  await press(t('common.back'));

  await press(t('reports.title'));
  await press(t('history.periods.thisEvent'));
  await press(t('history.periods.yesterday'));
  await waitForText(t('reports.emptyTitle'));
  await capture('reports');
  await setOnline(false);
  await press(t('reports.changePeriod'));
  await press(t('history.periods.thisMonth'));
  await waitForText(t('common.offlineTitle'));
  await capture('reports-offline');
}
