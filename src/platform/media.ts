export type ImagePickResult = {status: 'picked'; base64: string} | {status: 'cancelled'} | {status: 'denied'};

export interface ImagePicker {
  /** Scales the chosen image down to fit a square of `maxSizePixels`. */
  pickImage(options: {maxSizePixels: number}): Promise<ImagePickResult>;
}

/** A path is `organizations/{orgId}/media/{mediaId}`, and its content never changes. */
export interface MediaStore {
  /** Returns the stored path. */
  put(path: string, bytes: Uint8Array, mime: string): Promise<string>;
  /** Returns an expiring URL. */
  getUrl(path: string): Promise<string>;
  remove(path: string): Promise<void>;
}
