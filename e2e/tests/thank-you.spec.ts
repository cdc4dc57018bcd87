import type { Page } from '@playwright/test';

import { createHost, getData, type Host } from '../support/api';
import { answerComposer, type DeviceOptions, getDeviceActivity } from '../support/device';
import { expect, test } from '../support/fixtures';
import { createPastEvent, pickPhotos } from '../support/thankYou';

// Chromium encodes a picked photo in idle time, of which a playing scene leaves little on a busy machine.
function getComposerOptions(host: Host, eventId: string): DeviceOptions {
  return { host, path: `/event/${eventId}/thank-you`, contextOptions: { reducedMotion: 'reduce' } };
}

async function getPhotoIds(host: Host, eventId: string) {
  const { photos } = await getData(host.api.GET('/events/{eventId}/thank-you', { params: { path: { eventId } } }));
  return photos.map(({ id }) => id);
}

function getPhoto(page: Page, photoNumber: number) {
  return page.getByRole('button', { name: `Photo ${photoNumber}`, exact: true });
}

test('of 7 photos only 6 are accepted, and the guest link shows the card', async ({ openDevice, openGuestLink }) => {
  const host = await createHost({ isUnlocked: true });
  const event = await createPastEvent(host);
  const page = await openDevice(getComposerOptions(host, event.id));
  await page.getByRole('textbox', { name: 'Message' }).fill('You made Clara’s night.');

  await pickPhotos(page, 7);
  await expect(page.getByText('A card holds 6 photos, so we left out 1 photo')).toBeVisible();
  await page.getByRole('button', { name: 'Send to 2 guests' }).click();
  await page.getByRole('button', { name: 'Text Ann' }).click();
  const message = await answerComposer(page);

  expect(message.body).toContain(event.guests[0].url);
  const guestPage = await openGuestLink(event.guests[0].url);
  await expect(async () => {
    await guestPage.reload();
    await expect(guestPage.getByRole('heading', { name: 'Thank you' })).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(guestPage.getByText('You made Clara’s night.')).toBeVisible();
  await expect(guestPage.getByRole('link', { name: /^Photo \d of 6$/ })).toHaveCount(6);
});

test('a photo that failed offline uploads on Retry', async ({ openDevice }) => {
  const host = await createHost({ isUnlocked: true });
  const event = await createPastEvent(host);
  const page = await openDevice(getComposerOptions(host, event.id));
  await expect(page.getByText('0 of 6')).toBeVisible();
  await page.route('**/photos/*', (route) => route.abort());
  await pickPhotos(page, 1);
  await expect(page.getByRole('alert')).toContainText('Not every photo was uploaded');

  await page.unroute('**/photos/*');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getPhoto(page, 1)).toBeVisible();
  expect(await getPhotoIds(host, event.id)).toHaveLength(1);
});

test('dragging a photo changes the order that is sent', async ({ openDevice }) => {
  const host = await createHost({ isUnlocked: true });
  const event = await createPastEvent(host);
  const page = await openDevice(getComposerOptions(host, event.id));
  await pickPhotos(page, 3);
  await expect(page.getByText('3 of 6')).toBeVisible();
  const [firstId, secondId, thirdId] = await getPhotoIds(host, event.id);

  await getPhoto(page, 3).hover();
  await page.mouse.down();
  await expect.poll(async () => (await getDeviceActivity(page)).haptics).toContain('impact');
  const target = (await getPhoto(page, 1).boundingBox())!;
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 5 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Send to 2 guests' }).click();

  await expect.poll(() => getPhotoIds(host, event.id)).toEqual([thirdId, firstId, secondId]);
});

test('removing a photo deletes it on the server', async ({ openDevice }) => {
  const host = await createHost({ isUnlocked: true });
  const event = await createPastEvent(host);
  const page = await openDevice(getComposerOptions(host, event.id));
  await pickPhotos(page, 1);

  await page.getByRole('button', { name: 'Remove photo 1' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText('0 of 6')).toBeVisible();
  expect(await getPhotoIds(host, event.id)).toEqual([]);
});

test('the message survives a restart', async ({ openDevice }) => {
  const host = await createHost();
  const event = await createPastEvent(host);
  const page = await openDevice(getComposerOptions(host, event.id));
  await page.getByRole('textbox', { name: 'Message' }).fill('What a night');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('What a night');

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('What a night');
});
