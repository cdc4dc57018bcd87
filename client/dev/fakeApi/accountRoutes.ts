import type { FakeRoutes } from './routeTypes';
import { createFakeId, FakeError, type FakeAccount } from './state';

export function createFakeAccount(email: string, password: string): FakeAccount {
  const createdAt = new Date().toISOString();
  return {
    user: {
      id: createFakeId(),
      email,
      emailVerified: false,
      hasPassword: true,
      unlocked: false,
      unlockPurchasedAt: null,
      createdAt,
    },
    password,
    token: createFakeId(),
    events: new Map(),
    lists: new Map(),
    deletedIds: new Set(),
  };
}

export function createAccountRoutes(accounts: FakeAccount[]): FakeRoutes {
  return {
    '/auth/signup': {
      post({ body }) {
        const account = createFakeAccount(body.email, body.password);
        accounts.push(account);
        return { token: account.token, user: account.user };
      },
    },
    '/auth/login': {
      post({ body }) {
        const account = accounts.find(({ user, password }) => user.email === body.email && password === body.password);
        if (!account) throw new FakeError(401, { code: 'invalid_credentials', message: 'Wrong email or password.' });
        return { token: account.token, user: account.user };
      },
    },
    '/auth/logout': {
      post({ account }) {
        account.token = createFakeId();
      },
    },
    '/me': {
      get: ({ account }) => account.user,
      delete({ account }) {
        accounts.splice(accounts.indexOf(account), 1);
      },
    },
    '/purchase/verify': {
      post: ({ account }) =>
        Object.assign(account.user, { unlocked: true, unlockPurchasedAt: new Date().toISOString() }),
    },
  };
}
