import {fromByteArray} from 'base64-js';
import type {MediaStore} from '../../platform/media';
import {awaitRequest, ConnectionError} from '../api/apiError';
import {TRANSFER_TIMEOUT_MS} from '../api/mediaStore';

async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`The response has status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** Returns the content at `path` as base64. Throws RejectedError or ConnectionError. */
export async function downloadMedia(mediaStore: MediaStore, path: string): Promise<string> {
  const download = fetchBytes(await mediaStore.getUrl(path)).catch((error: unknown) => {
    throw new ConnectionError(`The download of path ${path} failed: ${String(error)}`);
  });
  return fromByteArray(await awaitRequest(download, TRANSFER_TIMEOUT_MS));
}
