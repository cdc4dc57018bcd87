import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { queryClient } from '@/api/queryClient';
import { useSessionStore } from '@/store/session';
import { restoreSession } from '@/sync/account';
import { startSyncLoop } from '@/sync/syncLoop';

type LoadState = { status: 'loading' } | { status: 'loaded' } | { status: 'failed'; error: unknown };

/** Renders its children once the device's data is loaded, and syncs while a host is signed in. */
export function AppDataProvider({ children }: { children: ReactNode }): ReactNode {
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });
  const token = useSessionStore((state) => state.token);
  const isLoaded = loadState.status === 'loaded';

  useEffect(() => {
    restoreSession().then(
      () => setLoadState({ status: 'loaded' }),
      (error: unknown) => setLoadState({ status: 'failed', error }),
    );
  }, []);

  useEffect(() => (isLoaded && token !== null ? startSyncLoop(token) : undefined), [isLoaded, token]);

  // Starting with empty stores would let new writes replace the stored data; the error boundary offers a retry.
  if (loadState.status === 'failed') throw loadState.error;
  return isLoaded ? <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> : null;
}
