import { screen } from '@testing-library/react-native';
import { setDevSettings } from '@test/device';
import { getInstantInDays, seedEvent, signInToFakeApi } from '@test/fakeApi';
import { pressControl } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { ANN, renderSend } from '@test/sendScreen';
import { createGuest, startWithEvent } from '@test/sync';

import { editGuests } from '@/store/guests';

it('leads a draft without a title back to the editor', async () => {
  const { event, view } = await renderSend({ title: ' ' });
  await pressControl('Edit details');
  expect(view.getPathname()).toBe(`/event/${event.id}/edit`);
});

it('issues no links for a draft whose date has passed', async () => {
  const { event } = await renderSend({ startAt: getInstantInDays(-1) });
  expect(screen.getByText(/That date has passed/)).toBeOnTheScreen();
  expect(event.linksIssuedAt).toBeNull();
});

it('says that an event has ended', async () => {
  await renderSend({ isSent: true, startAt: getInstantInDays(-1) }, 'reminder');
  expect(screen.getByRole('heading', { name: 'This event has ended' })).toBeOnTheScreen();
});

it('continues by itself when the connection returns', async () => {
  const { event } = await renderSend();
  screen.unmount();
  setDevSettings({ network: 'offline' });
  await renderApp(`/event/${event.id}/send`);
  expect(await screen.findByRole('heading', { name: 'Sending needs a connection' })).toBeOnTheScreen();
  setDevSettings({ network: 'online' });
  expect(await screen.findByRole('button', { name: 'Text Ann' })).toBeOnTheScreen();
});

it('continues a second free event after the purchase', async () => {
  const { account } = await signInToFakeApi();
  seedEvent(account, { isSent: true });
  const event = seedEvent(account, { guests: [ANN] });
  await renderApp(`/event/${event.id}/send`);
  await advanceTime(0);
  await pressControl(/^Unlock All for/);
  await pressControl('Continue');
  expect(await screen.findByRole('button', { name: 'Text Ann' })).toBeOnTheScreen();
});

it('sends to the chosen guests after the server refuses a fourth', async () => {
  const { event } = await startWithEvent();
  editGuests(event.id, () => ['Ann', 'Bo', 'Cy', 'Dee'].map(createGuest));
  await renderApp(`/event/${event.id}/send`);
  await advanceTime(0);
  await pressControl('Choose 3 to keep');
  await pressControl(/^Dee/, 'checkbox');
  await pressControl('Keep 1 guest');
  expect(screen.getByRole('button', { name: 'Dee, Up next' })).toBeOnTheScreen();
});
