export function usePdfArchiveUploads(): void {}
