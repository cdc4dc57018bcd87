import type { Page } from '@playwright/test';

import { createHost, moveEventToPast, submitReply } from '../support/api';
import { type DeviceOptions, type OpenDevice, pressButton, saveScreenshot } from '../support/device';
import { test } from '../support/fixtures';
import { createInvitation } from '../support/guestPage';
import { createList, pasteText } from '../support/guests';

const LONG_TITLE = 'Clara and Maximiliana’s enormous joint thirtieth birthday';
const NAMES = ['Maximiliana Featherstonehaugh-Oyelaran', 'Bo Lindqvist', 'Rosa Ruiz', 'Dev Kapoor'];
const LARGEST_FONT_SCALE = 3.571;
const SCROLL_STEP = 520;

async function openWithLargeText(openDevice: OpenDevice, options: DeviceOptions = {}): Promise<Page> {
  const page = await openDevice({
    ...options,
    settings: { fontScale: LARGEST_FONT_SCALE },
    contextOptions: { reducedMotion: 'reduce' },
  });
  await page.getByRole('heading').first().waitFor();
  return page;
}

/** Writes `large-<name>-<n>.png`, scrolling down between pictures. */
async function saveScrolledScreenshots(page: Page, name: string, screenshotCount = 1): Promise<void> {
  for (let index = 1; index <= screenshotCount; index++) {
    await saveScreenshot(page, `large-${name}-${index}`);
    await page.mouse.move(10, 420);
    await page.mouse.wheel(0, index < screenshotCount ? SCROLL_STEP : -SCROLL_STEP * screenshotCount);
  }
}

async function createAnsweredInvitation() {
  const invitation = await createInvitation({ title: LONG_TITLE }, { otherNames: NAMES });
  const claims = [{ dishId: invitation.dishIdByName.Lemonade, quantity: 1 }];
  await submitReply(invitation.guests[1].url, { partySize: 3, companionNames: ['Joel', 'Mia'], claims });
  await submitReply(invitation.guests[2].url, { status: 'maybe' });
  return invitation;
}

test('a new host’s first event', async ({ openDevice }) => {
  const page = await openWithLargeText(openDevice);
  await saveScrolledScreenshots(page, 'welcome');
  await pressButton(page, 'Browse designs');
  await saveScrolledScreenshots(page, 'occasions', 2);
  await page.getByRole('searchbox').fill('barbecue');
  await page.getByRole('button', { name: 'Backyard barbecue' }).last().click();
  await saveScrolledScreenshots(page, 'designs');
  await pressButton(page, 'Use this design');
  await saveScrolledScreenshots(page, 'new-editor', 2);
  await pressButton(page, /^Next Saturday/);
  await page.getByRole('button', { name: 'Guests', exact: true }).last().click();
  await pasteText(page, `${NAMES.map((name, index) => `${name}, 202 555 010${index}`).join('\n')}\nOmar, 202-555-01`);
  await saveScrolledScreenshots(page, 'paste');
  await pressButton(page, 'Add 4 guests');
  await pressButton(page, 'Add those who are ready');
  await page.getByRole('heading', { name: 'Room for everyone' }).waitFor();
  await saveScrolledScreenshots(page, 'unlock');
  await pressButton(page, /^Unlock All for/);
  await saveScrolledScreenshots(page, 'sign-in');
});

test('a sent event', async ({ openDevice }) => {
  const { host } = await createAnsweredInvitation();
  const page = await openWithLargeText(openDevice, { host, path: '/events' });
  await page.getByRole('button', { name: /^Clara/ }).waitFor();
  await saveScrolledScreenshots(page, 'events');
  await page.getByRole('button', { name: /^Clara/ }).click();
  await saveScrolledScreenshots(page, 'overview', 2);
  await pressButton(page, 'Edit');
  await saveScrolledScreenshots(page, 'editor', 4);
  await pressButton(page, 'Back');
  await pressButton(page, 'Guests');
  await saveScrolledScreenshots(page, 'guests', 2);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Replies' }).click();
  await saveScrolledScreenshots(page, 'replies', 3);
  await pressButton(page, /^Remind \d+ unopened/);
  await page.getByRole('heading', { name: /^0 of/ }).waitFor();
  await saveScrolledScreenshots(page, 'send', 2);
});

test('a past event', async ({ openDevice }) => {
  const { host, id } = await createAnsweredInvitation();
  await moveEventToPast(host, id);
  const page = await openWithLargeText(openDevice, { host, path: '/events' });
  await page.getByRole('button', { name: /^Say thanks/ }).waitFor();
  await saveScrolledScreenshots(page, 'past');
  await pressButton(page, /^Say thanks/);
  await saveScrolledScreenshots(page, 'thank-you');
  await pressButton(page, 'Back');
  await pressButton(page, /^Reuse/);
  await saveScrolledScreenshots(page, 'reuse', 2);
});

test('settings and saved lists', async ({ openDevice }) => {
  const host = await createHost();
  await createList(host, 'Alder Lane neighbors and their families', NAMES);
  const page = await openWithLargeText(openDevice, { host, path: '/settings' });
  await saveScrolledScreenshots(page, 'settings', 2);
  await pressButton(page, /^Saved lists/);
  await saveScrolledScreenshots(page, 'lists');
});
