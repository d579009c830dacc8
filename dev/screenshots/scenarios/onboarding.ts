import type {Backend} from '../../backend';
import {addAccount, addMember, addOrganization} from '../../fixtures';
import type {Driver} from '../driver';
import {setImagePickResult} from '../imagePicker';

export async function captureScreens(
  {page, t, signIn, press, fill, capture, waitForText, setOnline}: Driver,
  backend: Backend,
): Promise<void> {
  const collector = await addMember(backend, (await addOrganization(backend)).orgId);
  await signIn(collector.uid);
  await press(t('home.settings'));
  await press(t('onboarding.title'));
  await capture('collector');

  await signIn((await addAccount(backend, {email: 'sunil.kale@example.com'})).uid);
  await waitForText(t('onboarding.join.prompt'));
  await capture('empty');
  await press(t('onboarding.join.prompt'));
  await capture('join-help');
  await press(t('common.done'));
  await press(t('onboarding.title'));
  await capture('errors');

  await fill(t('onboarding.ownerName'), 'Sunil Kale');
  await fill(t('onboarding.name'), 'नवजीवन मित्र मंडळ');
  await press(t('onboarding.type'));
  await capture('types');
  await press(t('onboarding.types.festival'));
  await fill(t('onboarding.addressLine', {number: 1}), 'Sadashiv Peth, Pune 411030');
  await setImagePickResult(page, {status: 'picked', base64: btoa('GIF89a')});
  await press(t('receiptBook.images.logo.choose'));
  await setOnline(false);
  await press(t('onboarding.title'));
  await waitForText(t('common.connectionError'));
  await page.getByText(t('reasons.MEDIA_NOT_AN_IMAGE')).scrollIntoViewIfNeeded();
  await capture('offline-and-wrong-type');
  await press(t('common.more'));
  await capture('menu');
}
