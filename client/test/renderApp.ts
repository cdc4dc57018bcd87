import { act, renderRouter } from 'expo-router/testing-library';
import path from 'node:path';

import { flushWrites } from '@/store/recordStorage';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../src/app');

/** Runs timers and pending promises for `durationMs` of fake time. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes at `route` and waits for the launch to finish. Turns fake timers on. */
export async function renderApp(route = '/') {
  // The launch reloads the stores from AsyncStorage.
  await flushWrites();
  const view = renderRouter(ROUTES_DIRECTORY, { initialUrl: route });
  await advanceTime(0);
  return view;
}
