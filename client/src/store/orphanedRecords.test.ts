import AsyncStorage from '@react-native-async-storage/async-storage';
import { createEditedDraft, createGuest, deleteOnOtherDevice, relaunchApp, startWithEvent } from '@test/sync';

import { deleteEvent } from '@/sync/events';
import { refreshAll } from '@/sync/syncLoop';

import { calendarEntryStore } from './calendarEntries';
import { carriedNoteStore } from './carriedNotes';
import { draftStepStore } from './draftSteps';
import { guestUpdateStore } from './guestUpdates';
import { addMergeReports } from './mergeReports';
import { flushWrites } from './recordStorage';
import { openSendQueue } from './sendQueues';
import { editThankYouDraft } from './thankYouDrafts';

function storeDependentRecords(eventId) {
  const guest = createGuest('Ann', 1);
  calendarEntryStore.setRecord(eventId, '42');
  carriedNoteStore.setRecord(eventId, { [guest.id]: 'Bring Mia' });
  draftStepStore.setRecord(eventId, 'send');
  guestUpdateStore.setRecord(eventId, 'place');
  addMergeReports(eventId, [{ kept: guest, duplicate: createGuest('Annie', 1), matchedField: 'phone' }]);
  openSendQueue({ eventId, kind: 'reminder' }, [guest.id]);
  editThankYouDraft(eventId, { message: 'Thank you!' });
}

async function listStorageKeys(eventId) {
  await flushWrites();
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(eventId));
}

test('a deleted draft that was never uploaded leaves no record', async () => {
  const eventId = createEditedDraft('Picnic');
  storeDependentRecords(eventId);
  deleteEvent(eventId);
  expect(await listStorageKeys(eventId)).toEqual([]);
});

test('an event deleted on another device leaves no record', async () => {
  const { account, event } = await startWithEvent({ guests: [{ name: 'Ann' }] });
  storeDependentRecords(event.id);
  deleteOnOtherDevice(account, event.id);
  await refreshAll();
  expect(await listStorageKeys(event.id)).toEqual([]);
});

test('records stay while the server can still refuse the deletion', async () => {
  const { event } = await startWithEvent();
  storeDependentRecords(event.id);
  const expectedKeys = await listStorageKeys(event.id);
  deleteEvent(event.id);
  expect(await listStorageKeys(event.id)).toEqual(expectedKeys);
});

test('a launch deletes records that were written after their event was deleted', async () => {
  storeDependentRecords('deleted-event');
  await relaunchApp();
  expect(await listStorageKeys('deleted-event')).toEqual([]);
});
