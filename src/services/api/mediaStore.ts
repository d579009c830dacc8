import {fromByteArray} from 'base64-js';
import {findMediaViolation} from '../../../domain/media';
import type {FirebaseClients} from '../../platform/firebase';
import type {MediaStore} from '../../platform/media';
import {RejectedError} from './apiError';
import {callFunction} from './callFunction';

/** Longer than other requests' timeout, because a file can be 2 MB. */
export const TRANSFER_TIMEOUT_MS = 60_000;

/** Throws the RejectedError that the server would return, without the upload. */
export function assertValidMedia(bytes: Uint8Array, expectedType: 'image' | 'pdf'): void {
  const violation = findMediaViolation(bytes, expectedType);
  if (violation) {
    throw new RejectedError(violation);
  }
}

export function createFunctionMediaStore(firebase: FirebaseClients): MediaStore {
  return {
    async put(path, bytes, mime) {
      assertValidMedia(bytes, mime === 'application/pdf' ? 'pdf' : 'image');
      await callFunction(firebase, 'putMedia', {path, base64: fromByteArray(bytes)}, TRANSFER_TIMEOUT_MS);
      return path;
    },
    async getUrl(path) {
      const {query} = await callFunction(firebase, 'signMediaUrl', {path});
      return `${firebase.functionsUrl}/media?${query}`;
    },
    async remove(path) {
      await callFunction(firebase, 'removeMedia', {path});
    },
  };
}
