import { router } from 'expo-router';

import type { EventListing } from '@/lib/events/eventListing';
import { draftStepStore } from '@/store/draftSteps';

type EventScreen = 'edit' | 'guests' | 'send' | 'preview' | 'thank-you';

/** Opens a draft where the host left off, and any other event at its overview. */
export function openEvent({ id, status }: EventListing): void {
  if (status === 'draft') openEventScreen(id, draftStepStore.getRecord(id) ?? 'edit');
  else router.push(`/event/${id}`);
}

export function openEventScreen(eventId: string, screen: EventScreen): void {
  router.push(`/event/${eventId}/${screen}`);
}

export function openReplies(eventId: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/replies', params: { eventId } });
}

export function openOccasionPicker(): void {
  router.push('/occasions');
}
