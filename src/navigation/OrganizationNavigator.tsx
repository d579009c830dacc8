import {type ReactNode, useMemo, useState} from 'react';
import type {Member} from '../../domain/member';
import {QueryProvider} from '../components/QueryProvider';
import {NoDataState, Screen} from '../components/ui';
import {DraftsProvider} from '../hooks/DraftsProvider';
import {ReceiptCacheProvider} from '../hooks/ReceiptCacheProvider';
import {SyncProvider} from '../hooks/SyncProvider';
import {useMediaPrefetch} from '../hooks/useMedia';
import {OrganizationContext, useOrganizationQuery} from '../hooks/useOrganization';
import {usePdfArchiveUploads} from '../hooks/usePdfArchiveUploads';
import {useSession} from '../hooks/useSession';
import {useUnfinishedPurchases} from '../hooks/useUnfinishedPurchases';
import {WorkspaceContext} from '../hooks/useWorkspace';
import {MEMBER_SCREENS, OWNER_SCREENS} from './screenMaps';
import {StackNavigator} from './StackNavigator';

function BackgroundTasks(): null {
  useMediaPrefetch();
  usePdfArchiveUploads();
  useUnfinishedPurchases();
  return null;
}

function OrganizationProvider({member, children}: {member: Member; children: ReactNode}): React.JSX.Element {
  const query = useOrganizationQuery();
  const organization = query.data;
  const value = useMemo(
    () => organization && {organization, member, isOwner: member.role === 'owner'},
    [organization, member],
  );
  return value ? (
    <OrganizationContext value={value}>{children}</OrganizationContext>
  ) : (
    <Screen>
      <NoDataState error={query.error} onRetry={query.refetch} />
    </Screen>
  );
}

/** Mounted once per user and organization, so that two organizations share no cache or storage. */
export function OrganizationNavigator({member}: {member: Member}): React.JSX.Element {
  const session = useSession();
  const [workspace] = useState(() => session.getWorkspace(member.uid, member.orgId));
  return (
    <WorkspaceContext value={workspace}>
      <QueryProvider>
        <OrganizationProvider member={member}>
          <ReceiptCacheProvider>
            <SyncProvider>
              <DraftsProvider>
                <BackgroundTasks />
                <StackNavigator screens={member.role === 'owner' ? OWNER_SCREENS : MEMBER_SCREENS} />
              </DraftsProvider>
            </SyncProvider>
          </ReceiptCacheProvider>
        </OrganizationProvider>
      </QueryProvider>
    </WorkspaceContext>
  );
}
