import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/ui';
import {usePlatform} from '../../hooks/usePlatform';
import {PDF_MIME} from '../../services/documents/printDocument';

export type ShareTarget =
  {type: 'shareSheet' | 'downloads'} | {type: 'whatsApp'; message: string; mobile: string | null};

interface ShareRequest {
  filePath: string;
  target: ShareTarget;
}

/** Shares or saves a PDF. Nothing confirms delivery, so only a save or a failure shows a toast. */
export function usePdfSharing(): UseMutationResult<void, Error, ShareRequest> {
  const {t} = useTranslation();
  const {sharing} = usePlatform();
  const showToast = useToast();

  async function sharePdf({filePath, target}: ShareRequest): Promise<void> {
    const file = {path: filePath, mime: PDF_MIME};
    if (target.type === 'whatsApp') {
      await sharing.shareToWhatsApp(file, target.message, target.mobile);
    } else if (target.type === 'shareSheet') {
      await sharing.shareFile(file);
    } else if ((await sharing.saveFile(file)) === 'downloads') {
      showToast(t('receipt.pdf.saved'));
    }
  }

  return useMutation({mutationFn: sharePdf, onError: () => showToast(t('receipt.actions.failed'), 'error')});
}
