import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/ui';
import {useArchivePdf} from '../../hooks/usePdfArchiveUploads';
import {usePlatform} from '../../hooks/usePlatform';
import type {ShareResult, Sharing} from '../../platform/sharing';
import {PDF_MIME} from '../../services/documents/printDocument';

export interface ShareablePdf {
  filePath: string;
  /** Sharing or saving the file archives it as this receipt's PDF. */
  archiveReceiptId?: string;
}

export type ShareTarget =
  {type: 'shareSheet' | 'downloads'} | {type: 'whatsApp'; message: string; mobile: string | null};

type ShareRequest = ShareablePdf & {target: ShareTarget};

function sharePdf(sharing: Sharing, {filePath, target}: ShareRequest): Promise<'downloads' | ShareResult> {
  const file = {path: filePath, mime: PDF_MIME};
  switch (target.type) {
    case 'whatsApp':
      return sharing.shareToWhatsApp(file, target.message, target.mobile);
    case 'shareSheet':
      return sharing.shareFile(file);
    case 'downloads':
      return sharing.saveFile(file);
  }
}

/** Shares or saves a PDF. Nothing confirms delivery, so only a save or a failure shows a toast. */
export function usePdfSharing(): UseMutationResult<unknown, Error, ShareRequest> {
  const {t} = useTranslation();
  const {sharing} = usePlatform();
  const showToast = useToast();
  const archivePdf = useArchivePdf();
  return useMutation({
    mutationFn: request => sharePdf(sharing, request),
    onSuccess(result, {filePath, archiveReceiptId}) {
      if (result === 'downloads') {
        showToast(t('receipt.pdf.saved'));
      }
      if (result !== 'dismissed' && archiveReceiptId) {
        archivePdf({receiptId: archiveReceiptId, filePath});
      }
    },
    onError: () => showToast(t('receipt.actions.failed'), 'error'),
  });
}
