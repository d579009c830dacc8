import {useState} from 'react';

/** Returns a list's pull-to-refresh props. The indicator does not show for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {refreshing: boolean; onRefresh(): void} {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    async onRefresh() {
      setIsRefreshing(true);
      await refetch();
      setIsRefreshing(false);
    },
  };
}
