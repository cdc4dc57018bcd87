import { randomUUID } from 'node:crypto';

import { addGuests, createEvent, createHost, createSentEvent, markGuestsSent, moveEventToPast } from '../support/api';
import {
  answerComposer,
  type DeviceOptions,
  pressButton,
  saveScreenshot,
  saveScreenshots,
  setDevSettings,
} from '../support/device';
import { expect, test } from '../support/fixtures';
import { addPersonByHand } from '../support/guests';

const GUESTS = [
  { name: 'Ann Whitaker' },
  { name: 'Bo Lindqvist', email: 'bo@example.com' },
  { name: 'Rosa Ruiz' },
  { name: 'Dev Kapoor' },
  { name: 'Keira Petrov', email: 'keira@example.com' },
  { name: 'Maximiliana Featherstonehaugh-Cholmondeley' },
  ...[
    'Omar Haddad',
    'Tess Novak',
    'Grace Ito',
    'Lena Fischer',
    'Owen Baker',
    'Theo Diaz',
    'Isha Gupta',
    'Jonah Evans',
  ].map((name) => ({ name })),
];

async function createPartlySentEvent(guestCount = GUESTS.length): Promise<DeviceOptions> {
  const host = await createHost({ isUnlocked: true });
  const eventId = await createEvent(host, { groupLinkEnabled: true });
  const guests = await addGuests(host, eventId, GUESTS.slice(0, guestCount));
  await host.api.POST('/events/{eventId}/links', { params: { path: { eventId } } });
  const sentGuestIds = guests.slice(0, 3).map(({ id }) => id);
  if (guestCount > 0) await markGuestsSent(host, eventId, sentGuestIds);
  return { host, path: `/event/${eventId}/send` };
}

test('queue and its sheets', async ({ openDevice }) => {
  const page = await openDevice(await createPartlySentEvent());
  await expect(page.getByRole('heading', { name: '3 of 14 sent' })).toBeVisible();
  await saveScreenshots(page, 'send', ['phone', 'small', 'tablet', 'flatFold', 'halfFold']);

  for (const [buttonName, screenshotName] of [
    ['Edit message', 'send-message'],
    ['Group text', 'send-group-text'],
    ['Dev Kapoor, Up next', 'send-guest'],
    ['Group link options', 'send-group-link'],
  ]) {
    await page.getByRole('button', { name: buttonName }).click();
    await saveScreenshot(page, screenshotName);
    await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } });
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await page.getByRole('button', { name: 'Show all 14 guests' }).click();
  await page.mouse.wheel(0, 300);
  await saveScreenshot(page, 'send-all-guests');
});

test('Android confirmation', async ({ openDevice }) => {
  const page = await openDevice({ ...(await createPartlySentEvent()), settings: { composer: 'android' } });
  await page.getByRole('button', { name: 'Text Dev' }).click();
  await answerComposer(page);
  await saveScreenshots(page, 'send-confirm', ['phone', 'small']);
});

test('no composer', async ({ openDevice }) => {
  const page = await openDevice({ ...(await createPartlySentEvent()), settings: { composer: 'none' } });
  await expect(page.getByRole('button', { name: 'Share with Dev' })).toBeVisible();
  await saveScreenshots(page, 'send-no-composer', ['phone', 'tablet']);
});

test('finished', async ({ openDevice }) => {
  const page = await openDevice(await createPartlySentEvent(4));
  await page.getByRole('button', { name: 'Text Dev' }).click();
  await answerComposer(page);
  await saveScreenshot(page, 'send-finished');
});

test('group link without guests', async ({ openDevice }) => {
  const page = await openDevice(await createPartlySentEvent(0));
  await expect(page.getByRole('heading', { name: 'Share your link' })).toBeVisible();
  await saveScreenshot(page, 'send-group-link-only');
});

for (const kind of ['reminder', 'update', 'cancellation']) {
  test(kind, async ({ openDevice }) => {
    const host = await createHost();
    const event = await createSentEvent(host, GUESTS.slice(0, 3));
    const page = await openDevice({ host, path: `/event/${event.id}/send?kind=${kind}` });
    await expect(page.getByRole('heading', { name: '0 of 3 sent' })).toBeVisible();
    await saveScreenshot(page, `send-${kind}`);
  });
}

test('no guests', async ({ openDevice }) => {
  const host = await createHost();
  const page = await openDevice({ host, path: `/event/${await createEvent(host)}/send` });
  await expect(page.getByRole('button', { name: 'Add guests' })).toBeVisible();
  await saveScreenshot(page, 'send-no-guests');
});

test('missing date', async ({ openDevice }) => {
  const host = await createHost();
  const page = await openDevice({ host, path: `/event/${await createEvent(host, { startAt: null })}/send` });
  await expect(page.getByRole('heading', { name: 'Almost ready' })).toBeVisible();
  await saveScreenshot(page, 'send-incomplete');
});

test('signed out', async ({ openDevice }) => {
  const page = await openDevice({ path: '/occasions/barbecue' });
  await pressButton(page, 'Use this design');
  await pressButton(page, /^Next Saturday/);
  await page.getByRole('button', { name: 'Guests', exact: true }).last().click();
  await saveScreenshots(page, 'send-before-guests', ['phone', 'tablet', 'flatFold']);
  await addPersonByHand(page, { name: 'Ann Lee', phone: '(202) 555-0114' });
  await pressButton(page, 'Send');
  await pressButton(page, 'Close');
  await saveScreenshot(page, 'send-signed-out');
});

test('free event already sent', async ({ openDevice }) => {
  const host = await createHost();
  await createSentEvent(host, GUESTS.slice(0, 1));
  const eventId = await createEvent(host);
  await addGuests(host, eventId, GUESTS.slice(0, 1));
  const page = await openDevice({ host, path: `/event/${eventId}/send` });
  await expect(page.getByRole('heading', { name: 'Keep celebrating' })).toBeVisible();
  await saveScreenshots(page, 'send-unlock', ['phone', 'tablet']);
  await pressButton(page, 'Close');
  await saveScreenshot(page, 'send-locked');
});

test('ended event', async ({ openDevice }) => {
  const host = await createHost();
  const event = await createSentEvent(host, GUESTS.slice(0, 1));
  await moveEventToPast(host, event.id);
  const page = await openDevice({ host, path: `/event/${event.id}/send` });
  await expect(page.getByRole('heading', { name: 'This event has ended' })).toBeVisible();
  await saveScreenshot(page, 'send-ended');
});

test('deleted event', async ({ openDevice }) => {
  const page = await openDevice({ host: await createHost(), path: `/event/${randomUUID()}/send` });
  await expect(page.getByRole('heading', { name: 'This event no longer exists' })).toBeVisible();
  await saveScreenshot(page, 'send-deleted');
});

test('loading and offline', async ({ openDevice }) => {
  const page = await openDevice(await createPartlySentEvent());
  await expect(page.getByRole('heading', { name: '3 of 14 sent' })).toBeVisible();
  await setDevSettings(page, { network: 'slow' });
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot(page, 'send-loading');
  await setDevSettings(page, { network: 'offline' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await saveScreenshot(page, 'send-offline');
});
