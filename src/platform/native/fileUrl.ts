/** Encodes each segment, because the native libraries parse the result as a URL and file names hold users' text. */
export function buildFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
