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
  await backend.call(uid, 'putMedia', {path: upiQrPath, base64: image.toString('base64')});
  await backend.firestore.doc(getOrganizationPath(orgId)).update({upiQrPath, upiId: 'navjeevan@example'});
}

async function captureForm({t, press, fill, capture, waitForText}: Driver): Promise<void> {
  await press(t('common.tabs.NewReceipt'));
  await capture('01-empty');
  await press(t('newReceipt.confirm'));
  await capture('02-errors');
  await fill(t('newReceipt.donor.label'), '9876');
  await waitForText('Anjali Deshpande');
  await capture('03-matches');
  await press(t('newReceipt.donor.searchByName'));
  await fill(t('newReceipt.donor.label'), 'Meera Kulkarni');
  await capture('04-no-match');
  await press(t('donors.add'));
  await fill(t('newReceipt.donor.label'), '9123456789');
  await capture('05-new-donor');
  await press(t('donors.add'));
  await fill(t('newReceipt.amount'), '999999.50');
  await press(t('newReceipt.other'));
  await fill(t('newReceipt.otherPurpose'), 'Silver crown');
  await press(t('common.modes.cheque'));
  await capture('06-cheque');
  await press(t('common.modes.cash'));
  await press(t('newReceipt.confirm'));
  await capture('07-restricted-cash');
}

async function captureOfflineDrafts({t, press, fill, capture, waitForText, setOnline}: Driver): Promise<void> {
  await setOnline(false);
  await press(t('newReceipt.acceptRestrictedCash'));
  await press(t('newReceipt.issue'));
  await waitForText(t('newReceipt.drafts.connect'));
  await capture('08-offline-draft');
  await press(t('receipt.actions.next'));
  await fill(t('newReceipt.donor.label'), '9876501234');
  await capture('09-pending-offered');
  await press(t('newReceipt.pending.collect'));
  await fill(t('newReceipt.amount'), '400');
  await capture('10-pending-remainder');
  await press(t('newReceipt.confirm'));
  await press(t('newReceipt.issue'));
  await press(t('receipt.actions.next'));
  await setOnline(true);
}

async function captureUpi({t, language, press, fill, capture, waitForText, page}: Driver): Promise<void> {
  await fill(t('newReceipt.donor.label'), '9876543210');
  await press('₹501');
  await press(getFirstPurpose(language));
  await page.getByLabel(t('newReceipt.upi.uploadQr')).waitFor({state: 'detached'});
  await capture('11-filled');
  await press(t('common.modes.upi'));
  await page.getByLabel(t('newReceipt.upi.qrCode')).first().waitFor();
  await capture('12-qr-panel');
  await press(t('newReceipt.upi.amountQr'));
  await fill(t('newReceipt.references.upi.label'), '6123');
  await press(t('newReceipt.upi.verify'));
  await capture('13-qr-with-amount');
  await fill(t('newReceipt.references.upi.label'), UTR);
  await press(t('newReceipt.upi.verify'));
  await capture('14-preview');
  await press(t('newReceipt.issue'));
  await waitForText(t('newReceipt.drafts.issueWithSameUtr'));
  await capture('15-duplicate-utr');
}

async function captureDraftList({t, press, capture, waitForText}: Driver): Promise<void> {
  await press(t('receipt.actions.next'));
  await press('₹251');
  await press(t('common.close'));
  await capture('16-keep-draft');
  await press(t('newReceipt.drafts.keep'));
  await press(t('newReceipt.drafts.waiting', {count: 4}));
  await capture('17-drafts');
  await press(t('newReceipt.drafts.issueAll', {draftCount: 2}));
  await waitForText(/NMM-22/);
  await capture('18-drafts-issued');
  await press(t('newReceipt.drafts.discard'));
  await capture('19-discard');
  await press(t('common.discard'));
}

async function captureCancellation({t, press, capture}: Driver): Promise<void> {
  await press(/^NMM-22/);
  await press(t('common.more'));
  await press(t('newReceipt.cancel.confirm'));
  await press(t('newReceipt.cancel.suggestions.wrongAmount'));
  await capture('20-cancel');
  await press(t('newReceipt.cancel.correct'));
  await press('₹251');
  await capture('21-correction');
}

async function captureFailedCorrection({t, press, capture, waitForText, page}: Driver): Promise<void> {
  await page.route('**/correctReceipt', route => route.abort(), {times: 1});
  await press(t('newReceipt.confirm'));
  await press(t('newReceipt.issue'));
  await waitForText(t('newReceipt.drafts.sentHint'));
  await capture('22-unknown-outcome');
}

async function captureFreeLimit({t, press, capture, waitForText, page}: Driver): Promise<void> {
  await press(t('newReceipt.issue'));
  await page.getByRole('heading', {name: t('upgrade.title'), exact: true}).waitFor();
  await press(t('common.back'));
  await waitForText(t('reasons.FREE_LIMIT_REACHED'));
  await capture('23-free-limit');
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
