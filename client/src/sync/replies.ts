import { callApi } from '@/api/client';
import { queryClient, queryKeys } from '@/api/queryClient';
import type { Replies } from '@/api/types';

const refreshingEventIds = new Set<string>();
const staleEventIds = new Set<string>();

export function fetchReplies(eventId: string): Promise<Replies> {
  return callApi((api) => api.GET('/events/{eventId}/replies', { params: { path: { eventId } } }));
}

/**
 * Refetches the replies if a screen shows them. Calls made during the request share one more request: invalidating
 * on each would discard the answer under way, and show nothing new for as long as notices keep arriving.
 */
export async function refreshReplies(eventId: string): Promise<void> {
  staleEventIds.add(eventId);
  if (refreshingEventIds.has(eventId)) return;
  refreshingEventIds.add(eventId);
  const queryKey = queryKeys.replies(eventId);
  while (staleEventIds.delete(eventId)) {
    // Invalidation would reuse a first download that began before the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }
  refreshingEventIds.delete(eventId);
}
