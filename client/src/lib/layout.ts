/**
 * `book`: a vertical fold, flat or half-opened. `tabletop`: a horizontal fold, half-opened.
 * `stacked`: a horizontal fold across a large screen that lies flat.
 */
export type LayoutMode = 'phone' | 'tablet' | 'book' | 'tabletop' | 'stacked';

export interface Size {
  width: number;
  height: number;
}

interface FoldPosture {
  state: 'flat' | 'halfOpened';
  orientation: 'horizontal' | 'vertical';
}

const TABLET_MIN_WIDTH = 700;
const LARGE_FOLDABLE_MIN_WIDTH = 600;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 5;
const EMPTY_ARTWORK_HEIGHT_RATIO = 0.37;
const EMPTY_ARTWORK_MIN_HEIGHT = 120;
/** The header, the text, the button and the tab bar around an empty tab's artwork. */
const EMPTY_TAB_RESERVED_HEIGHT = 420;

export function getLayoutMode(windowWidth: number, fold: FoldPosture | null): LayoutMode {
  if (fold?.orientation === 'vertical') return 'book';
  if (fold?.state === 'halfOpened') return 'tabletop';
  // A flip phone that lies flat has a horizontal fold too, and is an ordinary phone.
  if (fold !== null && windowWidth >= LARGE_FOLDABLE_MIN_WIDTH) return 'stacked';
  return windowWidth >= TABLET_MIN_WIDTH ? 'tablet' : 'phone';
}

export interface GridLayout {
  columnCount: number;
  itemWidth: number;
}

/** Divides `width` into 2 to 5 equal columns, as many as are at least `minItemWidth` wide. */
export function getGridLayout(width: number, minItemWidth: number, gap: number): GridLayout {
  const fittingCount = Math.floor((width + gap) / (minItemWidth + gap));
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(MIN_COLUMN_COUNT, fittingCount));
  return { columnCount, itemWidth: Math.floor((width - gap * (columnCount - 1)) / columnCount) };
}

/** Returns the height for an empty tab's artwork that leaves its button above the tab bar. */
export function getEmptyArtworkHeight(windowHeight: number): number {
  const freeHeight = Math.max(EMPTY_ARTWORK_MIN_HEIGHT, windowHeight - EMPTY_TAB_RESERVED_HEIGHT);
  return Math.min(windowHeight * EMPTY_ARTWORK_HEIGHT_RATIO, freeHeight);
}

/** Returns the width of the largest rectangle of `aspectRatio` (width over height) that fits in `bounds`. */
export function getFittingWidth(bounds: Size, aspectRatio: number): number {
  return Math.max(0, Math.floor(Math.min(bounds.width, bounds.height * aspectRatio)));
}
