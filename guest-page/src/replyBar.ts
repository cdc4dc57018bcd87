import { getElement } from './dom';

/** The bar is a shortcut to the reply section, so it leaves once that section is on screen or has been passed. */
export function setUpReplyBar(bar: HTMLElement): void {
  const observer = new IntersectionObserver(
    (entries) => bar.toggleAttribute('data-dismissed', entries.at(-1)?.isIntersecting),
    { rootMargin: '100000px 0px -120px' },
  );
  observer.observe(getElement('#reply'));
}
