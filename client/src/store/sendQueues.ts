import { getSavedContent } from '@/lib/sync/document';
import {
  EMPTY_QUEUE,
  isQueueFinished,
  type QueueAction,
  reduceQueue,
  type SendKind,
  type SendQueue,
} from '@/lib/send/queue';

import { eventStore } from './events';
import { createRecordStore } from './recordStore';

export interface QueueKey {
  eventId: string;
  kind: SendKind;
}

interface StoredQueue {
  queue: SendQueue;
  updatedAt: number;
  /** The event's time and place. Guests who were told of one change must be told of the next. */
  eventDetails: string;
}

/** After this interval, reminding again is a new round that includes the guests reminded before. */
const RESUME_INTERVAL_MS = 3 * 24 * 60 * 60 * 1000;

/** By `<event ID>:<kind>`. */
export const sendQueueStore = createRecordStore<StoredQueue>('sendQueues');

function getRecordId({ eventId, kind }: QueueKey): string {
  return `${eventId}:${kind}`;
}

function serializeEventDetails(eventId: string): string {
  const document = eventStore.getRecord(eventId);
  if (!document) return '';
  const { startAt, endAt, place } = getSavedContent(document);
  return JSON.stringify([startAt, endAt, place]);
}

function saveQueue(key: QueueKey, queue: SendQueue): void {
  const eventDetails = serializeEventDetails(key.eventId);
  sendQueueStore.setRecord(getRecordId(key), { queue, updatedAt: Date.now(), eventDetails });
}

export function getSendQueue(key: QueueKey): SendQueue {
  return sendQueueStore.getRecord(getRecordId(key))?.queue ?? EMPTY_QUEUE;
}

export function useSendQueue(key: QueueKey): SendQueue {
  return sendQueueStore.useRecords((records) => records[getRecordId(key)]?.queue ?? EMPTY_QUEUE);
}

export function dispatchQueueAction(key: QueueKey, action: QueueAction): void {
  saveQueue(key, reduceQueue(getSendQueue(key), action));
}

/** The queue that the host left unfinished, if its progress still applies. */
export function findResumableQueue(key: QueueKey): SendQueue | null {
  const stored = sendQueueStore.getRecord(getRecordId(key));
  if (!stored || isQueueFinished(stored.queue)) return null;
  const isRecent = Date.now() - stored.updatedAt < RESUME_INTERVAL_MS;
  return isRecent && stored.eventDetails === serializeEventDetails(key.eventId) ? stored.queue : null;
}

/** Resumes or restarts the queue for `guestIds`. The host's own wording is kept either way. */
export function openSendQueue(key: QueueKey, guestIds: string[]): void {
  const resumedQueue = reduceQueue(findResumableQueue(key) ?? EMPTY_QUEUE, { type: 'resumed', guestIds });
  const queue = isQueueFinished(resumedQueue) ? { ...EMPTY_QUEUE, guestIds } : resumedQueue;
  saveQueue(key, { ...queue, customMessage: getSendQueue(key).customMessage });
}
