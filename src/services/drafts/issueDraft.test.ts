import {createMemoryStorage} from '../../../dev/standIns/memoryStorage';
import {ConnectionError, RejectedError} from '../api/apiError';
import {callFunction} from '../api/callFunction';
import {createDraft} from './createDraft';
import {createDraftStore} from './draftStore';
import {issueDraft, resolveDraftOutcome} from './issueDraft';

jest.mock('../api/callFunction', () => ({callFunction: jest.fn()}));

const TIMEOUT_ERROR = new ConnectionError('No response arrived', true);
let dependencies;

/** Runs `runAction` on the stored draft, with a request that fails with `error`. Returns the request. */
async function failRequest(runAction, error = TIMEOUT_ERROR) {
  callFunction.mockReset().mockRejectedValue(error);
  await expect(runAction(dependencies, dependencies.draftStore.state.getState().drafts[0])).rejects.toBe(error);
  const [, name, input] = callFunction.mock.lastCall;
  return {name, input};
}

beforeEach(async () => {
  dependencies = {
    platform: {connectivity: {isOnline: () => true}},
    draftStore: createDraftStore(createMemoryStorage()),
    sendDependencies: async ({donorId}) => ({donorId}),
  };
  await dependencies.draftStore.saveDraft(createDraft({donorId: 'donor', amount: '501', purpose: 'Donation'}));
  await failRequest(issueDraft);
});

test('a refused retry leaves the earlier attempt to be aborted', async () => {
  await failRequest(issueDraft, new RejectedError('FREE_LIMIT_REACHED'));

  expect(await failRequest(resolveDraftOutcome)).toMatchObject({
    name: 'abortReceiptAttempts',
    input: {attemptNumber: 2},
  });
});

test('an abort that gets no response does not cover the next attempt', async () => {
  expect(await failRequest(resolveDraftOutcome)).toMatchObject({input: {attemptNumber: 1}});
  expect(await failRequest(issueDraft)).toMatchObject({input: {payload: {attemptNumber: 2}}});
});
