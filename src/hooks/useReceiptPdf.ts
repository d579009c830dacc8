import {queryOptions, useMutation, type UseMutationResult, useQuery, useQueryClient} from '@tanstack/react-query';
import type {Language} from '../../domain/language';
import type {Receipt} from '../../domain/receipt';
import {downloadArchivedPdf, type PreparedPdf, prepareReceiptPdf} from '../services/documents/receiptPdf';
import {usePlatform} from './usePlatform';
import {useWorkspace} from './useWorkspace';

interface ReceiptPdf {
  /** Null while the PDF is complete or is being prepared. */
  problem: 'failed' | 'incomplete' | null;
  /** Joins a running conversion, reuses the file, or converts again. Resolves to null if `problem` becomes `failed`. */
  preparePdf(): Promise<PreparedPdf | null>;
}

/** Starts preparing the PDF at once, so that it is ready by the time the user shares it. */
export function useReceiptPdf(receipt: Receipt, language: Language): ReceiptPdf {
  const platform = usePlatform();
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  const options = queryOptions({
    queryKey: ['receiptPdf', receipt.id, receipt.status, language],
    queryFn: () => prepareReceiptPdf(platform, workspace, receipt, language),
    // The file is the cache, and the system can remove it at any time.
    staleTime: 0,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
  const {data, isError, isFetching} = useQuery(options);

  function findProblem(): ReceiptPdf['problem'] {
    if (isError) {
      return 'failed';
    }
    return data?.isComplete === false ? 'incomplete' : null;
  }

  return {
    problem: isFetching ? null : findProblem(),
    preparePdf: () => queryClient.fetchQuery(options).catch(() => null),
  };
}

/** Resolves to the path of the downloaded file. */
export function useDownloadArchivedPdf(): UseMutationResult<string, Error, Receipt> {
  const platform = usePlatform();
  const workspace = useWorkspace();
  return useMutation({mutationFn: receipt => downloadArchivedPdf(platform, workspace, receipt)});
}
