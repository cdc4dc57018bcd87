import { createRecordStore } from './recordStore';

/** By event ID: each guest's note when the reused draft was first opened here. Empty once the host has kept them. */
export const carriedNoteStore = createRecordStore<Record<string, string>>('carriedNotes');
