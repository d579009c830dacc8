import type {Backend} from '../../backend';
import {addAccount, addMember, addOrganization} from '../../fixtures';
import type {Driver} from '../driver';
import {setImagePickResult} from '../imagePicker';

export async function captureScreens(
  {page, t, signIn, pressControl, enterText, captureScreen, waitForText, setOnline}: Driver,
  backend: Backend,
): Promise<void> {
  const collector = await addMember(backend, (await addOrganization(backend)).orgId);
  await signIn(collector.uid);
  await pressControl(t('home.settings'));
  await pressControl(t('onboarding.title'));
  await captureScreen('collector');

  await signIn((await addAccount(backend, {email: 'sunil.kale@example.com'})).uid);
  await waitForText(t('onboarding.join.prompt'));
  await captureScreen('empty');
  await pressControl(t('onboarding.join.prompt'));
  await captureScreen('join-help');
  await pressControl(t('common.done'));
  await pressControl(t('onboarding.title'));
  await captureScreen('errors');

  await enterText(t('onboarding.ownerName'), 'Sunil Kale');
  await enterText(t('onboarding.name'), 'नवजीवन मित्र मंडळ');
  await pressControl(t('onboarding.type'));
  await captureScreen('types');
  await pressControl(t('onboarding.types.festival'));
  await enterText(t('onboarding.addressLine', {number: 1}), 'Sadashiv Peth, Pune 411030');
  await setImagePickResult(page, {status: 'picked', base64: btoa('GIF89a')});
  await pressControl(t('receiptBook.images.logo.choose'));
  await setOnline(false);
  await pressControl(t('onboarding.title'));
  await waitForText(t('common.connectionError'));
  await page.getByText(t('reasons.MEDIA_NOT_AN_IMAGE')).scrollIntoViewIfNeeded();
  await captureScreen('offline-and-wrong-type');
  await pressControl(t('common.more'));
  await captureScreen('menu');
}
