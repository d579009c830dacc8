export interface SharedFile {
  /** A path under the cache directory. Its last segment is the name that the recipient sees. */
  path: string;
  mime: string;
}

/** `dismissed` if the user chose no app in the share sheet, which only iOS reports. Nothing can confirm delivery. */
export type ShareResult = 'dismissed' | void;

export interface Sharing {
  shareFile(file: SharedFile): Promise<ShareResult>;
  shareText(text: string): Promise<void>;
  /** Tries WhatsApp, then WhatsApp Business, then the share sheet. A null `mobile` opens the share sheet. */
  shareToWhatsApp(file: SharedFile, message: string, mobile: string | null): Promise<ShareResult>;
  /** Copies the file to Downloads where the system allows it, and otherwise opens the share sheet. */
  saveFile(file: SharedFile): Promise<'downloads' | ShareResult>;
}
