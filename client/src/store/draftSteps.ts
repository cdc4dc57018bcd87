import { createRecordStore } from './recordStore';

export type DraftStep = 'edit' | 'guests' | 'send';

/** The step of each event that this device showed last, by event ID. */
export const draftStepStore = createRecordStore<DraftStep>('draftSteps');
