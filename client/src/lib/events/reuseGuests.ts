import type { Guest, GuestStatus } from '@/api/types';

export type ReuseAudience = 'everyone' | 'attendees' | 'chosen';

/** A guest who joined by the group link and left no phone or email would join again through the new link. */
export function isReachable({ phone, email }: Guest): boolean {
  return phone !== null || email !== null;
}

export function getReuseAudiences(
  guests: Guest[],
  statusById: Map<string, GuestStatus>,
): Record<'everyone' | 'attendees', Guest[]> {
  const everyone = guests.filter(isReachable);
  return { everyone, attendees: everyone.filter(({ id }) => statusById.get(id) === 'yes') };
}
