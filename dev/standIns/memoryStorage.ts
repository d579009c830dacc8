import type {KeyValueStorage, SecureStorage} from '../../src/platform/storage';

const MAX_VALUE_BYTES = 1_000_000;

export interface MemoryStorage extends KeyValueStorage, SecureStorage {
  values: Map<string, string>;
}

/** Rejects a value that Android could not read back. */
export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      const byteCount = Buffer.byteLength(value);
      if (byteCount > MAX_VALUE_BYTES) {
        throw new Error(`The value of key ${key} must be at most ${MAX_VALUE_BYTES} bytes; received ${byteCount}`);
      }
      values.set(key, value);
    },
    removeItem: async key => void values.delete(key),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}
