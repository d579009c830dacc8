import {createBackend} from '../../dev/backend';
import {addMember, addOrganization, addReceipt} from '../../dev/fixtures';
import {getReceiptPdfPath} from '../../domain/media';
import {getDocumentPath} from '../../domain/paths';
import {buildFileBase64} from '../support/media';

const backend = createBackend();
const OUTSIDER_OUTCOMES = {
  invited: 'NOT_A_MEMBER',
  removed: 'NOT_A_MEMBER',
  otherOwner: 'NOT_A_MEMBER',
  signedOut: 'unauthenticated',
};
let callers;

beforeAll(async () => {
  const owner = await addOrganization(backend);
  callers = {
    owner,
    collector: await addMember(backend, owner.orgId),
    otherCollector: await addMember(backend, owner.orgId),
    invited: await addMember(backend, owner.orgId, {status: 'invited'}),
    removed: await addMember(backend, owner.orgId, {status: 'removed'}),
    otherOwner: await addOrganization(backend),
    signedOut: {uid: null},
  };
});

/** Calls `name` as each caller, and returns `allowed` or the reason for the refusal. */
async function collectOutcomes(name, input) {
  const outcomes = {};
  for (const [callerName, {uid}] of Object.entries(callers)) {
    outcomes[callerName] = await backend.callFunction(uid, name, input).then(
      () => 'allowed',
      error => error.details?.reason ?? error.code,
    );
  }
  return outcomes;
}

describe('the path of an image', () => {
  test.each([
    ['putMedia', 'OWNER_REQUIRED'],
    ['signMediaUrl', 'allowed'],
    ['removeMedia', 'OWNER_REQUIRED'],
  ])('%s is allowed for the owner, and %s for collectors', async (name, expected) => {
    const {orgId, uid} = callers.owner;
    const input = {path: getDocumentPath(orgId, 'media', `image-${name}`), base64: buildFileBase64('png')};
    await backend.callFunction(uid, 'putMedia', input);

    expect(await collectOutcomes(name, input)).toEqual({
      owner: 'allowed',
      collector: expected,
      otherCollector: expected,
      ...OUTSIDER_OUTCOMES,
    });
  });
});

describe("the path of a collector's receipt PDF", () => {
  test.each([
    ['putMedia', {owner: 'allowed', collector: 'allowed', otherCollector: 'PERMISSION_DENIED'}],
    ['signMediaUrl', {owner: 'allowed', collector: 'allowed', otherCollector: 'PERMISSION_DENIED'}],
    ['removeMedia', {owner: 'MEDIA_IN_USE', collector: 'OWNER_REQUIRED', otherCollector: 'OWNER_REQUIRED'}],
  ])('%s gives %j', async (name, expected) => {
    const {orgId, id} = await addReceipt(backend, callers.collector);
    const input = {path: getReceiptPdfPath(orgId, id), base64: buildFileBase64('pdf')};
    await backend.callFunction(callers.collector.uid, 'putMedia', input);

    expect(await collectOutcomes(name, input)).toEqual({...expected, ...OUTSIDER_OUTCOMES});
  });
});

test('nobody can store a PDF for a receipt that does not exist', async () => {
  const input = {path: getReceiptPdfPath(callers.owner.orgId, 'missing'), base64: buildFileBase64('pdf')};

  expect(await collectOutcomes('putMedia', input)).toEqual({
    owner: 'PERMISSION_DENIED',
    collector: 'PERMISSION_DENIED',
    otherCollector: 'PERMISSION_DENIED',
    ...OUTSIDER_OUTCOMES,
  });
});
