import {httpsCallable} from 'firebase/functions';
import {type CallableInput, type CallableName, type CallableResponse, CALLABLES} from '../../../domain/callables';
import type {FirebaseClients} from '../../platform/firebase';
import {awaitRequest, REQUEST_TIMEOUT_MS} from './apiError';

export async function callFunction<Name extends CallableName>(
  {functions}: FirebaseClients,
  name: Name,
  input: CallableInput<Name>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<CallableResponse<Name>> {
  // The SDK's own timer starts only after the token fetch, which can stall.
  const {data} = await awaitRequest(httpsCallable(functions, name, {timeout: timeoutMs})(input), timeoutMs);
  return CALLABLES[name].response.parse(data) as CallableResponse<Name>;
}
