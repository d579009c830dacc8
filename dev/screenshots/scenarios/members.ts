import {CODE_LIFETIME_MS} from '../../../domain/signInCode';
import type {Backend} from '../../backend';
import {addMember, addOrganization, addReceipt, createRandomMobile} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens(
  {t, signIn, pressControl, enterText, captureScreen, waitForText, setOnline, page, closeSheet}: Driver,
  backend: Backend,
): Promise<void> {
  const {orgId, uid} = await addOrganization(backend);
  await signIn(uid);
  await pressControl(t('home.settings'));
  await pressControl(t('settings.members'));
  await waitForText(t('members.emptyTitle'));
  await captureScreen('empty');

  await pressControl(t('members.invite.title'));
  await enterText(t('members.invite.name'), 'Meera Joshi');
  await pressControl(t('members.invite.action'));
  await captureScreen('invite-invalid');
  await enterText(t('signIn.mobile'), createRandomMobile());
  await pressControl(t('members.invite.action'));
  await waitForText(t('members.invitation.share'));
  await captureScreen('invited');
  await pressControl(t('members.withdraw.open'));
  await captureScreen('withdraw');
  await pressControl(t('common.notNow'));
  await pressControl(t('members.code.get'));
  await waitForText(t('members.code.share'));
  await captureScreen('code');
  await page.evaluate(offsetMs => {
    const getNowMs = Date.now;
    Date.now = () => getNowMs() + offsetMs;
  }, CODE_LIFETIME_MS);
  await waitForText(t('members.code.expired'));
  await captureScreen('code-expired');
  await closeSheet();
  await pressControl(t('common.back'));

  await addReceipt(backend, await addMember(backend, orgId), {amountPaise: 1_250_000});
  await addMember(backend, orgId, {name: 'श्रीकांत ज्ञानेश्वर कुलकर्णी-देशपांडे'});
  await addMember(backend, orgId, {name: 'હિતેશ પટેલ'});
  await addMember(backend, orgId, {name: 'Amit Shinde', status: 'removed'});
  await waitForText('Amit Shinde');
  await captureScreen('list');
  await pressControl(/^Amit Shinde/);
  await captureScreen('removed');
  await pressControl(t('common.back'));

  await pressControl(/^Rohan Jadhav/);
  await captureScreen('active');
  await pressControl(t('members.remove.open'));
  await waitForText(/12,500/);
  await captureScreen('remove');
  await setOnline(false);
  await pressControl(t('members.remove.confirm'));
  await waitForText(t('common.connectionError'));
  await captureScreen('remove-offline');
  await pressControl(t('common.notNow'));
  await pressControl(t('members.code.get'));
  await waitForText(t('common.connectionError'));
  await captureScreen('code-offline');
}
