import {useQueryClient} from '@tanstack/react-query';
import {type ReactNode, useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {Receipt} from '../../domain/receipt';
import {createReceiptCache, type ReceiptCache} from '../services/history/receiptCache';
import {createRequiredContext} from './createRequiredContext';
import {usePlatform} from './usePlatform';
import {useReceiptCriteria} from './useReceiptCriteria';
import {refreshReceiptTotals} from './useReceiptTotals';
import {useWorkspace} from './useWorkspace';

const [ReceiptCacheContext, useReceiptCache] = createRequiredContext<ReceiptCache>('ReceiptCacheContext');
export {useReceiptCache};

export function useCachedReceipts(): Receipt[] {
  return useStore(useReceiptCache().store);
}

/** Keeps the recent receipts on the phone, and every list and total current, whichever screen is open. */
export function ReceiptCacheProvider({children}: {children: ReactNode}): React.JSX.Element {
  const platform = usePlatform();
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  const scope = useReceiptCriteria();
  const [cache] = useState(() => createReceiptCache(platform, workspace));

  useEffect(() => cache.startSync(scope), [cache, scope]);
  useEffect(() => cache.store.subscribe(() => refreshReceiptTotals(queryClient)), [cache, queryClient]);

  return <ReceiptCacheContext value={cache}>{children}</ReceiptCacheContext>;
}
