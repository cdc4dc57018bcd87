import { setDevSettings } from '@test/device';
import { FakeError, getInstantInDays, seedEvent, signInToFakeApi } from '@test/fakeApi';
import { pressControl } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

const GUESTS = [
  { name: 'Ann Lee', reply: { status: 'yes', partySize: 1 } },
  { name: 'Bo Ruiz', reply: { status: 'no' } },
  { name: 'Cy Park', source: 'group', phone: null, reply: { status: 'yes', partySize: 1 } },
];

async function openReuseSheet() {
  const { api, account } = await signInToFakeApi();
  const original = seedEvent(account, { isSent: true, startAt: getInstantInDays(-3), guests: GUESTS });
  await renderApp('/events');
  await advanceTime(100);
  await pressControl('Reuse Summer cookout');
  const listDrafts = () => [...account.events.values()].filter((event) => event !== original);
  return { api, original, listDrafts, listInvitedNames: () => listDrafts()[0].guests.map(({ name }) => name) };
}

test('the new draft opens in the editor', async () => {
  const { listDrafts } = await openReuseSheet();
  await pressControl('Create draft');
  expect(screen).toHavePathname(`/event/${listDrafts()[0].id}/edit`);
});

test('the new draft has no date unless the host picks one', async () => {
  const { listDrafts } = await openReuseSheet();
  await pressControl('Create draft');
  expect(listDrafts()[0].fields.startAt).toBeNull();
});

test('a suggested date is one tap', async () => {
  const { original, listDrafts } = await openReuseSheet();
  await pressControl(/^Next /, 'radio');
  await pressControl('Create draft');
  const dayCount = (Date.parse(listDrafts()[0].fields.startAt) - Date.parse(original.fields.startAt)) / 86_400_000;
  expect(Math.round(dayCount)).toBe(7);
});

test('everyone is invited again, except group-link guests who cannot be reached', async () => {
  const { listInvitedNames } = await openReuseSheet();
  await pressControl('Create draft');
  expect(listInvitedNames()).toEqual(['Ann Lee', 'Bo Ruiz']);
});

test('"Those who came" invites the guests who said yes', async () => {
  const { listInvitedNames } = await openReuseSheet();
  await pressControl(/^Those who came/, 'radio');
  await pressControl('Create draft');
  expect(listInvitedNames()).toEqual(['Ann Lee']);
});

test('the host can choose guests one by one', async () => {
  const { listInvitedNames } = await openReuseSheet();
  await pressControl(/^Choose guests/, 'radio');
  await pressControl(/^Ann Lee/, 'checkbox');
  await pressControl(/^Cy Park/, 'checkbox');
  await pressControl('Invite 2 guests');
  await pressControl('Create draft');
  expect(listInvitedNames()).toEqual(['Bo Ruiz', 'Cy Park']);
});

test('a retry after a lost answer makes one draft', async () => {
  const { api, listDrafts } = await openReuseSheet();
  const route = api.routes['/events/{eventId}/reuse'];
  const handleReuse = route.post;
  route.post = (request) => {
    route.post = handleReuse;
    handleReuse(request);
    throw new FakeError(500, { code: 'internal_error', message: 'Please try again.' });
  };
  await pressControl('Create draft');
  await pressControl('Create draft');
  expect([listDrafts().length, api.requestLog.filter((line) => line.endsWith('/reuse')).length]).toEqual([1, 2]);
});

test('offline, it says that it needs a connection', async () => {
  await openReuseSheet();
  setDevSettings({ network: 'offline' });
  await pressControl('Create draft');
  expect(screen.getByText('You’re offline. Making a copy needs a connection.')).toBeOnTheScreen();
});
