import { calendarEntryStore } from './calendarEntries';
import { carriedNoteStore } from './carriedNotes';
import { draftStepStore } from './draftSteps';
import { eventStore } from './events';
import { guestsStore } from './guests';
import { guestUpdateStore } from './guestUpdates';
import { listStore } from './lists';
import { mergeReportStore } from './mergeReports';
import { usePasteDraftStore } from './pasteDrafts';
import { sendQueueStore } from './sendQueues';
import { thankYouDraftStore } from './thankYouDrafts';

/** Every store whose record IDs are `<event or list ID>` or `<event or list ID>:<suffix>`. */
const DEPENDENT_STORES = [
  calendarEntryStore,
  carriedNoteStore,
  draftStepStore,
  guestsStore,
  guestUpdateStore,
  mergeReportStore,
  sendQueueStore,
  thankYouDraftStore,
];

/** Deletes what the device holds for events and lists that the open account does not have. */
export function deleteOrphanedRecords(): void {
  for (const store of DEPENDENT_STORES) {
    for (const id of store.listIds()) {
      if (!hasParentDocument(id)) store.deleteRecord(id);
    }
  }
  const pasteDrafts = Object.entries(usePasteDraftStore.getState()).filter(([id]) => hasParentDocument(id));
  usePasteDraftStore.setState(Object.fromEntries(pasteDrafts), true);
}

function hasParentDocument(recordId: string): boolean {
  const [documentId = ''] = recordId.split(':');
  return eventStore.getRecord(documentId) !== undefined || listStore.getRecord(documentId) !== undefined;
}
