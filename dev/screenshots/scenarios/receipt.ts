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
import {waitForPdfPage} from '../waitForPdfPage';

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
  const {receipt: replacement} = await backend.callFunction(owner.uid, 'correctReceipt', {
    orgId: owner.orgId,
    receiptId: cancelledReceipt.id,
    reason: 'Wrong amount',
    payload: {...payment, receiptId: createId(), amountPaise: 1_100_000},
  });
  await addReceipt(backend, collector, {donorId: payment.donorId, mode: 'cheque', reference: '004512'});
  return {ownerUid: owner.uid, cancelledReceipt, replacement};
}

async function captureNewReceipt({t, page, pressControl, captureScreen, waitForText}: Driver): Promise<void> {
  await pressControl(t('common.tabs.Donors'));
  await pressControl('Anjali Deshpande');
  await pressControl(t('common.tabs.NewReceipt'));
  await pressControl('₹501');
  await pressControl(t('newReceipt.confirm'));
  await pressControl(t('newReceipt.issue'));
  await waitForText(t('receipt.actions.next'));
  await page.waitForFunction(() => document.getAnimations().length === 0);
  await captureScreen('issued');
  await pressControl(t('receipt.actions.saveOrShare'));
  await captureScreen('pdf-sheet');
  await pressControl(t('receipt.pdf.save'));
  await waitForText(t('receipt.pdf.saved'));
  await captureScreen('saved');
  await pressControl(t('receipt.pdf.archived'));
  await waitForText(t('receipt.pdf.share'));
  await waitForPdfPage(page);
  await captureScreen('pdf-as-shared');
  // PDF preview, Receipt view and Donor detail.
  for (let screenCount = 3; screenCount > 0; screenCount -= 1) {
    await pressControl(t('common.back'));
  }
}

async function captureCorrectedReceipt({t, page, pressControl, captureScreen, waitForText}: Driver): Promise<void> {
  await pressControl(t('common.tabs.History'));
  await pressControl(/^NMM-1,/);
  await captureScreen('cancelled');
  const replacementLabel = t('receipt.replacedBy', {number: 'NMM-2'});
  await page.getByLabel(replacementLabel).scrollIntoViewIfNeeded();
  await captureScreen('record');
  await page.evaluate(() => {
    const {pdfGenerator} = window.preview.platform;
    const {generatePdf} = pdfGenerator;
    pdfGenerator.generatePdf = () => {
      pdfGenerator.generatePdf = generatePdf;
      return Promise.reject(new Error('The scenario fails one conversion'));
    };
  });
  await pressControl(replacementLabel);
  await waitForText(t('receipt.pdf.failed'));
  await captureScreen('pdf-failed');
  await pressControl(t('common.retry'));
  await pressControl(t('common.more'));
  await captureScreen('menu');
}

async function captureStatement({t, page, pressControl, captureScreen, waitForText, setOnline}: Driver): Promise<void> {
  const previousYear = formatFinancialYear(getFinancialYear(Date.now()) - 1);
  await pressControl(t('receipt.actions.openDonor'));
  await pressControl(t('donors.statement'));
  await waitForText(t('receipt.statement.create'));
  await captureScreen('statement');
  await pressControl(t('receipt.statement.create'));
  await waitForText(t('receipt.pdf.share'));
  await waitForPdfPage(page);
  await captureScreen('statement-pdf');
  await pressControl(t('common.back'));
  await pressControl(previousYear);
  await waitForText(t('receipt.statement.emptyMessage'));
  await captureScreen('statement-empty');
  await setOnline(false);
  await captureScreen('statement-offline');
  await setOnline(true);
}

async function captureMissingLogo({
  t,
  page,
  language,
  pressControl,
  captureScreen,
  waitForText,
}: Driver): Promise<void> {
  await pressControl(t('common.back'));
  await pressControl(t('common.back'));
  await page.evaluate(async () => {
    const {files, mediaStore} = window.preview.platform;
    mediaStore.getUrl = () => Promise.reject(new Error('The scenario fails every download'));
    await files.removePath(files.documentDirectory);
  });
  await pressControl(LANGUAGE_NAMES[language === 'hi' ? 'mr' : 'hi']);
  await waitForText(t('receipt.pdf.incomplete'));
  await captureScreen('pdf-incomplete');
}

async function captureVerificationPage({page, captureScreen}: Driver, name: string, token: string): Promise<void> {
  await page.goto(buildVerificationUrl(FUNCTIONS_URL, token));
  await captureScreen(`verification-${name}`);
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
