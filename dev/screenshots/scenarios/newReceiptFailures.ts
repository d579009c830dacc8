import {getDocumentPath, getOrganizationPath} from '../../../domain/paths';
import type {Backend} from '../../backend';
import {addDonor, addMember, addOrganization, addPendingItem, addReceipt} from '../../fixtures';
import type {Driver} from '../driver';

async function captureUnavailableQr({page, t, press, capture, waitForText}: Driver): Promise<void> {
  await page.getByLabel(t('newReceipt.upi.askOwner')).waitFor({state: 'detached'});
  await press(t('common.modes.upi'));
  await waitForText(t('newReceipt.upi.qrUnavailable'));
  await capture('qr-unavailable');
  await press(t('common.close'));
  await page.getByText(t('newReceipt.upi.notVerified')).scrollIntoViewIfNeeded();
  await capture('upi-unverified');
  await press(t('newReceipt.confirm'));
  await capture('preview-unverified');
  await press(t('newReceipt.upi.showQr'));
  await press(t('newReceipt.upi.verify'));
}

async function captureStorageFailure({page, t, press, fill, capture, waitForText}: Driver): Promise<void> {
  const controls = await page.evaluateHandle(() => {
    const {storage} = window.preview.platform;
    const setItem = storage.setItem.bind(storage);
    storage.setItem = () => Promise.reject(new Error('The storage is full'));
    return {restoreWrites: () => void (storage.setItem = setItem)};
  });
  await press(t('newReceipt.issue'));
  await waitForText(t('sync.storageError'));
  await capture('preview-storage-error');
  // The top-left corner is the sheet's backdrop.
  await page.mouse.click(1, 1);
  await fill(t('newReceipt.amount'), '750');
  await waitForText(t('sync.storageError'));
  await capture('form-storage-error');
  await controls.evaluate(({restoreWrites}) => restoreWrites());
}

export async function captureScreens(driver: Driver, backend: Backend): Promise<void> {
  const {page, t, language, signIn, press, capture, waitForText} = driver;
  const owner = await addOrganization(backend, {language});
  const {orgId} = owner;
  const donorId = await addDonor(backend, owner);
  const pendingItemId = await addPendingItem(backend, owner, {donorId, amountPaise: 50_100});

  await signIn((await addMember(backend, orgId)).uid);
  await press(t('common.tabs.Pending'));
  await press(t('pending.collect'));
  await page.getByText(t('newReceipt.upi.disabledForMember')).scrollIntoViewIfNeeded();
  await capture('upi-disabled');
  await addReceipt(backend, owner, {donorId, pendingItemId, amountPaise: 50_100});
  await page.getByText(t('newReceipt.pending.closed')).scrollIntoViewIfNeeded();
  await capture('pending-closed');

  await page.route('**/signMediaUrl', route => route.abort());
  const upiQrPath = getDocumentPath(orgId, 'media', 'upiQr-1');
  await backend.firestore.doc(getOrganizationPath(orgId)).update({upiQrPath});
  await captureUnavailableQr(driver);
  await driver.ignoreCrashReports();
  await captureStorageFailure(driver);

  await press(t('common.close'));
  await press(t('newReceipt.drafts.keep'));
  await press(t('common.tabs.Home'));
  await press(t('newReceipt.drafts.waiting', {count: 1}));
  await press(t('newReceipt.drafts.discard'));
  await press(t('common.discard'));
  await waitForText(t('newReceipt.drafts.emptyTitle'));
  await capture('drafts-empty');
}
