import { getEventFields } from '@/store/events';

import { seedEvent, signInToFakeApi } from './fakeApi';
import { advanceTime, renderApp } from './renderApp';

const SYNC_DURATION_MS = 5000;

export function waitForSync() {
  return advanceTime(SYNC_DURATION_MS);
}

/** Signs in and opens the editor of a seeded event. `event` is the fake server's record. */
export async function renderEditor(seed?: Parameters<typeof seedEvent>[1], { isUnlocked = true } = {}) {
  const { api, account } = await signInToFakeApi({ isUnlocked });
  const event = seedEvent(account, seed);
  const view = await renderApp(`/event/${event.id}/edit`);
  await waitForSync();
  return { api, account, event, view, getLocalFields: () => getEventFields(event.id) };
}
