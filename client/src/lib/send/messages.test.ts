import { isGsm7 } from './gsm7';
import { formatMailSubject, formatTextMessage, getDefaultMessage } from './messages';
import { SEND_KINDS } from './queue';

const event = {
  title: 'Backyard barbecue',
  hostName: 'Priya & Sam',
  startAt: '2027-07-17T22:00:00.000Z',
  timezone: 'America/New_York',
  place: '48 Alder Lane\nRing twice',
};
const locale = { languageTag: 'en-US', uses24HourClock: false };

describe('getDefaultMessage', () => {
  it('names the event, its time in its own zone and the host', () => {
    expect(getDefaultMessage('invitation', event, locale)).toBe(
      "You're invited to Backyard barbecue on Sat, Jul 17 at 6 PM, hosted by Priya & Sam.",
    );
  });

  it('omits a blank host name', () => {
    expect(getDefaultMessage('invitation', { ...event, hostName: ' ' }, locale)).toMatch(/at 6 PM\.$/);
  });

  it('puts only the first line of the place in an update', () => {
    expect(getDefaultMessage('update', event, locale)).toMatch(/, at 48 Alder Lane\.$/);
  });

  it('keeps characters that the host typed', () => {
    expect(getDefaultMessage('thankYou', { ...event, title: 'Zoë’s 30th 🎉' }, locale)).toContain('Zoë’s 30th 🎉');
  });

  it.each(['en-US', 'fr-FR', 'ru-RU', 'ar-EG', 'ja-JP'])('adds only GSM-7 characters in %s', (languageTag) => {
    const messages = SEND_KINDS.map((kind) => getDefaultMessage(kind, event, { ...locale, languageTag }));
    expect(messages.filter((message) => !isGsm7(message))).toEqual([]);
  });
});

describe('isGsm7', () => {
  it.each(['’', '`', '\u202f', '…', 'ë'])('refuses %j', (character) => {
    expect(isGsm7(`Hi ${character}`)).toBe(false);
  });
});

describe('formatTextMessage', () => {
  it('greets by first name and ends with the link', () => {
    const text = formatTextMessage({ guestName: 'Ann Lee', text: 'Come!', url: 'https://example.com/g/1' });
    expect(text).toBe('Hi Ann! Come!\nhttps://example.com/g/1');
  });
});

describe('formatMailSubject', () => {
  it('keeps a title with line breaks on one line', () => {
    expect(formatMailSubject('reminder', 'Party\r\nBcc: x@example.com')).toBe('Reminder: Party Bcc: x@example.com');
  });
});
