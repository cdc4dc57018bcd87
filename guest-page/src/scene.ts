import type { AnimationItem } from 'lottie-web';
import { getDataAttribute, getElement, prefersReducedMotion } from './dom';

interface SceneData {
  markers: { cm: string; tm: number; dr: number }[];
}

async function fetchScene(url: string): Promise<SceneData> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Scene request failed with status=${response.status}`);
  return response.json();
}

/** Plays the intro once and then repeats the `loop` marker. */
async function loadAnimation(card: HTMLElement): Promise<AnimationItem> {
  const [{ lottie }, animationData] = await Promise.all([
    import('./player'),
    fetchScene(getDataAttribute(card, 'sceneUrl')),
  ]);
  const loop = animationData.markers.find(({ cm }) => cm === 'loop');
  if (!loop) throw new Error('Scene has no marker named loop');

  const container = getElement('.card-scene', card);
  const animation = lottie.loadAnimation({ container, renderer: 'svg', loop: true, autoplay: false, animationData });
  // Without subframes, a 120 Hz screen does not double the work.
  animation.setSubframe(false);
  animation.playSegments(
    [
      [0, loop.tm],
      [loop.tm, loop.tm + loop.dr],
    ],
    true,
  );
  return animation;
}

function controlPlayback(card: HTMLElement, animation: AnimationItem): void {
  const toggle = getElement('.card-toggle', card);
  let isPaused = false;
  let isOnScreen = true;

  const updatePlayback = (): void => {
    card.dataset.sceneState = isPaused ? 'paused' : 'playing';
    toggle.ariaLabel = isPaused ? 'Play animation' : 'Pause animation';
    if (isOnScreen && !isPaused) animation.play();
    else animation.pause();
  };
  toggle.addEventListener('click', () => {
    isPaused = !isPaused;
    updatePlayback();
  });
  new IntersectionObserver((entries) => {
    isOnScreen = entries.at(-1)?.isIntersecting ?? isOnScreen;
    updatePlayback();
  }).observe(card);
}

function showPoster(card: HTMLElement): void {
  getElement<HTMLImageElement>('.card-still', card).src = getElement<HTMLSourceElement>('source', card).srcset;
}

/** Under reduced motion the markup already shows the poster, and neither the player nor the scene is downloaded. */
export async function playScene(card: HTMLElement): Promise<void> {
  if (prefersReducedMotion()) return;
  // The fonts get the bandwidth first. `document.fonts.ready` would also wait for them, but forces an extra layout.
  await new Promise((resolve) => addEventListener('load', resolve, { once: true }));
  try {
    controlPlayback(card, await loadAnimation(card));
  } catch (error) {
    console.warn('Scene failed to load; showing the poster', error);
    showPoster(card);
  }
}
