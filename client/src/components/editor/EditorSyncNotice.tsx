import type { ReactElement } from 'react';

import { SyncProblemNotice } from '@/components/sync/SyncProblemNotice';
import { getDraftError } from '@/lib/editor/eventErrors';
import { getSavedContent } from '@/lib/sync/document';
import { eventStore, type EventDocument } from '@/store/events';

const FIELD_SECTIONS = ['startAt', 'place', 'message'] as const;

type Section = 'top' | (typeof FIELD_SECTIONS)[number];

function getNoticeSection(document: EventDocument | undefined): Section | null {
  const conflict = document?.conflicts[0];
  if (conflict) return FIELD_SECTIONS.find((field) => field === conflict.field) ?? 'top';
  // A field that shows its own error needs no second notice, which would push it away while it is being corrected.
  return document?.refusal && !getDraftError(getSavedContent(document)) ? 'top' : null;
}

/** Shows the event's sync problem when it belongs in `section`: the other device's value goes next to the host's own. */
export function EditorSyncNotice({ eventId, section }: { eventId: string; section: Section }): ReactElement | null {
  const isVisible = eventStore.useRecords((records) => getNoticeSection(records[eventId]) === section);
  return isVisible ? <SyncProblemNotice store={eventStore} id={eventId} /> : null;
}
