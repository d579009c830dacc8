import {formatMobileNumber} from '../../../domain/mobileNumber';
import type {Backend} from '../../backend';
import {addDonor, addOrganization, addPendingItem, addReceipt, type FixtureMember} from '../../fixtures';
import type {Driver} from '../driver';

const DONOR_NAME = 'Anjali Deshpande';
const NEW_DONOR_NAME = 'Suresh Patil';

async function addDonors(backend: Backend, owner: FixtureMember): Promise<void> {
  const donorId = await addDonor(backend, owner, {
    name: DONOR_NAME,
    mobile: '9876543210',
    address: 'Flat 12, Shanti Niwas, Sadashiv Peth',
    notes: 'At home after 6 pm',
  });
  await addReceipt(backend, owner, {donorId, purpose: 'Vargani'});
  await addReceipt(backend, owner, {donorId, amountPaise: 210_000, mode: 'upi', isPaymentVerified: true});
  await addPendingItem(backend, owner, {donorId, purpose: 'Mahaprasad'});
  await addDonor(backend, owner, {name: 'Lata Naik', mobile: null});
  await addDonor(backend, owner, {name: 'Vikram Pawar', archived: true});
  const amountsByName = {'Farhan Khan': 25_100, 'श्रीकृष्ण स्वीट मार्ट': 500_100, 'હિતેશભાઈ પટેલ': 1_100_000};
  for (const [name, amountPaise] of Object.entries(amountsByName)) {
    await addReceipt(backend, owner, {donorId: await addDonor(backend, owner, {name}), amountPaise});
  }
}

async function captureDetail({t, press, capture, waitForText}: Driver): Promise<void> {
  await press(DONOR_NAME);
  await waitForText('₹2,100');
  await capture('detail');
  await press(t('common.more'));
  await capture('menu');
  await press(t('common.delete'));
  await capture('delete-refused');
  await press(t('donors.archive'));
  await waitForText(t('donors.archivedNotice'));
  await capture('detail-archived');
  await press(t('donors.restore'));
  await press(t('common.back'));
}

async function captureForm({t, press, fill, capture, waitForText, setOnline}: Driver): Promise<void> {
  await fill(t('donors.searchPlaceholder'), NEW_DONOR_NAME);
  await waitForText(t('donors.noMatchTitle'));
  await capture('no-match');
  await press(t('donors.add'));
  await press(t('common.save'));
  await capture('form-error');
  await fill(t('donors.mobile'), '98765 43210');
  await capture('form-duplicate');
  await setOnline(false);
  await fill(t('donors.mobile'), '91234 56789');
  await fill(t('donors.address'), '4 Laxmi Road');
  await press(t('common.save'));
  await waitForText(formatMobileNumber('9123456789'));
  await capture('detail-unsent');
}

export async function captureScreens(driver: Driver, backend: Backend): Promise<void> {
  const {t, signIn, press, capture, waitForText, setOnline} = driver;
  const owner = await addOrganization(backend);
  await signIn(owner.uid);
  await press(t('common.tabs.Donors'));
  await waitForText(t('donors.empty.all.title'));
  await capture('empty');

  await addDonors(backend, owner);
  await waitForText('₹11,000');
  await capture('list');
  await press(t('donors.notYetThisEvent'));
  await capture('not-yet-this-event');
  await press(t('common.all'));
  await captureDetail(driver);
  await captureForm(driver);

  await press(t('common.more'));
  await press(t('common.delete'));
  await capture('delete');
  await press(t('common.notNow'));
  await press(t('common.back'));
  await press(t('common.clear'));
  await capture('list-offline');
  await press(t('sync.offlineWithChanges', {count: 1}));
  await capture('unsent-queued');

  await addDonor(backend, owner, {name: 'सुरेश पाटील', mobile: '9123456789'});
  await setOnline(true);
  await waitForText(t('sync.donorMerged'));
  await capture('unsent-rejected');
  await press(t('sync.fix'));
  await capture('form-edit');
  await press(t('common.save'));
  await waitForText(t('sync.emptyTitle'));
  await capture('unsent-empty');
}
