import type { Schemas } from '@/api/types';

import type { SendKind } from './queue';

type AudienceGuest = Pick<Schemas['GuestReply'], 'id' | 'status' | 'source'>;

const IS_IN_AUDIENCE: Record<SendKind, (guest: AudienceGuest) => boolean> = {
  // Guests who joined through the group link already have their own link.
  invitation: ({ source }) => source !== 'group',
  resend: ({ status }) => status === 'unopened',
  reminder: ({ status }) => status === 'waiting' || status === 'unopened',
  update: ({ status }) => status !== 'unsent',
  thankYou: ({ status }) => status === 'yes',
  cancellation: ({ status }) => status !== 'unsent' && status !== 'no',
};

/** The recipients of a queue that was opened without a choice of guests. */
export function getDefaultAudience(kind: SendKind, guests: AudienceGuest[]): string[] {
  return guests.filter(IS_IN_AUDIENCE[kind]).map(({ id }) => id);
}
