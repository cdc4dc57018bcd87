import { toWallClock } from '@/lib/dates/wallClock';

import type { EventListing } from './eventListing';

export type EventRow =
  { kind: 'year'; key: string; year: string } | { kind: 'events'; key: string; events: EventListing[] };

/** Splits `events` into grid rows. Past events get a heading at each change of year, in the event's own zone. */
export function createEventRows(events: readonly EventListing[], columnCount: number): EventRow[] {
  const rows: EventRow[] = [];
  let currentYear: string | null = null;
  for (const event of events) {
    const year = getPastYear(event);
    if (year !== null && year !== currentYear) rows.push({ kind: 'year', key: `year-${event.id}`, year });
    currentYear = year;

    const lastRow = rows.at(-1);
    if (lastRow?.kind === 'events' && lastRow.events.length < columnCount) lastRow.events.push(event);
    else rows.push({ kind: 'events', key: event.id, events: [event] });
  }
  return rows;
}

function getPastYear({ status, startAt, timezone }: EventListing): string | null {
  return status === 'past' && startAt !== null ? toWallClock(startAt, timezone).day.slice(0, 4) : null;
}
