import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Long enough for a debounced upload or a screen transition. */
export const SETTLE_DURATION_MS = 1000;

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) typeText(label, value);
}
