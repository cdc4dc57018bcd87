import { setDevSettings } from '@test/device';
import { getInstantInDays, seedEvent, signInToFakeApi } from '@test/fakeApi';
import { pressControl } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

import { draftStepStore } from '@/store/draftSteps';
import { refreshAll } from '@/sync/syncLoop';

const YES = { status: 'yes', partySize: 2 };

async function renderEvents(...seeds) {
  const { api, account } = await signInToFakeApi({ isUnlocked: true });
  const events = seeds.map((seed) => seedEvent(account, seed));
  await renderApp('/events');
  await advanceTime(100);
  return { api, account, events };
}

test('with no events it offers to create one', async () => {
  await renderEvents();
  await pressControl('Create an event');
  expect(screen).toHavePathname('/occasions');
});

test('the groups show their counts', async () => {
  await renderEvents({ isSent: true }, { isSent: true }, {}, { isSent: true, startAt: getInstantInDays(-3) });
  expect(screen.getAllByRole('radio').map((chip) => chip.props.accessibilityLabel)).toEqual([
    'Upcoming 2',
    'Drafts 1',
    'Past 1',
  ]);
});

test('an upcoming card names its occasion and yes-count', async () => {
  await renderEvents({ isSent: true, guests: [{ name: 'Ann', reply: YES }, { name: 'Bo' }] });
  expect(screen.getByRole('button', { name: /^Summer cookout, Backyard barbecue, .*, 1 yes$/ })).toBeOnTheScreen();
});

test('a draft says what is missing', async () => {
  await renderEvents({ startAt: null });
  expect(screen.getByText('Needs a date and guests')).toBeOnTheScreen();
});

test('a draft whose date has passed asks for a new date', async () => {
  await renderEvents({ startAt: getInstantInDays(-1), guests: [{ name: 'Ann' }] });
  expect(screen.getByText('Needs a new date')).toBeOnTheScreen();
});

test('a draft opens where the host left off', async () => {
  const { events } = await renderEvents({});
  draftStepStore.setRecord(events[0].id, 'guests');
  await pressControl(/^Summer cookout/);
  expect(screen).toHavePathname(`/event/${events[0].id}/guests`);
});

test('a sent event opens its overview', async () => {
  await renderEvents({ isSent: true, guests: [{ name: 'Ann', reply: YES }, { name: 'Bo' }] });
  await pressControl(/^Summer cookout/);
  expect(screen.getByRole('progressbar', { name: 'Replied: 1 of 2' })).toBeOnTheScreen();
});

test('an event moves to Past while the app is open and offline', async () => {
  await renderEvents({
    isSent: true,
    startAt: getInstantInDays(-0.1),
    endAt: new Date(Date.now() + 60_000).toISOString(),
  });
  setDevSettings({ network: 'offline' });
  expect(screen.getByRole('radio', { name: 'Upcoming 1' })).toBeOnTheScreen();
  await advanceTime(60_000);
  await advanceTime(60_000);
  expect(screen.getByRole('radio', { name: 'Past 1' })).toBeOnTheScreen();
});

test('it opens from the device’s cache while offline', async () => {
  const { account } = await signInToFakeApi();
  seedEvent(account, { isSent: true });
  await refreshAll();
  setDevSettings({ network: 'offline' });
  await renderApp('/events');
  expect(screen.getByRole('button', { name: /^Summer cookout/ })).toBeOnTheScreen();
});

test('a first load that fails offers Retry', async () => {
  await signInToFakeApi();
  setDevSettings({ network: 'offline' });
  await renderApp('/events');
  await advanceTime(100);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('search ignores accents and opens the group that has the match', async () => {
  await renderEvents({ isSent: true }, { title: 'Zoë’s fête', isSent: true, startAt: getInstantInDays(-3) });
  await pressControl('Search events');
  fireEvent.changeText(screen.getByLabelText('Search by title, occasion or place'), 'FETE');
  expect(screen.getByRole('radio', { name: 'Past 1' })).toBeChecked();
});

test('deleting a draft asks first, then removes it from the server', async () => {
  const { account } = await renderEvents({});
  await pressControl('More for Summer cookout');
  await pressControl('Delete');
  expect(account.events.size).toBe(1);
  await pressControl('Delete draft');
  await advanceTime(1000);
  expect(account.events.size).toBe(0);
});

test('deleting a sent event offers to tell the guests first', async () => {
  await renderEvents({ isSent: true, guests: [{ name: 'Ann' }] });
  await pressControl('More for Summer cookout');
  await pressControl('Delete');
  await pressControl(/^Tell your guests first/);
  expect(screen).toHaveSearchParams(expect.objectContaining({ kind: 'cancellation' }));
});
