import * as MailComposer from 'expo-mail-composer';
import * as SMS from 'expo-sms';
import { Linking, Platform } from 'react-native';

import { nativeComposer } from './composer';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({
  isAvailableAsync: jest.fn(),
  composeAsync: jest.fn(),
  MailComposerStatus: { SENT: 'sent' },
}));

const text = { recipients: ['+12025550114'], body: 'Hi' };
const mail = { recipient: 'ann+party@example.com', subject: 'Q&A', body: 'One\nTwo' };

describe('composeText', () => {
  it('reports the unknown result as unconfirmed', async () => {
    SMS.sendSMSAsync.mockResolvedValue({ result: 'unknown' });
    expect(await nativeComposer.composeText(text)).toBe('unconfirmed');
  });

  it('reports a rejection as unavailable', async () => {
    SMS.sendSMSAsync.mockRejectedValue(new Error('No messaging application available'));
    expect(await nativeComposer.composeText(text)).toBe('unavailable');
  });
});

describe('composeMail', () => {
  it.each([
    ['sent', { ios: 'sent', android: 'unconfirmed' }],
    ['saved', { ios: 'cancelled', android: 'unconfirmed' }],
  ])('trusts the status %s only on iOS', async (status, expected) => {
    MailComposer.isAvailableAsync.mockResolvedValue(true);
    MailComposer.composeAsync.mockResolvedValue({ status });
    expect(await nativeComposer.composeMail(mail)).toBe(expected[Platform.OS]);
  });

  it('opens an encoded mailto URL when there is no mail account', async () => {
    MailComposer.isAvailableAsync.mockResolvedValue(false);
    await nativeComposer.composeMail(mail);
    expect(Linking.openURL).toHaveBeenCalledWith('mailto:ann%2Bparty@example.com?subject=Q%26A&body=One%0ATwo');
  });
});
