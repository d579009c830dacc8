import {getDocumentPath} from '../../../domain/paths';
import type {Backend} from '../../backend';
import {addMember, addOrganization, addReceipt} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens(
  {page, t, signIn, press, capture, waitForText}: Driver,
  backend: Backend,
): Promise<void> {
  const owner = await addOrganization(backend);
  const collector = await addMember(backend, owner.orgId);
  const receipt = await addReceipt(backend, collector);
  // The rules tell only an owner that a receipt does not exist, and deny the read to a member.
  await backend.firestore
    .doc(getDocumentPath(owner.orgId, 'receipts', receipt.id))
    .update({replaces: {id: 'missing', number: 'NMM-0'}});

  async function openMissingReceipt(uid: string, role: 'owner' | 'member'): Promise<void> {
    await signIn(uid);
    await waitForText(new RegExp(`^${t(`common.roles.${role}`)}$`));
    await press(t('common.tabs.History'));
    await press(/^NMM-1,/);
    await press(t('receipt.replaces', {number: 'NMM-0'}));
  }

  await openMissingReceipt(owner.uid, 'owner');
  await waitForText(t('receipt.notFoundTitle'));
  await capture('not-found');
  await openMissingReceipt(collector.uid, 'member');
  await waitForText(t('receipt.deniedTitle'));
  await capture('denied');
  await press(t('common.back'));

  await page.evaluate(() => {
    const {platform} = window.preview;
    platform.crashReporter.reportError = () => {};
    platform.sharing.shareFile = () => Promise.reject(new Error('The scenario fails every share'));
    platform.PdfViewer = ({onError}) => void setTimeout(onError);
  });
  await press(t('receipt.actions.saveOrShare'));
  await press(t('receipt.pdf.preview'));
  await waitForText(t('receipt.pdf.viewerFailedTitle'));
  await capture('viewer-failed');
  await press(t('receipt.pdf.share'));
  await waitForText(t('receipt.actions.failed'));
  await capture('share-failed');
}
