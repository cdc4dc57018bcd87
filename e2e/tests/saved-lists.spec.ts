import type { Page } from '@playwright/test';

import { addGuests, createEvent, createHost, type Host } from '../support/api';
import { getButton, type OpenDevice, setDevSettings } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  addPersonByHand,
  createList,
  getPersonRow,
  getServerGuestNames,
  getServerLists,
  removePerson,
  submitSheet,
} from '../support/guests';

const ann = { name: 'Ann', phone: '202-555-0141' };
const bo = { name: 'Bo', phone: '202-555-0142' };

/** Signs in from the Settings tab, and opens the saved lists. */
async function signInAndOpenLists(page: Page, host: Host) {
  await getButton(page, /^Sign in/).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(host.email);
  await page.getByLabel('Password', { exact: true }).fill(host.password);
  await getButton(page, 'Sign in').click();
  await getButton(page, /^Saved lists/).click();
}

async function openListOnTwoDevices(openDevice: OpenDevice, personNames: string[]) {
  const host = await createHost();
  const path = `/lists/${await createList(host, 'Neighbors', personNames)}`;
  const devices: Page[] = await Promise.all([openDevice({ host, path }), openDevice({ host, path })]);
  for (const device of devices) await expect(device.getByText('Synced', { exact: true })).toBeVisible();
  return { host, first: devices[0], second: devices[1] };
}

async function getServerEntryNames(host: Host) {
  const [list] = await getServerLists(host);
  return list.entries.map(({ name }) => name).sort();
}

async function deleteOpenList(page: Page) {
  await getButton(page, 'List options').click();
  await getButton(page, 'Delete list').click();
  await getButton(page.getByRole('dialog', { name: /^Delete/ }), 'Delete list').click();
}

test('a list saved on device 1 appears after signing in on device 2', async ({ openDevice }) => {
  const host = await createHost();
  const eventId = await createEvent(host);
  await addGuests(host, eventId, [{ name: 'Ann' }, { name: 'Bo' }]);
  const first = await openDevice({ host, path: `/event/${eventId}/guests` });
  await getButton(first, 'Save list').click();
  await first.getByRole('textbox', { name: 'List name' }).fill('Neighbors');
  await submitSheet(first, 'Save as a new list');

  const second = await openDevice({ path: '/settings' });
  await signInAndOpenLists(second, host);

  await getButton(second, 'Neighbors, 2 people, Synced').click();
  await expect(getPersonRow(second, 'Ann')).toBeVisible();
  await expect(getPersonRow(second, 'Bo')).toBeVisible();
});

test('a list made while signed out joins the account at sign-in', async ({ openDevice }) => {
  const host = await createHost();
  const page = await openDevice({ path: '/settings' });
  await getButton(page, /^Saved lists/).click();
  await getButton(page, 'Create a list').click();
  await page.getByRole('textbox', { name: 'List name' }).fill('Neighbors');
  await submitSheet(page, 'Create list');
  await addPersonByHand(page, ann);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Neighbors, 1 person, On this device')).toBeVisible();
  await getButton(page, 'Back').click();

  await signInAndOpenLists(page, host);

  await expect(getButton(page, 'Neighbors, 1 person, Synced')).toBeVisible();
  expect(await getServerEntryNames(host)).toEqual(['Ann']);
});

test('a change appears on another open device without a refresh', async ({ openDevice }) => {
  const { first, second } = await openListOnTwoDevices(openDevice, ['Cy']);

  await addPersonByHand(first, ann);

  await expect(getPersonRow(second, 'Ann')).toBeVisible();
});

test('an offline addition merges with an addition and a removal made elsewhere', async ({ openDevice }) => {
  const { host, first, second } = await openListOnTwoDevices(openDevice, ['Cy']);
  await setDevSettings(first, { network: 'offline' });
  await addPersonByHand(first, ann);
  await expect(first.getByText('Not synced yet')).toBeVisible();
  await addPersonByHand(second, bo);
  await removePerson(second, 'Cy');
  await expect.poll(() => getServerEntryNames(host)).toEqual(['Bo']);

  await setDevSettings(first, { network: 'online' });

  for (const device of [first, second]) {
    await expect(getPersonRow(device, 'Ann')).toBeVisible();
    await expect(getPersonRow(device, 'Bo')).toBeVisible();
    await expect(getPersonRow(device, 'Cy')).toBeHidden();
  }
});

