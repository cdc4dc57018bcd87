import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { GuestList } from '../../client/src/api/types';
import { fetchEvent, getData, type Host } from './api';
import { getButton } from './device';

interface PersonInput {
  name: string;
  phone?: string;
  email?: string;
}

/** A row of the Guests screen or the list editor. */
export function getPersonRow(page: Page, name: string): Locator {
  return getButton(page, new RegExp(`^${name}, `));
}

/** Presses a button of the open sheet and waits until that sheet has closed. */
export async function submitSheet(page: Page, buttonName: string | RegExp): Promise<void> {
  const button = getButton(page.getByRole('dialog'), buttonName);
  await button.click();
  await expect(button).toBeHidden();
}

export async function addPersonByHand(page: Page, { name, phone = '', email = '' }: PersonInput): Promise<void> {
  await getButton(page, 'Add by hand').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox', { name: 'Name' }).fill(name);
  await sheet.getByRole('textbox', { name: 'Phone' }).fill(phone);
  await sheet.getByRole('textbox', { name: 'Email' }).fill(email);
  await submitSheet(page, /^Add (guest|to list)$/);
}

export async function removePerson(page: Page, name: string): Promise<void> {
  await getPersonRow(page, name).click();
  await submitSheet(page, 'Remove');
}

/** Opens the paste screen and goes on to the review of `text`. */
export async function pasteText(page: Page, text: string): Promise<void> {
  await getButton(page, 'Paste a list').click();
  await page.getByRole('textbox', { name: 'Your list' }).fill(text);
  await getButton(page, 'Review').click();
}

/** Saves a list on the server and returns its ID. Each person gets an email made from their name. */
export async function createList(host: Host, name: string, personNames: string[]): Promise<string> {
  const entries = personNames.map((personName) => ({
    id: randomUUID(),
    name: personName,
    phone: null,
    email: `${personName.toLowerCase().replaceAll(' ', '.')}@example.com`,
  }));
  const list = await getData(host.api.PUT('/lists', { body: { id: randomUUID(), baseRevision: 0, name, entries } }));
  return list.id;
}

export async function getServerLists(host: Host): Promise<GuestList[]> {
  return (await getData(host.api.GET('/lists'))).lists;
}

export async function getServerGuestNames(host: Host, eventId: string): Promise<string[]> {
  const { guests } = await fetchEvent(host, eventId);
  return guests.map(({ name }) => name).sort();
}
