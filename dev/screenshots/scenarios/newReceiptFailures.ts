import {getDocumentPath, getOrganizationPath} from '../../../domain/paths';
import type {Backend} from '../../backend';
import {addDonor, addMember, addOrganization, addPendingItem, addReceipt} from '../../fixtures';
import type {Driver} from '../driver';

async function captureUnavailableQr({page, t, pressControl, captureScreen, waitForText}: Driver): Promise<void> {
  await page.getByLabel(t('newReceipt.upi.askOwner')).waitFor({state: 'detached'});
  await pressControl(t('common.modes.upi'));
  await waitForText(t('newReceipt.upi.qrUnavailable'));
  await captureScreen('qr-unavailable');
  await pressControl(t('common.close'));
  await page.getByText(t('newReceipt.upi.notVerified')).scrollIntoViewIfNeeded();
  await captureScreen('upi-unverified');
  await pressControl(t('newReceipt.confirm'));
  await captureScreen('preview-unverified');
  await pressControl(t('newReceipt.upi.showQr'));
  await pressControl(t('newReceipt.upi.verify'));
}

async function captureStorageFailure({
  page,
  t,
  pressControl,
  enterText,
  captureScreen,
  waitForText,
  closeSheet,
}: Driver): Promise<void> {
  const controls = await page.evaluateHandle(() => {
    const {storage} = window.preview.platform;
    const setItem = storage.setItem.bind(storage);
    storage.setItem = () => Promise.reject(new Error('The storage is full'));
    return {restoreWrites: () => void (storage.setItem = setItem)};
  });
  await pressControl(t('newReceipt.issue'));
  await waitForText(t('sync.storageError'));
  await captureScreen('preview-storage-error');
  await closeSheet();
  await enterText(t('newReceipt.amount'), '750');
  await waitForText(t('sync.storageError'));
  await captureScreen('form-storage-error');
  await controls.evaluate(({restoreWrites}) => restoreWrites());
}

export async function captureScreens(driver: Driver, backend: Backend): Promise<void> {
  const {page, t, language, signIn, pressControl, captureScreen, waitForText} = driver;
  const owner = await addOrganization(backend, {language});
  const {orgId} = owner;
  const donorId = await addDonor(backend, owner);
  const pendingItemId = await addPendingItem(backend, owner, {donorId, amountPaise: 50_100});

  await signIn((await addMember(backend, orgId)).uid);
  await pressControl(t('common.tabs.Pending'));
  await pressControl(t('pending.collect'));
  await page.getByText(t('newReceipt.upi.disabledForMember')).scrollIntoViewIfNeeded();
  await captureScreen('upi-disabled');
  await addReceipt(backend, owner, {donorId, pendingItemId, amountPaise: 50_100});
  await page.getByText(t('newReceipt.pending.closed')).scrollIntoViewIfNeeded();
  await captureScreen('pending-closed');

  await page.route('**/signMediaUrl', route => route.abort());
  const upiQrPath = getDocumentPath(orgId, 'media', 'upiQr-1');
  await backend.firestore.doc(getOrganizationPath(orgId)).update({upiQrPath});
  await captureUnavailableQr(driver);
  await driver.ignoreCrashReports();
  await captureStorageFailure(driver);

  await pressControl(t('common.close'));
  await pressControl(t('newReceipt.drafts.keep'));
  await pressControl(t('common.tabs.Home'));
  await pressControl(t('newReceipt.drafts.waiting', {count: 1}));
  await pressControl(t('newReceipt.drafts.discard'));
  await pressControl(t('common.discard'));
  await waitForText(t('newReceipt.drafts.emptyTitle'));
  await captureScreen('drafts-empty');
}
