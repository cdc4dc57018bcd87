import { AppState } from 'react-native';

import { connectLiveUpdates } from '@/api/liveUpdates';
import type { ChangeNotice } from '@/api/types';
import { getDeviceServices } from '@/device/services';
import { getRetryDelayMs } from '@/lib/backoff';
import { eventStore } from '@/store/events';
import { guestsStore } from '@/store/guests';
import { listStore } from '@/store/lists';
import { useNetworkStore } from '@/store/network';
import { useSessionStore } from '@/store/session';

import { refreshReplies } from './replies';
import { runInSyncQueue } from './syncQueue';
import { documentStores, hasUploadableChanges, runSync, type DownloadScope } from './syncRun';

/** Edits within this interval share one upload. */
const UPLOAD_DELAY_MS = 400;

let nextScope = createEmptyScope();
let queuedRun: Promise<boolean> | null = null;
let timer: ReturnType<typeof setTimeout> | null = null;
let failureCount = 0;
let isRunning = false;

/** Uploads and downloads everything now. Resolves to whether it succeeded. */
export function refreshAll(): Promise<boolean> {
  nextScope.isFull = true;
  return queueRun();
}

/** Downloads one event with its guests now. Resolves to whether it succeeded. */
export function refreshEvent(eventId: string): Promise<boolean> {
  nextScope.eventIds.add(eventId);
  return queueRun();
}

/** Schedules an upload of whatever has changed. */
export function scheduleUpload(): void {
  scheduleRun(UPLOAD_DELAY_MS);
}

/** Syncs after an edit, on foreground, on reconnect and on a live notice, until the returned function is called. */
export function startSyncLoop(token: string): () => void {
  isRunning = true;
  const liveUpdates = connectLiveUpdates(token, {
    onReady: () => void refreshAll(),
    // The outcome of the requests tells a lost network from a revoked session or a restarted worker.
    onDisconnect: () => void refreshAll(),
    onChange: handleChangeNotice,
  });
  const resume = (): void => {
    liveUpdates.reconnect();
    void refreshAll();
  };
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    // The system may suspend timers in the background, so pending edits leave at once.
    if (state === 'active') resume();
    else void queueRun();
  });
  const unsubscribers = [
    getDeviceServices().network.subscribeToReconnect(resume),
    ...documentStores.map((store) => store.useRecords.subscribe(handleStoreChange)),
  ];
  void refreshAll();

  return () => {
    isRunning = false;
    liveUpdates.close();
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    cancelTimer();
    nextScope = createEmptyScope();
    failureCount = 0;
  };
}

function handleStoreChange(): void {
  if (timer === null && hasUploadableChanges()) scheduleUpload();
}

function handleChangeNotice({ subject, id, revision }: ChangeNotice): void {
  if (subject === 'account') {
    void refreshAll();
    return;
  }
  if (subject !== 'list') void refreshReplies(id);
  // Queued behind the upload that may have caused this notice, so that a device skips the echo of its own write.
  void runInSyncQueue(async () => {
    const store = { event: eventStore, guests: guestsStore, list: listStore, replies: null }[subject];
    if (revision !== null && revision === store?.getRecord(id)?.base.revision) return;
    (subject === 'list' ? nextScope.listIds : nextScope.eventIds).add(id);
    void queueRun();
  });
}

/** Requests made before the run starts share it. */
function queueRun(): Promise<boolean> {
  queuedRun ??= runInSyncQueue(async () => {
    const scope = nextScope;
    nextScope = createEmptyScope();
    queuedRun = null;
    const { token } = useSessionStore.getState();
    if (token === null) return false;
    cancelTimer();
    const isSuccess = await runSync(scope).then(
      () => true,
      () => false,
    );
    // The outcome and scope of a run whose session has ended must not carry over to the next session.
    if (token !== useSessionStore.getState().token) return false;
    handleRunEnd(isSuccess, scope);
    return isSuccess;
  });
  return queuedRun;
}

function handleRunEnd(isSuccess: boolean, scope: DownloadScope): void {
  failureCount = isSuccess ? 0 : failureCount + 1;
  useNetworkStore.setState({ isSyncFailing: !isSuccess, hasAttemptedSync: true });
  if (isSuccess) {
    handleStoreChange();
    return;
  }
  nextScope.isFull = true;
  scope.eventIds.forEach((id) => eventStore.getRecord(id) && nextScope.eventIds.add(id));
  cancelTimer();
  scheduleRun(getRetryDelayMs(failureCount));
}

function scheduleRun(delayMs: number): void {
  if (!isRunning || timer !== null) return;
  timer = setTimeout(() => {
    timer = null;
    void queueRun();
  }, delayMs);
}

function cancelTimer(): void {
  if (timer !== null) clearTimeout(timer);
  timer = null;
}

function createEmptyScope(): DownloadScope {
  return { isFull: false, eventIds: new Set(), listIds: new Set() };
}
