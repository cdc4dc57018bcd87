import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, typeText } from '@test/interactions';

import { device, setDevSettings } from '@test/device';
import { getInstantInDays, seedEvent, signInToFakeApi } from '@test/fakeApi';
import { advanceTime, renderApp } from '@test/renderApp';

const PHOTO = { uri: 'file:///photo.jpg', width: 1600, height: 1200 };

async function openComposer({ isUnlocked = true, startAt = getInstantInDays(-3) } = {}) {
  const { account } = await signInToFakeApi({ isUnlocked });
  const event = seedEvent(account, {
    isSent: true,
    startAt,
    guests: [
      { name: 'Ann Whitaker', reply: { status: 'yes' } },
      { name: 'Bo Lindqvist', reply: { status: 'yes' } },
      { name: 'Dev Kapoor', reply: { status: 'no' } },
    ],
  });
  const view = await renderApp(`/event/${event.id}/thank-you`);
  await advanceTime(100);
  return { event, view };
}

test('sending saves the message and opens the send queue', async () => {
  const { event, view } = await openComposer();
  typeText('Message', 'What a night');

  await pressControl('Send to 2 guests');

  expect(event.thankYou.message).toBe('What a night');
  expect(view.getPathname()).toBe(`/event/${event.id}/send`);
});

test('an empty card is not sent', async () => {
  await openComposer();

  await pressControl('Send to 2 guests');

  expect(screen.getByRole('alert')).toHaveTextContent('Write a few words first');
});

test('a save that fails offline keeps the message', async () => {
  await openComposer();
  typeText('Message', 'What a night');
  setDevSettings({ network: 'offline' });

  await pressControl('Send to 2 guests');

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('What a night');
});

test('Everyone adds the guests who did not come', async () => {
  await openComposer();

  await pressControl(/^Send to,/);
  fireEvent.press(screen.getByRole('radio', { name: 'Everyone 3' }));
  await pressControl('Done');

  expect(screen.getByRole('button', { name: 'Send to 3 guests' })).toBeOnTheScreen();
});

test('on the free plan, Add photos opens Unlock', async () => {
  await openComposer({ isUnlocked: false });

  await pressControl(/^Add photos/);

  expect(screen.getByRole('heading', { name: 'Say it with photos' })).toBeOnTheScreen();
});

test('a photo that is not uploaded blocks sending until it is removed', async () => {
  await openComposer();
  device.systemUi.presentPhotoPicker.mockResolvedValueOnce([PHOTO]);
  jest.spyOn(device.services.photos, 'getPhotoFile').mockRejectedValue(new Error('The file does not exist.'));

  await pressControl('Add photos');
  expect(screen.getByRole('button', { name: 'Send to 2 guests' })).toBeDisabled();
  await pressControl('Remove photo 1');
  await pressControl('Remove');

  expect(screen.getByRole('button', { name: 'Send to 2 guests' })).toBeEnabled();
});

test('an upcoming event cannot be thanked yet', async () => {
  await openComposer({ startAt: getInstantInDays(3) });

  expect(screen.getByRole('heading', { name: 'Party first' })).toBeOnTheScreen();
});
