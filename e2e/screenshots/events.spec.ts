import {
  addGuests,
  createEvent,
  createHost,
  createSentEvent,
  getInstantInDays,
  moveEventToPast,
  submitReply,
  type Host,
} from '../support/api';
import { saveScreenshot, saveScreenshots, setDevSettings } from '../support/device';
import { expect, test } from '../support/fixtures';

const NAMES = [
  'Ann Whitaker',
  'Rosa Ruiz',
  'Dev Kapoor',
  'Bo Lindqvist',
  'Keira Petrov',
  'Owen Adeyemi',
  'Imani Brooks',
];
const GUESTS = NAMES.map((name, index) => ({ name, note: index === 0 ? 'Bring Mia!' : '' }));
const BIRTHDAY = { occasionId: 'birthday', designId: 'birthday-cake' };
const DIWALI = { occasionId: 'diwali', designId: 'diwali-lamps' };
const LONG_TITLE = 'Clara and Maximiliana’s enormous joint thirtieth birthday extravaganza';

async function createAnsweredEvent(host: Host, fields: Parameters<typeof createSentEvent>[2]) {
  const event = await createSentEvent(host, GUESTS, fields);
  await submitReply(event.guests[0].url, { partySize: 3, companionNames: ['Joel', 'Mia'] });
  for (const guest of event.guests.slice(1, 5)) await submitReply(guest.url);
  await submitReply(event.guests[5].url, { status: 'no' });
  return event;
}

async function createBusyHost() {
  const host = await createHost({ isUnlocked: true });
  const upcoming = await createAnsweredEvent(host, {});
  await addGuests(host, upcoming.id, [{ name: 'Theo Marsh' }]);
  await createSentEvent(host, GUESTS, { ...DIWALI, title: 'Diwali at the Mehtas’', startAt: getInstantInDays(120) });
  await createEvent(host, { ...BIRTHDAY, title: LONG_TITLE, startAt: null });
  await addGuests(host, await createEvent(host, { ...DIWALI, title: 'Lantern supper' }), GUESTS);
  await moveEventToPast(host, (await createAnsweredEvent(host, { title: 'Solstice cookout' })).id, 5);
  await moveEventToPast(host, (await createAnsweredEvent(host, { ...BIRTHDAY, title: LONG_TITLE })).id, 400);
  return host;
}

test('no events', async ({ openDevice }) => {
  const page = await openDevice({ host: await createHost(), path: '/events' });
  await expect(page.getByRole('heading', { name: 'No events yet' })).toBeVisible();
  await saveScreenshots(page, 'events-empty', ['phone', 'small', 'tablet']);
});

test('first load', async ({ openDevice }) => {
  const page = await openDevice({ host: await createHost(), path: '/events', settings: { network: 'slow' } });
  await expect(page.getByRole('progressbar', { name: 'Loading your events' })).toBeVisible();
  await saveScreenshot(page, 'events-loading');
  await setDevSettings(page, { network: 'offline' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await saveScreenshot(page, 'events-failed');
});

test('groups, menu and overview', async ({ openDevice }) => {
  const page = await openDevice({ host: await createBusyHost(), path: '/events' });
  await expect(page.getByRole('radio', { name: 'Upcoming 2' })).toBeVisible();
  await saveScreenshots(page, 'events-upcoming', ['phone', 'small', 'tablet', 'flatFold']);
  await page.getByRole('button', { name: /^Backyard barbecue/ }).click();
  await saveScreenshots(page, 'overview-upcoming', ['phone', 'small', 'tablet', 'flatFold', 'halfFold']);
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await saveScreenshot(page, 'events-menu');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Keep it' })).toBeVisible();
  await saveScreenshot(page, 'events-delete');
  await page.getByRole('button', { name: 'Keep it' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Drafts 2' }).click();
  await saveScreenshots(page, 'events-drafts', ['phone', 'small', 'tablet']);
  await page.getByRole('button', { name: 'Search events' }).click();
  await page.keyboard.type('picnic');
  await saveScreenshot(page, 'events-no-matches');
});

test('past events and reuse', async ({ openDevice }) => {
  const page = await openDevice({ host: await createBusyHost(), path: '/events' });
  await page.getByRole('radio', { name: 'Past 2' }).click();
  await saveScreenshots(page, 'events-past', ['phone', 'small', 'tablet']);
  await page.getByRole('button', { name: /^Solstice cookout/ }).click();
  await expect(page.getByText('With Joel and Mia')).toBeVisible();
  await saveScreenshots(page, 'overview-past', ['phone', 'tablet']);
  await page.getByRole('button', { name: 'Reuse', exact: true }).click();
  await page.getByRole('radio', { name: /of the month/ }).click();
  await saveScreenshots(page, 'reuse', ['phone', 'small', 'tablet']);
  await page.getByRole('radio', { name: /^Choose guests/ }).click();
  await saveScreenshot(page, 'reuse-choose');
  await page.getByRole('button', { name: 'Invite 7 guests' }).click();
  await setDevSettings(page, { network: 'offline' });
  await page.getByRole('button', { name: 'Create draft' }).click();
  await saveScreenshot(page, 'reuse-offline');
});

test('past event picker', async ({ openDevice }) => {
  const page = await openDevice({ host: await createBusyHost(), path: '/reuse' });
  await expect(page.getByRole('button', { name: /^Solstice cookout/ })).toBeVisible();
  await saveScreenshot(page, 'reuse-picker');
});
