import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {createMemoryFileSystem, type MemoryFileSystem} from './memoryFileSystem';

/** An in-memory file system with the app's real fonts, whose picker is always cancelled. */
export function createNodeFileSystem(): MemoryFileSystem {
  return createMemoryFileSystem({
    readFontBase64: fontFamily => readFile(join(__dirname, `../../src/assets/fonts/${fontFamily}.ttf`), 'base64'),
    pickFile: async () => null,
  });
}
