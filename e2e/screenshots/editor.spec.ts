import { randomUUID } from 'node:crypto';

import {
  createEvent,
  createHost,
  createSentEvent,
  deleteEvent,
  fetchEvent,
  getData,
  moveEventToPast,
  submitReply,
} from '../support/api';
import { type DeviceSize, pressButton, saveScreenshot, saveScreenshots, setDevSettings } from '../support/device';
import { getField, getSaveStatus, openEditor, pickValue } from '../support/editor';
import { expect, test } from '../support/fixtures';

const ALL_SIZES: DeviceSize[] = ['phone', 'small', 'tablet', 'flatFold', 'halfFold'];
const INTRO_DURATION_MS = 2500;

const createDishes = () =>
  ['Potato salad', 'Corn on the cob', 'Peach cobbler'].map((name, index) => ({
    id: randomUUID(),
    name,
    quantityNeeded: 3 - index,
  }));

// Posters make the pictures repeatable: a playing scene would be caught in the middle of its intro.
const contextOptions = { reducedMotion: 'reduce' } as const;

test('occasion picker', async ({ openDevice }) => {
  const page = await openDevice({ path: '/occasions' });
  await expect(page.getByText('All occasions')).toBeVisible();
  await saveScreenshots(page, 'occasions', ALL_SIZES);
  await page.getByRole('searchbox').fill('bir');
  await saveScreenshot(page, 'occasions-search');
  await page.getByRole('searchbox').fill('retirement');
  await saveScreenshot(page, 'occasions-no-results');
});

test('design picker', async ({ openDevice }) => {
  const page = await openDevice({ path: '/occasions/birthday', contextOptions });
  await expect(page.getByText('Use this design')).toBeVisible();
  await saveScreenshots(page, 'designs', ALL_SIZES);
});

test('new draft', async ({ openDevice }) => {
  const page = await openDevice({ path: '/occasions/barbecue' });
  await pressButton(page, 'Use this design');
  await page.waitForTimeout(INTRO_DURATION_MS);
  await saveScreenshots(page, 'editor-new', ['phone', 'small']);
  await pressButton(page, /^Next Saturday/);
  await pressButton(page, 'Suggest wording');
  await saveScreenshot(page, 'editor-wording');
  await page.getByRole('dialog').getByRole('button', { name: /grill/ }).click();
  await saveScreenshot(page, 'editor-wording-undo');
  await pressButton(page, /^Time zone/);
  await saveScreenshot(page, 'editor-time-zones');
});

test('complete draft', async ({ openDevice }) => {
  const fields = { potluck: true, dishes: createDishes(), showAttendees: true };
  const { page } = await openEditor(openDevice, fields, { contextOptions });
  await pickValue(page, 'Add an end time', '22:30');
  await expect(getSaveStatus(page)).toHaveText('Saved');
  await saveScreenshots(page, 'editor', ALL_SIZES);
  await page.getByRole('switch', { name: /^Email reminders/ }).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'editor-scrolled', ALL_SIZES);
  await pressButton(page, 'Add a dish');
  await saveScreenshots(page, 'editor-add-dishes', ['phone', 'flatFold']);
  await pressButton(page, 'Done');
  await pressButton(page, 'Preview');
  await saveScreenshots(page, 'preview-sheet', ['phone', 'small']);
  await pressButton(page, 'Full screen');
  await saveScreenshots(page, 'preview-full-screen', ALL_SIZES);
});

test('invalid input', async ({ openDevice }) => {
  const host = await createHost();
  const eventId = await createEvent(host, { startAt: '2025-06-01T22:00:00.000Z', endAt: '2025-06-01T23:00:00.000Z' });
  const page = await openDevice({ host, path: `/event/${eventId}/edit`, contextOptions });
  await pickValue(page, /^End time/, '18:00');
  await getField(page, 'Title').fill('The annual end-of-summer barbecue of the Alder Lane neighbors '.repeat(2));
  await expect(getSaveStatus(page)).toHaveText('Only on this phone');
  await saveScreenshots(page, 'editor-errors', ['phone', 'small', 'tablet']);
});

test('reused draft', async ({ openDevice }) => {
  const host = await createHost();
  const original = await createSentEvent(host, [{ name: 'Ann Whitaker' }]);
  await moveEventToPast(host, original.id);
  const id = randomUUID();
  await getData(host.api.POST('/events/{eventId}/reuse', { params: { path: { eventId: original.id } }, body: { id } }));
  const page = await openDevice({ host, path: `/event/${id}/edit`, contextOptions });
  await getField(page, 'Place').clear();
  await saveScreenshot(page, 'editor-reused');
  await page.goto('/occasions');
  await expect(page.getByText('Start from a past event')).toBeVisible();
  await saveScreenshot(page, 'occasions-with-past-events');
});

test('sent event', async ({ openDevice }) => {
  const host = await createHost({ isUnlocked: true });
  const dishes = createDishes();
  const event = await createSentEvent(host, [{ name: 'Ann Whitaker' }], { potluck: true, dishes });
  await submitReply(event.guests[0].url, { claims: [{ dishId: dishes[0].id, quantity: 2 }] });
  const page = await openDevice({ host, path: `/event/${event.id}/edit`, contextOptions });
  await getField(page, 'Place').fill('Sligo Creek Park\nPavilion 2');
  await saveScreenshots(page, 'editor-held', ALL_SIZES);
  await pressButton(page, /^Edit Potato salad/);
  await saveScreenshot(page, 'editor-edit-dish');
  await pressButton(page, 'Save');
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Tell your guests?')).toBeVisible();
  await saveScreenshot(page, 'editor-tell-guests');
});

test('offline, conflicting and deleted', async ({ openDevice }) => {
  const { page, host, eventId, path } = await openEditor(openDevice, {}, { contextOptions });
  await setDevSettings(page, { network: 'offline' });
  await getField(page, 'Message').fill('Bring a blanket.');
  await expect(getSaveStatus(page)).toHaveText('Saved on this phone');
  await saveScreenshots(page, 'editor-offline', ['phone', 'halfFold']);

  const tablet = await openDevice({ host, path, contextOptions });
  await getField(tablet, 'Message').fill('Kids and dogs welcome!');
  await expect.poll(async () => (await fetchEvent(host, eventId)).message).toBe('Kids and dogs welcome!');
  await setDevSettings(page, { network: 'online' });
  await expect(page.getByText('Keep mine')).toBeVisible();
  await saveScreenshots(page, 'editor-conflict', ['phone', 'tablet']);
  await pressButton(page, 'Keep mine');

  await expect(getSaveStatus(page)).toHaveText('Saved');
  await deleteEvent(host, eventId);
  await expect(page.getByText('This event is gone')).toBeVisible();
  await saveScreenshot(page, 'editor-deleted');
});
