import type {Browser} from 'playwright-core';
import type {PdfGenerator} from '../../src/platform/pdf';
import {createId} from '../../src/services/createId';
import {printPdf} from '../chromium';
import {createNodeFileSystem} from './nodeFileSystem';
import type {MemoryFileSystem} from './memoryFileSystem';

/** A PDF generator that prints with `browser`, and the in-memory file system that it writes to. */
export function createChromiumPrinting(browser: Browser): {files: MemoryFileSystem; pdfGenerator: PdfGenerator} {
  const files = createNodeFileSystem();
  return {
    files,
    pdfGenerator: {
      async generatePdf(request) {
        const path = `${files.cacheDirectory}/${createId()}.pdf`;
        files.contents.set(path, await printPdf(browser, request));
        return path;
      },
    },
  };
}
