import isEqual from 'fast-deep-equal';

import type { Guest } from '@/api/types';

/** The upserts and deletions that turn `baseGuests` into `guests`. */
export function getGuestChanges(baseGuests: Guest[], guests: Guest[]): { guests: Guest[]; deletedGuestIds: string[] } {
  const baseById = new Map(baseGuests.map((guest) => [guest.id, guest]));
  const keptIds = new Set(guests.map(({ id }) => id));
  return {
    guests: guests.filter((guest) => !isEqual(guest, baseById.get(guest.id))),
    deletedGuestIds: [...baseById.keys()].filter((id) => !keptIds.has(id)),
  };
}
