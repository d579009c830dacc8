import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {ConnectionError} from '../services/api/apiError';
import {fetchReceipt} from '../services/api/receipts';
import {
  enqueuePdfUpload,
  listQueuedReceiptIds,
  type PdfUpload,
  uploadQueuedPdf,
} from '../services/documents/pdfArchive';
import {coalesceCalls} from '../services/sync/coalesceCalls';
import {usePlatform} from './usePlatform';
import {useRecordReceipt} from './useReceipts';
import {useWorkspace} from './useWorkspace';

const UPLOADS_KEY = 'pdfArchiveUploads';

/** Uploads the queued PDFs at launch, after each is queued, on reconnect, and with backoff after a failure. */
export function usePdfArchiveUploads(): void {
  const platform = usePlatform();
  const workspace = useWorkspace();
  const recordReceipt = useRecordReceipt();

  const [uploadQueuedPdfs] = useState(() =>
    coalesceCalls(async () => {
      for (const receiptId of await listQueuedReceiptIds(workspace)) {
        await uploadQueuedPdf(platform, workspace, receiptId);
        const archivedReceipt = await fetchReceipt(platform.firebase, workspace.orgId, receiptId);
        if (archivedReceipt) {
          await recordReceipt(archivedReceipt);
        }
      }
    }),
  );

  useQuery({
    queryKey: [UPLOADS_KEY],
    queryFn: () => uploadQueuedPdfs().then(() => null),
    // Invalidation restarts a running query only if it has data.
    initialData: null,
    staleTime: 0,
    retry: (_failureCount, error) => error instanceof ConnectionError,
  });
}

/** Returns a function that queues a receipt's PDF for archiving. It returns at once and never throws. */
export function useArchivePdf(): (upload: PdfUpload) => void {
  const platform = usePlatform();
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  return useMutation({
    scope: {id: UPLOADS_KEY},
    mutationFn: (upload: PdfUpload) => enqueuePdfUpload(platform, workspace, upload),
    onSuccess: () => void queryClient.invalidateQueries({queryKey: [UPLOADS_KEY]}),
  }).mutate;
}
