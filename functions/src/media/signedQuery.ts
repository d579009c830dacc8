import {createHmac, timingSafeEqual} from 'node:crypto';
import {z} from 'zod';
import {MINUTE_MS} from '../../../domain/istDate';
import {mediaPathSchema} from '../../../domain/media';
import type {FunctionDependencies} from '../dependencies';

type SigningDependencies = Pick<FunctionDependencies, 'clock' | 'getSigningSecret'>;

const URL_LIFETIME_MS = 5 * MINUTE_MS;

const signedQuerySchema = z.object({
  path: mediaPathSchema,
  expiresAt: z.string(),
  signature: z.hex().length(64),
});

function createSignature(secret: string, path: string, expiresAt: string): Buffer {
  // The `media` label separates these signatures from the other hashes that use the same secret.
  return createHmac('sha256', secret).update(`media\n${path}\n${expiresAt}`).digest();
}

export function createSignedQuery({clock, getSigningSecret}: SigningDependencies, path: string): string {
  const expiresAt = String(clock.now().getTime() + URL_LIFETIME_MS);
  const signature = createSignature(getSigningSecret(), path, expiresAt).toString('hex');
  return new URLSearchParams({path, expiresAt, signature}).toString();
}

/** Returns the signed path, or null if `query` is malformed, altered or expired. */
export function verifySignedQuery({clock, getSigningSecret}: SigningDependencies, query: unknown): string | null {
  const result = signedQuerySchema.safeParse(query);
  if (!result.success) {
    return null;
  }
  const {path, expiresAt, signature} = result.data;
  const expectedSignature = createSignature(getSigningSecret(), path, expiresAt);
  const isAuthentic = timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature);
  return isAuthentic && clock.now().getTime() < Number(expiresAt) ? path : null;
}
