import type { DesignSource } from '../../kit';
import { drawBouquet, drawEnvelopeBack, drawEnvelopeFront, drawEscapingHearts, drawLetter } from './envelope';
import { LEAF, LILAC, MINT, PAPER, RED } from './palette';
import { drawAirmailBorder, drawChocolates, drawSnail, drawStamp } from './post';

export const design: DesignSource = {
  occasionId: 'valentines-day',
  name: 'Love letter',
  description:
    'Roses, peonies and hearts burst from a red envelope inside an airmail border, while a snail delivers one more valentine.',
  titleColor: RED[0],
  accentColor: LEAF[0],
  backgroundColor: PAPER,
  focusY: 1060,
  posterFrame: 20,
  drawScene: () => [
    drawAirmailBorder(),
    drawEnvelopeBack(),
    drawLetter(),
    drawStamp({ x: 120, y: 130, rotation: -14 }, MINT),
    drawEscapingHearts(),
    drawBouquet(),
    drawEnvelopeFront(),
    drawStamp({ x: 140, y: 1470, rotation: -10 }, LILAC),
    drawChocolates(),
    drawSnail(),
  ],
};
