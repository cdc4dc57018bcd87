import { spacing } from '@/constants/spacing';
import { CARD_ASPECT_RATIO } from '@/constants/card';
import { getFittingWidth, type Size } from '@/lib/layout';

export interface PreviewLayout {
  isSideBySide: boolean;
  cardWidth: number;
  cardColumnWidth: number;
  detailsWidth: number;
}

const MAX_DETAILS_WIDTH = 420;
const MIN_DETAILS_WIDTH = 340;
/** The height left below the card for the date, the place and the start of the message. */
const DETAILS_HEIGHT = 220;
const MIN_CARD_HEIGHT_RATIO = 0.6;

/** A fold that must lie between the card and the details. `distanceFromTop` is measured from the top of the bounds. */
export type PreviewFold = { orientation: 'vertical' } | { orientation: 'horizontal'; distanceFromTop: number };

function getStackedLayout(width: number, cardHeight: number): PreviewLayout {
  const cardWidth = getFittingWidth({ width, height: cardHeight }, CARD_ASPECT_RATIO);
  const detailsWidth = Math.min(width, Math.max(cardWidth, MIN_DETAILS_WIDTH));
  return { isSideBySide: false, cardWidth, cardColumnWidth: cardWidth, detailsWidth };
}

/** Arranges the card and the details in `bounds`: on either side of `fold`, or side by side when `bounds` is wide. */
export function getPreviewLayout(bounds: Size, fold?: PreviewFold): PreviewLayout {
  const { width, height } = bounds;
  if (fold?.orientation === 'horizontal') return getStackedLayout(width, fold.distanceFromTop - spacing.md);
  if (!fold && width <= height) {
    return getStackedLayout(width, Math.max(height - DETAILS_HEIGHT, height * MIN_CARD_HEIGHT_RATIO));
  }

  const columnWidth = (width - spacing.xxxl) / 2;
  const cardWidth = getFittingWidth({ width: columnWidth, height }, CARD_ASPECT_RATIO);
  if (fold) return { isSideBySide: true, cardWidth, cardColumnWidth: columnWidth, detailsWidth: columnWidth };
  const detailsWidth = Math.min(MAX_DETAILS_WIDTH, 2 * columnWidth - cardWidth);
  return { isSideBySide: true, cardWidth, cardColumnWidth: cardWidth, detailsWidth };
}
