import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import type {CallableInput} from '../../domain/callables';
import {callFunction} from '../services/api/callFunction';
import {createId} from '../services/createId';
import {usePlatform} from './usePlatform';
import {useSession} from './useSession';

/** Creates and opens an organization. Every attempt has the same request id, so a retry cannot create a second. */
export function useCreateOrganization(): UseMutationResult<void, Error, CallableInput<'createOrganization'>> {
  const {firebase} = usePlatform();
  const session = useSession();
  const [requestId] = useState(createId);
  return useMutation({
    async mutationFn(input) {
      const {orgId} = await callFunction(firebase, 'createOrganization', {...input, requestId});
      session.selectOrganization(orgId);
    },
  });
}
