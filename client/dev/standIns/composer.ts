import type { Composer, ComposerResult } from '@/device/composer';

import type { StandInContext } from './context';
import type { ComposedMessage } from './systemUi';

export function createStandInComposer({ settingsStore, systemUi, activity }: StandInContext): Composer {
  let isOpen = false;

  async function composeMessage(message: ComposedMessage): Promise<ComposerResult> {
    const { composer } = settingsStore.getState();
    // Both libraries reject while another composer is open.
    if (composer === 'none' || isOpen) return 'unavailable';

    activity.composedMessages.push(message);
    isOpen = true;
    const isSent = await systemUi.presentComposer(message);
    isOpen = false;
    if (composer === 'android') return 'unconfirmed';
    return isSent ? 'sent' : 'cancelled';
  }

  return {
    canSendText: async () => settingsStore.getState().composer !== 'none',
    composeText: ({ recipients, body }) => composeMessage({ channel: 'sms', recipients, body }),
    composeMail: ({ recipient, subject, body }) =>
      composeMessage({ channel: 'email', recipients: [recipient], subject, body }),
  };
}
