import { expect, type Locator, type Page } from '@playwright/test';

import type { EventDetail, EventFields } from '../../client/src/api/types';
import { createEvent, createHost, getData, type Host } from './api';
import { answerDateTimePicker, type DeviceOptions } from './device';

export function getField(page: Page, label: 'Title' | 'Hosted by' | 'Place' | 'Message' | 'Dish'): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getSaveStatus(page: Page): Locator {
  return page.getByTestId('save-status');
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Opens the picker behind a date or time button and chooses `value`: `2027-03-20` or `19:00`. */
export async function pickValue(page: Page, buttonName: string | RegExp, value: string): Promise<void> {
  await pressButton(page, buttonName);
  await answerDateTimePicker(page, value);
}

export function fetchEvent(host: Host, eventId: string): Promise<EventDetail> {
  return getData(host.api.GET('/events/{eventId}', { params: { path: { eventId } } }));
}

/** Creates a host with a draft, and opens the draft in the editor. */
export async function openEditor(
  openDevice: (options: DeviceOptions) => Promise<Page>,
  fields: Partial<EventFields> = {},
  options: DeviceOptions = {},
): Promise<{ page: Page; host: Host; eventId: string; path: string }> {
  const host = await createHost({ isUnlocked: true });
  const eventId = await createEvent(host, fields);
  const path = `/event/${eventId}/edit`;
  const page = await openDevice({ host, path, ...options });
  await expect(getSaveStatus(page)).toHaveText('Saved');
  return { page, host, eventId, path };
}

export async function deleteEvent(host: Host, eventId: string): Promise<void> {
  const { revision: baseRevision } = await fetchEvent(host, eventId);
  await getData(host.api.DELETE('/events/{eventId}', { params: { path: { eventId }, query: { baseRevision } } }));
}
