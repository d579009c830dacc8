import {toBuffer as renderQrCode} from 'qrcode';
import {getDocumentPath, getOrganizationPath} from '../../../domain/paths';
import type {Backend} from '../../backend';
import {addOrganization} from '../../fixtures';
import {configureReceiptBook} from '../../seed/receiptBook';
import type {Driver} from '../driver';
import {setImagePickResult} from '../imagePicker';

async function captureDesign({page, t, pressControl, enterText, captureScreen}: Driver): Promise<void> {
  await pressControl(t('receiptBook.design.title'));
  await captureScreen('design');
  await pressControl(t('receiptBook.design.colors.green'));
  await enterText(t('receiptBook.design.prefix'), 'GU-27');
  await pressControl(t('common.save'));
  await captureScreen('design-error');
  await page.getByText(t('receiptBook.newReceiptsOnly')).scrollIntoViewIfNeeded();
  await captureScreen('design-images');
  await pressControl(t('receiptBook.design.preview'));
  await captureScreen('design-preview');
  await pressControl(t('common.keepEditing'));
  await pressControl(t('common.back'));
  await captureScreen('discard');
  await pressControl(t('common.discard'));
}

async function captureUpi({page, t, pressControl, captureScreen, waitForText, setOnline}: Driver): Promise<void> {
  await pressControl(t('receiptBook.upi.title'));
  await captureScreen('upi');
  await pressControl(t('receiptBook.images.upiQr.remove'));
  await captureScreen('upi-empty');
  await setImagePickResult(page, {status: 'denied'});
  await pressControl(t('receiptBook.images.upiQr.choose'));
  await captureScreen('upi-denied');
  await pressControl(t('common.notNow'));

  const qrCode = await renderQrCode('upi://pay?pa=example@invalid', {width: 640});
  await setImagePickResult(page, {status: 'picked', base64: qrCode.toString('base64')});
  await pressControl(t('receiptBook.images.upiQr.choose'));
  await setOnline(false);
  await pressControl(t('common.save'));
  await waitForText(t('common.connectionError'));
  await captureScreen('upi-failed');
  await setOnline(true);
  await pressControl(t('common.retry'));
  await waitForText(t('common.saved'));
  await captureScreen('upi-saved');
}

export async function captureScreens(driver: Driver, backend: Backend): Promise<void> {
  const {page, t, signIn, pressControl, enterText, captureScreen, waitForText} = driver;
  const owner = await addOrganization(backend, {regNo: 'F-00000/Pune'});
  await configureReceiptBook(backend, owner);
  await signIn(owner.uid);
  await page.locator('img').first().waitFor({state: 'attached'});
  await pressControl(t('home.settings'));

  await pressControl(t('receiptBook.details.title'));
  await captureScreen('details');
  await pressControl(t('common.back'));

  await pressControl(t('receiptBook.purposes.title'));
  await captureScreen('purposes');
  await enterText(t('receiptBook.purposes.label', {number: 2}), 'vargani');
  await pressControl(t('common.save'));
  await captureScreen('purposes-error');
  await pressControl(t('common.back'));
  await pressControl(t('common.discard'));

  await captureDesign(driver);
  await captureUpi(driver);

  await page.route('**/signMediaUrl', route => route.abort());
  const upiQrPath = getDocumentPath(owner.orgId, 'media', 'upiQr-uncached');
  await backend.firestore.doc(getOrganizationPath(owner.orgId)).update({upiQrPath, purposes: []});
  await waitForText(t('settings.noPurposes'));
  await pressControl(t('receiptBook.purposes.title'));
  await captureScreen('purposes-empty');
  await pressControl(t('common.back'));
  await pressControl(t('receiptBook.upi.title'));
  await page.getByText(t('receiptBook.images.loadError')).scrollIntoViewIfNeeded();
  await captureScreen('image-unavailable');
}
