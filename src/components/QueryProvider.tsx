import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactNode, useEffect, useState} from 'react';
import {usePlatform} from '../hooks/usePlatform';
import {createQueryClient} from '../services/queryClient';

/** Provides a query cache that lives exactly as long as this component. */
export function QueryProvider({children}: {children: ReactNode}): React.JSX.Element {
  const {crashReporter} = usePlatform();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
