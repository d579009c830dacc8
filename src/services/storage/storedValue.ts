import {z} from 'zod';
import type {KeyValueStorage} from '../../platform/storage';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({version: z.literal(FORMAT_VERSION), data: z.unknown()});

/** Returns null if `key` is absent. Throws if the value is unreadable, so that unsent work is never reset. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  return json === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
}

/** Reads a copy of server data. An unreadable copy counts as absent, because it can be downloaded again. */
export function readCachedValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return readStoredValue(storage, key, schema).catch(() => null);
}

export async function listKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
}

export function writeStoredValue(storage: KeyValueStorage, key: string, data: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify({version: FORMAT_VERSION, data}));
}
