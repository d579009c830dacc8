import {getDocumentPath} from '../../../domain/paths';
import type {Backend} from '../../backend';
import {addMember, addOrganization, addReceipt} from '../../fixtures';
import {delayRequests} from '../delayRequests';
import type {Driver} from '../driver';

export async function captureScreens(
  {page, t, signIn, pressControl, captureScreen, waitForText, setOnline, ignoreCrashReports}: Driver,
  backend: Backend,
): Promise<void> {
  const owner = await addOrganization(backend);
  const collector = await addMember(backend, owner.orgId);
  const receipt = await addReceipt(backend, collector);
  const ownerReceipt = await addReceipt(backend, owner);
  // These links lead the collector to a receipt that does not exist and to one that they cannot read.
  await backend.firestore.doc(getDocumentPath(owner.orgId, 'receipts', receipt.id)).update({
    replaces: {id: 'missing', number: 'NMM-0'},
    replacedBy: {id: ownerReceipt.id, number: 'NMM-2'},
  });
  await signIn(collector.uid);
  await pressControl(t('common.tabs.History'));
  await pressControl(/^NMM-1,/);

  const resumeRequests = await delayRequests(page, 'missing');
  await pressControl(t('receipt.replaces', {number: 'NMM-0'}));
  await captureScreen('loading');
  await setOnline(false);
  await captureScreen('offline');
  await setOnline(true);
  resumeRequests();
  await waitForText(t('receipt.notFoundTitle'));
  await captureScreen('not-found');
  await pressControl(t('common.back'));
  await pressControl(t('receipt.replacedBy', {number: 'NMM-2'}));
  await waitForText(t('receipt.deniedTitle'));
  await captureScreen('denied');
  await pressControl(t('common.back'));

  await ignoreCrashReports();
  await page.evaluate(() => {
    const {platform} = window.preview;
    platform.sharing.shareFile = () => Promise.reject(new Error('The scenario fails every share'));
    platform.PdfViewer = ({onError}) => void setTimeout(onError);
  });
  await pressControl(t('receipt.actions.saveOrShare'));
  await pressControl(t('receipt.pdf.preview'));
  await waitForText(t('receipt.pdf.viewerFailedTitle'));
  await captureScreen('viewer-failed');
  await pressControl(t('receipt.pdf.share'));
  await waitForText(t('receipt.actions.failed'));
  await captureScreen('share-failed');
}
