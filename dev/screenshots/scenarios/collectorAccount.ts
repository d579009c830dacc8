import type {Backend} from '../../backend';
import {addMember, addOrganization} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens(
  {t, signIn, pressControl, enterText, captureScreen, waitForText, setOnline}: Driver,
  backend: Backend,
): Promise<void> {
  const owner = await addOrganization(backend);
  const member = await addMember(backend, owner.orgId, {status: 'invited'});
  await backend.callFunction(owner.uid, 'createMemberSignInCode', member);
  await signIn(member.uid);
  await waitForText(t('members.join.accept'));
  await captureScreen('join');
  await pressControl(t('members.join.accept'));
  await waitForText(t('home.emptyTitle'));

  await pressControl(t('common.tabs.NewReceipt'));
  await setOnline(false);
  await enterText(t('newReceipt.donor.label'), '9876543210');
  await enterText(t('newReceipt.donor.name'), 'Anjali Deshpande');
  await pressControl(t('donors.add'));
  await enterText(t('newReceipt.amount'), '501');
  await pressControl(t('newReceipt.confirm'));
  await pressControl(t('newReceipt.issue'));
  await waitForText(t('newReceipt.drafts.connect'));
  await pressControl(t('common.back'));

  await pressControl(t('home.settings'));
  await pressControl(t('members.signOut.action'));
  await waitForText(t('members.signOut.eraseAction'));
  await captureScreen('sign-out-unsent');
  await pressControl(t('common.notNow'));
  await pressControl(t('settings.profile'));
  await captureScreen('profile');

  await backend.callFunction(owner.uid, 'removeMember', member);
  await setOnline(true);
  await waitForText(t('members.accessEnded.share'));
  await captureScreen('access-ended-unsent');
  await pressControl(t('members.accessEnded.erase'));
  await captureScreen('access-ended-erase');
  await pressControl(t('members.accessEnded.confirmErase'));
  await waitForText(t('signIn.headline'));

  await signIn((await addMember(backend, owner.orgId, {status: 'removed'})).uid);
  await waitForText(t('members.accessEnded.message'));
  await captureScreen('access-ended');
}
