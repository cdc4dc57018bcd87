import { getRequestedEvent } from './eventRoutes';
import type { FakeRoutes } from './routeTypes';
import { FakeError } from './state';
import { toReplies, toSummary } from './views';

const PUBLIC_URL = 'https://festoon.example.com';

export const sendingRoutes: FakeRoutes = {
  '/events/{eventId}/links': {
    post(request) {
      const event = getRequestedEvent(request);
      const { user, events } = request.account;
      if (!user.unlocked && [...events.values()].some((other) => other !== event && other.isSent)) {
        throw new FakeError(402, { code: 'event_limit', message: 'The free plan sends one event.' });
      }
      if (event.linksIssuedAt === null) {
        Object.assign(event, { linksIssuedAt: new Date().toISOString(), revision: event.revision + 1 });
      }
      return {
        guests: event.guests.map(({ id }) => ({ guestId: id, url: `${PUBLIC_URL}/g/${toToken(id)}` })),
        groupUrl: event.fields.groupLinkEnabled ? `${PUBLIC_URL}/g/${toToken(event.id)}` : null,
        groupTextUrl: `${PUBLIC_URL}/t/${toToken(event.id)}`,
        event: toSummary(event),
      };
    },
  },
  '/events/{eventId}/sent': {
    post(request) {
      const event = getRequestedEvent(request);
      const { kind, sentVia, guestIds } = request.body;
      const sentAt = new Date().toISOString();
      event.isSent = true;
      if (kind === 'thankYou') event.thankYou.sentAt = sentAt;
      for (const guest of toReplies(event).guests.filter(({ id }) => guestIds.includes(id))) {
        const progress = (event.progress[guest.id] ??= {});
        if (guest.status === 'unsent') Object.assign(progress, { status: 'unopened', sentAt, sentVia });
        if (kind === 'reminder') progress.reminderCount = guest.reminderCount + 1;
        if (kind === 'thankYou') progress.thankedAt = sentAt;
      }
    },
  },
  '/events/{eventId}/guests/{guestId}/sent': {
    delete(request) {
      delete getRequestedEvent(request).progress[request.params.guestId];
    },
  },
  '/events/{eventId}/group-link/shared': {
    post(request) {
      getRequestedEvent(request).isSent = true;
    },
  },
  '/events/{eventId}/guests/{guestId}/reply': {
    put(request) {
      const event = getRequestedEvent(request);
      const { claims, ...reply } = request.body;
      const progress = (event.progress[request.params.guestId] ??= {});
      Object.assign(progress, { partySize: 1, repliedAt: new Date().toISOString() }, reply, claims && { claims });
      return toReplies(event);
    },
  },
  '/events/{eventId}/thank-you': {
    get: (request) => getRequestedEvent(request).thankYou,
    put: (request) => Object.assign(getRequestedEvent(request).thankYou, { message: request.body.message }),
  },
};

function toToken(id: string): string {
  return id.replaceAll('-', '').slice(-22);
}
