/** Runs the same cases against the real server and the in-memory fake that the screen tests use. */
import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';
import createClient from 'openapi-fetch';

import { createFakeApi } from '../../client/dev/fakeApi/createFakeApi';
import type { paths } from '../../client/src/api/schema';
import { getApiUrl } from '../support/addresses';
import { addGuests, createEmailAddress, createEvent, createSentEvent, getData, type Host } from '../support/api';

const TRANSPORTS = {
  server: () => ({ baseUrl: getApiUrl() }),
  fake: () => {
    const { apiUrl, fetch } = createFakeApi();
    return { baseUrl: apiUrl, fetch };
  },
};

for (const [name, createTransport] of Object.entries(TRANSPORTS)) {
  test.describe(name, () => {
    let host: Host;

    const getEvent = (eventId: string) => getData(host.api.GET('/events/{eventId}', { params: { path: { eventId } } }));
    const deleteEvent = (eventId: string, baseRevision: number) =>
      host.api.DELETE('/events/{eventId}', { params: { path: { eventId }, query: { baseRevision } } });
    const saveList = (id: string, baseRevision: number, listName: string) =>
      host.api.PUT('/lists', { body: { id, baseRevision, name: listName, entries: [] } });

    test.beforeEach(async () => {
      const transport = createTransport();
      const credentials = { email: createEmailAddress(), password: 'correct horse battery' };
      const { token, user } = await getData(createClient<paths>(transport).POST('/auth/signup', { body: credentials }));
      const api = createClient<paths>({ ...transport, headers: { Authorization: `Bearer ${token}` } });
      host = { ...credentials, id: user.id, token, api };
    });

    test('a wrong password is invalid_credentials', async () => {
      const { error } = await host.api.POST('/auth/login', {
        body: { email: host.email, password: 'not the password' },
      });
      expect(error).toMatchObject({ code: 'invalid_credentials' });
    });

    test('a token is unauthorized after sign-out', async () => {
      await host.api.POST('/auth/logout');
      expect((await host.api.GET('/me')).error).toMatchObject({ code: 'unauthorized' });
    });

    test('a new event is a draft at revision 1 with no guests', async () => {
      const event = await getEvent(await createEvent(host));
      expect(event).toMatchObject({ status: 'draft', revision: 1, guestsRevision: 0, guests: [], linksIssuedAt: null });
    });

    test('a summary is the event without its guests', async () => {
      const { id: eventId } = await createSentEvent(host, [{ name: 'Ann Lee' }]);
      const { guests: _guests, ...expectedSummary } = await getEvent(eventId);
      const { data } = await host.api.GET('/events/{eventId}/summary', { params: { path: { eventId } } });
      expect(data).toEqual(expectedSummary);
    });

    test('a retried save succeeds and keeps the revision', async () => {
      const id = randomUUID();
      await saveList(id, 0, 'Family');
      expect((await saveList(id, 0, 'Family')).data).toMatchObject({ revision: 1 });
    });

    test('a stale save is a conflict that carries the current version', async () => {
      const id = randomUUID();
      await saveList(id, 0, 'Family');
      await saveList(id, 1, 'Cousins');
      const { error } = await saveList(id, 1, 'Aunts');
      expect(error).toMatchObject({ code: 'revision_conflict', current: { name: 'Cousins', revision: 2 } });
    });

    test('a deleted list is never recreated', async () => {
      const listId = randomUUID();
      await saveList(listId, 0, 'Family');
      await host.api.DELETE('/lists/{listId}', { params: { path: { listId }, query: { baseRevision: 1 } } });
      expect((await saveList(listId, 0, 'Family')).response.status).toBe(410);
    });

    test('issuing links makes a deletion of the draft stale', async () => {
      const { id } = await createSentEvent(host, [{ name: 'Ann Lee' }]);
      expect((await deleteEvent(id, 1)).error).toMatchObject({ code: 'revision_conflict', current: { revision: 2 } });
    });

    test('a repeated deletion succeeds', async () => {
      const id = await createEvent(host);
      await deleteEvent(id, 1);
      expect((await deleteEvent(id, 1)).response.status).toBe(204);
    });

    test('a fourth guest on the free plan is guest_limit', async () => {
      const guests = ['Ann', 'Bo', 'Cy', 'Dee'].map((guestName) => ({ name: guestName }));
      await expect(addGuests(host, await createEvent(host), guests)).rejects.toThrow(/402.*guest_limit/);
    });

    test('a second sent event on the free plan is event_limit', async () => {
      await createSentEvent(host, [{ name: 'Ann Lee' }]);
      await expect(createSentEvent(host, [{ name: 'Ann Lee' }])).rejects.toThrow(/402.*event_limit/);
    });

    test('a recorded reply raises the headcount by its party size', async () => {
      const { id: eventId, guests } = await createSentEvent(host, [{ name: 'Ann Lee' }, { name: 'Bo Ruiz' }]);
      const { data } = await host.api.PUT('/events/{eventId}/guests/{guestId}/reply', {
        params: { path: { eventId, guestId: guests[0].id } },
        body: { status: 'yes', partySize: 3, companionNames: [], noteToHost: '' },
      });
      expect(data).toMatchObject({ headcount: 3, counts: { yes: 1, unopened: 1, unsent: 0 } });
    });

    test('reuse copies the chosen guests into a draft without a date', async () => {
      const { id: eventId, guests } = await createSentEvent(host, [{ name: 'Ann Lee' }, { name: 'Bo Ruiz' }]);
      const body = { id: randomUUID(), guestIds: [guests[1].id] };
      const { data } = await host.api.POST('/events/{eventId}/reuse', { params: { path: { eventId } }, body });
      expect(data).toMatchObject({
        status: 'draft',
        startAt: null,
        reusedFromId: eventId,
        guests: [{ name: 'Bo Ruiz' }],
      });
    });
  });
}
