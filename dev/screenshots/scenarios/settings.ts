import {LANGUAGE_NAMES} from '../../../domain/language';
import type {Backend} from '../../backend';
import {FUNCTIONS_URL} from '../../emulatorSettings';
import {addMember, addOrganization, addReceipt} from '../../fixtures';
import type {Driver} from '../driver';

const ORGANIZATION_NAME = 'Navjeevan Mitra Mandal';

export async function captureScreens(
  {page, language, t, signIn, pressControl, enterText, captureScreen, waitForText}: Driver,
  backend: Backend,
): Promise<void> {
  const owner = await addOrganization(backend, {name: ORGANIZATION_NAME, language});
  const collector = await addMember(backend, owner.orgId);
  await addMember(backend, owner.orgId, {name: 'Sneha Kulkarni', status: 'invited'});
  for (const issuer of [owner, collector, collector]) {
    await addReceipt(backend, issuer);
  }

  await signIn(owner.uid);
  await pressControl(t('home.settings'));
  await waitForText(t('settings.invitedMembers', {invitedCount: 1}));
  await captureScreen('owner');
  await pressControl(t('settings.language'));
  await captureScreen('language');
  await pressControl(LANGUAGE_NAMES[language]);
  await page.getByLabel(t('members.signOut.action')).scrollIntoViewIfNeeded();
  await captureScreen('owner-account');
  await pressControl(t('settings.privacy'));
  await captureScreen('privacy');
  await pressControl(t('common.back'));

  await pressControl(t('settings.deletion'));
  await captureScreen('delete-organization');
  await pressControl(t('settings.deleteOrganization.deleteAccount'));
  await pressControl(t('settings.deleteOrganization.confirm'));
  await captureScreen('delete-organization-error');
  await enterText(t('settings.deleteOrganization.nameLabel', {name: ORGANIZATION_NAME}), ORGANIZATION_NAME);
  await pressControl(t('settings.deleteOrganization.confirm'));
  await waitForText(t('settings.deleteOrganization.scheduledTitle'));
  await captureScreen('deletion-scheduled');

  await signIn(collector.uid);
  await pressControl(t('home.settings'));
  await captureScreen('collector');
  await pressControl(t('settings.deletion'));
  await captureScreen('delete-account');
  await pressControl(t('settings.deleteAccount.title'));
  await captureScreen('delete-account-confirm');

  await page.goto(`${FUNCTIONS_URL}/privacy?language=${language}`);
  await captureScreen('privacy-page');
}
