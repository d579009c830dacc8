import type {PlatformServices} from '../../platform/services';
import type {KeyValueStorage} from '../../platform/storage';
import {listKeys} from './storedValue';

/** Everything that one user keeps on the phone for one organization. */
export interface Workspace {
  uid: string;
  orgId: string;
  storage: KeyValueStorage;
  cacheDirectory: string;
  documentDirectory: string;
  /** Erases the workspace. Later writes to `storage` are dropped, so a late response cannot restore data. */
  purgeData(): Promise<void>;
  isPurged(): boolean;
}

export function createWorkspace(
  {storage, files}: Pick<PlatformServices, 'storage' | 'files'>,
  uid: string,
  orgId: string,
): Workspace {
  const scope = `workspaces/${uid}/${orgId}`;
  const keyPrefix = `${scope}/`;
  const cacheDirectory = `${files.cacheDirectory}/${scope}`;
  const documentDirectory = `${files.documentDirectory}/${scope}`;
  let isPurged = false;

  const scopedStorage: KeyValueStorage = {
    getItem: key => storage.getItem(keyPrefix + key),
    async setItem(key, value) {
      if (!isPurged) {
        await storage.setItem(keyPrefix + key, value);
      }
    },
    removeMany: keys => storage.removeMany(keys.map(key => keyPrefix + key)),
    getAllKeys: async () => (await listKeys(storage, keyPrefix)).map(key => key.slice(keyPrefix.length)),
  };

  async function purgeData(): Promise<void> {
    isPurged = true;
    await scopedStorage.removeMany(await scopedStorage.getAllKeys());
    await Promise.all([files.removePath(cacheDirectory), files.removePath(documentDirectory)]);
  }

  return {uid, orgId, storage: scopedStorage, cacheDirectory, documentDirectory, purgeData, isPurged: () => isPurged};
}
