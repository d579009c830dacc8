import {screen} from '@testing-library/react-native';
import {createBackend} from '../../dev/backend';
import {addOrganization} from '../../dev/fixtures';
import {getCollectionPath} from '../../domain/paths';
import {pressControl} from '../support/interactions';
import {createTestPhone} from '../support/testPhone';

const backend = createBackend();

async function openImportPreview(fileText) {
  const owner = await addOrganization(backend);
  const phone = createTestPhone();
  await phone.files.writeFile('/donors.csv', fileText, 'utf8');
  phone.files.pickFile = async () => ({path: '/donors.csv', sizeBytes: fileText.length});
  await phone.launchAsUser(owner.uid);
  await pressControl('Donors');
  await pressControl('Import donors');
  await pressControl('Choose CSV file');
  return {phone, donorCollection: backend.firestore.collection(getCollectionPath(owner.orgId, 'donors'))};
}

test('an interrupted import finishes on a second run with no duplicates', async () => {
  const rows = Array.from({length: 201}, (_, index) => `Donor ${index},${9_000_000_000 + index}`);
  const {phone, donorCollection} = await openImportPreview(['Name,Mobile', ...rows].join('\n'));
  phone.interceptNextCall('importDonors', async sendRequest => {
    await sendRequest();
    throw new TypeError('Network request failed');
  });
  await pressControl('Add 201 donors');
  await screen.findByText('Check connection and try again.');

  await pressControl(/^Add \d+ donor/);

  await screen.findByText('1 donor added');
  expect((await donorCollection.count().get()).data().count).toBe(201);
});

test('a column that is corrected by hand changes the preview', async () => {
  await openImportPreview('Name,Shop,Mobile\nOmkar,Omkar Hardware,9876543210');

  await pressControl('Name: Name');
  await pressControl('Shop');

  expect(await screen.findByText('Omkar Hardware')).toBeOnTheScreen();
});
