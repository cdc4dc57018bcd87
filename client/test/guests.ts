import { fireEvent, screen } from '@testing-library/react-native';

import { getGuests } from '@/store/guests';

import { seedEvent, signInToFakeApi } from './fakeApi';
import { advanceTime, renderApp } from './renderApp';

type GuestsScreenOptions = Parameters<typeof seedEvent>[1] & { isUnlocked?: boolean };

interface GuestsScreenView {
  event: ReturnType<typeof seedEvent>;
  getGuestNames: () => string[];
}

/** Long enough for a debounced upload or a screen transition. */
const SETTLE_DURATION_MS = 1000;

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

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

export function fillFields(valuesByLabel: Record<string, string>): void {
  for (const [label, value] of Object.entries(valuesByLabel)) fireEvent.changeText(screen.getByLabelText(label), value);
}
