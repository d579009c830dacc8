import type {Backend} from '../../backend';
import {addOrganization, addReceipt} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens(
  {t, signIn, pressControl, captureScreen, waitForText, setOnline}: Driver,
  backend: Backend,
): Promise<void> {
  const owner = await addOrganization(backend);
  await signIn(owner.uid);
  await waitForText(t('home.emptyTitle'));
  await captureScreen('home');
  await addReceipt(backend, owner, {mode: 'upi', isPaymentVerified: true});
  await waitForText(t('home.inThisEvent', {receipts: t('common.receiptCount', {count: 1})}));
  await captureScreen('home-first-receipt');

  await pressControl(t('cash.title'));
  await waitForText(t('cash.emptyTitle'));
  await captureScreen('cash');
  await pressControl(t('common.back'));
  await pressControl(t('events.title'));
  await waitForText(t('events.noPast'));
  await captureScreen('events');
  await pressControl(t('common.back'));

  await pressControl(t('reports.title'));
  await pressControl(t('history.periods.thisEvent'));
  await pressControl(t('history.periods.yesterday'));
  await waitForText(t('reports.emptyTitle'));
  await captureScreen('reports');
  await setOnline(false);
  await pressControl(t('reports.changePeriod'));
  await pressControl(t('history.periods.thisMonth'));
  await waitForText(t('common.offlineTitle'));
  await captureScreen('reports-offline');
}
