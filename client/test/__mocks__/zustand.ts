import type { StateCreator } from 'zustand';

// Jest applies this mock to every import of zustand. It returns each store to its initial state after a test.
const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const resetCallbacks: (() => void)[] = [];

function createResettableStore<State>(createState: StateCreator<State>) {
  const store = zustand.create(createState);
  resetCallbacks.push(() => store.setState(store.getInitialState(), true));
  return store;
}

export function create<State>(createState?: StateCreator<State>) {
  return createState ? createResettableStore(createState) : createResettableStore;
}

export const { createStore, useStore } = zustand;

export function resetStores() {
  resetCallbacks.forEach((resetStore) => resetStore());
}
