import { seedEvent, signInToFakeApi } from './fakeApi';
import { advanceTime, renderApp } from './renderApp';

export const ANN = { id: 'ann', name: 'Ann Lee', phone: '+12025550114' };
export const BO = { id: 'bo', name: 'Bo Lind', phone: '+12025550127' };

/** Opens Send for an event of a signed-in host. */
export async function renderSend(seed: Parameters<typeof seedEvent>[1] = {}, kind = 'invitation') {
  const { api, account } = await signInToFakeApi({ isUnlocked: true });
  const event = seedEvent(account, { guests: [ANN, BO], ...seed });
  const view = await renderApp(`/event/${event.id}/send?kind=${kind}`);
  await advanceTime(0);
  return { api, account, event, view };
}
