import {accountSchema} from '../../../domain/account';
import {getAccount} from '../../../functions/src/signIn/accountStore';
import type {Backend} from '../../backend';
import {addOrganization} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens(
  {t, signIn, pressControl, enterText, captureScreen, waitForText}: Driver,
  backend: Backend,
): Promise<void> {
  const {uid} = await addOrganization(backend);
  const {phone, email} = accountSchema.parse(await getAccount(backend.firestore, uid));

  async function addInvite(name: string): Promise<string> {
    const {orgId, uid: ownerUid} = await addOrganization(backend, {name});
    await backend.callFunction(ownerUid, 'inviteMember', {orgId, name: 'Sunil Kale', phone, email});
    return orgId;
  }

  await signIn(uid);
  await waitForText(t('home.emptyTitle'));
  const joinedOrgName = 'श्री ज्ञानेश्वर ट्रस्ट';
  await backend.callFunction(uid, 'acceptInvite', {orgId: await addInvite(joinedOrgName)});
  const orgName = 'Sahyadri Co-operative Housing Society';
  await addInvite(orgName);
  await pressControl(t('members.switcher.open'));
  await waitForText(orgName);
  await captureScreen('switcher');
  await pressControl(t('members.join.title', {orgName}));
  await pressControl(t('members.join.decline'));
  await captureScreen('decline');
  await pressControl(t('members.join.decline'));
  await waitForText(t('members.join.none'));
  await captureScreen('no-invites');
  await pressControl(t('common.done'));

  await pressControl(t('members.switcher.open'));
  await pressControl(joinedOrgName);
  await pressControl(t('home.settings'));
  await pressControl(t('settings.deletion'));
  await captureScreen('delete-account-refused');
  await pressControl(t('settings.deleteAccount.openOrganization'));

  await pressControl(t('home.settings'));
  await pressControl(t('members.signOut.action'));
  await captureScreen('sign-out');
  await pressControl(t('common.notNow'));
  await pressControl(t('settings.profile'));
  await captureScreen('profile');
  await pressControl(t('members.profile.changeEmail'));
  await enterText(t('members.profile.newEmail'), `sunil${phone.slice(-4)}@example.com`);
  await captureScreen('email');
  await pressControl(t('members.profile.sendCode'));
  await waitForText(t('signIn.code.label'));
  await captureScreen('email-code');
}
