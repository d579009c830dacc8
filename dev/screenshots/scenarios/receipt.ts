import {formatFinancialYear, getFinancialYear} from '../../../domain/istDate';
import {type Language, LANGUAGE_NAMES} from '../../../domain/language';
import type {Receipt} from '../../../domain/receipt';
import {buildVerificationUrl} from '../../../domain/verification';
import {createId} from '../../../src/services/createId';
import type {Backend} from '../../backend';
import {FUNCTIONS_URL} from '../../emulatorSettings';
import {addDonor, addMember, addOrganization, addReceipt} from '../../fixtures';
import {configureReceiptBook} from '../../seed/receiptBook';
import type {Driver} from '../driver';

// Chromium's PDF viewer raises no event when it has drawn the page.
const PDF_VIEWER_TIMEOUT_MS = 3500;

interface ScenarioData {
  ownerUid: string;
  cancelledReceipt: Receipt;
  replacement: Receipt;
}

async function addScenarioData(backend: Backend, language: Language): Promise<ScenarioData> {
  const owner = await addOrganization(backend, {language, regNo: 'F-00000/Pune'});
  const collector = await addMember(backend, owner.orgId);
  await addDonor(backend, owner, {mobile: '9876543210'});
  const payment = {
    donorId: await addDonor(backend, owner, {
      name: 'श्री ज्ञानेश्वर ट्रस्ट',
      address: '1204, Shukrawar Peth, near the old market',
    }),
    purpose: 'Mahaprasad on the seventh day',
    mode: 'upi',
    reference: '612345678901',
    isPaymentVerified: true,
  } as const;
  const cancelledReceipt = await addReceipt(backend, collector, {...payment, amountPaise: 97_777_777});
  await configureReceiptBook(backend, owner);
  const {receipt: replacement} = await backend.call(owner.uid, 'correctReceipt', {
    orgId: owner.orgId,
    receiptId: cancelledReceipt.id,
    reason: 'Wrong amount',
    payload: {...payment, receiptId: createId(), amountPaise: 1_100_000},
  });
  await addReceipt(backend, collector, {donorId: payment.donorId, mode: 'cheque', reference: '004512'});
  return {ownerUid: owner.uid, cancelledReceipt, replacement};
}

async function captureNewReceipt({t, page, press, capture, waitForText}: Driver): Promise<void> {
  await press(t('common.tabs.Donors'));
  await press('Anjali Deshpande');
  await press(t('common.tabs.NewReceipt'));
  await press('₹501');
  await press(t('newReceipt.confirm'));
  await press(t('newReceipt.issue'));
  await waitForText(t('receipt.actions.next'));
  await page.waitForFunction(() => document.getAnimations().length === 0);
  await capture('issued');
  await press(t('receipt.actions.saveOrShare'));
  await capture('pdf-sheet');
  await press(t('receipt.pdf.save'));
  await waitForText(t('receipt.pdf.saved'));
  await capture('saved');
  await press(t('receipt.pdf.archived'));
  await waitForText(t('receipt.pdf.share'));
  await page.waitForTimeout(PDF_VIEWER_TIMEOUT_MS);
  await capture('pdf-as-shared');
  // PDF preview, Receipt view and Donor detail.
  for (let screenCount = 3; screenCount > 0; screenCount -= 1) {
    await press(t('common.back'));
  }
}

async function captureCorrectedReceipt({t, page, press, capture, waitForText}: Driver): Promise<void> {
  await press(t('common.tabs.History'));
  await press(/^NMM-1,/);
  await capture('cancelled');
  const replacementLabel = t('receipt.replacedBy', {number: 'NMM-2'});
  await page.getByLabel(replacementLabel).scrollIntoViewIfNeeded();
  await capture('record');
  await page.evaluate(() => {
    const {pdfGenerator} = window.preview.platform;
    const {generatePdf} = pdfGenerator;
    pdfGenerator.generatePdf = () => {
      pdfGenerator.generatePdf = generatePdf;
      return Promise.reject(new Error('The scenario fails one conversion'));
    };
  });
  await press(replacementLabel);
  await waitForText(t('receipt.pdf.failed'));
  await capture('pdf-failed');
  await press(t('common.retry'));
  await press(t('common.more'));
  await capture('menu');
}

async function captureStatement({t, page, press, capture, waitForText, setOnline}: Driver): Promise<void> {
  const previousYear = formatFinancialYear(getFinancialYear(Date.now()) - 1);
  await press(t('receipt.actions.openDonor'));
  await press(t('donors.statement'));
  await waitForText(t('receipt.statement.create'));
  await capture('statement');
  await press(t('receipt.statement.create'));
  await waitForText(t('receipt.pdf.share'));
  await page.waitForTimeout(PDF_VIEWER_TIMEOUT_MS);
  await capture('statement-pdf');
  await press(t('common.back'));
  await press(previousYear);
  await waitForText(t('receipt.statement.emptyMessage'));
  await capture('statement-empty');
  await setOnline(false);
  await capture('statement-offline');
  await setOnline(true);
}

async function captureMissingLogo({t, page, language, press, capture, waitForText}: Driver): Promise<void> {
  await press(t('common.back'));
  await press(t('common.back'));
  await page.evaluate(async () => {
    const {files, mediaStore} = window.preview.platform;
    mediaStore.getUrl = () => Promise.reject(new Error('The scenario fails every download'));
    await files.removePath(files.documentDirectory);
  });
  await press(LANGUAGE_NAMES[language === 'hi' ? 'mr' : 'hi']);
  await waitForText(t('receipt.pdf.incomplete'));
  await capture('pdf-incomplete');
}

async function captureVerificationPage({page, capture}: Driver, name: string, token: string): Promise<void> {
  await page.goto(buildVerificationUrl(FUNCTIONS_URL, token));
  await capture(`verification-${name}`);
}

export async function captureScreens(driver: Driver, backend: Backend): Promise<void> {
  const {ownerUid, cancelledReceipt, replacement} = await addScenarioData(backend, driver.language);
  await driver.signIn(ownerUid);
  await captureNewReceipt(driver);
  await driver.ignoreCrashReports();
  await captureCorrectedReceipt(driver);
  await captureStatement(driver);
  await captureMissingLogo(driver);
  await captureVerificationPage(driver, 'valid', replacement.verificationToken);
  await captureVerificationPage(driver, 'cancelled', cancelledReceipt.verificationToken);
  await captureVerificationPage(driver, 'unknown', 'unknown');
}
