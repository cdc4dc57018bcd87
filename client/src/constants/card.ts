import { CANVAS_HEIGHT, CANVAS_WIDTH } from '@festoon/scenes/catalog';

/** Width over height of an uncropped invitation card. */
export const CARD_ASPECT_RATIO = CANVAS_WIDTH / CANVAS_HEIGHT;
