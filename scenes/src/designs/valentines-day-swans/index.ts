import type { DesignSource } from '../../kit';
import { drawCornerRoses, drawLaceHeart, drawLake, drawRoseBank, drawWaterLily } from './garden';
import { CREAM, CRIMSON } from './palette';
import { drawRisingHearts, drawSwans, KISS_FRAME } from './swans';

export const design: DesignSource = {
  occasionId: 'valentines-day',
  name: 'Two swans',
  description:
    'Two swans glide together until their necks form a heart, in front of a lace valentine on a lake edged with roses.',
  titleColor: CREAM,
  accentColor: '#ffe4d0',
  backgroundColor: CRIMSON,
  isCover: true,
  focusY: 1020,
  posterFrame: KISS_FRAME + 92,
  drawScene: () => [
    drawLaceHeart(),
    drawLake(),
    drawSwans(),
    drawRisingHearts(),
    drawWaterLily(),
    drawRoseBank(1),
    drawRoseBank(-1),
    drawCornerRoses(1),
    drawCornerRoses(-1),
  ],
};
