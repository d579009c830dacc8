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

  await press(t('signIn.useOwnEmail'));
  await fill(t('signIn.email'), `sunil${mobile.slice(-4)}@example.com`);
  await capture('email');
  await page.route('**/requestCode', () => {});
  await press(t('common.continue'));
  await capture('sending');
  await waitForText(t('common.timeoutError'));
  await capture('timeout');
}
