import { openSend } from '@/hooks/navigation';
import { device, setDevSettings } from '@test/device';
import { fillFields, pressControl } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { ANN, BO, renderSend } from '@test/sendScreen';
import { act, screen } from '@testing-library/react-native';

const getSentNames = (event) => event.guests.filter(({ id }) => event.progress[id]?.sentAt).map(({ name }) => name);
const getButton = (name) => screen.getByRole('button', { name });

async function remountApp(route) {
  screen.unmount();
  await renderApp(route);
  await advanceTime(0);
}

describe('with a composer that reports its result', () => {
  it('gives the composer the guest’s number and a text that ends with their link', async () => {
    await renderSend();
    await pressControl('Text Ann');
    expect(device.activity.composedMessages).toEqual([
      { channel: 'sms', recipients: [ANN.phone], body: expect.stringMatching(/^Hi Ann! .*\nhttps:\S+\/g\/ann$/) },
    ]);
  });

  it('records only the guest whose text was sent', async () => {
    const { event } = await renderSend();
    await pressControl('Text Ann');
    expect(getSentNames(event)).toEqual([ANN.name]);
  });

  it('plays a haptic for a sent text', async () => {
    await renderSend();
    await pressControl('Text Ann');
    expect(device.activity.haptics).toContain('success');
  });

  it('leaves the event a draft when the composer is cancelled', async () => {
    const { event } = await renderSend();
    device.systemUi.presentComposer.mockResolvedValueOnce(false);
    await pressControl('Text Ann');
    expect(event.isSent).toBe(false);
    expect(getButton('Ann Lee, Up next')).toBeOnTheScreen();
  });

  it('mails a guest who has no phone', async () => {
    await renderSend({ guests: [{ name: 'Cy', email: 'cy@example.com' }] });
    await pressControl('Email Cy');
    expect(device.activity.composedMessages).toMatchObject([
      { channel: 'email', recipients: ['cy@example.com'], subject: "You're invited: Summer cookout" },
    ]);
  });
});

describe('with a composer that reports nothing', () => {
  beforeEach(() => setDevSettings({ composer: 'android' }));

  it('records nothing when the host answers "Didn’t send"', async () => {
    const { event } = await renderSend();
    await pressControl('Text Ann');
    await pressControl('Didn’t send');
    expect(getSentNames(event)).toEqual([]);
  });

  it('confirms one guest and opens the next composer with a single press', async () => {
    const { event } = await renderSend();
    await pressControl('Text Ann');
    await pressControl('Sent. Next: Bo');
    expect(getSentNames(event)).toEqual([ANN.name]);
    expect(device.activity.composedMessages.at(-1).recipients).toEqual([BO.phone]);
  });

  it('asks about the open message after the app was killed', async () => {
    const { event } = await renderSend();
    device.systemUi.presentComposer.mockReturnValueOnce(new Promise(() => {}));
    await pressControl('Text Ann');
    await remountApp(`/event/${event.id}/send`);
    expect(screen.getByText('Did your message to Ann go out?')).toBeOnTheScreen();
  });
});

describe('without a composer', () => {
  beforeEach(() => setDevSettings({ composer: 'none' }));

  it('shares the guest’s link and records it', async () => {
    const { event } = await renderSend();
    await pressControl('Share with Ann');
    expect(device.activity.sharedContents[0].content).toMatch(/\/g\/ann$/);
    expect(event.progress.ann.sentVia).toBe('link');
  });

  it('offers sharing after the mail composer failed to open', async () => {
    await renderSend({ guests: [{ name: 'Cy', email: 'cy@example.com' }] });
    await pressControl('Email Cy');
    expect(getButton('Share with Cy')).toBeOnTheScreen();
  });
});

