import { CANVAS_HEIGHT, CANVAS_WIDTH } from '@festoon/scenes/catalog';

import { radii } from '@/constants/spacing';

/** Width over height of an uncropped card. */
export const CARD_ASPECT_RATIO = CANVAS_WIDTH / CANVAS_HEIGHT;

export function getCardRadius(cardWidth: number): number {
  return Math.min(radii.card, Math.max(radii.field, cardWidth / 14));
}
