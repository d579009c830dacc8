import {addDays, getIstDateKey} from '../../../domain/istDate';
import type {Backend} from '../../backend';
import {addDonor, addMember, addOrganization, addPendingItem} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens(
  {page, t, language, signIn, press, fill, capture, waitForText, setOnline}: Driver,
  backend: Backend,
): Promise<void> {
  const {orgId} = await addOrganization(backend, {language});
  const member = await addMember(backend, orgId, {name: 'रोहन जाधव'});
  const otherMember = await addMember(backend, orgId, {name: 'Sneha Kulkarni'});
  await signIn(member.uid);
  await press(t('common.tabs.Pending'));
  await waitForText(t('pending.empty.all.title'));
  await capture('empty');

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
  await capture('list');
  await press(t('pending.scopes.overdue'));
  await capture('overdue');

  await setOnline(false);
  await press('सुरेश पाटील, ₹1,000');
  await capture('actions');
  await press(t('common.delete'));
  await capture('delete');
  await press(t('common.delete'));
  await waitForText(t('pending.empty.overdue.title'));
  await capture('overdue-empty');
  await press(t('common.all'));

  await press(t('pending.add'));
  await press(t('common.save'));
  await capture('form-errors');
  await fill(t('newReceipt.donor.label'), '9876543210');
  await fill(t('newReceipt.amount'), '11,000');
  await press(t('pending.dueDate'));
  await capture('due-date');
  // The top of the backdrop closes the sheet.
  await page.mouse.click(200, 5);
  await press(t('pending.tomorrow'));
  await capture('form');
  await press(t('common.save'));
  await waitForText(t('sync.offlineWithChanges', {count: 2}));
  await capture('offline');

  await press('Omkar Hardware, ₹5,000');
  await capture('actions-denied');
  await press(t('pending.viewDonor'));
  await press(t('common.more'));
  await capture('donor-menu-denied');
}
