import {toBuffer as renderQrCode} from 'qrcode';
import {getDocumentPath, getOrganizationPath} from '../../../domain/paths';
import type {Backend} from '../../backend';
import {addOrganization} from '../../fixtures';
import {configureReceiptBook} from '../../seed/receiptBook';
import type {Driver} from '../driver';
import {setImagePickResult} from '../imagePicker';

async function captureDesign({page, t, press, fill, capture}: Driver): Promise<void> {
  await press(t('receiptBook.design.title'));
  await capture('design');
  await press(t('receiptBook.design.colors.green'));
  await fill(t('receiptBook.design.prefix'), 'GU-27');
  await press(t('common.save'));
  await capture('design-error');
  await page.getByText(t('receiptBook.newReceiptsOnly')).scrollIntoViewIfNeeded();
  await capture('design-images');
  await press(t('receiptBook.design.preview'));
  await capture('design-preview');
  await press(t('common.keepEditing'));
  await press(t('common.back'));
  await capture('discard');
  await press(t('common.discard'));
}

async function captureUpi({page, t, press, capture, waitForText, setOnline}: Driver): Promise<void> {
  await press(t('receiptBook.upi.title'));
  await capture('upi');
  await press(t('receiptBook.images.upiQr.remove'));
  await capture('upi-empty');
  await setImagePickResult(page, {status: 'denied'});
  await press(t('receiptBook.images.upiQr.choose'));
  await capture('upi-denied');
  await press(t('common.notNow'));

  const qrCode = await renderQrCode('upi://pay?pa=example@invalid', {width: 640});
  await setImagePickResult(page, {status: 'picked', base64: qrCode.toString('base64')});
  await press(t('receiptBook.images.upiQr.choose'));
  await setOnline(false);
  await press(t('common.save'));
  await waitForText(t('common.connectionError'));
  await capture('upi-failed');
  await setOnline(true);
  await press(t('common.retry'));
  await waitForText(t('common.saved'));
  await capture('upi-saved');
}

export async function captureScreens(driver: Driver, backend: Backend): Promise<void> {
  const {page, t, signIn, press, fill, capture, waitForText} = driver;
  const owner = await addOrganization(backend, {regNo: 'F-00000/Pune'});
  await configureReceiptBook(backend, owner);
  await signIn(owner.uid);
  await page.locator('img').first().waitFor({state: 'attached'});
  await press(t('home.settings'));

  await press(t('receiptBook.details.title'));
  await capture('details');
  await press(t('common.back'));

  await press(t('receiptBook.purposes.title'));
  await capture('purposes');
  await fill(t('receiptBook.purposes.label', {number: 2}), 'vargani');
  await press(t('common.save'));
  await capture('purposes-error');
  await press(t('common.back'));
  await press(t('common.discard'));

  await captureDesign(driver);
  await captureUpi(driver);

  await page.route('**/signMediaUrl', route => route.abort());
  const upiQrPath = getDocumentPath(owner.orgId, 'media', 'upiQr-uncached');
  await backend.firestore.doc(getOrganizationPath(owner.orgId)).update({upiQrPath, purposes: []});
  await waitForText(t('settings.noPurposes'));
  await press(t('receiptBook.purposes.title'));
  await capture('purposes-empty');
  await press(t('common.back'));
  await press(t('receiptBook.upi.title'));
  await page.getByText(t('receiptBook.images.loadError')).scrollIntoViewIfNeeded();
  await capture('image-unavailable');
}
