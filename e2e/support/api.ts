import { randomUUID } from 'node:crypto';
import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '../../client/src/api/schema';
import type { EventDetail, EventFields, Guest } from '../../client/src/api/types';
import { getApiUrl } from './addresses';

export interface Host {
  id: string;
  email: string;
  password: string;
  token: string;
  /** Sends the host's session token. */
  api: Client<paths>;
}

export type GuestInput = Pick<Guest, 'name'> & Partial<Guest>;

export interface SentEvent {
  id: string;
  guests: (Guest & { url: string })[];
  groupUrl: string | null;
}

const DAY_MS = 86_400_000;

/** Returns the body of a successful API call, and throws for any other. */
export async function getData<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  return data as Data;
}

export function createApiClient(token?: string): Client<paths> {
  return createClient<paths>({ baseUrl: getApiUrl(), headers: token ? { Authorization: `Bearer ${token}` } : {} });
}

export function createEmailAddress(): string {
  return `host-${randomUUID().slice(0, 8)}@example.com`;
}

/** 23:00 UTC, which is evening in the default zone of the test devices. */
export function getInstantInDays(dayCount: number): string {
  const date = new Date(Date.now() + dayCount * DAY_MS);
  date.setUTCHours(23, 0, 0, 0);
  return date.toISOString();
}

export async function createHost({ isUnlocked = false, email = createEmailAddress() } = {}): Promise<Host> {
  const password = 'correct horse battery';
  const { token, user } = await getData(createApiClient().POST('/auth/signup', { body: { email, password } }));
  const api = createApiClient(token);
  if (isUnlocked) await getData(api.POST('/purchase/verify', { body: { store: 'dev', receipt: `dev-${user.id}` } }));
  return { id: user.id, email, password, token, api };
}

/** Creates a draft that is ready to send, and returns its ID. */
export async function createEvent(host: Host, fields: Partial<EventFields> = {}): Promise<string> {
  const eventId = randomUUID();
  const body = {
    occasionId: 'barbecue',
    designId: 'barbecue-dusk',
    title: 'Backyard barbecue',
    hostName: 'Priya & Sam',
    startAt: getInstantInDays(12),
    endAt: null,
    timezone: 'America/New_York',
    place: '48 Alder Lane',
    message: 'The grill goes on at six. Come hungry!',
    potluck: false,
    showAttendees: false,
    groupLinkEnabled: false,
    emailRemindersEnabled: false,
    dishes: [],
    baseRevision: 0,
    ...fields,
  };
  await getData(host.api.PUT('/events/{eventId}', { params: { path: { eventId } }, body }));
  return eventId;
}

export function fetchEvent(host: Host, eventId: string): Promise<EventDetail> {
  return getData(host.api.GET('/events/{eventId}', { params: { path: { eventId } } }));
}

export async function deleteEvent(host: Host, eventId: string): Promise<void> {
  const { revision: baseRevision } = await fetchEvent(host, eventId);
  await getData(host.api.DELETE('/events/{eventId}', { params: { path: { eventId }, query: { baseRevision } } }));
}

export async function editEvent(host: Host, eventId: string, changes: Partial<EventFields>): Promise<void> {
  const event = await fetchEvent(host, eventId);
  const body = { ...event, ...changes, baseRevision: event.revision };
  await getData(host.api.PUT('/events/{eventId}', { params: { path: { eventId } }, body }));
}

/** A guest with neither phone nor email gets a fictional number. */
export async function addGuests(host: Host, eventId: string, inputs: GuestInput[]): Promise<Guest[]> {
  const params = { path: { eventId } };
  const event = await fetchEvent(host, eventId);
  const guests = inputs.map((input, index): Guest => {
    const phone = input.email ? null : createPhoneNumber(event.guests.length + index);
    return { id: randomUUID(), phone, email: null, note: '', source: 'manual', ...input };
  });
  const body = { baseRevision: event.guestsRevision, guests, deletedGuestIds: [] };
  await getData(host.api.POST('/events/{eventId}/guests', { params, body }));
  return guests;
}

function createPhoneNumber(index: number): string {
  return `+1${202 + Math.floor(index / 100)}55501${String(index % 100).padStart(2, '0')}`;
}

export async function markGuestsSent(host: Host, eventId: string, guestIds: string[]): Promise<void> {
  await getData(
    host.api.POST('/events/{eventId}/sent', {
      params: { path: { eventId } },
      body: { id: randomUUID(), kind: 'invitation', sentVia: 'sms', guestIds, groupText: false },
    }),
  );
}

/** Creates an event with guests, issues its links and marks every guest sent. */
export async function createSentEvent(
  host: Host,
  guestInputs: GuestInput[],
  fields: Partial<EventFields> = {},
): Promise<SentEvent> {
  const id = await createEvent(host, fields);
  const guests = await addGuests(host, id, guestInputs);
  const links = await getData(host.api.POST('/events/{eventId}/links', { params: { path: { eventId: id } } }));
  const guestIds = guests.map((guest) => guest.id);
  if (guestIds.length > 0) await markGuestsSent(host, id, guestIds);
  const urlByGuestId = Object.fromEntries(links.guests.map(({ guestId, url }) => [guestId, url]));
  return { id, guests: guests.map((guest) => ({ ...guest, url: urlByGuestId[guest.id] })), groupUrl: links.groupUrl };
}

async function callGuestApi(method: string, url: string, body?: unknown): Promise<void> {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${await response.text()}`);
}

export function markGuestOpened(guestUrl: string): Promise<void> {
  return callGuestApi('POST', `${guestUrl}/opened`);
}

export async function submitReply(
  guestUrl: string,
  { claims, ...reply }: Partial<components['schemas']['RecordReplyRequest']> = {},
): Promise<void> {
  await callGuestApi('PUT', `${guestUrl}/reply`, { status: 'yes', ...reply });
  if (claims) await callGuestApi('POST', `${guestUrl}/claims`, { claims });
}

/** Moves a sent event's start into the past. Call it after the replies, which an ended event refuses. */
export function moveEventToPast(host: Host, eventId: string, dayCount = 3): Promise<void> {
  return editEvent(host, eventId, { startAt: getInstantInDays(-dayCount), endAt: null });
}
