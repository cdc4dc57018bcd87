import isEqual from 'fast-deep-equal';

import type { FakeRoutes } from './routeTypes';
import { assertNotDeleted, assertRevision, getOwned } from './state';

export const listRoutes: FakeRoutes = {
  '/lists': {
    put({ account, body: { id, baseRevision, name, ...body } }) {
      assertNotDeleted(account, id);
      const entries = body.entries.map((entry) => ({ phone: null, email: null, ...entry }));
      const current = account.lists.get(id);
      if (current?.name === name && isEqual(current.entries, entries)) return current;
      if (current) assertRevision(baseRevision, current);
      const list = { id, name, entries, revision: baseRevision + 1, updatedAt: new Date().toISOString() };
      account.lists.set(id, list);
      return list;
    },
  },
  '/lists/revisions': {
    get: ({ account }) => ({ lists: [...account.lists.values()].map(({ id, revision }) => ({ id, revision })) }),
  },
  '/lists/{listId}': {
    get: ({ account, params }) => getOwned(account, account.lists, params.listId),
    delete({ account, params: { listId, baseRevision } }) {
      if (account.deletedIds.has(listId)) return;
      assertRevision(Number(baseRevision), getOwned(account, account.lists, listId));
      account.lists.delete(listId);
      account.deletedIds.add(listId);
    },
  },
};
