import { device, setDevSettings } from '@test/device';
import { seedEvent, signInToFakeApi } from '@test/fakeApi';
import { pressControl } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { createGuest } from '@test/sync';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { editGuests } from '@/store/guests';

const SALAD = { id: 'salad', name: 'Potato salad', quantityNeeded: 2 };
const GUESTS = [
  {
    id: 'ann',
    name: 'Ann Lee',
    reply: { status: 'yes', partySize: 3, companionNames: ['Joel', 'Mia'], claims: [{ dishId: 'salad', quantity: 1 }] },
  },
  { id: 'bo', name: 'Bo Ruiz', reply: { status: 'maybe', partySize: 2, noteToHost: 'Will know by Friday' } },
  { id: 'cy', name: 'Cy Park', reply: { status: 'waiting' } },
  { id: 'dee', name: 'Dee Shah' },
];

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

async function renderReplies(seed = {}) {
  const { api, account } = await signInToFakeApi({ isUnlocked: true });
  const event = seedEvent(account, { isSent: true, guests: GUESTS, potluck: true, dishes: [SALAD], ...seed });
  await renderApp('/replies');
  await advanceTime(100);
  return { api, account, event };
}

async function receiveReply(api, event, guestId, reply) {
  Object.assign(event.progress[guestId], reply);
  api.notifyChange('replies', event.id);
  await advanceTime(100);
}

test('without a sent event it says what will arrive here', async () => {
  await renderApp('/replies');
  expect(screen.getByRole('heading', { name: 'No replies yet' })).toBeOnTheScreen();
});

test('the headcount counts yes and leaves out maybe', async () => {
  await renderReplies();
  expect(screen.getByRole('heading', { name: '3 coming' })).toBeOnTheScreen();
});

test('a row shows the party size, companions and dishes', async () => {
  await renderReplies();
  expect(screen.getByRole('button', { name: 'Ann Lee, Yes · 3, With Joel and Mia · Potato salad' })).toBeOnTheScreen();
});

test('the dish table shows claimed against needed', async () => {
  await renderReplies();
  expect(screen.getByLabelText('Potato salad, 1 of 2, Ann')).toBeOnTheScreen();
});

test('a filter leaves only the guests with that status', async () => {
  await renderReplies();
  await pressControl('1 Maybe', 'radio');
  expect(screen.getAllByRole('button', { name: /^(Ann|Bo|Cy|Dee) / })).toHaveLength(1);
});

test('search finds a guest by a companion’s name', async () => {
  await renderReplies({ guests: [...GUESTS, ...['Ed', 'Flo', 'Gus', 'Hal'].map((name) => ({ name }))] });
  await pressControl('See all 8 guests');
  fireEvent.changeText(screen.getByLabelText('Search guests'), 'mia');
  await advanceTime(100);
  expect(screen.getAllByRole('button', { name: /^(Ann|Bo|Cy|Dee) / })).toEqual([
    screen.getByRole('button', { name: /^Ann Lee/ }),
  ]);
});

test('a live notice updates the headcount', async () => {
  const { api, event } = await renderReplies();
  await receiveReply(api, event, 'cy', { status: 'yes', partySize: 2 });
  expect(screen.getByRole('heading', { name: '5 coming' })).toBeOnTheScreen();
});

test('an arriving claim gives haptic feedback', async () => {
  const { api, event } = await renderReplies();
  await receiveReply(api, event, 'cy', { status: 'yes', partySize: 1, claims: [{ dishId: 'salad', quantity: 1 }] });
  expect(device.activity.haptics).toEqual(['success']);
});

test('after an offline relaunch it shows the banner with the cached replies', async () => {
  await renderReplies();
  screen.unmount();
  setDevSettings({ network: 'offline' });
  await renderApp('/replies');
  await advanceTime(100);
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '3 coming' })).toBeOnTheScreen();
});

