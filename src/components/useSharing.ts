import {useTranslation} from 'react-i18next';
import {buildWhatsAppUrl} from '../../domain/whatsApp';
import {usePlatform} from '../hooks/usePlatform';
import {useToast} from './ui';

interface SharingActions {
  openUrl(url: string): void;
  shareText(text: string): void;
  /** Opens the WhatsApp chat of `mobile` with `text`, or the share sheet if `mobile` is null. */
  sendMessage(mobile: string | null, text: string): void;
}

/** Opens another app, and shows a toast if that fails. The error is not reported, because it contains the URL. */
export function useSharing(): SharingActions {
  const {t} = useTranslation();
  const {device, sharing} = usePlatform();
  const showToast = useToast();

  function showFailure(): void {
    showToast(t('donors.appNotOpened'), 'error');
  }

  function openUrl(url: string): void {
    device.openUrl(url).catch(showFailure);
  }

  function shareText(text: string): void {
    sharing.shareText(text).catch(showFailure);
  }

  return {
    openUrl,
    shareText,
    sendMessage: (mobile, text) => (mobile ? openUrl(buildWhatsAppUrl(mobile, text)) : shareText(text)),
  };
}
