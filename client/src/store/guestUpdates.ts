import { createRecordStore } from './recordStore';

/** By event ID: what changed ("time", "place") in a save that failed to sync, so "Tell your guests" is still due. */
export const guestUpdateStore = createRecordStore<string>('guestUpdates');
