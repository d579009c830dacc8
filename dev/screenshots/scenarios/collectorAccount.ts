import type {Backend} from '../../backend';
import {addMember, addOrganization} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens(
  {t, signIn, press, fill, capture, waitForText, setOnline}: Driver,
  backend: Backend,
): Promise<void> {
  const owner = await addOrganization(backend);
  const member = await addMember(backend, owner.orgId, {status: 'invited'});
  await backend.call(owner.uid, 'createMemberSignInCode', member);
  await signIn(member.uid);
  await waitForText(t('members.join.accept'));
  await capture('join');
  await press(t('members.join.accept'));
  await waitForText(t('home.emptyTitle'));

  await press(t('common.tabs.NewReceipt'));
  await setOnline(false);
  await fill(t('newReceipt.donor.label'), '9876543210');
  await fill(t('newReceipt.donor.name'), 'Anjali Deshpande');
  await press(t('donors.add'));
  await fill(t('newReceipt.amount'), '501');
  await press(t('newReceipt.confirm'));
  await press(t('newReceipt.issue'));
  await waitForText(t('newReceipt.drafts.connect'));
  await press(t('common.back'));

  await press(t('home.settings'));
  await press(t('members.signOut.action'));
  await waitForText(t('members.signOut.eraseAction'));
  await capture('sign-out-unsent');
  await press(t('common.notNow'));
  await press(t('settings.profile'));
  await capture('profile');

  await backend.call(owner.uid, 'removeMember', member);
  await setOnline(true);
  await waitForText(t('members.accessEnded.share'));
  await capture('access-ended-unsent');
  await press(t('members.accessEnded.erase'));
  await capture('access-ended-erase');
  await press(t('members.accessEnded.confirmErase'));
  await waitForText(t('signIn.headline'));

  await signIn((await addMember(backend, owner.orgId, {status: 'removed'})).uid);
  await waitForText(t('members.accessEnded.message'));
  await capture('access-ended');
}
