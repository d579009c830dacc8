import {getDocumentPath} from '../../../domain/paths';
import type {Backend} from '../../backend';
import {addOrganization} from '../../fixtures';
import type {Driver} from '../driver';

export async function captureScreens(
  {page, t, signIn, press, capture, waitForText, ignoreCrashReports}: Driver,
  backend: Backend,
): Promise<void> {
  const {orgId, uid} = await addOrganization(backend);
  await signIn(uid);
  await press(t('common.tabs.History'));
  await waitForText(t('history.emptyMessage'));
  await capture('list');

  await ignoreCrashReports();
  // A document that is not a receipt makes the page fail.
  await backend.firestore.doc(getDocumentPath(orgId, 'receipts', 'invalid')).set({seq: 1, issuedAt: new Date()});
  await press(t('history.periods.thisEvent'));
  await press(t('history.periods.today'));
  await waitForText(t('common.errorTitle'));
  await capture('error');

  await page.route(/firestore|runAggregationQuery/, () => {});
  await press(t('history.periods.today'));
  await press(t('history.periods.thisMonth'));
  await capture('loading');
}
