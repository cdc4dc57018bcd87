import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { ComposerResult } from '@/device/composer';
import { getDeviceServices } from '@/device/services';
import { formatMailBody, formatMailSubject, formatTextMessage, type MessageParts } from '@/lib/send/messages';
import { type Attempt, isQueueFinished } from '@/lib/send/queue';
import type { Channel, ComposerAvailability, ComposerChannel, Recipient } from '@/lib/send/recipients';
import { flushWrites } from '@/store/recordStorage';
import { dispatchQueueAction, getSendQueue, type QueueKey } from '@/store/sendQueues';
import { showToast } from '@/store/toast';
import { recordAttemptSent, undoGuestSent } from '@/sync/sendOutcomes';

interface SendActionOptions {
  queueKey: QueueKey;
  eventTitle: string;
  messageText: string;
  groupTextUrl: string | null;
  canSendText: boolean;
}

export interface SendActions {
  availability: ComposerAvailability;
  /** A send on this screen finished the queue. Opening a queue that was already finished does not set it. */
  hasCompletedQueue: boolean;
  sendTo(recipient: Recipient, channel: Channel): Promise<void>;
  sendGroupText(recipients: Recipient[]): Promise<void>;
  copyLink(recipient: Recipient): Promise<void>;
  markSent(recipient: Recipient): void;
  markUnsent(recipient: Recipient): void;
  skip(recipient: Recipient): void;
  confirmAttempt(attempt: Attempt): void;
  abandonAttempt(): void;
}

const UNAVAILABLE_MESSAGES: Record<Channel, string> = {
  sms: 'This device can’t send texts',
  email: 'No mail app is set up on this device',
  link: 'Sharing didn’t open. Tap the guest to copy instead.',
};

function createAttempt(recipients: Recipient[], sentVia: Channel): Attempt {
  return { id: randomUUID(), guestIds: recipients.map(({ id }) => id), sentVia, isGroupText: recipients.length > 1 };
}

export function useSendActions(options: SendActionOptions): SendActions {
  const { queueKey, eventTitle, messageText, groupTextUrl, canSendText } = options;
  const { clipboard, composer, haptics, sharing } = getDeviceServices();
  const [availability, setAvailability] = useState<Record<ComposerChannel, boolean>>({ sms: canSendText, email: true });
  const [hasCompletedQueue, setHasCompletedQueue] = useState(false);

  function getMessageParts({ name, url }: Recipient): MessageParts {
    return { guestName: name, text: messageText, url };
  }

  function confirmAttempt(attempt: Attempt): void {
    recordAttemptSent(queueKey, attempt);
    haptics.playFeedback('success');
    if (isQueueFinished(getSendQueue(queueKey))) setHasCompletedQueue(true);
  }

  async function runAttempt(attempt: Attempt, openComposer: () => Promise<ComposerResult>): Promise<void> {
    if (getSendQueue(queueKey).step.type === 'composing') return;
    dispatchQueueAction(queueKey, { type: 'composerOpened', attempt });
    // Android can end the app while the messaging app is in front.
    await flushWrites();

    const result = await openComposer();
    if (result === 'sent') confirmAttempt(attempt);
    else dispatchQueueAction(queueKey, { type: result === 'unconfirmed' ? 'composerUnconfirmed' : 'attemptAbandoned' });

    if (result === 'unavailable') {
      showToast(UNAVAILABLE_MESSAGES[attempt.sentVia], { tone: 'error' });
      if (attempt.sentVia !== 'link') setAvailability((current) => ({ ...current, [attempt.sentVia]: false }));
    }
  }

  function openChannel(recipient: Recipient, channel: Channel): Promise<ComposerResult> {
    const { phone, email } = recipient;
    const parts = getMessageParts(recipient);
    if (channel === 'sms' && phone)
      return composer.composeText({ recipients: [phone], body: formatTextMessage(parts) });
    if (channel === 'email' && email) {
      const subject = formatMailSubject(queueKey.kind, eventTitle);
      return composer.composeMail({ recipient: email, subject, body: formatMailBody(parts) });
    }
    return sharing.shareText(formatTextMessage(parts)).then(
      (result) => (result === 'shared' ? 'sent' : result),
      () => 'unavailable',
    );
  }

  /** Nothing shows that the guest received anything, so the toast offers Undo. */
  function markSentByLink(recipient: Recipient, toastMessage: string): void {
    confirmAttempt(createAttempt([recipient], 'link'));
    showToast(toastMessage, { action: { label: 'Undo', onPress: () => undoGuestSent(queueKey, recipient.id) } });
  }

  return {
    availability,
    hasCompletedQueue,
    confirmAttempt,

    sendTo: (recipient, channel) =>
      runAttempt(createAttempt([recipient], channel), () => openChannel(recipient, channel)),

    sendGroupText: (recipients) =>
      runAttempt(createAttempt(recipients, 'sms'), () =>
        composer.composeText({
          recipients: recipients.flatMap(({ phone }) => phone ?? []),
          body: formatTextMessage({ guestName: null, text: messageText, url: groupTextUrl }),
        }),
      ),

    async copyLink(recipient) {
      await clipboard.setText(recipient.url ?? formatTextMessage(getMessageParts(recipient)));
      if (getSendQueue(queueKey).outcomes[recipient.id]?.status === 'sent') showToast('Copied');
      else markSentByLink(recipient, 'Copied and marked as sent');
    },

    markSent: (recipient) => markSentByLink(recipient, 'Marked as sent'),
    markUnsent: (recipient) => undoGuestSent(queueKey, recipient.id),
    skip: (recipient) => dispatchQueueAction(queueKey, { type: 'guestSkipped', guestId: recipient.id }),
    abandonAttempt: () => dispatchQueueAction(queueKey, { type: 'attemptAbandoned' }),
  };
}
