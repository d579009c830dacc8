export interface SharedFile {
  /** A path under the cache directory. Its last segment is the name that the recipient sees. */
  path: string;
  mime: string;
}

/** No method can confirm delivery, and dismissing the share sheet is not an error. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Tries WhatsApp, then WhatsApp Business, then the share sheet. A null `mobile` opens the share sheet. */
  shareToWhatsApp(file: SharedFile, message: string, mobile: string | null): Promise<void>;
  /** Copies the file to Downloads where the system allows it, and otherwise opens the share sheet. */
  saveFile(file: SharedFile): Promise<'downloads' | 'shareSheet'>;
}
