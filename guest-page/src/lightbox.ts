import { getElement, getElements, getScrollBehavior } from './dom';

const STEP_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function setUpLightbox(dialog: HTMLDialogElement): void {
  const track = getElement('.lightbox-track', dialog);
  const stepButtons = getElements<HTMLButtonElement>('button[value]', dialog);
  const photoCount = track.childElementCount;

  const getIndex = (): number => Math.round(track.scrollLeft / track.clientWidth);
  const updateControls = (): void => {
    const index = getIndex();
    getElement('output', dialog).textContent = `${index + 1} of ${photoCount}`;
    for (const button of stepButtons) {
      button.ariaDisabled = String(index === (Number(button.value) < 0 ? 0 : photoCount - 1));
    }
  };
  const scrollByStep = (step: number): void => {
    track.scrollTo({ left: (getIndex() + step) * track.clientWidth, behavior: getScrollBehavior() });
  };

  getElements('.print').forEach((link, index) =>
    link.addEventListener('click', (event) => {
      event.preventDefault();
      dialog.showModal();
      track.scrollTo({ left: index * track.clientWidth, behavior: 'instant' });
      updateControls();
    }),
  );
  stepButtons.forEach((button) => button.addEventListener('click', () => scrollByStep(Number(button.value))));
  track.addEventListener('scroll', updateControls);
  dialog.addEventListener('keydown', (event) => {
    const step = STEP_BY_KEY[event.key];
    if (step === undefined) return;
    event.preventDefault();
    scrollByStep(step);
  });
}
