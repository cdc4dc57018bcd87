import { api, getTokenParams } from './api';

const INTERACTION_EVENTS = ['pointerdown', 'keydown', 'wheel'];
// Mail scanners load links and run their scripts, but do not interact or stay this long.
const EMAIL_DELAY_MS = 3000;

/** Resolves at the first interaction, or once the page has stayed visible for `delayMs`. */
function waitForPerson(delayMs: number): Promise<void> {
  return new Promise((resolve) => {
    let timeoutId: number | undefined;
    const restartTimeout = (): void => {
      clearTimeout(timeoutId);
      if (document.visibilityState === 'visible') timeoutId = window.setTimeout(resolve, delayMs);
    };
    document.addEventListener('visibilitychange', restartTimeout);
    INTERACTION_EVENTS.forEach((type) => addEventListener(type, () => resolve(), { once: true, passive: true }));
    restartTimeout();
  });
}

export async function reportOpened(body: HTMLElement): Promise<void> {
  await waitForPerson(body.dataset.reportOpened === 'delayed' ? EMAIL_DELAY_MS : 0);
  const sendReport = (): Promise<unknown> => api.POST('/g/{token}/opened', { params: getTokenParams() });
  await sendReport().catch(() => addEventListener('online', sendReport, { once: true }));
}
