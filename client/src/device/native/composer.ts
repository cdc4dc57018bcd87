import * as MailComposer from 'expo-mail-composer';
import * as SMS from 'expo-sms';
import { Linking, Platform } from 'react-native';

import type { Composer, ComposerResult, MailMessage } from '../composer';

async function openMailtoUrl({ recipient, subject, body }: MailMessage): Promise<ComposerResult> {
  const address = encodeURIComponent(recipient).replace('%40', '@');
  await Linking.openURL(`mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`);
  return 'unconfirmed';
}

export const nativeComposer: Composer = {
  canSendText: () => SMS.isAvailableAsync(),

  async composeText({ recipients, body }) {
    try {
      const { result } = await SMS.sendSMSAsync(recipients, body);
      return result === 'unknown' ? 'unconfirmed' : result;
    } catch {
      // Android rejects when no messaging app is installed, although `isAvailableAsync` is true.
      return 'unavailable';
    }
  },

  async composeMail(message) {
    try {
      // The iOS composer needs an Apple Mail account; `mailto:` reaches any other mail app.
      if (!(await MailComposer.isAvailableAsync())) return await openMailtoUrl(message);

      const { recipient, subject, body } = message;
      const { status } = await MailComposer.composeAsync({ recipients: [recipient], subject, body });
      // Android reports `sent` even when the user cancels.
      if (Platform.OS === 'android') return 'unconfirmed';
      return status === MailComposer.MailComposerStatus.SENT ? 'sent' : 'cancelled';
    } catch {
      return 'unavailable';
    }
  },
};
