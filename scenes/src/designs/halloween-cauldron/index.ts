import { type DesignSource } from '../../kit';
import { drawCauldron } from './cauldron';
import { drawCellar, drawHerbs, drawShelves, drawSpellBook, drawSpider, drawToadstools, drawWeb } from './cellar';
import { BONE, BREW, NIGHT } from './palette';
import { drawToad } from './toad';
import { drawVapor, drawWindow } from './vapor';

export const design: DesignSource = {
  occasionId: 'halloween',
  name: 'Witch’s brew',
  description:
    'A smiling ghost rises from a cauldron in curls of green vapor, under a moonlit window, while a toad in a witch’s hat catches a moth.',
  titleColor: BONE,
  accentColor: BREW[2],
  backgroundColor: NIGHT,
  focusY: 890,
  posterFrame: 70,
  drawScene: () => [
    drawCellar(),
    drawWeb({}),
    drawWeb({ x: 1080, rotation: 90, scale: 0.85 }),
    drawWindow(),
    drawHerbs(),
    drawSpider(),
    drawShelves(),
    drawVapor(),
    drawCauldron(),
    drawSpellBook(),
    drawToad(),
    drawToadstools(),
  ],
};
