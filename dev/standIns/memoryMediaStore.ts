import {fromByteArray} from 'base64-js';
import type {MediaStore} from '../../src/platform/media';
import {ConnectionError, RejectedError} from '../../src/services/api/apiError';

interface MemoryMediaStore extends MediaStore {
  files: Map<string, {bytes: Uint8Array; mime: string}>;
  /** While true, every call fails with a ConnectionError. */
  isFailing: boolean;
  /** How long every call waits before it succeeds or fails. */
  delayMs: number;
}

export function createMemoryMediaStore(): MemoryMediaStore {
  async function simulateNetwork(): Promise<void> {
    await new Promise<void>(resolve => setTimeout(resolve, store.delayMs));
    if (store.isFailing) {
      throw new ConnectionError('The media store has isFailing set to true');
    }
  }

  const store: MemoryMediaStore = {
    files: new Map(),
    isFailing: false,
    delayMs: 0,
    async put(path, bytes, mime) {
      await simulateNetwork();
      store.files.set(path, {bytes, mime});
      return path;
    },
    async getUrl(path) {
      await simulateNetwork();
      const file = store.files.get(path);
      if (!file) {
        throw new RejectedError('MEDIA_NOT_FOUND');
      }
      return `data:${file.mime};base64,${fromByteArray(file.bytes)}`;
    },
    async remove(path) {
      await simulateNetwork();
      store.files.delete(path);
    },
  };
  return store;
}
