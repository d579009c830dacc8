import {LANGUAGE_NAMES} from '../../../domain/language';
import type {Backend} from '../../backend';
import {FUNCTIONS_URL} from '../../emulatorSettings';
import {addMember, addOrganization, addReceipt} from '../../fixtures';
import type {Driver} from '../driver';

const ORGANIZATION_NAME = 'Navjeevan Mitra Mandal';

export async function captureScreens(
  {page, language, t, signIn, press, fill, capture, waitForText}: Driver,
  backend: Backend,
): Promise<void> {
  const owner = await addOrganization(backend, {name: ORGANIZATION_NAME, language});
  const collector = await addMember(backend, owner.orgId);
  await addMember(backend, owner.orgId, {name: 'Sneha Kulkarni', status: 'invited'});
  for (const issuer of [owner, collector, collector]) {
    await addReceipt(backend, issuer);
  }

  await signIn(owner.uid);
  await press(t('home.settings'));
  await waitForText(t('settings.invitedMembers', {invitedCount: 1}));
  await capture('owner');
  await press(t('settings.language'));
  await capture('language');
  await press(LANGUAGE_NAMES[language]);
  await page.getByLabel(t('members.signOut.action')).scrollIntoViewIfNeeded();
  await capture('owner-account');
  await press(t('settings.privacy'));
  await capture('privacy');
  await press(t('common.back'));

  await press(t('settings.deletion'));
  await capture('delete-organization');
  await press(t('settings.deleteOrganization.deleteAccount'));
  await press(t('settings.deleteOrganization.confirm'));
  await capture('delete-organization-error');
  await fill(t('settings.deleteOrganization.nameLabel', {name: ORGANIZATION_NAME}), ORGANIZATION_NAME);
  await press(t('settings.deleteOrganization.confirm'));
  await waitForText(t('settings.deleteOrganization.scheduledTitle'));
  await capture('deletion-scheduled');

  await signIn(collector.uid);
  await press(t('home.settings'));
  await capture('collector');
  await press(t('settings.deletion'));
  await capture('delete-account');
  await press(t('settings.deleteAccount.title'));
  await capture('delete-account-confirm');

  await page.goto(`${FUNCTIONS_URL}/privacy?language=${language}`);
  await capture('privacy-page');
}
