import type { Schemas } from '@/api/types';

export const SEND_KINDS = ['invitation', 'resend', 'reminder', 'update', 'thankYou', 'cancellation'] as const;

/** `resend` is the invitation again, to chosen guests and whether or not they have had it. */
export type SendKind = (typeof SEND_KINDS)[number];

/** One opening of a composer or of the share sheet. */
export interface Attempt {
  /** Becomes the ID of the sent record. */
  id: string;
  guestIds: string[];
  sentVia: Schemas['SentVia'];
  isGroupText: boolean;
}

/** `attemptId` is null for a guest whom the server already knew as sent. */
export type Outcome = { status: 'sent'; attemptId: string | null } | { status: 'skipped' };

export type QueueStep =
  | { type: 'idle' }
  | { type: 'composing'; attempt: Attempt }
  /** The result is unknown, so the host says whether the message went out. */
  | { type: 'confirming'; attempt: Attempt };

export interface CustomMessage {
  text: string;
  /** The default wording when the host edited it. A different default means that the event has changed since. */
  defaultText: string;
}

export interface SendQueue {
  guestIds: string[];
  /** By guest ID. A guest without an outcome is pending. */
  outcomes: Record<string, Outcome>;
  step: QueueStep;
  customMessage: CustomMessage | null;
}

export type QueueAction =
  | { type: 'resumed'; guestIds: string[] }
  | { type: 'serverStateReceived'; sentGuestIds: string[] }
  | { type: 'composerOpened'; attempt: Attempt }
  | { type: 'composerUnconfirmed' }
  | { type: 'attemptAbandoned' }
  | { type: 'attemptSent'; attempt: Attempt }
  | { type: 'guestSkipped'; guestId: string }
  | { type: 'guestsReset'; guestIds: string[] }
  | { type: 'messageEdited'; customMessage: CustomMessage | null };

const IDLE_STEP: QueueStep = { type: 'idle' };

export const EMPTY_QUEUE: SendQueue = { guestIds: [], outcomes: {}, step: IDLE_STEP, customMessage: null };

export function reduceQueue(queue: SendQueue, action: QueueAction): SendQueue {
  switch (action.type) {
    case 'resumed':
      // A queue that is still `composing` was interrupted: the system ended the app while the composer was open.
      return dropSettledAttempt({ ...requestConfirmation(queue), guestIds: action.guestIds });
    case 'serverStateReceived': {
      const skippedIds = isQueueFinished(queue) ? [] : getGuestIdsByStatus(queue, 'skipped');
      const outcomes = {
        ...createOutcomes(skippedIds, { status: 'skipped' }),
        ...createOutcomes(action.sentGuestIds, { status: 'sent', attemptId: null }),
      };
      return dropSettledAttempt({ ...queue, outcomes });
    }
    case 'composerOpened':
      return { ...queue, step: { type: 'composing', attempt: action.attempt } };
    case 'composerUnconfirmed':
      return dropSettledAttempt(requestConfirmation(queue));
    case 'attemptAbandoned':
      return { ...queue, step: IDLE_STEP };
    case 'attemptSent': {
      const { id, guestIds } = action.attempt;
      const outcomes = createOutcomes(getUnsentGuestIds(queue, guestIds), { status: 'sent', attemptId: id });
      return { ...queue, step: IDLE_STEP, outcomes: { ...queue.outcomes, ...outcomes } };
    }
    case 'guestSkipped':
      return { ...queue, outcomes: { ...queue.outcomes, [action.guestId]: { status: 'skipped' } } };
    case 'guestsReset': {
      const entries = Object.entries(queue.outcomes).filter(([guestId]) => !action.guestIds.includes(guestId));
      return { ...queue, outcomes: Object.fromEntries(entries) };
    }
    case 'messageEdited':
      return { ...queue, customMessage: action.customMessage };
  }
}

export function getGuestIdsByStatus(queue: SendQueue, status: Outcome['status'] | 'pending'): string[] {
  return queue.guestIds.filter((guestId) => (queue.outcomes[guestId]?.status ?? 'pending') === status);
}

export function getUnsentGuestIds(queue: SendQueue, guestIds: string[]): string[] {
  return guestIds.filter((guestId) => queue.outcomes[guestId]?.status !== 'sent');
}

/** The guests who were sent their message by the same attempt. */
export function getAttemptGuestIds(queue: SendQueue, attemptId: string): string[] {
  return queue.guestIds.filter((guestId) => {
    const outcome = queue.outcomes[guestId];
    return outcome?.status === 'sent' && outcome.attemptId === attemptId;
  });
}

export function isQueueFinished(queue: SendQueue): boolean {
  return queue.step.type === 'idle' && getGuestIdsByStatus(queue, 'pending').length === 0;
}

function createOutcomes(guestIds: string[], outcome: Outcome): Record<string, Outcome> {
  return Object.fromEntries(guestIds.map((guestId) => [guestId, outcome]));
}

function requestConfirmation(queue: SendQueue): SendQueue {
  const { step } = queue;
  return step.type === 'composing' ? { ...queue, step: { type: 'confirming', attempt: step.attempt } } : queue;
}

/** There is nothing to confirm when every guest of the attempt is already sent or has left the queue. */
function dropSettledAttempt(queue: SendQueue): SendQueue {
  if (queue.step.type !== 'confirming') return queue;
  const isOpen = getUnsentGuestIds(queue, queue.step.attempt.guestIds).some((id) => queue.guestIds.includes(id));
  return isOpen ? queue : { ...queue, step: IDLE_STEP };
}
