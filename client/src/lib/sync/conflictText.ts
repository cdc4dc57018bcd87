import { getDesign } from '@/lib/catalog';
import type { DateFormat } from '@/lib/dates/dateFormat';

import type { Conflict } from './mergeContent';

const FIELD_LABELS: Record<string, string> = {
  designId: 'design',
  title: 'title',
  hostName: 'host name',
  startAt: 'date',
  place: 'place',
  message: 'message',
  name: 'name',
  quantityNeeded: 'quantity',
  phone: 'phone number',
  email: 'email',
  note: 'note',
};

/** Names the conflicting field, and the guest, entry or dish that it belongs to: "note for Ann Lee". */
export function describeConflictField({ field, itemId }: Conflict, content: object): string {
  const label = FIELD_LABELS[field] ?? 'detail';
  const items = Object.values(content).filter(Array.isArray).flat() as { id: string; name: string }[];
  const item = items.find(({ id }) => id === itemId);
  return item ? `${label} for ${item.name}` : label;
}

export function describeRemoteValue({ field, remoteValues }: Conflict, dateFormat: DateFormat): string {
  const value = remoteValues[field];
  if (value === null || value === '') return 'Left empty';
  if (field === 'designId') return getDesign(String(value)).name;
  if (field !== 'startAt') return String(value);
  const { startAt, endAt, timezone } = remoteValues as { startAt: string; endAt: string | null; timezone: string };
  return `${dateFormat.formatShortDate(startAt, timezone)}, ${dateFormat.formatTimeRange(startAt, endAt, timezone)}`;
}
