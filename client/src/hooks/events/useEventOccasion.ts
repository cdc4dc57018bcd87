import type { Occasion } from '@festoon/scenes/catalog';

import { getOccasion } from '@/lib/catalog';

import { useEventSelector } from './useEvent';

/** Undefined when the event does not exist. */
export function useEventOccasion(eventId: string): Occasion | undefined {
  return useEventSelector(eventId, ({ occasionId }) => getOccasion(occasionId));
}
