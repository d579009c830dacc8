import {deleteDoc, deleteField, doc, setDoc, updateDoc} from 'firebase/firestore';
import {accountSchema} from '../../domain/account';
import {eventSchema} from '../../domain/event';
import {memberSchema} from '../../domain/member';
import {organizationSchema} from '../../domain/organization';
import {COLLECTOR_SCOPED_COLLECTIONS, DOCUMENTS, getAllowedRoles, ORG, SERVER_ONLY_COLLECTIONS} from './environment';

const PROFILE = {
  name: 'श्री गणेश मंडळ',
  type: 'trust',
  addressLines: ['Sadashiv Peth', 'पु'.repeat(40), 'Maharashtra'],
  regNo: 'F-00000/Pune',
  logoPath: `${ORG}/media/logo-1`,
  upiQrPath: `${ORG}/media/upiQr-1`,
  upiId: 'mandal@example',
  receiptPrefix: 'SGM27',
  receiptDesign: {
    color: 'rose',
    title: 'Receipt',
    invocation: '॥ श्री ॥',
    footerNote: 'अ'.repeat(200),
    signaturePath: `${ORG}/media/signature-1`,
  },
  purposes: ['वर्गणी', 'a.b/c'],
  language: 'mr',
};

const CLIENT_WRITABLE_DOCUMENTS = [
  {path: ORG, schema: organizationSchema, fields: PROFILE, writer: 'owner'},
  {
    path: `${ORG}/events/event`,
    schema: eventSchema,
    fields: {name: 'Ganeshotsav', targetPaise: 60_000_000},
    writer: 'owner',
  },
  {path: 'accounts/member', schema: accountSchema, fields: {name: 'Rohan Jadhav', language: 'gu'}, writer: 'member'},
];

// One document of each collection: where a document belongs to a user, the member's own.
const SAMPLE_PATHS = [
  'accounts/member',
  ORG,
  `${ORG}/members/member`,
  `${ORG}/donors/donor`,
  `${ORG}/events/event`,
  `${ORG}/pendingItems/own`,
  ...COLLECTOR_SCOPED_COLLECTIONS.map(name => `${ORG}/${name}/member`),
  ...SERVER_ONLY_COLLECTIONS.map(path => `${path}/document`),
];

function getRolesThatCanUpdate(path, fields) {
  return getAllowedRoles(firestore => updateDoc(doc(firestore, path), fields));
}

describe.each(SAMPLE_PATHS)('%s', path => {
  test('has no sibling that a client can create', async () => {
    expect(await getAllowedRoles(firestore => setDoc(doc(firestore, `${path}Copy`), DOCUMENTS[path]))).toEqual([]);
  });

  test('cannot be given an unlisted field', async () => {
    expect(await getRolesThatCanUpdate(path, {totalAmount: 1})).toEqual([]);
  });

  test('cannot be deleted', async () => {
    expect(await getAllowedRoles(firestore => deleteDoc(doc(firestore, path)))).toEqual([]);
  });
});

describe.each(CLIENT_WRITABLE_DOCUMENTS)('$path', ({path, schema, fields, writer}) => {
  test(`has listed fields that only the ${writer} can write`, async () => {
    expect(await getRolesThatCanUpdate(path, fields)).toEqual([writer]);
  });

  test.each(Object.keys(schema.shape).filter(field => !(field in fields)))(
    'has the server-only field %s',
    async field => {
      expect(await getRolesThatCanUpdate(path, {[field]: 'paid'})).toEqual([]);
    },
  );
});

test.each(Object.keys(memberSchema.shape))('a member has the server-only field %s', async field => {
  expect(await getRolesThatCanUpdate(`${ORG}/members/member`, {[field]: 'owner'})).toEqual([]);
});

test('no user can write their own membership', async () => {
  const allowedRoles = await getAllowedRoles((firestore, uid) =>
    setDoc(doc(firestore, `${ORG}/members/${uid}`), {uid, role: 'owner', status: 'active'}),
  );

  expect(allowedRoles).toEqual([]);
});

test.each([
  [ORG, {name: ''}],
  [ORG, {name: 'a'.repeat(81)}],
  [ORG, {regNo: deleteField()}],
  [ORG, {type: 'bank'}],
  [ORG, {addressLines: ['1', '2', '3', '4']}],
  [ORG, {addressLines: [411030]}],
  [ORG, {purposes: ['a'.repeat(81)]}],
  [ORG, {purposes: 'Donation'}],
  [ORG, {receiptPrefix: 'TOOLONG'}],
  [ORG, {receiptPrefix: 'A-1'}],
  [ORG, {logoPath: 'organizations/second/media/logo-1'}],
  [ORG, {upiId: 'mandal@example&am=1'}],
  [ORG, {'receiptDesign.color': 'black'}],
  [ORG, {'receiptDesign.extra': true}],
  [ORG, {'receiptDesign.footerNote': 'a'.repeat(201)}],
  [ORG, {language: 'fr'}],
  [`${ORG}/events/event`, {targetPaise: 100.5}],
  [`${ORG}/events/event`, {targetPaise: -100}],
  ['accounts/member', {name: 5}],
])('%s refuses the value %j', async (path, fields) => {
  expect(await getRolesThatCanUpdate(path, fields)).toEqual([]);
});
