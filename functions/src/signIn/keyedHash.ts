import {createHmac} from 'node:crypto';
import type {FunctionDependencies} from '../dependencies';

/** The hash is keyed because codes and phone numbers are few enough to enumerate. */
export function computeKeyedHash(
  {getSigningSecret}: Pick<FunctionDependencies, 'getSigningSecret'>,
  ...parts: string[]
): string {
  return createHmac('sha256', getSigningSecret()).update(JSON.stringify(parts)).digest('hex');
}
