export type ImagePickResult = {status: 'picked'; base64: string} | {status: 'cancelled'} | {status: 'denied'};

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImagePicker {
  /** Scales the chosen image down to fit `maxSizePixels`. A PNG stays a PNG. */
  pickImage(options: {maxSizePixels: ImageSize}): Promise<ImagePickResult>;
}

/** A path is `organizations/{orgId}/media/{mediaId}`, and its content never changes. */
export interface MediaStore {
  /** Returns the stored path. */
  put(path: string, bytes: Uint8Array, mime: string): Promise<string>;
  /** Returns an expiring URL. */
  getUrl(path: string): Promise<string>;
  remove(path: string): Promise<void>;
}
