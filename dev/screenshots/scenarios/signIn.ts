import {createRandomMobile} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens({page, t, press, fill, capture, waitForText, setOnline}: Driver): Promise<void> {
  const mobile = createRandomMobile();
  await capture('empty');
  await fill(t('signIn.mobile'), '12345');
  await press(t('common.continue'));
  await capture('invalid');

  await fill(t('signIn.mobile'), mobile);
  await setOnline(false);
  await press(t('common.continue'));
  await waitForText(t('common.connectionError'));
  await capture('offline');
  await setOnline(true);

  await press(t('common.retry'));
  await fill(t('signIn.code.label'), '481');
  await capture('code');
  await fill(t('signIn.code.label'), '481207');
  await waitForText(t('reasons.CODE_INCORRECT'));
  await capture('code-wrong');

  // Only the production functions refuse a new number that has no e-mail.
  const error = {status: 'FAILED_PRECONDITION', details: {reason: 'EMAIL_REQUIRED'}};
  await page.route('**/requestCode', route => route.fulfill({status: 400, json: {error}}));
  await press(t('common.back'));
  await press(t('common.continue'));
  await fill(t('signIn.email'), `sunil${mobile.slice(-4)}@example.com`);
  await capture('email-required');
  await page.route('**/requestCode', () => {});
  await press(t('common.continue'));
  await capture('sending');
  await waitForText(t('common.timeoutError'));
  await capture('timeout');
}