test('the host records a reply for a guest', async () => {
  const { event } = await renderReplies();
  await pressControl(/^Dee Shah/);
  await pressControl('Record a reply');
  await pressControl('Increase party size');
  fireEvent.changeText(screen.getByLabelText('Name of guest 1'), ' Raj ');
  await pressControl('Save reply');
  expect(event.progress.dee).toMatchObject({ status: 'yes', partySize: 2, companionNames: ['Raj'] });
});

test('changing a reply keeps the guest’s note', async () => {
  const { event } = await renderReplies();
  await pressControl(/^Bo Ruiz/);
  await pressControl('Change their reply');
  await pressControl('No', 'radio');
  await pressControl('Save reply');
  expect(event.progress.bo).toMatchObject({ status: 'no', noteToHost: 'Will know by Friday' });
});

test('a guest’s own link can be copied', async () => {
  await renderReplies();
  await pressControl(/^Dee Shah/);
  await pressControl('Copy their link');
  expect(device.activity.clipboardText).toBe('https://festoon.example.com/g/dee');
});

test('a removed guest leaves the server', async () => {
  const { event } = await renderReplies();
  await pressControl(/^Dee Shah/);
  await pressControl('Remove guest');
  await pressControl('Remove guest');
  expect(event.guests.map(({ id }) => id)).toEqual(['ann', 'bo', 'cy']);
});

test('the guest list is shared as a CSV file', async () => {
  await renderReplies();
  await pressControl('Export guest list');
  expect(device.activity.sharedContents).toMatchObject([{ fileName: 'Summer-cookout-guests.csv' }]);
});

test('adding to the calendar twice keeps one entry', async () => {
  await renderReplies();
  await pressControl('Add to calendar');
  await pressControl('Add to calendar');
  expect(Object.values(device.activity.calendarEntries)).toMatchObject([
    { title: 'Summer cookout', location: '48 Alder Lane' },
  ]);
});

test('a half-folded phone shows the scoreboard', async () => {
  await renderReplies();
  setDevSettings({ posture: 'tabletop' });
  await advanceTime(100);
  expect(screen.getByLabelText('Ann Lee, party of 3')).toBeOnTheScreen();
});

test('copying an unsent guest’s link marks the guest as sent', async () => {
  const { event } = await renderReplies({ guests: [{ id: 'ann', name: 'Ann Lee', reply: { status: 'unsent' } }] });
  await pressControl(/^Ann Lee/);
  await pressControl('Copy their link');
  expect(event.progress.ann).toMatchObject({ status: 'unopened', sentVia: 'link' });
});

test('an expired session asks for sign-in above the cached replies', async () => {
  const { api, account, event } = await renderReplies();
  account.token = 'revoked';
  await receiveReply(api, event, 'cy', { status: 'yes', partySize: 2 });
  expect(screen.getByText('Sign in again to see new replies.')).toBeOnTheScreen();
});

test('an event whose sent records are not uploaded yet is not replaced by another', async () => {
  const { account } = await signInToFakeApi({ isUnlocked: true });
  seedEvent(account, { isSent: true, guests: GUESTS });
  const event = seedEvent(account, { guests: [{ name: 'Zoe Hart' }] });
  event.linksIssuedAt = event.updatedAt;
  await renderApp(`/replies?eventId=${event.id}`);
  await advanceTime(100);
  expect(screen.getByRole('button', { name: /^Zoe Hart/ })).toBeOnTheScreen();
});

test('a guest can be removed while the plan refuses a new one', async () => {
  const { account, event } = await renderReplies({ guests: GUESTS.slice(0, 3) });
  account.user.unlocked = false;
  act(() => editGuests(event.id, (guests) => [...guests, createGuest('Zoe', 9)]));
  await pressControl(/^Cy Park/);
  await pressControl('Remove guest');
  await pressControl('Remove guest');
  expect(event.guests.map(({ name }) => name)).toEqual(['Ann Lee', 'Bo Ruiz', 'Zoe']);
});
