import { type DesignSource } from '../../kit';
import { drawCauldron, drawVapor } from './cauldron';
import { drawCellar, drawHerbs, drawShelves, drawSpellBook, drawSpider, drawToadstools, drawWeb } from './cellar';
import { VAPOR } from './palette';
import { drawToad } from './toad';

export const design: DesignSource = {
  occasionId: 'halloween',
  name: 'Witch’s brew',
  description:
    'A cauldron stirs itself under a cloud of green vapor, between shelves of potions, while a toad in a witch’s hat catches a moth.',
  titleColor: '#3c1c64',
  accentColor: '#1c4c3c',
  backgroundColor: VAPOR[2],
  focusY: 1100,
  posterFrame: 70,
  drawScene: () => [
    drawCellar(),
    drawWeb({}),
    drawWeb({ x: 1080, rotation: 90, scale: 0.85 }),
    drawVapor(),
    drawHerbs(),
    drawSpider(),
    drawShelves(),
    drawCauldron(),
    drawSpellBook(),
    drawToad(),
    drawToadstools(),
  ],
};
