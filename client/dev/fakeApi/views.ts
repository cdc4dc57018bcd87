import type { FakeEvent, Schemas } from './state';

const DEFAULT_DURATION_MS = 6 * 3_600_000;

export function toReplies(event: FakeEvent): Schemas['Replies'] {
  const guests = event.guests.map(({ note: _note, ...guest }): Schemas['GuestReply'] => ({
    ...guest,
    status: 'unsent',
    partySize: 0,
    companionNames: [],
    noteToHost: '',
    claims: [],
    repliedAt: null,
    sentAt: null,
    sentVia: null,
    groupTextedAt: null,
    openedAt: null,
    reminderCount: 0,
    thankedAt: null,
    likelyDuplicateOfId: null,
    ...event.progress[guest.id],
  }));
  const counts = { yes: 0, maybe: 0, no: 0, waiting: 0, unopened: 0, unsent: 0 };
  const partySizes = { ...counts };
  for (const { status, partySize } of guests) {
    counts[status] += 1;
    partySizes[status] += partySize;
  }
  const claims = guests.flatMap((guest) => guest.claims);
  const dishes = event.fields.dishes.map((dish) => ({
    ...dish,
    quantityClaimed: claims.reduce((sum, { dishId, quantity }) => sum + (dishId === dish.id ? quantity : 0), 0),
  }));
  return { headcount: partySizes.yes, maybeHeadcount: partySizes.maybe, counts, guests, dishes };
}

export function toSummary(event: FakeEvent): Schemas['EventSummary'] {
  const { id, fields, revision, guestsRevision, linksIssuedAt, reusedFromId, updatedAt } = event;
  const { counts, headcount, guests, dishes } = toReplies(event);
  const endTime = fields.endAt ? Date.parse(fields.endAt) : Date.parse(fields.startAt ?? '') + DEFAULT_DURATION_MS;
  const sentStatus = endTime <= Date.now() ? 'past' : 'sent';
  const claimedDishes = dishes.filter(({ quantityClaimed }) => quantityClaimed > 0);
  return {
    ...fields,
    id,
    revision,
    guestsRevision,
    linksIssuedAt,
    reusedFromId,
    createdAt: updatedAt,
    updatedAt,
    status: event.isSent ? sentStatus : 'draft',
    guestCount: guests.length,
    sentCount: guests.length - counts.unsent,
    repliedCount: counts.yes + counts.maybe + counts.no,
    yesCount: counts.yes,
    headcount,
    attendeeNames: guests
      .filter(({ status }) => status === 'yes')
      .slice(0, 4)
      .map(({ name }) => name),
    claimedQuantities: Object.fromEntries(claimedDishes.map((dish) => [dish.id, dish.quantityClaimed])),
    thankYouSentAt: event.thankYou.sentAt,
  };
}

export function toDetail(event: FakeEvent): Schemas['EventDetail'] {
  return { ...toSummary(event), guests: event.guests };
}
