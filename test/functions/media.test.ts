import {createBackend} from '../../dev/backend';
import {FUNCTIONS_URL} from '../../dev/emulatorSettings';
import {addOrganization, addReceipt} from '../../dev/fixtures';
import {connectAsUser, disconnectClients} from '../../dev/nodeClients';
import {getReceiptPdfPath} from '../../domain/media';
import {getDocumentPath, getOrganizationPath} from '../../domain/paths';
import {createSignedQuery} from '../../functions/src/media/signedQuery';
import {createFunctionMediaStore} from '../../src/services/api/mediaStore';
import {addImage, buildFileBase64, buildFileBytes, createImagePath} from '../support/media';
import {cancelReceipt} from '../support/receiptFixtures';
import {dumpDocumentTree} from '../support/scanFirestore';

const backend = createBackend();
let owner;

beforeAll(async () => {
  owner = await addOrganization(backend);
});

function updateOrganization(fields) {
  return backend.firestore.doc(getOrganizationPath(owner.orgId)).update(fields);
}

describe('the function-backed MediaStore', () => {
  test('returns a 2 MB image byte for byte, and nothing once it is removed', async () => {
    const clients = await connectAsUser(owner.uid);
    const mediaStore = createFunctionMediaStore(clients);
    const bytes = buildFileBytes('jpeg', 2_097_152);

    const path = await mediaStore.put(createImagePath(owner.orgId), bytes, 'image/jpeg');
    const url = await mediaStore.getUrl(path);
    const response = await fetch(url);
    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);

    await mediaStore.remove(path);
    expect((await fetch(url)).status).toBe(404);
    await disconnectClients(clients);
  });
});

describe('putMedia', () => {
  test.each([
    ['MEDIA_NOT_AN_IMAGE', buildFileBase64('gif')],
    ['MEDIA_TOO_LARGE', buildFileBase64('png', 2_097_153)],
  ])('rejects an image with reason %s', async (reason, base64) => {
    await expect(addImage(backend, owner, base64)).rejects.toMatchObject({details: {reason}});
  });

  test('accepts a repeated upload', async () => {
    const base64 = buildFileBase64('png');
    const path = await addImage(backend, owner, base64);

    expect(await backend.callFunction(owner.uid, 'putMedia', {path, base64})).toEqual({});
  });

  test('never replaces the content of a path', async () => {
    const path = await addImage(backend, owner);

    await expect(
      backend.callFunction(owner.uid, 'putMedia', {path, base64: buildFileBase64('png')}),
    ).rejects.toMatchObject({
      details: {reason: 'MEDIA_ALREADY_STORED'},
    });
  });
});

describe('a signed URL', () => {
  let path;

  beforeAll(async () => {
    path = await addImage(backend, owner);
  });

  async function fetchStatus(ageMs, changes = {}) {
    const clock = {now: () => new Date(Date.now() - ageMs)};
    const query = createSignedQuery({...backend, clock}, path);
    const parameters = new URLSearchParams({...Object.fromEntries(new URLSearchParams(query)), ...changes});
    return (await fetch(`${FUNCTIONS_URL}/media?${parameters}`)).status;
  }

  test('works 3 minutes after it was signed', async () => {
    expect(await fetchStatus(180_000)).toBe(200);
  });

  test('expires after 5 minutes', async () => {
    expect(await fetchStatus(300_000)).toBe(403);
  });

  test.each([
    ['a later expiry', {expiresAt: '9999999999999'}],
    ['another signature', {signature: '0'.repeat(64)}],
    ['no signature', {signature: ''}],
  ])('is refused with %s', async (_description, changes) => {
    expect(await fetchStatus(0, changes)).toBe(403);
  });

  test('is refused for another path', async () => {
    expect(await fetchStatus(0, {path: await addImage(backend, owner)})).toBe(403);
  });
});

describe('removeMedia', () => {
  test('keeps the current UPI QR', async () => {
    const path = await addImage(backend, owner);
    await updateOrganization({upiQrPath: path});

    await expect(backend.callFunction(owner.uid, 'removeMedia', {path})).rejects.toMatchObject({
      details: {reason: 'MEDIA_IN_USE'},
    });
  });

  test.each(['logoPath', 'receiptDesign.signaturePath'])('keeps a former %s that a receipt prints', async field => {
    const path = await addImage(backend, owner);
    await updateOrganization({[field]: path});
    await addReceipt(backend, owner);
    await updateOrganization({[field]: null});

    await expect(backend.callFunction(owner.uid, 'removeMedia', {path})).rejects.toMatchObject({
      details: {reason: 'MEDIA_IN_USE'},
    });
  });
});

describe('an archived PDF', () => {
  let receiptId;
  let path;

  beforeEach(async () => {
    receiptId = (await addReceipt(backend, owner)).id;
    path = getReceiptPdfPath(owner.orgId, receiptId);
  });

  function archiveFile(format) {
    return backend.callFunction(owner.uid, 'putMedia', {path, base64: buildFileBase64(format)});
  }

  async function readPdfPath() {
    return (await backend.firestore.doc(getDocumentPath(owner.orgId, 'receipts', receiptId)).get()).get('pdfPath');
  }

  test("sets the receipt's pdfPath", async () => {
    await archiveFile('pdf');

    expect(await readPdfPath()).toBe(`organizations/${owner.orgId}/media/receipt-${receiptId}`);
  });

  test('must be a PDF', async () => {
    await expect(archiveFile('png')).rejects.toMatchObject({details: {reason: 'MEDIA_NOT_A_PDF'}});
  });

  test('is stored once', async () => {
    await archiveFile('pdf');

    await expect(archiveFile('pdf')).rejects.toMatchObject({details: {reason: 'MEDIA_ALREADY_STORED'}});
  });

  test('is removed by cancelling the receipt', async () => {
    await archiveFile('pdf');

    await cancelReceipt(backend, owner, {id: receiptId});

    expect(await dumpDocumentTree(backend.firestore.doc(path))).toEqual([]);
    expect(await readPdfPath()).toBeNull();
  });

  test('is refused once the receipt is cancelled', async () => {
    await cancelReceipt(backend, owner, {id: receiptId});

    await expect(archiveFile('pdf')).rejects.toMatchObject({details: {reason: 'MEDIA_RECEIPT_CANCELLED'}});
  });
});
