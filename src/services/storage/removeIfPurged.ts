import type {FileSystem} from '../../platform/files';
import type {Workspace} from './workspace';

/** Removes a file whose conversion or download ended after `workspace` was purged. */
export async function removeIfPurged(files: FileSystem, workspace: Workspace, filePath: string): Promise<void> {
  if (workspace.isPurged()) {
    await files.removePath(filePath);
  }
}
