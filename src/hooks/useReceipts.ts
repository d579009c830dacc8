import {type InfiniteData, type QueryClient, useInfiniteQuery, useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {Receipt} from '../../domain/receipt';
import type {ReceiptFilter} from '../../domain/receiptFilter';
import {
  fetchReceipt,
  fetchReceiptPage,
  LIST_PAGING,
  type ReceiptCursor,
  type ReceiptPage,
} from '../services/api/receipts';
import {listKnownReceipts, listPagedReceipts} from '../services/history/listReceipts';
import {useCachedReceipts, useReceiptCache} from './ReceiptCacheProvider';
import {useIsOnline, usePlatform} from './usePlatform';
import {useReceiptCriteria} from './useReceiptCriteria';
import {refreshReceiptTotals} from './useReceiptTotals';
import {useWorkspace} from './useWorkspace';

const LIST_KEY = 'receiptList';

interface ReceiptQuery {
  /** Null if the receipt does not exist, and undefined while that is unknown. */
  data: Receipt | null | undefined;
  error: unknown;
  refetch(): void;
}

export interface ReceiptList {
  /** Newest first. Undefined while there is neither a downloaded page nor a matching receipt on the phone. */
  data: Receipt[] | undefined;
  error: unknown;
  /** False while `data` holds only what is on the phone, so that matching receipts can be missing. */
  isConfirmed: boolean;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): void;
  /** Downloads the first page and the totals again, and drops the later pages. */
  refetch(): Promise<void>;
}

/** Returns a function that shows a receipt from a callable's response in every list, and keeps it for offline use. */
export function useRecordReceipt(): (receipt: Receipt) => Promise<void> {
  return useReceiptCache().recordReceipt;
}

function findListedReceipt(queryClient: QueryClient, receiptId: string): Receipt | undefined {
  return queryClient
    .getQueriesData<InfiniteData<ReceiptPage>>({queryKey: [LIST_KEY]})
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.receipts)
    .find(({id}) => id === receiptId);
}

/** A recent or listed receipt is available at once, also offline; the server's copy then replaces it. */
export function useReceiptQuery(receiptId: string): ReceiptQuery {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  const queryClient = useQueryClient();
  const {store, recordReceipt} = useReceiptCache();
  const cachedReceipt = useStore(store, receipts => receipts.find(({id}) => id === receiptId));
  const {data, error, refetch} = useQuery({
    queryKey: ['receipt', receiptId],
    async queryFn() {
      const receipt = await fetchReceipt(firebase, orgId, receiptId);
      if (receipt) {
        await recordReceipt(receipt);
      }
      return receipt;
    },
    initialData: () => findListedReceipt(queryClient, receiptId),
    staleTime: 0,
  });
  return {data: cachedReceipt ?? data, error, refetch};
}

export function useReceiptList(filter: ReceiptFilter): ReceiptList {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const criteria = useReceiptCriteria(filter);
  const cachedReceipts = useCachedReceipts();
  const queryKey = [LIST_KEY, criteria];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => fetchReceiptPage(firebase, orgId, criteria, LIST_PAGING, pageParam),
    initialPageParam: null as ReceiptCursor | null,
    getNextPageParam: page => page.nextCursor,
    // An automatic refetch downloads every loaded page again, and the receipt cache already delivers the changes.
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  const pages = query.data?.pages;
  const canDownload = isOnline && !query.isError;
  const receipts = useMemo(() => {
    if (canDownload && pages) {
      return listPagedReceipts(pages, cachedReceipts, criteria);
    }
    const knownReceipts = listKnownReceipts(pages ?? [], cachedReceipts, criteria);
    // A longer list would lose its scroll position when the first page arrives.
    return canDownload ? knownReceipts.slice(0, LIST_PAGING.pageSize) : knownReceipts;
  }, [canDownload, pages, cachedReceipts, criteria]);

  async function refetch(): Promise<void> {
    queryClient.setQueryData<InfiniteData<ReceiptPage>>(
      queryKey,
      list => list && {pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1)},
    );
    await Promise.all([queryClient.refetchQueries({queryKey, exact: true}), refreshReceiptTotals(queryClient)]);
  }

  return {
    data: pages || receipts.length > 0 ? receipts : undefined,
    error: query.error,
    isConfirmed: canDownload && pages !== undefined,
    hasNextPage: query.hasNextPage,
    isFetching: query.isFetching,
    fetchNextPage() {
      if (query.hasNextPage) {
        void query.fetchNextPage({cancelRefetch: false});
      }
    },
    refetch,
  };
}
