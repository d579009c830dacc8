import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useRef} from 'react';
import {signInWithToken} from '../services/api/auth';
import {callFunction} from '../services/api/callFunction';
import {usePlatform} from './usePlatform';
import {useLanguage} from './useSession';

export interface CodeRequest {
  phone: string;
  email: string | null;
}

/** The result is the time at which the code was sent. */
export function useRequestCode(): UseMutationResult<number, Error, CodeRequest> {
  const {firebase} = usePlatform();
  const language = useLanguage();
  return useMutation({
    mutationFn: request => callFunction(firebase, 'requestCode', {...request, language}).then(Date.now),
  });
}

export function useVerifyCode(phone: string): UseMutationResult<void, Error, string> {
  const {firebase} = usePlatform();
  const verifiedCodeRef = useRef<{code: string; token: string}>(null);
  return useMutation({
    async mutationFn(code) {
      // A code works once, so a retry after a failed token exchange reuses the token.
      if (verifiedCodeRef.current?.code !== code) {
        verifiedCodeRef.current = {code, ...(await callFunction(firebase, 'verifyCode', {phone, code}))};
      }
      await signInWithToken(firebase, verifiedCodeRef.current.token);
    },
  });
}
