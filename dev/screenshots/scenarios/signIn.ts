import {createRandomMobile} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens({
  page,
  t,
  pressControl,
  enterText,
  captureScreen,
  waitForText,
  setOnline,
}: Driver): Promise<void> {
  const mobile = createRandomMobile();
  await captureScreen('empty');
  await enterText(t('signIn.mobile'), '12345');
  await pressControl(t('common.continue'));
  await captureScreen('invalid');

  await enterText(t('signIn.mobile'), mobile);
  await setOnline(false);
  await pressControl(t('common.continue'));
  await waitForText(t('common.connectionError'));
  await captureScreen('offline');
  await setOnline(true);

  await pressControl(t('common.retry'));
  await enterText(t('signIn.code.label'), '481');
  await captureScreen('code');
  await enterText(t('signIn.code.label'), '481207');
  await waitForText(t('reasons.CODE_INCORRECT'));
  await captureScreen('code-wrong');

  // Only the production functions refuse a new number that has no e-mail.
  const error = {status: 'FAILED_PRECONDITION', details: {reason: 'EMAIL_REQUIRED'}};
  await page.route('**/requestCode', route => route.fulfill({status: 400, json: {error}}));
  await pressControl(t('common.back'));
  await pressControl(t('common.continue'));
  await enterText(t('signIn.email'), `sunil${mobile.slice(-4)}@example.com`);
  await captureScreen('email-required');
  await page.route('**/requestCode', () => {});
  await pressControl(t('common.continue'));
  await captureScreen('sending');
  await waitForText(t('common.timeoutError'));
  await captureScreen('timeout');
}
