import type { EventFields, Guest, GuestReply } from '@/api/types';
import { startSession } from '@/sync/account';

import { createFakeAccount } from '../dev/fakeApi/accountRoutes';
import { createFakeApi } from '../dev/fakeApi/createFakeApi';
import { createFakeEvent, createFakeId, type FakeAccount } from '../dev/fakeApi/state';
import { device } from './device';

export { FakeError } from '../dev/fakeApi/state';

export const TEST_PASSWORD = 'correct horse battery';

type GuestSeed = Pick<Guest, 'name'> & Partial<Guest> & { reply?: Partial<GuestReply> };
export type EventSeed = Partial<EventFields> & { isSent?: boolean; guests?: GuestSeed[] };

/** Points the test device at a new in-memory API that has one account, and leaves the device signed out. */
export function connectFakeApi({ isUnlocked = false } = {}) {
  const api = createFakeApi();
  const account = createFakeAccount('priya@example.com', TEST_PASSWORD);
  account.user.unlocked = isUnlocked;
  api.accounts.push(account);
  Object.assign(device.transport, { fetch: api.fetch, createWebSocket: api.createWebSocket });
  return { api, account };
}

export async function signInToFakeApi(options?: { isUnlocked?: boolean }) {
  const { api, account } = connectFakeApi(options);
  await startSession({ token: account.token, user: { ...account.user } });
  return { api, account };
}

export function getInstantInDays(dayCount: number) {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString();
}

/** Stores an event on the fake server. Its guests get fictional numbers, and count as sent when the event is. */
export function seedEvent(account: FakeAccount, { isSent = false, guests = [], ...fields }: EventSeed = {}) {
  const event = createFakeEvent(createFakeId(), {
    occasionId: 'barbecue',
    designId: 'barbecue-dusk',
    title: 'Summer cookout',
    hostName: 'Priya & Sam',
    startAt: getInstantInDays(12),
    endAt: null,
    timezone: 'America/New_York',
    place: '48 Alder Lane',
    message: 'Come hungry!',
    potluck: false,
    showAttendees: false,
    groupLinkEnabled: false,
    emailRemindersEnabled: false,
    dishes: [],
    ...fields,
  });
  guests.forEach(({ reply, ...guest }, index) => {
    const id = guest.id ?? createFakeId();
    const phone = guest.email ? null : `+120255501${String(index).padStart(2, '0')}`;
    event.guests.push({ id, phone, email: null, note: '', source: 'manual', ...guest });
    if (isSent) event.progress[id] = { status: 'unopened', sentAt: event.updatedAt, sentVia: 'sms', ...reply };
  });
  Object.assign(event, {
    isSent,
    linksIssuedAt: isSent ? event.updatedAt : null,
    guestsRevision: guests.length > 0 ? 1 : 0,
  });
  account.events.set(event.id, event);
  return event;
}
