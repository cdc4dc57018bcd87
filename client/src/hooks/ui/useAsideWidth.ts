import { useFoldInset } from './useFoldInset';
import { useLayoutMode } from './useLayoutMode';

/** Returns the width of the pane beyond a vertical fold, or of the right half of a tablet; otherwise 0. */
export function useAsideWidth(): number {
  const { mode, width } = useLayoutMode();
  const foldInset = useFoldInset();
  return mode === 'tablet' ? width / 2 : foldInset;
}
