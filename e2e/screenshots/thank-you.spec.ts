import { createHost, createSentEvent } from '../support/api';
import { saveScreenshot, saveScreenshots, setDevSettings } from '../support/device';
import { expect, test } from '../support/fixtures';
import { createPastEvent, pickPhotos } from '../support/thankYou';

test('thank-you composer', async ({ openDevice }) => {
  const host = await createHost({ isUnlocked: true });
  const event = await createPastEvent(host);
  const page = await openDevice({ host, path: `/event/${event.id}/thank-you` });
  const messageField = page.getByRole('textbox', { name: 'Message' });
  await expect(messageField).toBeVisible();
  await saveScreenshot(page, 'thank-you-empty');

  await messageField.fill(
    'You made Clara’s night. Thank you for the toasts, the dancing and for staying until the last candle.',
  );
  await pickPhotos(page, 5);
  await expect(page.getByText('5 of 6', { exact: true })).toBeVisible();
  await saveScreenshots(page, 'thank-you', ['phone', 'small', 'tablet', 'flatFold', 'halfFold']);

  await page.reload();
  await page.getByRole('button', { name: 'Preview' }).click();
  await saveScreenshot(page, 'thank-you-preview');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } });

  await page.getByRole('button', { name: /^Send to,/ }).click();
  await saveScreenshot(page, 'thank-you-recipients');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Photo 1', exact: true }).click();
  await saveScreenshot(page, 'thank-you-photo-menu');
  await page.getByRole('button', { name: 'Move later' }).click();

  await setDevSettings(page, { network: 'offline' });
  await pickPhotos(page, 1);
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'thank-you-upload-failed');
});

test('thank-you composer on the free plan', async ({ openDevice }) => {
  const host = await createHost();
  const event = await createPastEvent(host);
  const page = await openDevice({ host, path: `/event/${event.id}/thank-you` });
  await page.getByRole('button', { name: 'Send to 2 guests' }).click();
  await saveScreenshot(page, 'thank-you-free');
});

test('thank-you composer before the event', async ({ openDevice }) => {
  const host = await createHost();
  const event = await createSentEvent(host, [{ name: 'Ann Whitaker' }]);
  const page = await openDevice({ host, path: `/event/${event.id}/thank-you` });
  await expect(page.getByRole('heading', { name: 'Party first' })).toBeVisible();
  await saveScreenshot(page, 'thank-you-early');
});
