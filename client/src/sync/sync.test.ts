import AsyncStorage from '@react-native-async-storage/async-storage';
import { setDevSettings } from '@test/device';
import { FakeError, signInToFakeApi } from '@test/fakeApi';
import {
  createEditedDraft,
  createGuest,
  deleteOnOtherDevice,
  DESIGN,
  editOnOtherDevice,
  relaunchApp,
  startWithEvent,
} from '@test/sync';

import { OfflineError } from '@/api/errors';
import { createDraft, editEvent, eventStore, getEventFields, saveHeldEdits } from '@/store/events';
import { editGuests, getGuests, guestsStore } from '@/store/guests';
import { createList, editList, getList, listStore } from '@/store/lists';
import { mergeReportStore } from '@/store/mergeReports';
import { toListEntry } from '@/store/people';
import { flushWrites, useStorageStore } from '@/store/recordStorage';
import { syncNoticeStore } from '@/store/syncNotices';

import { deleteEvent } from './events';
import { refreshAll } from './syncLoop';
import { syncEvent } from './syncRun';

describe('on the device', () => {
  test('an edit survives a relaunch', async () => {
    const id = createEditedDraft('Half a sent');
    await relaunchApp();
    expect(getEventFields(id).title).toBe('Half a sent');
  });

  test('an untouched draft is gone after a relaunch', async () => {
    createDraft(DESIGN);
    await relaunchApp();
    expect(eventStore.listRecords()).toEqual([]);
  });

  test('a failed write is reported', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
    const failures = [];
    const unsubscribe = useStorageStore.subscribe(({ hasWriteFailed }) => failures.push(hasWriteFailed));
    createEditedDraft('Picnic');
    await flushWrites();
    unsubscribe();
    expect(failures).toContain(true);
  });

  test('a failed write is made with the next one', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
    const id = createEditedDraft('Picnic');
    await relaunchApp();
    expect(getEventFields(id).title).toBe('Picnic');
  });

  test('a new draft remembers the last host name', () => {
    editEvent(createDraft(DESIGN), { hostName: 'Priya & Sam' });
    expect(getEventFields(createDraft(DESIGN)).hostName).toBe('Priya & Sam');
  });
});

describe('uploading', () => {
  test('an untouched draft is not uploaded', async () => {
    const { account } = await signInToFakeApi();
    createDraft(DESIGN);
    await refreshAll();
    expect(account.events.size).toBe(0);
  });

  test('adding a guest to an untouched draft uploads both', async () => {
    const { account } = await signInToFakeApi();
    const id = createDraft(DESIGN);
    editGuests(id, () => [createGuest('Ann', 1)]);
    await refreshAll();
    expect(account.events.get(id).guests).toEqual([createGuest('Ann', 1)]);
  });

  test('a stale save is merged with the newer version', async () => {
    const { event } = await startWithEvent();
    editOnOtherDevice(event, { place: 'The roof' });
    editEvent(event.id, { title: 'Picnic' });
    await refreshAll();
    expect(event.fields).toMatchObject({ title: 'Picnic', place: 'The roof' });
  });

  test('the same person added on two devices appears once', async () => {
    const { event } = await startWithEvent();
    Object.assign(event, { guests: [createGuest('Ann', 1)], guestsRevision: 1 });
    editGuests(event.id, () => [{ ...createGuest('Annie', 1), note: 'Bring the dog' }]);
    await refreshAll();
    expect(event.guests).toEqual([{ ...createGuest('Ann', 1), note: 'Bring the dog' }]);
  });

  test('a guest merged during a sync is reported', async () => {
    const { event } = await startWithEvent();
    Object.assign(event, { guests: [createGuest('Ann', 1)], guestsRevision: 1 });
    editGuests(event.id, () => [createGuest('Annie', 1)]);
    await refreshAll();
    expect(mergeReportStore.getRecord(event.id)).toMatchObject([
      { kept: { name: 'Ann' }, duplicate: { name: 'Annie' } },
    ]);
  });

  test('a list entry merged during a sync is reported', async () => {
    const { account } = await signInToFakeApi();
    const listId = createList({ name: 'Family', entries: [] });
    await refreshAll();
    Object.assign(account.lists.get(listId), { entries: [toListEntry(createGuest('Ann', 1))], revision: 2 });
    editList(listId, (list) => ({ ...list, entries: [toListEntry(createGuest('Annie', 1))] }));
    await refreshAll();
    expect(mergeReportStore.getRecord(listId)).toMatchObject([{ kept: { name: 'Ann' }, duplicate: { name: 'Annie' } }]);
  });

  test('a document that the server fails on does not block the rest', async () => {
    const { api, account, event } = await startWithEvent();
    api.routes['/events/{eventId}'].put = () => {
      throw new FakeError(500, { code: 'internal', message: 'Server error' });
    };
    editEvent(event.id, { title: 'Picnic' });
    const listId = createList({ name: 'Family', entries: [] });
    await refreshAll();
    expect(account.lists.get(listId).name).toBe('Family');
  });

  test('guests refused by the plan stay on the device', async () => {
    const { event } = await startWithEvent();
    editGuests(event.id, () => ['Ann', 'Bo', 'Cy', 'Dee'].map(createGuest));
    await expect(syncEvent(event.id)).rejects.toMatchObject({ code: 'guest_limit' });
    expect(getGuests(event.id)).toHaveLength(4);
  });

  test('guests refused by the plan are uploaded after an unlock', async () => {
    const { account, event } = await startWithEvent();
    editGuests(event.id, () => ['Ann', 'Bo', 'Cy', 'Dee'].map(createGuest));
    await refreshAll();
    account.user.unlocked = true;
    await refreshAll();
    expect([event.guests.length, guestsStore.getRecord(event.id).refusal]).toEqual([4, null]);
  });

  test('syncing an event offline rejects with OfflineError', async () => {
    const { event } = await startWithEvent();
    setDevSettings({ network: 'offline' });
    await expect(syncEvent(event.id)).rejects.toBeInstanceOf(OfflineError);
  });
});

