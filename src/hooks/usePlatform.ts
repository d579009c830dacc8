import {useSyncExternalStore} from 'react';
import type {PlatformServices} from '../platform/services';
import {createRequiredContext} from './createRequiredContext';

export const [PlatformContext, usePlatform] = createRequiredContext<PlatformServices>('PlatformContext');

export function useIsOnline(): boolean {
  const {connectivity} = usePlatform();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
