import {addDays, getIstDateKey} from '../../../domain/istDate';
import type {Backend} from '../../backend';
import {addDonor, addMember, addOrganization, addPendingItem} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens(
  {t, language, signIn, pressControl, enterText, captureScreen, waitForText, setOnline, closeSheet}: Driver,
  backend: Backend,
): Promise<void> {
  const {orgId} = await addOrganization(backend, {language});
  const member = await addMember(backend, orgId, {name: 'रोहन जाधव'});
  const otherMember = await addMember(backend, orgId, {name: 'Sneha Kulkarni'});
  await signIn(member.uid);
  await pressControl(t('common.tabs.Pending'));
  await waitForText(t('pending.empty.all.title'));
  await captureScreen('empty');

  await addDonor(backend, member, {name: 'Meera Shah', mobile: '9876543210'});
  for (const {collector, name, dueInDays, ...fields} of [
    {collector: member, name: 'सुरेश पाटील', purpose: 'वर्गणी', amountPaise: 100_000, dueInDays: -2},
    {collector: otherMember, name: 'Omkar Hardware', purpose: 'Decoration', amountPaise: 500_000, dueInDays: 0},
    {collector: member, name: 'माधुरी जोशी', purpose: 'महाप्रसाद', amountPaise: 210_000, dueInDays: 4},
  ]) {
    const donorId = await addDonor(backend, collector, {name});
    await addPendingItem(backend, collector, {
      ...fields,
      donorId,
      dueDate: addDays(getIstDateKey(Date.now()), dueInDays),
    });
  }
  await waitForText('माधुरी जोशी');
  await captureScreen('list');
  await pressControl(t('pending.scopes.overdue'));
  await captureScreen('overdue');

  await setOnline(false);
  await pressControl('सुरेश पाटील, ₹1,000');
  await captureScreen('actions');
  await pressControl(t('common.delete'));
  await captureScreen('delete');
  await pressControl(t('common.delete'));
  await waitForText(t('pending.empty.overdue.title'));
  await captureScreen('overdue-empty');
  await pressControl(t('common.all'));

  await pressControl(t('pending.add'));
  await pressControl(t('common.save'));
  await captureScreen('form-errors');
  await enterText(t('newReceipt.donor.label'), '9876543210');
  await enterText(t('newReceipt.amount'), '11,000');
  await pressControl(t('pending.dueDate'));
  await captureScreen('due-date');
  await closeSheet();
  await pressControl(t('pending.tomorrow'));
  await captureScreen('form');
  await pressControl(t('common.save'));
  await waitForText(t('sync.offlineWithChanges', {count: 2}));
  await captureScreen('offline');

  await pressControl('Omkar Hardware, ₹5,000');
  await captureScreen('actions-denied');
  await pressControl(t('pending.viewDonor'));
  await pressControl(t('common.more'));
  await captureScreen('donor-menu-denied');
}
