import type {PlatformServices} from '../../platform/services';
import {createWorkspace, type Workspace} from '../storage/workspace';

export interface WorkspaceRegistry {
  getWorkspace(uid: string, orgId: string): Workspace;
  purgeWorkspace(uid: string, orgId: string): Promise<void>;
}

/** Keeps one instance of each workspace, so that a purge also blocks the late writes of its other users. */
export function createWorkspaceRegistry(platform: PlatformServices): WorkspaceRegistry {
  const workspaces = new Map<string, Workspace>();

  function getWorkspace(uid: string, orgId: string): Workspace {
    const workspace = workspaces.get(`${uid}/${orgId}`) ?? createWorkspace(platform, uid, orgId);
    workspaces.set(`${uid}/${orgId}`, workspace);
    return workspace;
  }

  function purgeWorkspace(uid: string, orgId: string): Promise<void> {
    const workspace = getWorkspace(uid, orgId);
    // A purged instance drops every write, so a user who joins again must get a new one.
    workspaces.delete(`${uid}/${orgId}`);
    return workspace.purgeData();
  }

  return {getWorkspace, purgeWorkspace};
}
