import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  createHost,
  createSentEvent,
  getData,
  moveEventToPast,
  submitReply,
  type Host,
  type SentEvent,
} from '../support/api';
import { expect, test } from '../support/fixtures';

async function createPastEvent(host: Host): Promise<SentEvent> {
  const dish = { id: randomUUID(), name: 'Nachos', quantityNeeded: 2 };
  const event = await createSentEvent(host, [{ name: 'Ann Lee', note: 'Bring the dice' }, { name: 'Bo Ruiz' }], {
    title: 'Game night',
    message: 'Rematch at ours.',
    potluck: true,
    dishes: [dish],
  });
  await submitReply(event.guests[0].url, { partySize: 2, claims: [{ dishId: dish.id, quantity: 1 }] });
  await moveEventToPast(host, event.id, 20);
  return event;
}

async function getOpenDraftId(page: Page): Promise<string> {
  await page.waitForURL(/\/event\/.+\/edit/);
  return new URL(page.url()).pathname.split('/')[2];
}

test('reusing a past event makes a draft with its guests and message, and no date or replies', async ({
  openDevice,
}) => {
  const host = await createHost();
  await createPastEvent(host);
  const page = await openDevice({ host, path: '/events' });

  await page.getByRole('button', { name: 'Reuse Game night' }).click();
  await page.getByRole('button', { name: 'Create draft' }).click();

  const params = { path: { eventId: await getOpenDraftId(page) } };
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Rematch at ours.');
  expect(await getData(host.api.GET('/events/{eventId}', { params }))).toMatchObject({
    status: 'draft',
    startAt: null,
    repliedCount: 0,
    sentCount: 0,
    guests: [{ name: 'Ann Lee', note: 'Bring the dice' }, { name: 'Bo Ruiz' }],
    dishes: [{ name: 'Nachos', quantityNeeded: 2 }],
  });
});

test('last month’s card leads to Send in five taps', async ({ openDevice }) => {
  const host = await createHost({ isUnlocked: true });
  await createPastEvent(host);
  const page = await openDevice({ host, path: '/events' });

  await page.getByRole('button', { name: 'Reuse Game night' }).click();
  await page.getByRole('radio', { name: /^Next / }).click();
  await page.getByRole('button', { name: 'Create draft' }).click();
  await page.getByRole('button', { name: 'Guests', exact: true }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Text Ann' })).toBeVisible();
});

test('on the free plan a reused draft meets Unlock only at Send', async ({ openDevice }) => {
  const host = await createHost();
  await createPastEvent(host);
  const page = await openDevice({ host, path: '/reuse' });

  await page.getByRole('button', { name: /^Game night/ }).click();
  await page.getByRole('radio', { name: /^Next / }).click();
  await page.getByRole('button', { name: 'Create draft' }).click();
  await page.getByRole('button', { name: 'Guests', exact: true }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(page).toHaveURL(/\/unlock/);
});

test('deleting an event makes its links say that the invitation is no longer available', async ({
  openDevice,
  openGuestLink,
}) => {
  const host = await createHost();
  const event = await createSentEvent(host, [{ name: 'Ann Lee' }]);
  const page = await openDevice({ host, path: '/events' });

  await page.getByRole('button', { name: 'More for Backyard barbecue' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Delete event' }).click();

  await expect(page.getByRole('heading', { name: 'No events yet' })).toBeVisible();
  await expect.poll(async () => (await fetch(event.guests[0].url)).status).toBe(410);
  const guestPage = await openGuestLink(event.guests[0].url);
  await expect(guestPage.getByRole('heading', { name: 'This invitation is no longer available' })).toBeVisible();
});

test('a reply raises the card’s yes-count while the tab is open', async ({ openDevice }) => {
  const host = await createHost();
  const event = await createSentEvent(host, [{ name: 'Ann Lee' }]);
  const page = await openDevice({ host, path: '/events' });
  await expect(page.getByText('0 yes')).toBeVisible();

  await submitReply(event.guests[0].url);

  await expect(page.getByText('1 yes')).toBeVisible();
});
