import {createBackend} from '../../dev/backend';
import {addAccount, addMember, addOrganization} from '../../dev/fixtures';
import {connectAsUser, disconnectClients} from '../../dev/nodeClients';
import {
  organizationDetailsSchema,
  receiptDesignInputSchema,
  receiptPrefixSchema,
  upiIdSchema,
} from '../../domain/organization';
import {getDocumentPath, getOrganizationPath} from '../../domain/paths';
import {updateOrganization} from '../../src/services/api/organizations';
import {buildFileBase64} from '../support/media';

const backend = createBackend();
const INPUT = {name: 'नवजीवन मित्र मंडळ', type: 'festival', ownerName: 'Sunil Kale', addressLines: [], language: 'mr'};

async function readDocument(path) {
  return (await backend.firestore.doc(path).get()).data();
}

async function countOrganizations(uid) {
  return (await backend.firestore.collection('organizations').where('ownerUid', '==', uid).get()).size;
}

describe('createOrganization', () => {
  test('starts a free book with a prefix and purposes in its language', async () => {
    const {orgId} = await addOrganization(backend, {...INPUT, addressLines: ['', ' Pune ', '']});

    expect(await readDocument(getOrganizationPath(orgId))).toMatchObject({
      addressLines: ['Pune'],
      receiptPrefix: 'NMM',
      purposes: ['वर्गणी', 'देणगी', 'महाप्रसाद', 'सजावट'],
      plan: 'free',
      nextReceiptNo: 1,
      receiptsIssued: 0,
    });
  });

  test('makes the caller the owner', async () => {
    const {orgId, uid} = await addOrganization(backend, INPUT);

    expect(await readDocument(getDocumentPath(orgId, 'members', uid))).toMatchObject({
      name: 'Sunil Kale',
      role: 'owner',
      status: 'active',
    });
  });

  test('starts an unnamed event', async () => {
    const {orgId} = await addOrganization(backend);
    const {currentEventId} = await readDocument(getOrganizationPath(orgId));

    expect(await readDocument(getDocumentPath(orgId, 'events', currentEventId))).toMatchObject({
      name: null,
      endedAt: null,
    });
  });

  test('ignores a plan in the request', async () => {
    const {orgId} = await addOrganization(backend, {plan: 'paid'});

    expect((await readDocument(getOrganizationPath(orgId))).plan).toBe('free');
  });

  test('returns the first organization for a repeated requestId', async () => {
    const {uid} = await addAccount(backend);
    const firstResponse = await backend.callFunction(uid, 'createOrganization', {...INPUT, requestId: 'r1'});

    expect(await backend.callFunction(uid, 'createOrganization', {...INPUT, requestId: 'r1'})).toEqual(firstResponse);
    expect(await countOrganizations(uid)).toBe(1);
  });

  test("does not return another caller's organization for the same requestId", async () => {
    const firstOwner = await addOrganization(backend, {requestId: 'r1'});

    expect((await addOrganization(backend, {requestId: 'r1'})).orgId).not.toBe(firstOwner.orgId);
  });

  test('creates nothing when the logo is not an image', async () => {
    const {uid} = await addAccount(backend);

    await expect(
      backend.callFunction(uid, 'createOrganization', {...INPUT, logoBase64: buildFileBase64('gif')}),
    ).rejects.toMatchObject({details: {reason: 'MEDIA_NOT_AN_IMAGE'}});
    expect(await countOrganizations(uid)).toBe(0);
  });
});

test.each([
  ['invited', 'Jai Hind Mandal'],
  ['removed', 'Navjeevan Mitra Mandal'],
])('after syncOrganizationName, a member who is %s has orgName %s', async (status, expected) => {
  const {orgId, uid} = await addOrganization(backend);
  const member = await addMember(backend, orgId, {status});
  await backend.firestore.doc(getOrganizationPath(orgId)).update({name: 'Jai Hind Mandal'});

  await backend.callFunction(uid, 'syncOrganizationName', {orgId});

  expect((await readDocument(getDocumentPath(orgId, 'members', member.uid))).orgName).toBe(expected);
});

test('the rules accept the longest profile that the forms accept', async () => {
  const {orgId, uid} = await addOrganization(backend);
  const clients = await connectAsUser(uid);
  const line = 'श्री'.repeat(19) + '🙏🙏';
  const profile = {
    ...organizationDetailsSchema.parse({name: line, type: 'other', addressLines: [line, line, line], regNo: line}),
    upiId: upiIdSchema.parse(`${'a'.repeat(60)}@${'b'.repeat(31)}`),
    receiptPrefix: receiptPrefixSchema.parse('ab2027'),
    receiptDesign: receiptDesignInputSchema.parse({
      color: 'rose',
      title: line,
      invocation: line,
      footerNote: 'શ્રી'.repeat(50),
      signaturePath: null,
    }),
    purposes: Array(12).fill(line),
  };

  await updateOrganization(clients, orgId, profile);

  expect(await readDocument(getOrganizationPath(orgId))).toMatchObject(profile);
  await disconnectClients(clients);
});
