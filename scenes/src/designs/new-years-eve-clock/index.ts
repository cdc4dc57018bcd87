import { type DesignSource } from '../../kit';
import { CREAM, GOLD, MIDNIGHT } from './palette';
import { drawRevelers } from './revelers';
import { drawConfetti, drawSky, drawTown } from './sky';
import { drawClockTower } from './tower';

export const design: DesignSource = {
  occasionId: 'new-years-eve',
  name: 'Stroke of midnight',
  description:
    'A tower clock ticks to twelve, its bell rings, and four friends in party hats raise their glasses as fireworks burst over the rooftops.',
  titleColor: CREAM,
  accentColor: GOLD[1],
  backgroundColor: MIDNIGHT,
  focusY: 1130,
  posterFrame: 170,
  drawScene: () => [drawSky(), drawTown(), drawClockTower(), drawConfetti(), drawRevelers()],
};
