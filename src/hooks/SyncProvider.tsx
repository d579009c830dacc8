import {type ReactNode, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';
import {createDonorApi} from '../services/api/donors';
import {indexDonors} from '../services/search/searchDonors';
import {createSync} from '../services/sync/createSync';
import {startAutoSync} from '../services/sync/startAutoSync';
import {useOrganization} from './useOrganization';
import {usePlatform} from './usePlatform';
import {SyncContext} from './useSync';
import {useWorkspace} from './useWorkspace';

/** Renders `children` at once; `isLoaded` in the state tells when the stored donors have been read. */
export function SyncProvider({children}: {children: ReactNode}): React.JSX.Element {
  const platform = usePlatform();
  const {storage, orgId} = useWorkspace();
  const {member} = useOrganization();
  const [sync] = useState(() => createSync(storage, createDonorApi(platform.firebase, orgId), member));
  const changedDonors = useStore(sync.store, state => state.changedDonors);

  useEffect(() => {
    const {syncNow, stopSync} = startAutoSync(sync, platform);
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        syncNow();
      }
    });
    return () => {
      appStateSubscription.remove();
      stopSync();
    };
  }, [sync, platform]);
  useEffect(() => void indexDonors(changedDonors), [changedDonors]);

  return <SyncContext value={sync}>{children}</SyncContext>;
}
