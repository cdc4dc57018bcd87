import { getFirstName } from '@/lib/guests/format';
import type { SendKind } from '@/lib/send/queue';
import type { Channel, Recipient } from '@/lib/send/recipients';

interface KindText {
  screenTitle: string;
  finishedMessage: string;
  emptyTitle: string;
  emptyMessage: string;
}

export const TEXT_BY_KIND: Record<SendKind, KindText> = {
  invitation: {
    screenTitle: 'Send the invitation',
    finishedMessage: 'You’ll see replies as soon as guests answer.',
    emptyTitle: 'Who’s invited?',
    emptyMessage: 'Add your guests, and each one gets a link of their own.',
  },
  resend: {
    screenTitle: 'Send it again',
    finishedMessage: 'It’s the same link, so any reply is kept.',
    emptyTitle: 'Nobody needs it again',
    emptyMessage: 'Everyone you invited has opened their invitation.',
  },
  reminder: {
    screenTitle: 'Remind guests',
    finishedMessage: 'You’ll see replies as soon as guests answer.',
    emptyTitle: 'Nobody to remind',
    emptyMessage: 'Everyone you invited has answered.',
  },
  update: {
    screenTitle: 'Tell your guests',
    finishedMessage: 'Their links already show the new details.',
    emptyTitle: 'Nobody to tell yet',
    emptyMessage: 'Guests see the new details when you send the invitation.',
  },
  thankYou: {
    screenTitle: 'Say thanks',
    finishedMessage: 'Each guest’s link now opens your card.',
    emptyTitle: 'Nobody to thank yet',
    emptyMessage: 'Go back and choose who gets the card.',
  },
  cancellation: {
    screenTitle: 'Cancel the event',
    finishedMessage: 'Deleting the event turns off its links.',
    emptyTitle: 'Nobody to tell',
    emptyMessage: 'No guest is expecting this event.',
  },
};

const CHANNEL_VERBS: Record<Channel, string> = { sms: 'Text', email: 'Email', link: 'Share with' };

/** "Text Ann" */
export function formatSendLabel({ name }: Recipient, channel: Channel): string {
  return `${CHANNEL_VERBS[channel]} ${getFirstName(name)}`;
}
