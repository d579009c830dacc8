import QRCode from 'qrcode';
import type {Language} from '../../../domain/language';
import {getDocumentPath, getOrganizationPath} from '../../../domain/paths';
import {getDefaultPurposes} from '../../../functions/src/organizations/defaultPurposes';
import type {Backend} from '../../backend';
import {
  activatePlan,
  addDonor,
  addMember,
  addOrganization,
  addPendingItem,
  addReceipt,
  type FixtureMember,
} from '../../fixtures';
import type {Driver} from '../driver';

const UTR = '612345678901';

function getFirstPurpose(language: Language): string {
  return getDefaultPurposes('festival', language)[0] ?? '';
}

async function uploadUpiQr(backend: Backend, {orgId, uid}: FixtureMember): Promise<void> {
  const upiQrPath = getDocumentPath(orgId, 'media', 'upiQr-1');
  const image = await QRCode.toBuffer('upi://pay?pa=navjeevan@example', {width: 600, margin: 1});
  await backend.callFunction(uid, 'putMedia', {path: upiQrPath, base64: image.toString('base64')});
  await backend.firestore.doc(getOrganizationPath(orgId)).update({upiQrPath, upiId: 'navjeevan@example'});
}

async function captureForm({t, pressControl, enterText, captureScreen, waitForText}: Driver): Promise<void> {
  await pressControl(t('common.tabs.NewReceipt'));
  await captureScreen('01-empty');
  await pressControl(t('newReceipt.confirm'));
  await captureScreen('02-errors');
  await enterText(t('newReceipt.donor.label'), '9876');
  await waitForText('Anjali Deshpande');
  await captureScreen('03-matches');
  await pressControl(t('newReceipt.donor.searchByName'));
  await enterText(t('newReceipt.donor.label'), 'Meera Kulkarni');
  await captureScreen('04-no-match');
  await pressControl(t('donors.add'));
  await enterText(t('newReceipt.donor.label'), '9123456789');
  await captureScreen('05-new-donor');
  await pressControl(t('donors.add'));
  await enterText(t('newReceipt.amount'), '999999.50');
  await pressControl(t('newReceipt.other'));
  await enterText(t('newReceipt.otherPurpose'), 'Silver crown');
  await pressControl(t('common.modes.cheque'));
  await captureScreen('06-cheque');
  await pressControl(t('common.modes.cash'));
  await pressControl(t('newReceipt.confirm'));
  await captureScreen('07-restricted-cash');
}

async function captureOfflineDrafts({
  t,
  pressControl,
  enterText,
  captureScreen,
  waitForText,
  setOnline,
}: Driver): Promise<void> {
  await setOnline(false);
  await pressControl(t('newReceipt.acceptRestrictedCash'));
  await pressControl(t('newReceipt.issue'));
  await waitForText(t('newReceipt.drafts.connect'));
  await captureScreen('08-offline-draft');
  await pressControl(t('receipt.actions.next'));
  await enterText(t('newReceipt.donor.label'), '9876501234');
  await captureScreen('09-pending-offered');
  await pressControl(t('newReceipt.pending.collect'));
  await enterText(t('newReceipt.amount'), '400');
  await captureScreen('10-pending-remainder');
  await pressControl(t('newReceipt.confirm'));
  await pressControl(t('newReceipt.issue'));
  await pressControl(t('receipt.actions.next'));
  await setOnline(true);
}

async function captureUpi({
  t,
  language,
  pressControl,
  enterText,
  captureScreen,
  waitForText,
  page,
}: Driver): Promise<void> {
  await enterText(t('newReceipt.donor.label'), '9876543210');
  await pressControl('₹501');
  await pressControl(getFirstPurpose(language));
  await page.getByLabel(t('newReceipt.upi.uploadQr')).waitFor({state: 'detached'});
  await captureScreen('11-filled');
  await pressControl(t('common.modes.upi'));
  await page.getByLabel(t('newReceipt.upi.qrCode')).first().waitFor();
  await captureScreen('12-qr-panel');
  await pressControl(t('newReceipt.upi.amountQr'));
  await enterText(t('newReceipt.references.upi.label'), '6123');
  await pressControl(t('newReceipt.upi.verify'));
  await captureScreen('13-qr-with-amount');
  await enterText(t('newReceipt.references.upi.label'), UTR);
  await pressControl(t('newReceipt.upi.verify'));
  await captureScreen('14-preview');
  await pressControl(t('newReceipt.issue'));
  await waitForText(t('newReceipt.drafts.issueWithSameUtr'));
  await captureScreen('15-duplicate-utr');
}

