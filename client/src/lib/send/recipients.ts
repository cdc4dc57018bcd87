import type { Guest } from '@/api/types';

export interface Recipient extends Pick<Guest, 'id' | 'name' | 'phone' | 'email'> {
  /** Null for a cancellation, whose links are about to stop working. */
  url: string | null;
  hasOpened: boolean;
}

export type ComposerChannel = 'sms' | 'email';

/** `link` hands the message to the share sheet. */
export type Channel = ComposerChannel | 'link';

export type ComposerAvailability = Record<ComposerChannel, boolean>;

export function getComposerChannels(recipient: Recipient, availability: ComposerAvailability): ComposerChannel[] {
  const channels: ComposerChannel[] = [];
  if (recipient.phone && availability.sms) channels.push('sms');
  if (recipient.email && availability.email) channels.push('email');
  return channels;
}

export function getPreferredChannel(recipient: Recipient, availability: ComposerAvailability): Channel {
  return getComposerChannels(recipient, availability)[0] ?? 'link';
}

/** Splits evenly into as few groups of at most `maxSize` as possible and returns the first: 11 become 6 and 5, not 10 and 1. */
export function getFirstGroup<Item>(items: Item[], maxSize: number): Item[] {
  const groupCount = Math.ceil(items.length / maxSize);
  return items.slice(0, Math.ceil(items.length / groupCount));
}

/** Returns `size` consecutive items that keep the one before `currentIndex` in view. */
export function getVisibleRange<Item>(items: Item[], currentIndex: number, size: number): Item[] {
  const startIndex = Math.max(0, Math.min(currentIndex - 1, items.length - size));
  return items.slice(startIndex, startIndex + size);
}
