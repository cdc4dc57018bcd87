import AsyncStorage from '@react-native-async-storage/async-storage';
import { setDevSettings } from '@test/device';
import { connectFakeApi, signInToFakeApi } from '@test/fakeApi';
import { createEditedDraft, createGuest, startWithEvent } from '@test/sync';

import { editEvent, eventStore } from '@/store/events';
import { editGuests, guestsStore } from '@/store/guests';
import { editPasteDraft, usePasteDraftStore } from '@/store/pasteDrafts';
import { flushWrites } from '@/store/recordStorage';
import { useSessionStore } from '@/store/session';
import { editThankYouDraft } from '@/store/thankYouDrafts';

import { countUnsyncedDocuments, endSession, startSession } from './account';
import { refreshAll } from './syncLoop';

test('signing in adopts the drafts made while signed out', async () => {
  const id = createEditedDraft('Picnic');
  const { account } = await signInToFakeApi();
  await refreshAll();
  expect(account.events.get(id).fields.title).toBe('Picnic');
});

test('being offline signs nobody out', async () => {
  const { account } = await signInToFakeApi();
  setDevSettings({ network: 'offline' });
  await refreshAll();
  expect(useSessionStore.getState().token).toBe(account.token);
});

test('a 401 keeps unsynced edits for the same account', async () => {
  const { account, event } = await startWithEvent();
  account.token = 'renewed';
  editEvent(event.id, { title: 'Picnic' });
  await refreshAll();
  expect(useSessionStore.getState().token).toBeNull();
  await startSession(account);
  await refreshAll();
  expect(event.fields.title).toBe('Picnic');
});

test('another account that signs in after a 401 sees nothing of the first', async () => {
  const { account } = await startWithEvent();
  account.token = 'revoked';
  await refreshAll();
  await startSession(connectFakeApi().account);
  expect(eventStore.listRecords()).toEqual([]);
});

test('signing out deletes the account’s data from the device', async () => {
  await startWithEvent({ guests: [{ name: 'Ann' }] });
  await endSession();
  await flushWrites();
  expect(await AsyncStorage.getAllKeys()).toEqual(['v1/account']);
});

test('an event and its guests count as one unsynced document', async () => {
  await signInToFakeApi();
  editGuests(createEditedDraft('Picnic'), () => [createGuest('Ann', 1)]);
  expect(countUnsyncedDocuments()).toBe(1);
});

test('an unsaved thank-you card counts as unsynced', async () => {
  const { event } = await startWithEvent({ isSent: true });
  editThankYouDraft(event.id, { message: 'Thank you!' });
  expect(countUnsyncedDocuments()).toBe(1);
});

test('an edit made while the sign-out runs does not stay on the device', async () => {
  const { event } = await startWithEvent();
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementationOnce((key, value) => {
    editEvent(event.id, { title: 'Picnic' });
    return setItem(key, value);
  });
  await endSession();
  await flushWrites();
  expect(await AsyncStorage.getAllKeys()).toEqual(['v1/account']);
});

test('an Undo after the sign-out leaves no guest for the next account', async () => {
  const { event } = await startWithEvent();
  await endSession();
  editGuests(event.id, () => [createGuest('Ann', 1)]);
  await signInToFakeApi();
  expect(guestsStore.listRecords()).toEqual([]);
});

test('signing out drops pasted text', async () => {
  const { event } = await startWithEvent();
  editPasteDraft(event.id, () => ({ text: 'Ann, ann@example.com' }));
  await endSession();
  expect(usePasteDraftStore.getState()).toEqual({});
});

test('signing in keeps the text pasted for an adopted draft', async () => {
  const id = createEditedDraft('Picnic');
  editPasteDraft(id, () => ({ text: 'Ann, ann@example.com' }));
  await signInToFakeApi();
  expect(usePasteDraftStore.getState()[id].text).toBe('Ann, ann@example.com');
});
