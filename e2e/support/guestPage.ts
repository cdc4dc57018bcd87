import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { components } from '../../client/src/api/schema';
import type { EventFields } from '../../client/src/api/types';
import { getApiUrl } from './addresses';
import {
  createHost,
  createSentEvent,
  fetchEvent,
  getData,
  type GuestInput,
  type Host,
  type SentEvent,
  submitReply,
} from './api';
import { REPOSITORY_DIRECTORY } from './paths';

export interface Invitation extends SentEvent {
  host: Host;
  /** The link of the first guest, Ann. */
  url: string;
  dishIdByName: Record<string, string>;
}

export const PERSONAL_NOTE = 'Our dog has not stopped asking for Mia. Please bring that potato salad!';

const DISH_QUANTITIES = { 'Potato salad': 2, 'Corn on the cob': 1, 'Peach cobbler': 1, Lemonade: 3 };
const PHOTO_DESIGN_IDS = ['barbecue-dusk', 'diwali-lamps', 'birthday-cake'];

export const ANN: GuestInput = { name: 'Ann Whitfield', phone: '+13015550142', note: PERSONAL_NOTE };

/** A sent potluck with a group link, whose guests are Ann and `otherNames`. */
export async function createInvitation(
  fields: Partial<EventFields> = {},
  { otherNames = ['Bo Lindqvist'], firstGuest = ANN, isUnlocked = true } = {},
): Promise<Invitation> {
  const host = await createHost({ isUnlocked });
  const dishes = Object.entries(DISH_QUANTITIES).map(([name, quantityNeeded]) => ({
    id: randomUUID(),
    name,
    quantityNeeded,
  }));
  const event = await createSentEvent(host, [firstGuest, ...otherNames.map((name) => ({ name }))], {
    place: '418 Alder Lane, Takoma Park',
    potluck: true,
    groupLinkEnabled: true,
    dishes,
    ...fields,
  });
  const dishIdByName = Object.fromEntries(dishes.map(({ id, name }) => [name, id]));
  return { ...event, host, url: event.guests[0].url, dishIdByName };
}

export async function replyYesForOthers({ guests }: Invitation): Promise<void> {
  for (const [index, { url }] of guests.slice(1).entries()) await submitReply(url, { partySize: 1 + (index % 3) });
}

export function claimDishForSecondGuest({ guests, dishIdByName }: Invitation, dishName: string): Promise<void> {
  return submitReply(guests[1].url, { claims: [{ dishId: dishIdByName[dishName], quantity: 1 }] });
}

export function getReplies({ host, id }: Invitation): Promise<components['schemas']['Replies']> {
  return getData(host.api.GET('/events/{eventId}/replies', { params: { path: { eventId: id } } }));
}

export async function removeGuest({ host, id }: Invitation, guestId: string): Promise<void> {
  const params = { path: { eventId: id } };
  const { guestsRevision } = await fetchEvent(host, id);
  const body = { baseRevision: guestsRevision, guests: [], deletedGuestIds: [guestId] };
  await getData(host.api.POST('/events/{eventId}/guests', { params, body }));
}

/** Records a message to every guest. */
export async function recordSent(
  { host, id, guests }: Invitation,
  fields: Partial<components['schemas']['SentRecordRequest']>,
): Promise<void> {
  const guestIds = guests.map((guest) => guest.id);
  const body = { id: randomUUID(), kind: 'invitation', sentVia: 'sms', groupText: false, guestIds, ...fields } as const;
  await getData(host.api.POST('/events/{eventId}/sent', { params: { path: { eventId: id } }, body }));
}

/** Records one text to all guests, and returns the link that it carried. */
export async function sendGroupText(invitation: Invitation): Promise<string> {
  await recordSent(invitation, { groupText: true });
  const params = { path: { eventId: invitation.id } };
  return (await getData(invitation.host.api.POST('/events/{eventId}/links', { params }))).groupTextUrl;
}

/** The event must have ended. Scene stills stand in for the photos. */
export async function sendThankYou(invitation: Invitation, message: string, photoCount: number): Promise<void> {
  const { host, id } = invitation;
  const body = { message, photoIds: [] };
  await getData(host.api.PUT('/events/{eventId}/thank-you', { params: { path: { eventId: id } }, body }));
  for (let index = 0; index < photoCount; index++) {
    const fileName = `${PHOTO_DESIGN_IDS[index % PHOTO_DESIGN_IDS.length]}.preview.jpg`;
    const response = await fetch(`${getApiUrl()}/events/${id}/thank-you/photos/${randomUUID()}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${host.token}`, 'Content-Type': 'image/jpeg' },
      body: readFileSync(path.join(REPOSITORY_DIRECTORY, 'scenes/dist', fileName)),
    });
    if (!response.ok) throw new Error(`Photo upload answered ${response.status}: ${await response.text()}`);
  }
  await recordSent(invitation, { kind: 'thankYou' });
}

export function chooseAnswer(page: Page, name: 'Yes' | 'Maybe' | 'No'): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).check();
}

export function sendReply(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^(Send|Update) reply$/ }).click();
}

export async function submitField(page: Page, label: 'Your name' | 'Your phone number', value: string): Promise<void> {
  await page.getByRole('textbox', { name: label }).fill(value);
  await page.getByRole('button', { name: 'Continue' }).click();
}
