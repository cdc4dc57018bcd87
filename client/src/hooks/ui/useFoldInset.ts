import { useLayoutMode } from './useLayoutMode';

/** Returns the right inset that keeps a centred column off a vertical fold; 0 when there is no such fold. */
export function useFoldInset(): number {
  const { mode, fold, width } = useLayoutMode();
  return mode === 'book' && fold ? width - fold.bounds.x : 0;
}
