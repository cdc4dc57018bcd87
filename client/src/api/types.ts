import type { components } from './schema';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type EventFields = Schemas['EventFields'];
export type EventSummary = Schemas['EventSummary'];
export type EventDetail = Schemas['EventDetail'];
export type Dish = Schemas['Dish'];
export type Guest = Schemas['Guest'];
export type GuestList = Schemas['GuestList'];
export type ListEntry = Schemas['Contact'];
export type Replies = Schemas['Replies'];
export type GuestReply = Schemas['GuestReply'];
export type GuestStatus = Schemas['GuestStatus'];
export type LiveMessage = Schemas['LiveMessage'];
export type ChangeNotice = Schemas['LiveChange'];

/** The part of an event that the server owns. */
export type EventMetadata = Omit<EventSummary, keyof EventFields | 'id' | 'revision'>;
