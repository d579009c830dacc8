import {useState} from 'react';
import {useIsOnline} from './usePlatform';

/** Returns a list's pull-to-refresh props. The indicator does not show for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {refreshing: boolean; onRefresh(): void} {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    // Offline, react-query pauses `refetch` until the connection returns.
    refreshing: isRefreshing && isOnline,
    async onRefresh() {
      setIsRefreshing(true);
      await refetch();
      setIsRefreshing(false);
    },
  };
}
