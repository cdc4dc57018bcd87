import isEqual from 'fast-deep-equal';

import type { FakeRequest, FakeRoutes } from './routeTypes';
import {
  assertNotDeleted,
  assertRevision,
  createFakeEvent,
  createFakeId,
  FakeError,
  getOwned,
  type FakeEvent,
  type Schemas,
} from './state';
import { toDetail, toReplies, toSummary } from './views';

const FREE_GUEST_COUNT = 3;

export function getRequestedEvent({ account, params }: FakeRequest<unknown>): FakeEvent {
  return getOwned(account, account.events, params.eventId);
}

export const eventRoutes: FakeRoutes = {
  '/events': { get: ({ account }) => ({ events: [...account.events.values()].map(toSummary) }) },
  '/events/{eventId}': {
    get: (request) => toDetail(getRequestedEvent(request)),
    put({ account, params: { eventId }, body: { baseRevision, ...fields } }) {
      assertNotDeleted(account, eventId);
      const event = account.events.get(eventId) ?? createFakeEvent(eventId, fields);
      account.events.set(eventId, event);
      if (!isEqual(fields, event.fields)) {
        assertRevision(baseRevision, toSummary(event));
        Object.assign(event, { fields, revision: event.revision + 1, updatedAt: new Date().toISOString() });
      }
      return toSummary(event);
    },
    delete(request) {
      const { account, params } = request;
      if (account.deletedIds.has(params.eventId)) return;
      assertRevision(Number(params.baseRevision), toSummary(getRequestedEvent(request)));
      account.events.delete(params.eventId);
      account.deletedIds.add(params.eventId);
    },
  },
  '/events/{eventId}/summary': { get: (request) => toSummary(getRequestedEvent(request)) },
  '/events/{eventId}/guests': {
    post(request) {
      const event = getRequestedEvent(request);
      const guestsById = new Map(event.guests.map((guest) => [guest.id, guest]));
      request.body.deletedGuestIds?.forEach((id) => guestsById.delete(id));
      for (const guest of request.body.guests) {
        guestsById.set(guest.id, { phone: null, email: null, ...guest });
      }
      const guests = [...guestsById.values()];
      if (!isEqual(guests, event.guests)) {
        const current: Schemas['EventGuests'] = { revision: event.guestsRevision, guests: event.guests };
        assertRevision(request.body.baseRevision, current);
        if (!request.account.user.unlocked && guests.length > Math.max(FREE_GUEST_COUNT, event.guests.length)) {
          throw new FakeError(402, { code: 'guest_limit', message: 'A free event holds 3 guests.' });
        }
        Object.assign(event, { guests, guestsRevision: event.guestsRevision + 1 });
      }
      return { revision: event.guestsRevision, guests };
    },
  },
  '/events/{eventId}/replies': { get: (request) => toReplies(getRequestedEvent(request)) },
  '/events/{eventId}/reuse': {
    post(request) {
      const { id, guestIds, startAt = null, endAt = null } = request.body;
      const source = getRequestedEvent(request);
      const guests = source.guests.filter((guest) => guestIds?.includes(guest.id) ?? true);
      const copy = request.account.events.get(id) ?? {
        ...createFakeEvent(id, { ...source.fields, startAt, endAt }),
        reusedFromId: source.id,
        guestsRevision: 1,
        guests: guests.map((guest) => ({ ...guest, id: createFakeId() })),
      };
      request.account.events.set(id, copy);
      return toDetail(copy);
    },
  },
};
