import type { EventFields } from '@/api/types';
import { isEndBeforeStart, isStartInPast } from '@/lib/dates/schedule';

type CheckedFields = Pick<EventFields, 'title' | 'startAt' | 'endAt'>;

/** What the host must fix in the editor before the first send, or null when the draft is ready. */
export function describeDraftProblem(fields: CheckedFields, now: Date): string | null {
  const hasTitle = fields.title.trim() !== '';
  if (!hasTitle && fields.startAt === null) return 'Add a title and a date first.';
  if (!hasTitle) return 'Add a title first.';
  if (fields.startAt === null) return 'Pick a date and time first.';
  if (isStartInPast(fields, now)) return 'That date has passed. Pick a new one before you send.';
  if (isEndBeforeStart(fields)) return 'The event ends before it starts. Fix the end time before you send.';
  return null;
}