describe('the host’s controls', () => {
  it('skips to the next guest', async () => {
    await renderSend();
    await pressControl('Skip');
    expect(getButton('Text Bo')).toBeOnTheScreen();
  });

  it('undoes "Mark as sent" on the server', async () => {
    const { event } = await renderSend();
    await pressControl('Bo Lind, Not sent');
    await pressControl(/^Mark as sent/);
    expect(getSentNames(event)).toEqual([BO.name]);
    await pressControl('Undo');
    expect(getSentNames(event)).toEqual([]);
  });

  it('copies a guest’s own link', async () => {
    await renderSend();
    await pressControl('Bo Lind, Not sent');
    await pressControl('Copy their link');
    expect(device.activity.clipboardText).toBe('https://festoon.example.com/g/bo');
  });

  it('sends the edited message', async () => {
    await renderSend();
    await pressControl('Edit message');
    fillFields({ Message: ' Bring a chair. ' });
    await pressControl('Save');
    await pressControl('Text Ann');
    expect(device.activity.composedMessages[0].body).toBe('Hi Ann! Bring a chair.\nhttps://festoon.example.com/g/ann');
  });

  it('warns when the event changed after the message was edited', async () => {
    const { event } = await renderSend();
    await pressControl('Edit message');
    fillFields({ Message: 'See you on Friday.' });
    await pressControl('Save');
    Object.assign(event, { revision: event.revision + 1, fields: { ...event.fields, title: 'Picnic' } });
    await remountApp(`/event/${event.id}/send`);
    expect(screen.getByText('The event has changed since you wrote this message.')).toBeOnTheScreen();
  });

  it('puts the shared link, and no guest’s own, in a group text', async () => {
    await renderSend();
    await pressControl('Group text');
    await pressControl('Text 2 guests');
    expect(device.activity.composedMessages).toMatchObject([
      { recipients: [ANN.phone, BO.phone], body: expect.stringMatching(/^Hi all! [^/]*https:\/\/[^/]+\/t\/\w+$/) },
    ]);
  });

  it('makes the event sent when the group link is copied', async () => {
    const { event } = await renderSend({ groupLinkEnabled: true });
    await pressControl('Copy group link');
    expect(event.isSent).toBe(true);
  });
});

describe('with a share sheet that reports no result', () => {
  beforeEach(() => setDevSettings({ composer: 'android' }));

  it('asks whether a guest’s shared link went out', async () => {
    await renderSend();
    await pressControl('Ann Lee, Up next');
    await pressControl('Share their link');
    expect(screen.getByText('Did your message to Ann go out?')).toBeOnTheScreen();
  });

  it('makes the event sent when the host confirms sharing the group link', async () => {
    const { event } = await renderSend({ groupLinkEnabled: true });
    await pressControl('Share group link');
    await pressControl('Yes, it’s shared');
    expect(event.isSent).toBe(true);
  });

  it('leaves the event a draft when the host has not shared the group link', async () => {
    const { event } = await renderSend({ groupLinkEnabled: true });
    await pressControl('Share group link');
    await pressControl('Not yet');
    expect(event.isSent).toBe(false);
  });
});

it('uploads a record made offline after a relaunch with a connection', async () => {
  const { event } = await renderSend();
  setDevSettings({ network: 'offline' });
  await pressControl('Text Ann');
  expect(getSentNames(event)).toEqual([]);
  screen.unmount();
  setDevSettings({ network: 'online' });
  await renderApp('/events');
  await advanceTime(0);
  expect(getSentNames(event)).toEqual([ANN.name]);
});

describe('other kinds of message', () => {
  it('reminds only the chosen guests', async () => {
    const { event } = await renderSend({ isSent: true });
    act(() => openSend(event.id, 'reminder', [BO.id]));
    await advanceTime(0);
    await pressControl('Text Bo');
    expect([event.progress.ann.reminderCount, event.progress.bo.reminderCount]).toEqual([undefined, 1]);
  });

  it('resumes a reminder after the guests already reminded', async () => {
    const { event } = await renderSend({ isSent: true }, 'reminder');
    await pressControl('Text Ann');
    await remountApp(`/event/${event.id}/send?kind=reminder`);
    expect(getButton('Text Bo')).toBeOnTheScreen();
  });

  it('starts an update again when the place has changed since', async () => {
    const { event } = await renderSend({ isSent: true }, 'update');
    await pressControl('Text Ann');
    Object.assign(event, { revision: event.revision + 1, fields: { ...event.fields, place: 'The park' } });
    await remountApp(`/event/${event.id}/send?kind=update`);
    expect(getButton('Text Ann')).toBeOnTheScreen();
  });

  it('sends a cancellation without a link or a record', async () => {
    const { api } = await renderSend({ isSent: true }, 'cancellation');
    await pressControl('Text Ann');
    expect(device.activity.composedMessages[0].body).toMatch(/is cancelled\.$/);
    expect(api.requestLog).not.toContain('POST /events/{eventId}/sent');
  });

  it('deletes the event at the end of a cancellation', async () => {
    const { account } = await renderSend({ isSent: true, guests: [ANN] }, 'cancellation');
    await pressControl('Text Ann');
    await pressControl('Delete event');
    await pressControl('Delete');
    expect(account.events.size).toBe(0);
  });
});
