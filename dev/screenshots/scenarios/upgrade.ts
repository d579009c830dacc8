import {DAY_MS} from '../../../domain/istDate';
import {getOrganizationPath} from '../../../domain/paths';
import type {FakeBilling} from '../../../test/fakes/billing';
import type {Backend} from '../../backend';
import {addMember, addOrganization, addReceipt} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens(
  {page, language, t, signIn, pressControl, captureScreen, waitForText, setOnline, ignoreCrashReports}: Driver,
  backend: Backend,
): Promise<void> {
  const owner = await addOrganization(backend, {language});
  const member = await addMember(backend, owner.orgId);
  await addReceipt(backend, member);
  const organizationReference = backend.firestore.doc(getOrganizationPath(owner.orgId));
  await organizationReference.update({receiptsIssued: 25});
  const buyLabel = t('upgrade.buy', {price: '₹999'});

  function configureBilling(state: Partial<Pick<FakeBilling, 'outcome' | 'isAvailable' | 'delayMs'>>): Promise<void> {
    return page.evaluate(fields => void Object.assign(window.preview.platform.billing, fields), state);
  }

  async function captureText(text: string, name: string): Promise<void> {
    await waitForText(text);
    await captureScreen(name);
  }

  await signIn(owner.uid);
  await pressControl(t('home.settings'));
  await setOnline(false);
  await pressControl(t('upgrade.title'));
  await captureText(t('common.offlineTitle'), 'offline');

  await ignoreCrashReports();
  await configureBilling({isAvailable: false, delayMs: 3000});
  await setOnline(true);
  await captureScreen('loading');
  await captureText(t('upgrade.storeUnavailableTitle'), 'store-unavailable');
  await configureBilling({isAvailable: true, delayMs: 0});
  await pressControl(t('common.retry'));
  await captureText(t('upgrade.priceTerms'), 'offer');
  await pressControl(t('upgrade.restore'));
  await captureText(t('upgrade.nothingToRestore'), 'nothing-to-restore');

  for (const [outcome, message] of [
    ['cancel', t('upgrade.cancelled')],
    ['error', t('upgrade.failed')],
    ['pending', t('reasons.PURCHASE_PENDING')],
  ] as const) {
    await configureBilling({outcome});
    await pressControl(buyLabel);
    await captureText(message, `payment-${outcome}`);
  }

  await page.route('**/verifyPurchase', route => route.abort());
  await page.evaluate(() => window.preview.platform.billing.completePendingPayments());
  await pressControl(t('upgrade.checkPayment'));
  await captureText(t('reasons.STORE_UNAVAILABLE'), 'payment-unconfirmed');
  await page.unroute('**/verifyPurchase');
  await pressControl(t('upgrade.checkPayment'));
  await captureText(t('upgrade.successTitle'), 'success');
  await pressControl(t('common.continue'));
  await captureScreen('settings-paid');
  await pressControl(t('common.back'));

  await organizationReference.update({planExpiresAt: new Date(Date.now() + 9 * DAY_MS)});
  await captureText(t('upgrade.renew'), 'home-reminder');
  await pressControl(t('upgrade.renew'));
  await captureText(t('upgrade.priceTerms'), 'renew');

  await organizationReference.update({planExpiresAt: new Date(Date.now() - 2 * DAY_MS)});
  await signIn(member.uid);
  await waitForText(t('common.tabs.History'));
  await captureText(t('upgrade.renew'), 'home-expired');
  await pressControl(t('upgrade.renew'));
  await captureText(t('upgrade.askOwnerTitle'), 'member');
}
