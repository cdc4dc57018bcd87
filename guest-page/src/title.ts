import { getElement } from './dom';

const SCALE_STEP = 0.05;
const MIN_SCALE = 0.4;
/** Below this scale, a word that is too wide breaks instead of shrinking the whole title further. */
const MIN_UNBROKEN_SCALE = 0.6;

function isOverflowing(zone: HTMLElement, title: HTMLElement): boolean {
  const firstLine = getElement(':scope > :first-child', zone);
  const topLine = firstLine.offsetParent ? firstLine : title;
  return topLine.offsetTop < 0 || title.scrollWidth > title.clientWidth + 1;
}

function fitTitle(zone: HTMLElement): void {
  const title = getElement('.card-title', zone);
  for (let scale = 1; scale >= MIN_SCALE; scale -= SCALE_STEP) {
    title.style.setProperty('--title-scale', String(scale));
    title.classList.toggle('card-title-breakable', scale < MIN_UNBROKEN_SCALE);
    if (!isOverflowing(zone, title)) return;
  }
}

/** Shrinks the title into the scene's title zone, again whenever a font arrives or the card is resized. */
export function keepTitleFitted(zone: HTMLElement): void {
  document.fonts.addEventListener('loadingdone', () => fitTitle(zone));
  new ResizeObserver(() => fitTitle(zone)).observe(zone);
}
