import type { Locator, Page } from '@playwright/test';

import type { EventDetail } from '../../client/src/api/types';
import { getData, type Host } from './api';
import { answerDateTimePicker } from './device';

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
