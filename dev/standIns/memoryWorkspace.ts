import type {FileSystem} from '../../src/platform/files';
import {createWorkspace, type Workspace} from '../../src/services/storage/workspace';
import {createMemoryStorage} from './memoryStorage';

export function createMemoryWorkspace(files: FileSystem): Workspace {
  return createWorkspace({files, storage: createMemoryStorage()}, 'user1', 'organization1');
}
