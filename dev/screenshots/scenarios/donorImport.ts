import type {Route} from 'playwright-core';
import type {Backend} from '../../backend';
import {addDonor, addOrganization} from '../../fixtures';
import type {Driver} from '../driver';

const DONOR_LIST = `Ganeshotsav 2026
No.,नाव,मोबाईल,पत्ता
1,Anjali Deshpande,98765 43210,
2,सुरेश पाटील,+91 91234 56789,"12, सदाशिव पेठ"
3,નીતા પટેલ,09000000012,B-702
4,Farhan Khan,9000000013,
5,Lata Naik,9.87654E+09,
6,Omkar Hardware,,
7,Vikram Pawar,9000000013,`;

export async function captureScreens(driver: Driver, backend: Backend): Promise<void> {
  const {t, page, pressControl, captureScreen, waitForText} = driver;

  async function chooseFile(buffer: Buffer): Promise<void> {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(t('donorImport.chooseFile'))]);
    await chooser.setFiles({name: 'donors.csv', mimeType: 'text/csv', buffer});
  }

  const owner = await addOrganization(backend);
  await addDonor(backend, owner, {mobile: '9876543210'});
  await driver.signIn(owner.uid);
  await pressControl(t('common.tabs.Donors'));
  await pressControl(t('donorImport.title'));
  await captureScreen('start');
  await chooseFile(Buffer.from(DONOR_LIST, 'utf16le'));
  await waitForText(t('donorImport.fileProblems.notUtf8'));
  await captureScreen('wrong-format');
  await chooseFile(Buffer.from(DONOR_LIST));
  await waitForText('Farhan Khan');
  await captureScreen('preview');
  await pressControl(t('donorImport.fields.notes'));
  await captureScreen('column');
  await pressControl(t('donorImport.noColumn'));
  await pressControl(`${t('donorImport.groups.unreadable')}: 3`);
  await captureScreen('unreadable');

  const stalledRoute = new Promise<Route>(resolve => void page.route('**/importDonors', resolve, {times: 1}));
  await pressControl(t('donorImport.import', {count: 3}));
  await captureScreen('sending');
  await (await stalledRoute).abort();
  await waitForText(t('common.connectionError'));
  await captureScreen('interrupted');
  await pressControl(t('donorImport.import', {count: 3}));
  await waitForText(t('donorImport.imported', {count: 3}));
  await captureScreen('done');
}
