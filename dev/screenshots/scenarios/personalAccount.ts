import {accountSchema} from '../../../domain/account';
import {getAccount} from '../../../functions/src/signIn/accountStore';
import type {Backend} from '../../backend';
import {addOrganization} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens(
  {t, signIn, press, fill, capture, waitForText}: Driver,
  backend: Backend,
): Promise<void> {
  const {uid} = await addOrganization(backend);
  const {phone, email} = accountSchema.parse(await getAccount(backend.firestore, uid));

  async function addInvite(name: string): Promise<string> {
    const {orgId, uid: ownerUid} = await addOrganization(backend, {name});
    await backend.call(ownerUid, 'inviteMember', {orgId, name: 'Sunil Kale', phone, email});
    return orgId;
  }

  await signIn(uid);
  await waitForText(t('home.emptyTitle'));
  const joinedOrgName = 'श्री ज्ञानेश्वर ट्रस्ट';
  await backend.call(uid, 'acceptInvite', {orgId: await addInvite(joinedOrgName)});
  const orgName = 'Sahyadri Co-operative Housing Society';
  await addInvite(orgName);
  await press(t('members.switcher.open'));
  await waitForText(orgName);
  await capture('switcher');
  await press(t('members.join.title', {orgName}));
  await press(t('members.join.decline'));
  await capture('decline');
  await press(t('members.join.decline'));
  await waitForText(t('members.join.none'));
  await capture('no-invites');
  await press(t('common.done'));

  await press(t('members.switcher.open'));
  await press(joinedOrgName);
  await press(t('home.settings'));
  await press(t('settings.deletion'));
  await capture('delete-account-refused');
  await press(t('settings.deleteAccount.openOrganization'));

  await press(t('home.settings'));
  await press(t('members.signOut.action'));
  await capture('sign-out');
  await press(t('common.notNow'));
  await press(t('settings.profile'));
  await capture('profile');
  await press(t('members.profile.changeEmail'));
  await fill(t('members.profile.newEmail'), `sunil${phone.slice(-4)}@example.com`);
  await capture('email');
  await press(t('members.profile.sendCode'));
  await waitForText(t('signIn.code.label'));
  await capture('email-code');
}
