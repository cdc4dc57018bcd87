import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryClient';
import type { Replies } from '@/api/types';
import { useEventMetadata } from '@/hooks/events/useEvent';
import { useIsSignedIn } from '@/store/session';
import { fetchReplies } from '@/sync/replies';

/** An event's replies: cached on the device, and refetched on a live notice. Idle until the server has the event. */
export function useReplies(eventId: string): UseQueryResult<Replies> {
  const isSignedIn = useIsSignedIn();
  const isOnServer = useEventMetadata(eventId, (metadata) => metadata !== null);
  return useQuery({
    queryKey: queryKeys.replies(eventId),
    queryFn: () => fetchReplies(eventId),
    enabled: isSignedIn && isOnServer,
  });
}
