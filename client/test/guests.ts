import { getGuests } from '@/store/guests';

import { seedEvent, signInToFakeApi } from './fakeApi';
import { SETTLE_DURATION_MS } from './interactions';
import { advanceTime, renderApp } from './renderApp';

type GuestsScreenOptions = Parameters<typeof seedEvent>[1] & { isUnlocked?: boolean };

interface GuestsScreenView {
  event: ReturnType<typeof seedEvent>;
  getGuestNames: () => string[];
}

/** Signs in and opens the Guests screen of a new event. */
export async function renderGuestsScreen({
  isUnlocked = false,
  ...seed
}: GuestsScreenOptions = {}): Promise<GuestsScreenView> {
  const { account } = await signInToFakeApi({ isUnlocked });
  const event = seedEvent(account, seed);
  await renderApp(`/event/${event.id}/guests`);
  await advanceTime(SETTLE_DURATION_MS);
  return { event, getGuestNames: () => getGuests(event.id).map(({ name }) => name) };
}
