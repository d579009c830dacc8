import pLimit from 'p-limit';
import type {CallableRequest, CallableResponse} from '../../../domain/callables';
import type {FunctionDependencies} from '../dependencies';
import {recordSignInCode} from './accountStore';
import {addChallenges, generateCode} from './challenges';
import {collectFulfilled} from './collectFulfilled';
import {findRecipients} from './recipients';
import {countRequest} from './throttle';

export async function requestCode(
  dependencies: FunctionDependencies,
  ipAddress: string | undefined,
  request: CallableRequest<'requestCode'>,
): Promise<CallableResponse<'requestCode'>> {
  const {phone} = request;
  const recipients = await findRecipients(dependencies.firestore, request);

  // A throttled account is skipped, so that it cannot block the phone's other accounts.
  // The transactions share the counter of ipAddress and would contend in parallel.
  const runSerially = pLimit(1);
  const codes = await collectFulfilled(
    recipients.map(async ({uid, throttleKeys, ...delivery}) => ({
      uid,
      counterIds: await runSerially(() => countRequest(dependencies, {...throttleKeys, ipAddress})),
      delivery: {...delivery, phone, code: generateCode()},
    })),
  );

  // Delivery comes first, so a refused request leaves no challenge to guess.
  const response = await dependencies.deliverCode(codes.map(({delivery}) => delivery));
  for (const {uid, delivery} of codes) {
    if (uid !== null && delivery.purpose.type === 'collectorSignIn') {
      await recordSignInCode(dependencies, uid);
    }
  }
  await addChallenges(
    dependencies,
    phone,
    codes.map(({uid, counterIds, delivery: {code, email}}) => ({code, uid, counterIds, email: uid ? null : email})),
  );
  return response;
}
