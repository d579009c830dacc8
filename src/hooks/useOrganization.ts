import type {Member} from '../../domain/member';
import type {Organization} from '../../domain/organization';
import {watchOrganization} from '../services/api/organizations';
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
