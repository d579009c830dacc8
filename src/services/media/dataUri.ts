import {toByteArray} from 'base64-js';
import {detectMime} from '../../../domain/media';

// Encodes 9 bytes, which covers the longest magic number.
const HEADER_BASE64_LENGTH = 12;

export function buildDataUri(base64: string): string {
  return `data:${detectMime(toByteArray(base64.slice(0, HEADER_BASE64_LENGTH)))};base64,${base64}`;
}
