import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {usePlatform} from './usePlatform';
import {useSession} from './useSession';

/** Purges the workspace as soon as `shouldPurge` is true, without waiting for the user to leave the screen. */
export function useWorkspacePurge(uid: string, orgId: string, shouldPurge: boolean): void {
  const {crashReporter} = usePlatform();
  const {purgeWorkspace} = useSession();
  useEffect(() => {
    if (shouldPurge) {
      purgeWorkspace(uid, orgId).catch(crashReporter.reportError);
    }
  }, [shouldPurge, uid, orgId, purgeWorkspace, crashReporter]);
}

export function useLeaveOrganization(orgId: string): UseMutationResult<void, Error, void> {
  const {leaveOrganization} = useSession();
  return useMutation({mutationFn: () => leaveOrganization(orgId)});
}
