import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import type {ImageKind} from '../../domain/media';
import {callFunction} from '../services/api/callFunction';
import type {OrganizationProfile} from '../services/api/organizations';
import {saveProfileWithImages, stageImage} from '../services/media/stagedImages';
import {useOrganization} from './useOrganization';
import {usePlatform} from './usePlatform';
import {useWorkspace} from './useWorkspace';

export type SaveProfileMutation = UseMutationResult<void, Error, Partial<OrganizationProfile>>;

/** Returns a function that keeps a picked image on the phone and resolves to its new media path. */
export function useStageImage(kind: ImageKind): (base64: string) => Promise<string> {
  const platform = usePlatform();
  const workspace = useWorkspace();
  return base64 => stageImage(platform, workspace, kind, base64);
}

export function useSaveProfile(): SaveProfileMutation {
  const platform = usePlatform();
  const workspace = useWorkspace();
  const {organization} = useOrganization();
  const [initialName] = useState(organization.name);
  return useMutation({
    async mutationFn(fields) {
      await saveProfileWithImages(platform, workspace, organization, fields);
      // When only this call failed, `organization` already has the new name at the retry.
      if (fields.name !== undefined && fields.name !== initialName) {
        await callFunction(platform.firebase, 'syncOrganizationName', {orgId: organization.id});
      }
    },
  });
}