async function captureDraftList({t, pressControl, captureScreen, waitForText}: Driver): Promise<void> {
  await pressControl(t('receipt.actions.next'));
  await pressControl('₹251');
  await pressControl(t('common.close'));
  await captureScreen('16-keep-draft');
  await pressControl(t('newReceipt.drafts.keep'));
  await pressControl(t('newReceipt.drafts.waiting', {count: 4}));
  await captureScreen('17-drafts');
  await pressControl(t('newReceipt.drafts.issueAll', {draftCount: 2}));
  await waitForText(/NMM-22/);
  await captureScreen('18-drafts-issued');
  await pressControl(t('newReceipt.drafts.discard'));
  await captureScreen('19-discard');
  await pressControl(t('common.discard'));
}

async function captureCancellation({t, pressControl, captureScreen}: Driver): Promise<void> {
  await pressControl(/^NMM-22/);
  await pressControl(t('common.more'));
  await pressControl(t('newReceipt.cancel.confirm'));
  await pressControl(t('newReceipt.cancel.suggestions.wrongAmount'));
  await captureScreen('20-cancel');
  await pressControl(t('newReceipt.cancel.correct'));
  await pressControl('₹251');
  await captureScreen('21-correction');
}

async function captureFailedCorrection({
  t,
  pressControl,
  captureScreen,
  waitForText,
  abortNextRequest,
}: Driver): Promise<void> {
  await abortNextRequest('correctReceipt');
  await pressControl(t('newReceipt.confirm'));
  await pressControl(t('newReceipt.issue'));
  await waitForText(t('newReceipt.drafts.sentHint'));
  await captureScreen('22-unknown-outcome');
}

async function captureFreeLimit({t, pressControl, captureScreen, waitForText, page}: Driver): Promise<void> {
  await pressControl(t('newReceipt.issue'));
  await page.getByRole('heading', {name: t('upgrade.title'), exact: true}).waitFor();
  await pressControl(t('common.back'));
  await waitForText(t('reasons.FREE_LIMIT_REACHED'));
  await captureScreen('23-free-limit');
}

export async function captureScreens(driver: Driver, backend: Backend): Promise<void> {
  const owner = await addOrganization(backend, {
    language: driver.language,
    addressLines: ['1204, Tilak Road', 'Sadashiv Peth', 'Pune 411030'],
    regNo: 'F-00000/Pune',
  });
  const {orgId} = owner;
  const donorId = await addDonor(backend, owner, {mobile: '9876543210'});
  const pledgedDonorId = await addDonor(backend, owner, {name: 'श्रीकांत पाटील', mobile: '9876501234'});
  await addPendingItem(backend, owner, {donorId: pledgedDonorId, purpose: getFirstPurpose(driver.language)});
  await addReceipt(backend, await addMember(backend, orgId), {
    donorId,
    mode: 'upi',
    reference: UTR,
    isPaymentVerified: true,
  });
  await backend.firestore.doc(getOrganizationPath(orgId)).update({receiptsIssued: 20, nextReceiptNo: 21});

  await driver.signIn(owner.uid);
  await captureForm(driver);
  await captureOfflineDrafts(driver);
  await activatePlan(backend, orgId);
  await uploadUpiQr(backend, owner);
  await captureUpi(driver);
  await captureDraftList(driver);
  await captureCancellation(driver);
  await captureFailedCorrection(driver);
  await backend.firestore
    .doc(getOrganizationPath(orgId))
    .update({plan: 'free', planExpiresAt: null, receiptsIssued: 25});
  await captureFreeLimit(driver);
}
