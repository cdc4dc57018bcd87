import { isQueueFinished, type SendQueue } from '@/lib/send/queue';
import type { Recipient } from '@/lib/send/recipients';
import { type QueueKey, useSendQueue } from '@/store/sendQueues';

export type RecipientState = 'sent' | 'skipped' | 'confirming' | 'next' | 'pending';

export interface SendProgress {
  queue: SendQueue;
  recipients: Recipient[];
  pendingRecipients: Recipient[];
  sentCount: number;
  isFinished: boolean;
  /** The recipient whose message is open or comes next; the last one when the queue is finished. */
  currentIndex: number;
  getRecipientState(recipient: Recipient): RecipientState;
}

export function useSendProgress(key: QueueKey, recipientsById: Record<string, Recipient>): SendProgress {
  const queue = useSendQueue(key);
  const { outcomes, step } = queue;
  const recipients = queue.guestIds.flatMap((id) => recipientsById[id] ?? []);
  const pendingRecipients = recipients.filter(({ id }) => !outcomes[id]);
  const attemptGuestIds = step.type === 'idle' ? [] : step.attempt.guestIds;
  const currentId = attemptGuestIds[0] ?? pendingRecipients[0]?.id ?? recipients.at(-1)?.id;

  return {
    queue,
    recipients,
    pendingRecipients,
    sentCount: recipients.filter(({ id }) => outcomes[id]?.status === 'sent').length,
    isFinished: isQueueFinished(queue),
    currentIndex: recipients.findIndex(({ id }) => id === currentId),
    getRecipientState({ id }) {
      if (step.type === 'confirming' && attemptGuestIds.includes(id)) return 'confirming';
      return outcomes[id]?.status ?? (id === currentId ? 'next' : 'pending');
    },
  };
}
