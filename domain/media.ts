import {z} from 'zod';
import {MAX_MEDIA_BYTES} from './limits';
import {getDocumentPath} from './paths';

const RECEIPT_PDF_PREFIX = 'receipt-';

const MAGIC_BYTES_BY_MIME = {
  'image/png': [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  'image/jpeg': [0xff, 0xd8, 0xff],
  'application/pdf': [0x25, 0x50, 0x44, 0x46, 0x2d],
};

/** The box that a picked image must fit. A PNG photo adds up to 3 bytes a pixel to every receipt's PDF. */
export const IMAGE_SIZE_PIXELS = {
  logo: {width: 160, height: 160},
  signature: {width: 240, height: 96},
  upiQr: {width: 1280, height: 1280},
};
export type ImageKind = keyof typeof IMAGE_SIZE_PIXELS;

export const mediaPathSchema = z
  .string()
  .regex(/^organizations\/[A-Za-z0-9][\w-]{0,127}\/media\/[A-Za-z0-9][\w-]{0,135}$/);

interface MediaLocation {
  orgId: string;
  mediaId: string;
  /** The receipt whose archived PDF the path holds; null for an image. */
  receiptId: string | null;
}

export function parseMediaPath(path: string): MediaLocation {
  const [, orgId = '', , mediaId = ''] = mediaPathSchema.parse(path).split('/');
  const receiptId = mediaId.startsWith(RECEIPT_PDF_PREFIX) ? mediaId.slice(RECEIPT_PDF_PREFIX.length) : '';
  return {orgId, mediaId, receiptId: receiptId || null};
}

export function getReceiptPdfPath(orgId: string, receiptId: string): string {
  return getDocumentPath(orgId, 'media', RECEIPT_PDF_PREFIX + receiptId);
}

/** Recognizes a PNG, a JPEG or a PDF by its magic bytes. */
export function detectMime(bytes: Uint8Array): string {
  const match = Object.entries(MAGIC_BYTES_BY_MIME).find(([, magicBytes]) =>
    magicBytes.every((byte, index) => bytes[index] === byte),
  );
  return match?.[0] ?? 'application/octet-stream';
}

/** Returns why `bytes` cannot be stored as an image or a PDF, or null if they can. */
export function findMediaViolation(
  bytes: Uint8Array,
  expectedType: 'image' | 'pdf',
): 'MEDIA_TOO_LARGE' | 'MEDIA_NOT_AN_IMAGE' | 'MEDIA_NOT_A_PDF' | null {
  if (bytes.length > MAX_MEDIA_BYTES) {
    return 'MEDIA_TOO_LARGE';
  }
  const mime = detectMime(bytes);
  if (expectedType === 'pdf') {
    return mime === 'application/pdf' ? null : 'MEDIA_NOT_A_PDF';
  }
  return mime.startsWith('image/') ? null : 'MEDIA_NOT_AN_IMAGE';
}
