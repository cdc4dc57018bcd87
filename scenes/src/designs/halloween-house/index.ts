import { createGroup, type DesignSource, type SceneNode } from '../../kit';
import { drawBat } from '../halloween-shared/motifs';
import { drawResidentGhost, drawTrickOrTreaters } from './ghosts';
import { drawForeground, drawGate, drawHill, drawSunset } from './grounds';
import { drawHouse } from './house';
import { IRON, SUNSET } from './palette';

const drawBats = (): SceneNode[] =>
  [
    { x: 250, y: 660, scale: 0.55, rotation: -14 },
    { x: 370, y: 620, scale: 0.34, rotation: 10 },
  ].map((placement, index) =>
    createGroup({ ...placement, oscillate: { x: 50, y: 26, phase: index * 0.3 } }, drawBat(IRON, index * 0.4)),
  );

export const design: DesignSource = {
  occasionId: 'halloween',
  name: 'Haunted house',
  description:
    'Two trick-or-treaters in sheets jump as a real ghost rises behind a crooked purple house, seen through an iron gate at sunset.',
  titleColor: IRON,
  accentColor: '#4c1c54',
  backgroundColor: SUNSET,
  focusY: 880,
  posterFrame: 172,
  drawScene: () => [
    drawSunset(),
    drawResidentGhost(),
    drawHill(),
    drawHouse(),
    drawBats(),
    drawGate(),
    drawTrickOrTreaters(),
    drawForeground(),
  ],
};
