import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {callFunction} from '../services/api/callFunction';
import {usePlatform} from './usePlatform';

export function useChangeName(): UseMutationResult<unknown, Error, string> {
  const {firebase} = usePlatform();
  return useMutation({mutationFn: name => callFunction(firebase, 'changeName', {name})});
}

/** The result is the time at which the code was sent. */
export function useRequestEmailChangeCode(): UseMutationResult<number, Error, string> {
  const {firebase} = usePlatform();
  return useMutation({mutationFn: email => callFunction(firebase, 'requestEmailChangeCode', {email}).then(Date.now)});
}

export function useChangeEmail(onSuccess: () => void): UseMutationResult<unknown, Error, string> {
  const {firebase} = usePlatform();
  return useMutation({mutationFn: code => callFunction(firebase, 'changeEmail', {code}), onSuccess});
}
