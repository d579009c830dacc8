import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Member} from '../../domain/member';
import type {Organization} from '../../domain/organization';
import {type OrganizationProfile, updateOrganization, watchOrganization} from '../services/api/organizations';
import {createRequiredContext} from './createRequiredContext';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';
import {usePlatform} from './usePlatform';
import {useWorkspace} from './useWorkspace';

interface CurrentOrganization {
  organization: Organization;
  member: Member;
  isOwner: boolean;
}

export const [OrganizationContext, useOrganization] = createRequiredContext<CurrentOrganization>('OrganizationContext');

export function useOrganizationQuery(): LiveQuery<Organization | null> {
  return useLiveQuery('organization', watchOrganization(usePlatform().firebase, useWorkspace().orgId));
}

export function useUpdateOrganization(): UseMutationResult<void, Error, Partial<OrganizationProfile>> {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  return useMutation({mutationFn: fields => updateOrganization(firebase, orgId, fields)});
}
