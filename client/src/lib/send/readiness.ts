import type { EventFields } from '@/api/types';
import { isEndBeforeStart, isStartInPast } from '@/lib/dates/schedule';

type CheckedFields = Pick<EventFields, 'title' | 'startAt' | 'endAt'>;

/** What the host must fix in the editor before the first send, or null when the draft is ready. */
export function describeDraftProblem(fields: CheckedFields, now: Date): string | null {
  const hasTitle = fields.title.trim() !== '';
  if (!hasTitle && fields.startAt === null) return 'Give your event a title and a date, and it’s ready to go.';
  if (!hasTitle) return 'Give your event a title, and it’s ready to go.';
  if (fields.startAt === null) return 'Pick a date and time, and it’s ready to go.';
  if (isStartInPast(fields, now)) return 'That date has passed. Pick a new one before you send.';
  if (isEndBeforeStart(fields)) return 'The event ends before it starts. Fix the end time before you send.';
  return null;
}
