import type { GuestReply } from '@/api/types';

import { summarizeNames } from './guests/format';
import { formatCount } from './text';

export interface DraftPhoto {
  id: string;
  uri: string;
  width: number;
  height: number;
}

/** A null field is unchanged from the server's card. */
export interface ThankYouDraft {
  message: string | null;
  photoOrder: string[] | null;
  /** Picked, and not uploaded yet. */
  localPhotos: DraftPhoto[];
}

/** Returns the IDs of the uploaded and the local photos, in the host's order. Photos that it does not name follow. */
export function getOrderedPhotoIds(
  uploadedPhotos: { id: string }[],
  { photoOrder, localPhotos }: ThankYouDraft,
): string[] {
  const existingIds = [...uploadedPhotos, ...localPhotos].map(({ id }) => id);
  const orderedIds = (photoOrder ?? []).filter((id) => existingIds.includes(id));
  return [...new Set([...orderedIds, ...existingIds])];
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const remainingItems = [...items];
  const movedItems = remainingItems.splice(fromIndex, 1);
  remainingItems.splice(toIndex, 0, ...movedItems);
  return remainingItems;
}

/** Those who said yes; when nobody did, everyone who was invited and did not decline. Thanked guests are left out. */
export function getDefaultRecipients(guests: GuestReply[]): GuestReply[] {
  const attendees = guests.filter(({ status }) => status === 'yes');
  const candidates =
    attendees.length > 0 ? attendees : guests.filter(({ status }) => status !== 'no' && status !== 'unsent');
  return candidates.filter(({ thankedAt }) => thankedAt === null);
}

export function describeRecipients(recipients: GuestReply[], guests: GuestReply[]): string {
  const thankedCount = guests.filter(({ thankedAt }) => thankedAt !== null).length;
  if (recipients.length > 0) return summarizeNames(recipients);
  return thankedCount > 0 ? `${formatCount(thankedCount, 'guest')} already thanked` : 'Nobody yet';
}
