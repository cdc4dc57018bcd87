import { launchConfetti } from './confetti';
import { getElement, prefersReducedMotion } from './dom';

const SAVED_PARAMETER = 'saved';

export function showSavedReply(): void {
  location.replace(`${location.pathname}?${SAVED_PARAMETER}`);
}

/** Announces and celebrates a reply that was saved a moment ago. A returning guest gets neither. */
export function setUpConfirmation(confirmation: HTMLElement): void {
  if (!new URLSearchParams(location.search).has(SAVED_PARAMETER)) return;
  history.replaceState(null, '', location.pathname);
  getElement('h2', confirmation).focus({ preventScroll: true });
  if (confirmation.dataset.status === 'yes' && !prefersReducedMotion()) void launchConfetti();
}
