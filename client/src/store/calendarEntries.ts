import { createRecordStore } from './recordStore';

/** The calendar entry of each event, by event ID. Never uploaded: on another phone the ID can be any appointment. */
export const calendarEntryStore = createRecordStore<string>('calendarEntries');
