import { expect, type Locator, type Page } from '@playwright/test';

import type { EventFields } from '../../client/src/api/types';
import { createEvent, createHost, type Host } from './api';
import { answerDateTimePicker, type DeviceOptions, type OpenDevice, pressButton } from './device';

export function getField(page: Page, label: 'Title' | 'Hosted by' | 'Place' | 'Message' | 'Dish'): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getSaveStatus(page: Page): Locator {
  return page.getByTestId('save-status');
}

/** Opens the picker behind a date or time button and chooses `value`: `2027-03-20` or `19:00`. */
export async function pickValue(page: Page, buttonName: string | RegExp, value: string): Promise<void> {
  await pressButton(page, buttonName);
  await answerDateTimePicker(page, value);
}

/** Creates a host with a draft, and opens the draft in the editor. */
export async function openEditor(
  openDevice: OpenDevice,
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
