import type {Backend} from '../../backend';
import {addMember, addOrganization, addReceipt, createRandomMobile} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens(
  {t, signIn, press, fill, capture, waitForText, setOnline, page}: Driver,
  backend: Backend,
): Promise<void> {
  const {orgId, uid} = await addOrganization(backend);
  await signIn(uid);
  await press(t('home.settings'));
  await press(t('settings.members'));
  await waitForText(t('members.emptyTitle'));
  await capture('empty');

  await press(t('members.invite.title'));
  await fill(t('members.invite.name'), 'Meera Joshi');
  await press(t('members.invite.action'));
  await capture('invite-invalid');
  await fill(t('signIn.mobile'), createRandomMobile());
  await press(t('members.invite.action'));
  await waitForText(t('members.invitation.share'));
  await capture('invited');
  await press(t('members.withdraw.open'));
  await capture('withdraw');
  await press(t('common.notNow'));
  await press(t('members.code.get'));
  await waitForText(t('members.code.share'));
  await capture('code');
  // The top-left corner is the sheet's backdrop.
  await page.mouse.click(1, 1);
  await press(t('common.back'));

  await addReceipt(backend, await addMember(backend, orgId), {amountPaise: 1_250_000});
  await addMember(backend, orgId, {name: 'श्रीकांत ज्ञानेश्वर कुलकर्णी-देशपांडे'});
  await addMember(backend, orgId, {name: 'હિતેશ પટેલ'});
  await addMember(backend, orgId, {name: 'Amit Shinde', status: 'removed'});
  await waitForText('Amit Shinde');
  await capture('list');
  await press(/^Amit Shinde/);
  await capture('removed');
  await press(t('common.back'));

  await press(/^Rohan Jadhav/);
  await capture('active');
  await press(t('members.remove.open'));
  await waitForText(/12,500/);
  await capture('remove');
  await setOnline(false);
  await press(t('members.remove.confirm'));
  await waitForText(t('common.connectionError'));
  await capture('remove-offline');
  await press(t('common.notNow'));
  await press(t('members.code.get'));
  await waitForText(t('common.connectionError'));
  await capture('code-offline');
}
