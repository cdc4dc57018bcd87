import { Dimensions } from 'react-native';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

const TEXT_SELECTOR = '#root :is([dir="auto"], [dir="auto"] > span)';

/** react-native-web drops the font scaling props, so they are read from the components that rendered `element`. */
function getMaxMultiplier(element: Element): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: ReactFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Scales all text as a phone's font size setting does, and reports `fontScale` through `Dimensions`. */
export function applyFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  const scaledElements = new WeakSet<Element>();

  function scaleNewElements(): void {
    const newElements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].filter(
      (element) => !scaledElements.has(element),
    );
    // All sizes are read first, because nested text inherits from its parent.
    const measurements = newElements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, multiplier: Math.min(fontScale, getMaxMultiplier(element)) };
    });
    for (const { element, fontSize, lineHeight, multiplier } of measurements) {
      scaledElements.add(element);
      if (multiplier === 1) continue;
      element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
      element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
    }
  }

  new MutationObserver(scaleNewElements).observe(document.body, { childList: true, subtree: true });
}
