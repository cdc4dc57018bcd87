import { type DesignSource } from '../../kit';
import { CREAM, GOLD, MIDNIGHT } from './palette';
import { drawConfetti, drawDistantTown, drawNearTown, drawSky } from './sky';
import { drawClockTower } from './tower';

export const design: DesignSource = {
  occasionId: 'new-years-eve',
  name: 'Stroke of midnight',
  description:
    'A tower clock ticks to twelve, its bell rings, and friends cheer from the balcony as fireworks burst over the rooftops.',
  titleColor: CREAM,
  accentColor: GOLD[1],
  backgroundColor: MIDNIGHT,
  focusY: 1000,
  posterFrame: 170,
  drawScene: () => [drawSky(), drawDistantTown(), drawClockTower(), drawNearTown(), drawConfetti()],
};