test('the same person added on both devices appears once', async ({ openDevice }) => {
  const { host, first, second } = await openListOnTwoDevices(openDevice, []);
  await setDevSettings(first, { network: 'offline' });
  await addPersonByHand(first, { ...ann, email: 'ann@example.com' });
  await addPersonByHand(second, { name: 'Ann', phone: '+1 (202) 555-0141' });
  await expect.poll(() => getServerEntryNames(host)).toEqual(['Ann']);

  await setDevSettings(first, { network: 'online' });

  await expect
    .poll(async () => (await getServerLists(host))[0].entries)
    .toMatchObject([{ name: 'Ann', phone: '+12025550141', email: 'ann@example.com' }]);
  for (const device of [first, second]) await expect(getPersonRow(device, 'Ann')).toHaveCount(1);
});

test('a rename on one device and an edit on another both survive', async ({ openDevice }) => {
  const { host, first, second } = await openListOnTwoDevices(openDevice, ['Cy']);
  await setDevSettings(first, { network: 'offline' });
  await getButton(first, 'List options').click();
  await submitSheet(first, 'Rename');
  await first.getByRole('textbox', { name: 'List name' }).fill('Alder Lane');
  await submitSheet(first, 'Save name');
  await getPersonRow(second, 'Cy').click();
  await second.getByRole('textbox', { name: 'Name' }).fill('Cy Park');
  await submitSheet(second, 'Save');
  await expect.poll(() => getServerEntryNames(host)).toEqual(['Cy Park']);

  await setDevSettings(first, { network: 'online' });

  for (const device of [first, second]) {
    await expect(device.getByRole('heading', { name: 'Alder Lane' })).toBeVisible();
    await expect(getPersonRow(device, 'Cy Park')).toBeVisible();
  }
});

test('a list deleted elsewhere stays deleted when an offline device reconnects', async ({ openDevice }) => {
  const { host, first, second } = await openListOnTwoDevices(openDevice, ['Cy']);
  await setDevSettings(first, { network: 'offline' });
  await deleteOpenList(second);
  await expect.poll(() => getServerLists(host)).toEqual([]);

  await setDevSettings(first, { network: 'online' });

  await expect(first.getByText('This list no longer exists')).toBeVisible();
  expect(await getServerLists(host)).toEqual([]);
});

test('another account that signs in on the phone sees none of the lists', async ({ openDevice }) => {
  const [host, otherHost] = await Promise.all([createHost(), createHost()]);
  await createList(host, 'Neighbors', ['Cy']);
  const page = await openDevice({ path: '/settings' });
  await signInAndOpenLists(page, host);
  await expect(getButton(page, /^Neighbors/)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await submitSheet(page, 'Sign out');

  await page.goto('/settings');
  await signInAndOpenLists(page, otherHost);

  await expect(page.getByText('No saved lists yet')).toBeVisible();
  expect(await getServerLists(otherHost)).toEqual([]);
});

test('changing a list does not change an event that was filled from it', async ({ openDevice }) => {
  const host = await createHost();
  const eventId = await createEvent(host);
  const listId = await createList(host, 'Neighbors', ['Cy', 'Dee']);
  const page = await openDevice({ host, path: `/event/${eventId}/guests` });
  await getButton(page, 'Saved lists').click();
  await page.getByRole('checkbox', { name: /^Neighbors/ }).click();
  await getButton(page, 'Add 2 new guests').click();
  await expect.poll(() => getServerGuestNames(host, eventId)).toEqual(['Cy', 'Dee']);

  await page.goto(`/lists/${listId}`);
  await removePerson(page, 'Cy');

  await expect.poll(() => getServerEntryNames(host)).toEqual(['Dee']);
  expect(await getServerGuestNames(host, eventId)).toEqual(['Cy', 'Dee']);
});
