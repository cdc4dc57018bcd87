import { router } from 'expo-router';

import type { EventListing } from '@/lib/events/eventListing';
import type { SendKind } from '@/lib/send/queue';
import { draftStepStore } from '@/store/draftSteps';
import { getEventFields } from '@/store/events';
import { openSendQueue } from '@/store/sendQueues';

type EventScreen = 'edit' | 'guests' | 'send' | 'preview' | 'thank-you';

/** A screen opened by a deep link has no history, so it falls back to the root route. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens a draft where the host left off, and any other event at its overview. */
export function openEvent({ id, status }: EventListing): void {
  if (status === 'draft') openEventScreen(id, draftStepStore.getRecord(id) ?? 'edit');
  else router.push(`/event/${id}`);
}

export function openEventScreen(eventId: string, screen: EventScreen): void {
  router.push(`/event/${eventId}/${screen}`);
}

/** Pops the stack back to the step, or replaces the current screen when the step is not on the stack. */
export function returnToStep(eventId: string, step: 'edit' | 'guests'): void {
  router.dismissTo(`/event/${eventId}/${step}`);
}

export function openOccasionPicker(): void {
  router.push('/occasions');
}

/** Opens the designs of the event's occasion, to change its design. */
export function openDesignPicker(eventId: string): void {
  const occasionId = getEventFields(eventId)?.occasionId;
  if (occasionId) router.push({ pathname: '/occasions/[occasionId]', params: { occasionId, eventId } });
}

/** Opens the Send screen for `guestIds`, or for the kind's default audience. An unfinished queue keeps its progress. */
export function openSend(eventId: string, kind: SendKind, guestIds?: string[]): void {
  if (guestIds) openSendQueue({ eventId, kind }, guestIds);
  router.push({ pathname: '/event/[eventId]/send', params: { eventId, kind } });
}

export function openReplies(eventId: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/replies', params: { eventId } });
}
