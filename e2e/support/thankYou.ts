import type { Page } from '@playwright/test';
import path from 'node:path';

import { createSentEvent, type Host, moveEventToPast, type SentEvent, submitReply } from './api';

const SCENES_DIRECTORY = path.resolve(__dirname, '../../scenes/dist');
const PHOTO_FILE_NAMES = [
  'barbecue-dusk.thumbnail.webp',
  'diwali-lamps.thumbnail.webp',
  'birthday-cake.thumbnail.webp',
  'barbecue-dusk.preview.jpg',
  'diwali-lamps.preview.jpg',
  'birthday-cake.preview.jpg',
  'barbecue-dusk.poster.webp',
];

/** Ann and Bo said yes, and Dev said no. */
export async function createPastEvent(host: Host): Promise<SentEvent> {
  const guests = [{ name: 'Ann Whitaker' }, { name: 'Bo Lindqvist' }, { name: 'Dev Kapoor' }];
  const event = await createSentEvent(host, guests, {
    occasionId: 'birthday',
    designId: 'birthday-cake',
    title: 'Clara turns thirty',
  });
  const [ann, bo, dev] = event.guests;
  await submitReply(ann.url);
  await submitReply(bo.url);
  await submitReply(dev.url, { status: 'no' });
  await moveEventToPast(host, event.id);
  return event;
}

export async function pickPhotos(page: Page, photoCount: number): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos', exact: true }).click();
  await (
    await fileChooser
  ).setFiles(PHOTO_FILE_NAMES.slice(0, photoCount).map((name) => path.join(SCENES_DIRECTORY, name)));
}
