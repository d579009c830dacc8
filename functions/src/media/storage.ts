import {createHash} from 'node:crypto';
import type {DocumentReference, DocumentSnapshot, Transaction} from 'firebase-admin/firestore';
import {MAX_MEDIA_BYTES} from '../../../domain/limits';
import {findMediaViolation} from '../../../domain/media';
import {createCallableError} from '../common/errors';

// A Firestore document holds at most 1 MiB, including its name and field names.
const CHUNK_BYTES = 1_000_000;
const MAX_CHUNK_COUNT = Math.ceil(MAX_MEDIA_BYTES / CHUNK_BYTES);

function getChunkReferences(mediaReference: DocumentReference, chunkCount: number): DocumentReference[] {
  return Array.from({length: chunkCount}, (_, index) => mediaReference.collection('chunks').doc(String(index)));
}

function hashBytes(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Throws unless the content is of `expectedType` and within the size limit. */
export function decodeMedia(base64: string, expectedType: 'image' | 'pdf'): Buffer {
  const bytes = Buffer.from(base64, 'base64');
  const violation = findMediaViolation(bytes, expectedType);
  if (violation) {
    throw createCallableError(
      'invalid-argument',
      violation,
      `base64 must encode type ${expectedType} in at most ${MAX_MEDIA_BYTES} bytes; ` +
        `received ${bytes.length} bytes that start with 0x${bytes.toString('hex', 0, 4)}`,
    );
  }
  return bytes;
}

export function createMedia(transaction: Transaction, mediaReference: DocumentReference, bytes: Buffer): void {
  transaction.create(mediaReference, {sha256: hashBytes(bytes)});
  getChunkReferences(mediaReference, Math.ceil(bytes.length / CHUNK_BYTES)).forEach((chunkReference, index) => {
    transaction.create(chunkReference, {bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)});
  });
}

export function hasSameContent(mediaSnapshot: DocumentSnapshot, bytes: Buffer): boolean {
  return mediaSnapshot.get('sha256') === hashBytes(bytes);
}

/** Returns no bytes if nothing is stored. */
export async function readMedia(mediaReference: DocumentReference): Promise<Buffer> {
  const chunks = await mediaReference.collection('chunks').get();
  return Buffer.concat(chunks.docs.map(chunk => chunk.get('bytes') as Buffer));
}

/** Deletes every chunk that a file can have, so that it needs no read. Missing media is not an error. */
export function deleteMedia(transaction: Transaction, mediaReference: DocumentReference): void {
  transaction.delete(mediaReference);
  getChunkReferences(mediaReference, MAX_CHUNK_COUNT).forEach(chunkReference => transaction.delete(chunkReference));
}
