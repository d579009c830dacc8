import {randomBytes} from 'node:crypto';
import {getDocumentPath} from '../../domain/paths';
import {createId} from '../../src/services/createId';

const HEADERS = {png: '\x89PNG\r\n\x1a\n', jpeg: '\xff\xd8\xff\xe0', pdf: '%PDF-1.4', gif: 'GIF89a'};

/** Returns unique bytes that start like a file of `format`. */
export function buildFileBytes(format, byteCount = 48) {
  const header = Buffer.from(HEADERS[format], 'latin1');
  return Buffer.concat([header, randomBytes(byteCount - header.length)]);
}

export function buildFileBase64(format, byteCount) {
  return buildFileBytes(format, byteCount).toString('base64');
}

export function createImagePath(orgId) {
  return getDocumentPath(orgId, 'media', `logo-${createId()}`);
}

/** Stores an image and returns its path. */
export async function addImage(backend, {orgId, uid}, base64 = buildFileBase64('png')) {
  const path = createImagePath(orgId);
  await backend.callFunction(uid, 'putMedia', {path, base64});
  return path;
}
