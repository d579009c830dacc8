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

async function captureDetail({t, pressControl, captureScreen, waitForText}: Driver): Promise<void> {
  await pressControl(DONOR_NAME);
  await waitForText('₹2,100');
  await captureScreen('detail');
  await pressControl(t('common.more'));
  await captureScreen('menu');
  await pressControl(t('common.delete'));
  await captureScreen('delete-refused');
  await pressControl(t('donors.archive'));
  await waitForText(t('donors.archivedNotice'));
  await captureScreen('detail-archived');
  await pressControl(t('donors.restore'));
  await pressControl(t('common.back'));
}

async function captureForm({t, pressControl, enterText, captureScreen, waitForText, setOnline}: Driver): Promise<void> {
  await enterText(t('donors.searchPlaceholder'), NEW_DONOR_NAME);
  await waitForText(t('donors.noMatchTitle'));
  await captureScreen('no-match');
  await pressControl(t('donors.add'));
  await pressControl(t('common.save'));
  await captureScreen('form-error');
  await enterText(t('donors.mobile'), '98765 43210');
  await captureScreen('form-duplicate');
  await setOnline(false);
  await enterText(t('donors.mobile'), '91234 56789');
  await enterText(t('donors.address'), '4 Laxmi Road');
  await pressControl(t('common.save'));
  await waitForText(formatMobileNumber('9123456789'));
  await captureScreen('detail-unsent');
}

export async function captureScreens(driver: Driver, backend: Backend): Promise<void> {
  const {t, signIn, pressControl, captureScreen, waitForText, setOnline} = driver;
  const owner = await addOrganization(backend);
  await signIn(owner.uid);
  await pressControl(t('common.tabs.Donors'));
  await waitForText(t('donors.empty.all.title'));
  await captureScreen('empty');

  await addDonors(backend, owner);
  await waitForText('₹11,000');
  await captureScreen('list');
  await pressControl(t('donors.notYetThisEvent'));
  await captureScreen('not-yet-this-event');
  await pressControl(t('common.all'));
  await captureDetail(driver);
  await captureForm(driver);

  await pressControl(t('common.more'));
  await pressControl(t('common.delete'));
  await captureScreen('delete');
  await pressControl(t('common.notNow'));
  await pressControl(t('common.back'));
  await pressControl(t('common.clear'));
  await captureScreen('list-offline');
  await pressControl(t('sync.offlineWithChanges', {count: 1}));
  await captureScreen('unsent-queued');

  await addDonor(backend, owner, {name: 'सुरेश पाटील', mobile: '9123456789'});
  await setOnline(true);
  await waitForText(t('sync.donorMerged'));
  await captureScreen('unsent-rejected');
  await pressControl(t('sync.fix'));
  await captureScreen('form-edit');
  await pressControl(t('common.save'));
  await waitForText(t('sync.emptyTitle'));
  await captureScreen('unsent-empty');
}
