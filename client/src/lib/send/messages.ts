import type { EventFields } from '@/api/types';
import { createDateFormat, type DateLocale } from '@/lib/dates/dateFormat';
import { getFirstName } from '@/lib/guests/format';
import { collapseWhitespace } from '@/lib/text';

import { isGsm7 } from './gsm7';
import type { SendKind } from './queue';

export type MessageEvent = Pick<EventFields, 'title' | 'hostName' | 'startAt' | 'timezone' | 'place'>;

export interface MessageParts {
  /** Null addresses a group. */
  guestName: string | null;
  text: string;
  url: string | null;
}

const SUBJECT_PREFIXES: Record<SendKind, string> = {
  invitation: "You're invited",
  resend: "You're invited",
  reminder: 'Reminder',
  update: 'Updated',
  thankYou: 'Thank you',
  cancellation: 'Cancelled',
};

function endSentence(text: string): string {
  return /[.!?]$/.test(text) ? text : `${text}.`;
}

/** Falls back to English where the locale's weekday or month is outside GSM-7. */
function formatStart({ startAt, timezone }: MessageEvent, locale: DateLocale): string {
  if (startAt === null) return '';
  const formatInLanguage = (languageTag: string): string =>
    createDateFormat({ languageTag, uses24HourClock: locale.uses24HourClock }).formatShortDateTime(startAt, timezone);
  const localText = formatInLanguage(locale.languageTag);
  return isGsm7(localText) ? localText : formatInLanguage('en-US');
}

/** The wording between the greeting and the link. Apart from what the host typed it is GSM-7, so apostrophes are ASCII. */
export function getDefaultMessage(kind: SendKind, event: MessageEvent, locale: DateLocale): string {
  const title = collapseWhitespace(event.title);
  const hostName = collapseWhitespace(event.hostName);
  const place = collapseWhitespace(event.place.trim().split('\n')[0] ?? '');
  const start = formatStart(event, locale);

  switch (kind) {
    case 'invitation':
    case 'resend':
      return endSentence(`You're invited to ${title} on ${start}${hostName && `, hosted by ${hostName}`}`);
    case 'reminder':
      return `Can you make it to ${title} on ${start}? Let me know here:`;
    case 'update':
      return endSentence(`Plans changed for ${title}: it's now ${start}${place && `, at ${place}`}`);
    case 'thankYou':
      return `${endSentence(`Thank you for being part of ${title}`)} Here's a card for you:`;
    case 'cancellation':
      return `I'm sorry to say that ${title} on ${start} is cancelled.`;
  }
}

export function getGreeting(guestName: string | null): string {
  return guestName === null ? 'Hi all!' : `Hi ${getFirstName(guestName)}!`;
}

/** The link comes last, where messaging apps look for it to draw a preview. */
export function formatTextMessage({ guestName, text, url }: MessageParts): string {
  return [`${getGreeting(guestName)} ${text}`, url].filter(Boolean).join('\n');
}

export function formatMailBody({ guestName, text, url }: MessageParts): string {
  return [getGreeting(guestName), text, url].filter(Boolean).join('\n\n');
}

export function formatMailSubject(kind: SendKind, title: string): string {
  return `${SUBJECT_PREFIXES[kind]}: ${collapseWhitespace(title)}`;
}
