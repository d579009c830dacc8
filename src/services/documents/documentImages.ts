import pTimeout from 'p-timeout';
import type {PlatformServices} from '../../platform/services';
import {loadMediaUri} from '../media/mediaCache';
import type {Workspace} from '../storage/workspace';

// A slower download continues and is cached for the next document.
const IMAGE_TIMEOUT_MS = 8_000;

export type DocumentServices = Pick<PlatformServices, 'files' | 'mediaStore' | 'pdfGenerator'>;

/** `data:` URIs. */
export interface DocumentImages {
  logoUri: string | null;
  signatureUri: string | null;
}

/** Never rejects, so that a document also prints offline. An image that fails to load is null and clears `isComplete`. */
export async function loadDocumentImages(
  platform: DocumentServices,
  workspace: Workspace,
  {logoPath, signaturePath}: {logoPath: string | null; signaturePath: string | null},
): Promise<DocumentImages & {isComplete: boolean}> {
  const results = await Promise.allSettled(
    [logoPath, signaturePath].map(
      path => path && pTimeout(loadMediaUri(platform, workspace, path), {milliseconds: IMAGE_TIMEOUT_MS}),
    ),
  );
  const [logoUri = null, signatureUri = null] = results.map(result =>
    result.status === 'fulfilled' ? result.value : null,
  );
  return {logoUri, signatureUri, isComplete: results.every(({status}) => status === 'fulfilled')};
}
