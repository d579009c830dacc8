import {normalizeText} from '../../../domain/text';

// A file name holds 255 bytes, and a code point takes up to 4.
const MAX_CODE_POINT_COUNT = 60;
// Reserved by file systems, or decoded twice on the way to the PDF viewer (# and %).
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|#%]/g;

/** Returns `baseName`, a file name without its extension, as one safe path segment. */
export function sanitizeFileName(baseName: string): string {
  return [...normalizeText(baseName.replace(RESERVED_CHARACTER_PATTERN, ' '))]
    .slice(0, MAX_CODE_POINT_COUNT)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
}
