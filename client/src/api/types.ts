import type { components } from './schema';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type EventSummary = Schemas['EventSummary'];
export type EventDetail = Schemas['EventDetail'];
export type Dish = EventSummary['dishes'][number];
export type Guest = EventDetail['guests'][number];
export type GuestList = Schemas['GuestList'];
export type ListEntry = GuestList['entries'][number];
export type LiveMessage = Schemas['LiveMessage'];
export type ChangeNotice = Extract<LiveMessage, { type: 'changed' }>;

/** The part of an event that the host edits. */
export type EventFields = Pick<
  EventSummary,
  | 'occasionId'
  | 'designId'
  | 'title'
  | 'hostName'
  | 'startAt'
  | 'endAt'
  | 'timezone'
  | 'place'
  | 'message'
  | 'potluck'
  | 'showAttendees'
  | 'groupLinkEnabled'
  | 'emailRemindersEnabled'
  | 'dishes'
>;

/** The part of an event that the server owns. */
export type EventMetadata = Omit<EventSummary, keyof EventFields | 'id' | 'revision'>;
