import { useQuery } from '@tanstack/react-query';

import { callApi } from '@/api/client';
import { queryClient, queryKeys } from '@/api/queryClient';
import type { User } from '@/api/types';
import { useIsSignedIn } from '@/store/session';

/** The account from the persisted cache; null when signed out. An expired session keeps its account. */
export function useAccount(): User | null {
  const { data } = useQuery({
    queryKey: queryKeys.account,
    queryFn: () => callApi((api) => api.GET('/me')),
    enabled: useIsSignedIn(),
    // The sync loop invalidates the query, so mounting a screen needs no request.
    staleTime: Infinity,
  });
  return data ?? null;
}

export function getAccount(): User | null {
  return queryClient.getQueryData<User>(queryKeys.account) ?? null;
}
