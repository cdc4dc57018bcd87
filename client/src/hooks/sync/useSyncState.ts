import { useShallow } from 'zustand/react/shallow';

import type { Refusal } from '@/lib/sync/document';
import type { Conflict } from '@/lib/sync/mergeContent';
import { getSyncStatus, type SyncStatus } from '@/lib/sync/syncStatus';
import type { DocumentStore } from '@/store/documentStore';
import { useNetworkStore } from '@/store/network';
import { useIsSignedIn } from '@/store/session';

interface SyncState {
  status: SyncStatus;
  refusal: Refusal | null;
  /** The oldest unresolved conflict. */
  conflict: Conflict | null;
}

export function useSyncState<Content, Metadata>(store: DocumentStore<Content, Metadata>, id: string): SyncState {
  const isSignedIn = useIsSignedIn();
  const isReachable = useNetworkStore((state) => !state.isOffline && !state.isSyncFailing);
  return store.useRecords(
    useShallow((records) => ({
      status: getSyncStatus(records[id], isSignedIn && isReachable),
      refusal: records[id]?.refusal ?? null,
      conflict: records[id]?.conflicts[0] ?? null,
    })),
  );
}
