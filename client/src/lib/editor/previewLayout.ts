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

/**
 * Arranges the card and the details in `bounds`: side by side when `bounds` is wider than tall. With `isSplitAtCenter`
 * they are side by side in equal columns, so that a vertical fold lies between them.
 */
export function getPreviewLayout(bounds: Size, isSplitAtCenter = false): PreviewLayout {
  if (!isSplitAtCenter && bounds.width <= bounds.height) {
    const cardHeight = Math.max(bounds.height - DETAILS_HEIGHT, bounds.height * MIN_CARD_HEIGHT_RATIO);
    const cardWidth = getFittingWidth({ ...bounds, height: cardHeight }, CARD_ASPECT_RATIO);
    const detailsWidth = Math.min(bounds.width, Math.max(cardWidth, MIN_DETAILS_WIDTH));
    return { isSideBySide: false, cardWidth, cardColumnWidth: cardWidth, detailsWidth };
  }

  const contentWidth = bounds.width - spacing.xxxl;
  const cardWidth = getFittingWidth({ ...bounds, width: contentWidth / 2 }, CARD_ASPECT_RATIO);
  const cardColumnWidth = isSplitAtCenter ? contentWidth / 2 : cardWidth;
  const detailsWidth = isSplitAtCenter ? contentWidth / 2 : Math.min(MAX_DETAILS_WIDTH, contentWidth - cardWidth);
  return { isSideBySide: true, cardWidth, cardColumnWidth, detailsWidth };
}
