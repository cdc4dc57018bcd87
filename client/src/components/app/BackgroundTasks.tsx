import { useDraftStepTracking } from '@/hooks/events/useDraftStepTracking';
import { useSyncNotices } from '@/hooks/sync/useSyncNotices';

/** Hosts the app-wide hooks that follow the route, so that navigating does not re-render the shell. */
export function BackgroundTasks(): null {
  useSyncNotices();
  useDraftStepTracking();
  return null;
}