describe('once links are issued', () => {
  test('an edit does not reach the server', async () => {
    const { event } = await startWithEvent({ isSent: true });
    editEvent(event.id, { place: '12 Ha' });
    await refreshAll();
    expect([getEventFields(event.id).place, event.fields.place]).toEqual(['12 Ha', '48 Alder Lane']);
  });

  test('saving the changes uploads them', async () => {
    const { event } = await startWithEvent({ isSent: true });
    editEvent(event.id, { place: '12 Harbor Road' });
    saveHeldEdits(event.id);
    await refreshAll();
    expect(event.fields.place).toBe('12 Harbor Road');
  });

  test('offline edits to a draft that another device has sent are held', async () => {
    const { event } = await startWithEvent();
    Object.assign(event, { linksIssuedAt: event.updatedAt, revision: 2 });
    editEvent(event.id, { place: '12 Ha' });
    await refreshAll();
    expect([getEventFields(event.id).place, event.fields.place]).toEqual(['12 Ha', '48 Alder Lane']);
  });
});

describe('deleting', () => {
  test('a deletion reaches the server', async () => {
    const { account, event } = await startWithEvent();
    deleteEvent(event.id);
    await refreshAll();
    expect([account.events.size, eventStore.listRecords().length]).toEqual([0, 0]);
  });

  test('a deletion of a draft that was since sent restores it and asks again', async () => {
    const { event } = await startWithEvent();
    Object.assign(event, { linksIssuedAt: event.updatedAt, isSent: true, revision: 2 });
    deleteEvent(event.id);
    await refreshAll();
    expect(getEventFields(event.id)).toEqual(event.fields);
    expect(syncNoticeStore.getRecord(event.id).kind).toBe('deletionRefused');
  });

  test('an event deleted elsewhere leaves the device', async () => {
    const { account, event } = await startWithEvent({ guests: [{ name: 'Ann' }] });
    deleteOnOtherDevice(account, event.id);
    await refreshAll();
    expect([eventStore.listRecords(), guestsStore.listRecords()]).toEqual([[], []]);
  });

  test('unsynced edits to an event deleted elsewhere become a new draft with its guests', async () => {
    const { account, event } = await startWithEvent({ guests: [{ name: 'Ann' }] });
    deleteOnOtherDevice(account, event.id);
    editEvent(event.id, { title: 'Picnic' });
    await refreshAll();
    await refreshAll();
    const [copy] = account.events.values();
    expect(copy.id).not.toBe(event.id);
    expect([copy.fields.title, copy.guests[0].name]).toEqual(['Picnic', 'Ann']);
  });

  test('unsynced edits to a list deleted elsewhere become a new list', async () => {
    const { account } = await signInToFakeApi();
    const listId = createList({ name: 'Family', entries: [] });
    await refreshAll();
    deleteOnOtherDevice(account, listId);
    editList(listId, (list) => ({ ...list, name: 'Cousins' }));
    await refreshAll();
    expect([getList(listId), getList(listStore.listRecords()[0].id).name]).toEqual([undefined, 'Cousins']);
  });
});
