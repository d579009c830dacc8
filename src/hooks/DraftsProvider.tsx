import {type ReactNode, useEffect, useState} from 'react';
import {createDraftStore} from '../services/drafts/draftStore';
import {DraftStoreContext} from './useDrafts';
import {usePlatform} from './usePlatform';
import {useWorkspace} from './useWorkspace';

export function DraftsProvider({children}: {children: ReactNode}): React.JSX.Element {
  const {reportError} = usePlatform().crashReporter;
  const {storage} = useWorkspace();
  const [draftStore] = useState(() => createDraftStore(storage));

  useEffect(() => {
    draftStore.loadDrafts(reportError).catch(reportError);
  }, [draftStore, reportError]);

  return <DraftStoreContext value={draftStore}>{children}</DraftStoreContext>;
}
