import {fromByteArray, toByteArray} from 'base64-js';
import type {FileSystem} from '../../src/platform/files';

export interface MemoryFileSystem extends FileSystem {
  contents: Map<string, Uint8Array>;
  readBytes(path: string): Uint8Array;
}

export function createMemoryFileSystem(system: Pick<FileSystem, 'readFontBase64' | 'pickFile'>): MemoryFileSystem {
  const contents = new Map<string, Uint8Array>();
  const encoder = new TextEncoder();
  const decoder = new TextDecoder('utf-8', {ignoreBOM: true});

  function readBytes(path: string): Uint8Array {
    const bytes = contents.get(path);
    if (!bytes) {
      throw new Error(`No file exists at path ${path}`);
    }
    return bytes;
  }

  function listTree(path: string): string[] {
    return [...contents.keys()].filter(filePath => filePath === path || filePath.startsWith(`${path}/`));
  }

  return {
    ...system,
    contents,
    readBytes,
    cacheDirectory: '/cache',
    documentDirectory: '/documents',
    hasPath: async path => listTree(path).length > 0,
    readFile: async (path, encoding) =>
      encoding === 'base64' ? fromByteArray(readBytes(path)) : decoder.decode(readBytes(path)),
    async writeFile(path, content, encoding) {
      contents.set(path, encoding === 'base64' ? toByteArray(content) : encoder.encode(content));
    },
    async appendFile(path, text) {
      contents.set(path, encoder.encode(decoder.decode(readBytes(path)) + text));
    },
    async moveFile(sourcePath, destinationPath) {
      contents.set(destinationPath, readBytes(sourcePath));
      contents.delete(sourcePath);
    },
    removePath: async path => listTree(path).forEach(filePath => contents.delete(filePath)),
  };
}
