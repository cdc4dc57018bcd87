import { useCallback, useEffect, useState } from 'react';

import { ApiError, getErrorMessage, OfflineError } from '@/api/errors';
import { getDeviceServices } from '@/device/services';
import { requestSignIn } from '@/hooks/account/requestSignIn';
import { getAccount } from '@/hooks/account/useAccount';
import { useEventSelector } from '@/hooks/events/useEvent';
import { ensureWithinPlan } from '@/hooks/guests/freeGuestLimit';
import { requestUnlock } from '@/hooks/unlock/requestUnlock';
import { getEventStatus } from '@/lib/events/eventStatus';
import { exceedsGuestLimit } from '@/lib/plan';
import { describeDraftProblem } from '@/lib/send/readiness';
import { getSavedContent } from '@/lib/sync/document';
import type { UnlockReason } from '@/lib/unlockMessages';
import { eventStore, isSentEvent, keepDraft } from '@/store/events';
import { getGuests } from '@/store/guests';
import { useNetworkStore } from '@/store/network';
import type { QueueKey } from '@/store/sendQueues';
import { useIsSignedIn, useSessionStore } from '@/store/session';
import { type PreparedSend, prepareSend } from '@/sync/prepareSend';

export type SendObstacle =
  | { status: 'signedOut' | 'ended' | 'offline' | 'deleted' }
  | { status: 'incomplete' | 'failed'; message: string }
  | { status: 'locked'; reason: UnlockReason };

type ReadyPreparation = { status: 'ready'; prepared: PreparedSend; canSendText: boolean };

export type SendPreparation = { status: 'preparing' } | ReadyPreparation | SendObstacle;

/** Lets Unlock open at once, before the host is asked to finish a draft that the free plan cannot send. */
function isFreeEventUsed(eventId: string): boolean {
  const sentEvents = eventStore.listRecords().filter(isSentEvent);
  return getAccount()?.unlocked === false && sentEvents.length > 0 && sentEvents.every(({ id }) => id !== eventId);
}

function findLocalObstacle({ eventId, kind }: QueueKey): SendObstacle | null {
  const document = eventStore.getRecord(eventId);
  if (!document) return { status: 'deleted' };
  const fields = getSavedContent(document);
  const eventStatus = getEventStatus(document.base.metadata?.status ?? 'draft', fields, new Date());

  if (eventStatus === 'past' && kind !== 'thankYou') return { status: 'ended' };
  if (isFreeEventUsed(eventId)) return { status: 'locked', reason: { kind: 'events' } };
  const message = eventStatus === 'draft' ? describeDraftProblem(fields, new Date()) : null;
  if (message) return { status: 'incomplete', message };
  return useSessionStore.getState().token === null ? { status: 'signedOut' } : null;
}

function toObstacle(error: unknown, eventId: string): SendObstacle {
  if (error instanceof OfflineError) return { status: 'offline' };
  if (!(error instanceof ApiError)) return { status: 'failed', message: getErrorMessage(error) };
  switch (error.code) {
    case 'unauthorized':
      return { status: 'signedOut' };
    case 'event_limit':
      return { status: 'locked', reason: { kind: 'events' } };
    case 'guest_limit':
      return { status: 'locked', reason: { kind: 'guests', guestCount: getGuests(eventId).length } };
    case 'event_incomplete':
      return { status: 'incomplete', message: error.fields[0]?.message ?? error.message };
    default:
      return { status: 'failed', message: error.message };
  }
}

async function tryPreparation(key: QueueKey): Promise<ReadyPreparation | SendObstacle> {
  const obstacle = findLocalObstacle(key);
  if (obstacle) return obstacle;
  try {
    keepDraft(key.eventId);
    const prepared = await prepareSend(key);
    return { status: 'ready', prepared, canSendText: await getDeviceServices().composer.canSendText() };
  } catch (error) {
    return toObstacle(error, key.eventId);
  }
}

/** Opens sign-in or Unlock when the preparation needs it. Resolves to whether the host went through with it. */
async function requestRemedy(preparation: SendPreparation, eventId: string): Promise<boolean> {
  if (preparation.status === 'signedOut') return requestSignIn('send');
  if (preparation.status !== 'locked') return false;
  // The device can count fewer guests than the server does, and must not retry in a loop when it sees no excess.
  if (
    preparation.reason.kind === 'guests' &&
    exceedsGuestLimit(getGuests(eventId).length, getAccount()?.unlocked ?? false)
  ) {
    return ensureWithinPlan(eventId);
  }
  return (await requestUnlock(preparation.reason)) === 'unlocked';
}

/** Takes an event from "the host pressed Send" to a queue with links, through sign-in and Unlock where needed. */
export function useSendPreparation({ eventId, kind }: QueueKey): { preparation: SendPreparation; retry: () => void } {
  const [preparation, setPreparation] = useState<SendPreparation>({ status: 'preparing' });
  const [retryCount, setRetryCount] = useState(0);
  const hasEvent = useEventSelector(eventId, () => true) ?? false;
  const isSignedIn = useIsSignedIn();
  const isAwaitingFirstSync = useNetworkStore((state) => isSignedIn && !state.hasAttemptedSync);

  const retry = useCallback(() => {
    setPreparation({ status: 'preparing' });
    setRetryCount((count) => count + 1);
  }, []);

  useEffect(() => {
    if (!hasEvent) return;
    let isCurrent = true;
    async function runPreparation(): Promise<void> {
      const result = await tryPreparation({ eventId, kind });
      if (!isCurrent) return;
      setPreparation(result);
      if ((await requestRemedy(result, eventId)) && isCurrent) retry();
    }
    void runPreparation();
    return () => {
      isCurrent = false;
    };
  }, [eventId, kind, hasEvent, retry, retryCount]);

  const isOffline = preparation.status === 'offline';
  useEffect(
    () => (isOffline ? getDeviceServices().network.subscribeToReconnect(retry) : undefined),
    [isOffline, retry],
  );

  if (!hasEvent) return { preparation: { status: isAwaitingFirstSync ? 'preparing' : 'deleted' }, retry };
  return { preparation, retry };
}
