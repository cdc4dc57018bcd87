import { type Attempt, getAttemptGuestIds, getUnsentGuestIds } from '@/lib/send/queue';
import { dispatchQueueAction, getSendQueue, type QueueKey } from '@/store/sendQueues';

import { addSentChange, type SentChange } from './sentRecords';
import { scheduleUpload } from './syncLoop';

export function reportSentChange(eventId: string, change: SentChange): void {
  addSentChange(eventId, change);
  scheduleUpload();
}

/** Marks the attempt's guests sent. Those who already were get no second record, so no count rises twice. */
export function recordAttemptSent(key: QueueKey, attempt: Attempt): void {
  const { eventId, kind } = key;
  const guestIds = getUnsentGuestIds(getSendQueue(key), attempt.guestIds);
  dispatchQueueAction(key, { type: 'attemptSent', attempt });
  if (kind === 'cancellation' || guestIds.length === 0) return;

  const { id, sentVia, isGroupText } = attempt;
  const record = {
    id,
    kind: kind === 'resend' ? 'invitation' : kind,
    sentVia,
    guestIds,
    groupText: isGroupText,
  } as const;
  reportSentChange(eventId, { type: 'recordAdded', record });
}

/** Returns a guest to the queue. Except for invitations the server undoes a whole record, so a group text returns as one. */
export function undoGuestSent(key: QueueKey, guestId: string): void {
  const { eventId, kind } = key;
  const queue = getSendQueue(key);
  const outcome = queue.outcomes[guestId];
  if (outcome?.status !== 'sent') return;

  if (kind === 'invitation' || outcome.attemptId === null) {
    dispatchQueueAction(key, { type: 'guestsReset', guestIds: [guestId] });
    reportSentChange(eventId, { type: 'guestMarkedUnsent', guestId });
    return;
  }
  dispatchQueueAction(key, { type: 'guestsReset', guestIds: getAttemptGuestIds(queue, outcome.attemptId) });
  if (kind !== 'cancellation') reportSentChange(eventId, { type: 'recordUndone', recordId: outcome.attemptId });
}
