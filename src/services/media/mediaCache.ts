import {parseMediaPath} from '../../../domain/media';
import type {PlatformServices} from '../../platform/services';
import {createId} from '../createId';
import {removeIfPurged} from '../storage/removeIfPurged';
import type {Workspace} from '../storage/workspace';
import {buildDataUri} from './dataUri';
import {downloadMedia} from './downloadMedia';

type MediaServices = Pick<PlatformServices, 'files' | 'mediaStore'>;

// The system can empty the cache directory, and the QR must still show offline.
function getFilePath({documentDirectory}: Workspace, path: string): string {
  return `${documentDirectory}/media/${parseMediaPath(path).mediaId}`;
}

/** Writes through a temporary file: a cached file is never revalidated, so it must never be partial. */
export async function cacheMedia(
  {files}: MediaServices,
  workspace: Workspace,
  path: string,
  base64: string,
): Promise<void> {
  const filePath = getFilePath(workspace, path);
  const temporaryPath = `${workspace.cacheDirectory}/${createId()}`;
  await files.writeFile(temporaryPath, base64, 'base64');
  await files.moveFile(temporaryPath, filePath);
  await removeIfPurged(files, workspace, filePath);
}

/** Returns the content at `path` as base64. It is downloaded only if the phone has no copy. */
export async function loadMedia(platform: MediaServices, workspace: Workspace, path: string): Promise<string> {
  const filePath = getFilePath(workspace, path);
  if (await platform.files.hasPath(filePath)) {
    return platform.files.readFile(filePath, 'base64');
  }
  const base64 = await downloadMedia(platform.mediaStore, path);
  await cacheMedia(platform, workspace, path, base64);
  return base64;
}

export async function loadMediaUri(platform: MediaServices, workspace: Workspace, path: string): Promise<string> {
  return buildDataUri(await loadMedia(platform, workspace, path));
}
