import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {loadMediaUri} from '../services/media/mediaCache';
import {useOrganization} from './useOrganization';
import {usePlatform} from './usePlatform';
import {useWorkspace} from './useWorkspace';

/** Loads the image at `path` as a data URI. The query is idle while `path` is null. */
export function useMediaQuery(path: string | null): UseQueryResult<string> {
  const platform = usePlatform();
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ['media', path],
    queryFn: path === null ? skipToken : () => loadMediaUri(platform, workspace, path),
    // The content of a path never changes.
    staleTime: Infinity,
    networkMode: 'offlineFirst',
  });
}

export function useMediaUri(path: string | null): string | undefined {
  return useMediaQuery(path).data;
}

/** Caches the current logo, signature and UPI QR on the phone, so that they also show offline. */
export function useMediaPrefetch(): void {
  const {logoPath, receiptDesign, upiQrPath} = useOrganization().organization;
  useMediaQuery(logoPath);
  useMediaQuery(receiptDesign.signaturePath);
  useMediaQuery(upiQrPath);
}
