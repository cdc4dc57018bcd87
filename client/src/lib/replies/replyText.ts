import type { GuestReply, GuestStatus, Replies } from '@/api/types';
import { getPersonSearchText } from '@/lib/search';
import { joinWords } from '@/lib/text';

export const STATUS_LABELS: Record<GuestStatus, string> = {
  yes: 'Yes',
  maybe: 'Maybe',
  no: 'No',
  waiting: 'Waiting',
  unopened: 'Unopened',
  unsent: 'Not sent',
};

/** In display order. */
export const GUEST_STATUSES = Object.keys(STATUS_LABELS) as GuestStatus[];

export const REPLY_STATUSES = ['yes', 'maybe', 'no'] as const;

export function hasReplied({ status }: Pick<GuestReply, 'status'>): boolean {
  return status === 'yes' || status === 'maybe' || status === 'no';
}

/** "Yes · 3" for a party of three. */
export function formatStatus({ status, partySize }: Pick<GuestReply, 'status' | 'partySize'>): string {
  const hasParty = partySize > 1 && (status === 'yes' || status === 'maybe');
  return hasParty ? `${STATUS_LABELS[status]} · ${partySize}` : STATUS_LABELS[status];
}

export function listClaimedDishNames({ claims }: GuestReply, dishes: Replies['dishes']): string[] {
  return dishes.flatMap(({ id, name }) => {
    const quantity = claims.find(({ dishId }) => dishId === id)?.quantity ?? 0;
    if (quantity === 0) return [];
    return quantity === 1 ? name : `${name} × ${quantity}`;
  });
}

/** "With Joel and Mia · Potato salad · “See you!”", or '' when the guest added nothing to the answer. */
export function describeReply(guest: GuestReply, dishes: Replies['dishes']): string {
  const parts = [
    guest.companionNames.length > 0 && `With ${joinWords(guest.companionNames)}`,
    listClaimedDishNames(guest, dishes).join(', '),
    guest.noteToHost !== '' && `“${guest.noteToHost}”`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function getReplySearchText(guest: GuestReply): string {
  return `${getPersonSearchText(guest)} ${guest.companionNames.join(' ')}`;
}

/** The newest reply first; guests who have not replied follow in the order in which they were added. */
export function sortByNewestReply(guests: readonly GuestReply[]): GuestReply[] {
  const getReplyTime = ({ repliedAt }: GuestReply): number => (repliedAt === null ? 0 : Date.parse(repliedAt));
  return [...guests].sort((first, second) => getReplyTime(second) - getReplyTime(first));
}
