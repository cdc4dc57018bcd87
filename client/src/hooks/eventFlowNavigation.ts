import { router } from 'expo-router';

import { getEventFields } from '@/store/events';

/** Opens the designs of the event's occasion, to change its design. */
export function openDesignPicker(eventId: string): void {
  const occasionId = getEventFields(eventId)?.occasionId;
  if (occasionId) router.push({ pathname: '/occasions/[occasionId]', params: { occasionId, eventId } });
}

/** Pops the stack back to the step, or replaces the current screen when the step is not on the stack. */
export function returnToStep(eventId: string, step: 'edit' | 'guests'): void {
  router.dismissTo(`/event/${eventId}/${step}`);
}
