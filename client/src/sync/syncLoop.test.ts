import { QueryObserver } from '@tanstack/react-query';
import { setDevSettings } from '@test/device';
import { FakeError, signInToFakeApi } from '@test/fakeApi';
import { createEditedDraft, createGuest, startWithEvent } from '@test/sync';

import { queryClient, queryKeys } from '@/api/queryClient';
import { eventStore } from '@/store/events';
import { editGuests, getGuests } from '@/store/guests';
import { useNetworkStore } from '@/store/network';
import { useSessionStore } from '@/store/session';

import { fetchReplies } from './replies';
import { refreshEvent, startSyncLoop } from './syncLoop';

let stopLoop;

beforeEach(() => jest.useFakeTimers());
afterEach(() => stopLoop());

/** Starts the loop on a sent event whose replies are on screen, and empties the request log. */
async function startLoop() {
  const { api, account, event } = await startWithEvent({ isSent: true, guests: [{ id: 'ann', name: 'Ann' }] });
  const repliesQuery = { queryKey: queryKeys.replies(event.id), queryFn: () => fetchReplies(event.id) };
  new QueryObserver(queryClient, repliesQuery).subscribe(() => undefined);
  stopLoop = startSyncLoop(account.token);
  await jest.advanceTimersByTimeAsync(1000);
  api.requestLog.length = 0;
  return { api, account, event };
}

test('a reply notice does not download the guests again', async () => {
  const { api, event } = await startLoop();
  api.notifyChange('replies', event.id);
  await jest.advanceTimersByTimeAsync(1000);
  expect(api.requestLog.sort()).toEqual(['GET /events/{eventId}/replies', 'GET /events/{eventId}/summary']);
});

test('a reply notice updates the event’s counts', async () => {
  const { api, event } = await startLoop();
  Object.assign(event.progress.ann, { status: 'yes', partySize: 3 });
  api.notifyChange('replies', event.id);
  await jest.advanceTimersByTimeAsync(1000);
  expect(eventStore.getRecord(event.id).base.metadata.headcount).toBe(3);
});

test('a guests notice downloads the changed guests', async () => {
  const { api, event } = await startLoop();
  Object.assign(event, { guests: [createGuest('Bo', 2)], guestsRevision: 2 });
  api.notifyChange('guests', event.id);
  await jest.advanceTimersByTimeAsync(1000);
  expect(getGuests(event.id)).toEqual([createGuest('Bo', 2)]);
});

test('notices that arrive during a request share the next one', async () => {
  const { api, event } = await startLoop();
  setDevSettings({ network: 'slow' });
  for (let noticeIndex = 0; noticeIndex < 20; noticeIndex++) {
    api.notifyChange('replies', event.id);
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.advanceTimersByTimeAsync(10_000);
  expect(api.requestLog).toHaveLength(4);
});

test('the guests of a refused new draft do not keep the loop running', async () => {
  const { api } = await startLoop();
  api.routes['/events/{eventId}'].put = () => {
    throw new FakeError(422, { code: 'invalid_request', message: 'The title is too long.' });
  };
  editGuests(createEditedDraft('Picnic'), () => [createGuest('Bo', 2)]);
  await jest.advanceTimersByTimeAsync(1000);
  const handleRunEnd = jest.fn();
  const unsubscribe = useNetworkStore.subscribe(handleRunEnd);
  await jest.advanceTimersByTimeAsync(5000);
  unsubscribe();
  expect(handleRunEnd).not.toHaveBeenCalled();
});

test('a run that a 401 ends does not make the next account request its event', async () => {
  const { account, event } = await startLoop();
  account.token = 'revoked';
  const unsubscribe = useSessionStore.subscribe(() => stopLoop());
  await refreshEvent(event.id);
  unsubscribe();

  const { api, account: nextAccount } = await signInToFakeApi();
  stopLoop = startSyncLoop(nextAccount.token);
  await jest.advanceTimersByTimeAsync(100);
  expect(api.requestLog).not.toContain('GET /events/{eventId}');
});
