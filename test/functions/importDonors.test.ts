import {createBackend} from '../../dev/backend';
import {addDonor, addOrganization} from '../../dev/fixtures';
import {getCollectionPath} from '../../domain/paths';

const backend = createBackend();
const DONORS = [
  {name: 'Anjali Deshpande', mobile: '9876543210'},
  {name: 'a.b/c', mobile: null},
];

async function readDonorNames(orgId) {
  const snapshot = await backend.firestore.collection(getCollectionPath(orgId, 'donors')).orderBy('name').get();
  return snapshot.docs.map(document => document.get('name'));
}

test('a second import of the same donors creates none', async () => {
  const {orgId, uid} = await addOrganization(backend);
  await backend.callFunction(uid, 'importDonors', {orgId, donors: DONORS});

  expect(await backend.callFunction(uid, 'importDonors', {orgId, donors: DONORS})).toEqual({createdCount: 0});
  expect(await readDonorNames(orgId)).toEqual(['Anjali Deshpande', 'a.b/c']);
});

test('an import leaves an existing donor unchanged', async () => {
  const owner = await addOrganization(backend);
  await addDonor(backend, owner, {name: 'Anjali D.', mobile: '9876543210'});

  await backend.callFunction(owner.uid, 'importDonors', {orgId: owner.orgId, donors: DONORS});

  expect(await readDonorNames(owner.orgId)).toEqual(['Anjali D.', 'a.b/c']);
});

test('an imported mobile number is not added again by hand', async () => {
  const owner = await addOrganization(backend);
  await backend.callFunction(owner.uid, 'importDonors', {orgId: owner.orgId, donors: DONORS});

  await addDonor(backend, owner, {name: 'Anjali D.', mobile: '9876543210'});

  expect(await readDonorNames(owner.orgId)).toEqual(['Anjali Deshpande', 'a.b/c']);
});
