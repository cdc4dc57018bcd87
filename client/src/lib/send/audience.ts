import type { Schemas } from '@/api/types';

import type { SendKind } from './queue';

type AudienceGuest = Pick<Schemas['GuestReply'], 'id' | 'status' | 'source' | 'sentAt'>;

const IS_IN_AUDIENCE: Record<SendKind, (guest: AudienceGuest) => boolean> = {
  invitation: (guest) => !hasJoinedByGroupLink(guest),
  resend: ({ status }) => status === 'unopened',
  reminder: ({ status }) => status === 'waiting' || status === 'unopened',
  update: ({ status }) => status !== 'unsent',
  thankYou: ({ status }) => status === 'yes',
  cancellation: ({ status }) => status !== 'unsent' && status !== 'no',
};

/** Such a guest already has their own link. A reused event keeps `source`, so that alone does not tell. */
function hasJoinedByGroupLink({ source, status, sentAt }: AudienceGuest): boolean {
  return source === 'group' && status !== 'unsent' && sentAt === null;
}

/** The recipients of a queue that was opened without a choice of guests. */
export function getDefaultAudience(kind: SendKind, guests: AudienceGuest[]): string[] {
  return guests.filter(IS_IN_AUDIENCE[kind]).map(({ id }) => id);
}
