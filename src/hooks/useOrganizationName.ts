import {useQuery} from '@tanstack/react-query';
import type {Member} from '../../domain/member';
import {fetchOrganizationName} from '../services/api/members';
import {usePlatform} from './usePlatform';

/** Returns the current name of an active membership's organization, or offline its name when the user was invited. */
export function useOrganizationName({orgId, orgName}: Member): string {
  const {firebase} = usePlatform();
  const query = useQuery({
    queryKey: ['organizationName', orgId],
    queryFn: () => fetchOrganizationName(firebase, orgId),
  });
  return query.data ?? orgName;
}
