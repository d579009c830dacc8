import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {usePlatform} from './usePlatform';

export function useShareText(): UseMutationResult<void, Error, string> {
  const {sharing} = usePlatform();
  return useMutation({mutationFn: text => sharing.shareText(text)});
}

export function useOpenUrl(): UseMutationResult<void, Error, string> {
  const {device} = usePlatform();
  return useMutation({mutationFn: url => device.openUrl(url)});
}
