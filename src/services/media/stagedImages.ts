import {toByteArray} from 'base64-js';
import {detectMime, type ImageKind} from '../../../domain/media';
import {getImagePaths, type Organization} from '../../../domain/organization';
import {getDocumentPath} from '../../../domain/paths';
import type {PlatformServices} from '../../platform/services';
import {type OrganizationProfile, updateOrganization} from '../api/organizations';
import {createId} from '../createId';
import type {Workspace} from '../storage/workspace';
import {cacheMedia, loadMedia} from './mediaCache';

/** Caches a picked image under a new path, so that it shows before its upload and outlasts a failed one. */
export async function stageImage(
  platform: PlatformServices,
  workspace: Workspace,
  kind: ImageKind,
  base64: string,
): Promise<string> {
  const path = getDocumentPath(workspace.orgId, 'media', `${kind}-${createId()}`);
  await cacheMedia(platform, workspace, path, base64);
  return path;
}

async function uploadStagedImage(platform: PlatformServices, workspace: Workspace, path: string): Promise<void> {
  const bytes = toByteArray(await loadMedia(platform, workspace, path));
  await platform.mediaStore.put(path, bytes, detectMime(bytes));
}

/** Uploads the staged images that `fields` name before it saves them, so that a saved path always has content. */
export async function saveProfileWithImages(
  platform: PlatformServices,
  workspace: Workspace,
  organization: Organization,
  fields: Partial<OrganizationProfile>,
): Promise<void> {
  const storedPaths = getImagePaths(organization);
  const nextPaths = getImagePaths({...organization, ...fields});
  const stagedPaths = nextPaths.filter(path => !storedPaths.includes(path));
  await Promise.all(stagedPaths.map(path => uploadStagedImage(platform, workspace, path)));
  await updateOrganization(platform.firebase, organization.id, fields);

  // A replaced logo or signature stays, because old receipts print it. No receipt prints the QR.
  if (organization.upiQrPath !== null && !nextPaths.includes(organization.upiQrPath)) {
    // The save has succeeded, and a failed removal only leaves an unused file.
    platform.mediaStore.remove(organization.upiQrPath).catch(() => {});
  }
}
