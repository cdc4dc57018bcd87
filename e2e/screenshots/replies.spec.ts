import { randomUUID } from 'node:crypto';

import { createHost, createSentEvent, getInstantInDays, markGuestOpened, submitReply } from '../support/api';
import { saveScreenshot, saveScreenshots, setDevSettings } from '../support/device';
import { expect, test } from '../support/fixtures';

const NAMES = [
  'Theo Marsh',
  'Grace Kim',
  'Owen Adeyemi',
  'Keira Petrov',
  'Dev Kapoor',
  'Rosa Ruiz',
  'Bo Lindqvist',
  'Maximiliana Featherstonehaugh-Oyelaran',
  'Imani Brooks',
  'Ann Whitaker',
  'Lena Fox',
  'Omar Haddad',
  'Tess Novak',
];

async function createAnsweredHost() {
  const host = await createHost({ isUnlocked: true });
  const dishes = ['Potato salad', 'Corn on the cob', 'Lemonade'].map((name, index) => ({
    id: randomUUID(),
    name,
    quantityNeeded: index + 1,
  }));
  const { guests } = await createSentEvent(
    host,
    NAMES.map((name) => ({ name })),
    { potluck: true, dishes },
  );
  for (const [index, guest] of guests.slice(0, 7).entries()) {
    await submitReply(guest.url, {
      partySize: 1 + (index % 3),
      claims: index > 4 ? [{ dishId: dishes[2].id, quantity: 1 }] : null,
    });
  }
  await submitReply(guests[7].url, { status: 'no' });
  await submitReply(guests[8].url, { status: 'maybe', noteToHost: 'Will know by Friday!' });
  await submitReply(guests[9].url, {
    partySize: 3,
    companionNames: ['Joel', 'Mia'],
    claims: [{ dishId: dishes[0].id, quantity: 1 }],
  });
  await markGuestOpened(guests[10].url);
  await markGuestOpened(guests[11].url);
  await createSentEvent(host, [{ name: 'Ann Whitaker' }], {
    occasionId: 'birthday',
    designId: 'birthday-cake',
    title: 'Clara’s party',
    startAt: getInstantInDays(40),
  });
  return host;
}

test('no sent events', async ({ openDevice }) => {
  const page = await openDevice({ path: '/replies' });
  await expect(page.getByRole('heading', { name: 'No replies yet' })).toBeVisible();
  await saveScreenshots(page, 'replies-empty', ['phone', 'small', 'tablet', 'flatFold']);
});

test('loading and failure', async ({ openDevice }) => {
  const page = await openDevice({ host: await createAnsweredHost(), path: '/replies' });
  await expect(page.getByRole('heading', { name: '16 coming' })).toBeVisible();
  await setDevSettings(page, { network: 'slow' });
  await page.getByRole('button', { name: /Switch event/ }).click();
  await page.getByRole('radio', { name: /^Clara’s party/ }).click();
  await saveScreenshot(page, 'replies-loading');
  await setDevSettings(page, { network: 'offline' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await saveScreenshot(page, 'replies-failed');
});

test('expired session', async ({ openDevice }) => {
  const host = await createAnsweredHost();
  const page = await openDevice({ host, path: '/replies' });
  await expect(page.getByRole('heading', { name: /\d+ coming/ })).toBeVisible();
  await host.api.POST('/auth/logout');
  await expect(page.getByText('Sign in again to see new replies.')).toBeVisible();
  await saveScreenshots(page, 'replies-expired', ['phone', 'small', 'tablet', 'flatFold']);
});

test('replies', async ({ openDevice }) => {
  const page = await openDevice({ host: await createAnsweredHost(), path: '/replies' });
  await expect(page.getByRole('heading', { name: '16 coming' })).toBeVisible();
  await saveScreenshots(page, 'replies', ['phone', 'small', 'tablet', 'flatFold', 'halfFold']);
  await page.getByRole('button', { name: /^Ann Whitaker/ }).click();
  await saveScreenshot(page, 'replies-guest');
  await page.getByRole('button', { name: 'Change their reply' }).click();
  await expect(page.getByRole('button', { name: 'Save reply' })).toBeVisible();
  await saveScreenshot(page, 'replies-record');
  await page.getByRole('button', { name: 'Save reply' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await saveScreenshot(page, 'replies-scrolled');
  await page.getByRole('button', { name: /Switch event/ }).click();
  await saveScreenshot(page, 'replies-switcher');
  await page.getByRole('radio', { name: /^Clara’s party/ }).click();
  await expect(page.getByRole('heading', { name: '0 coming' })).toBeVisible();
  await setDevSettings(page, { network: 'offline', calendarPermission: 'denied' });
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await saveScreenshot(page, 'replies-offline');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  await saveScreenshot(page, 'replies-calendar-denied');
});
