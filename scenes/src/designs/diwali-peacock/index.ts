import {
  createEllipse,
  createGroup,
  drawMarigold,
  drawPaintedShape,
  fillPath,
  repeatRadially,
  samplePath,
  strokePath,
  type DesignSource,
  type Placement,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { drawBorder, drawCornerMandala, drawDiya, drawMarigoldHeap, drawStarLantern, drawSteps } from './courtyard';
import { EMERALD, GOLD, IVORY, ROSE, SAFFRON } from './palette';
import { drawPeacock } from './peacock';

const DIYAS: Placement[] = [
  { x: 240, y: 1384, scale: 0.9 },
  { x: 350, y: 1556 },
  { x: 540, y: 1566, scale: 0.8 },
  { x: 730, y: 1556 },
  { x: 840, y: 1384, scale: 0.9 },
];

function drawFirework(placement: Placement, { color, delay }: { color: string; delay: number }): SceneNode {
  return createGroup(
    {
      ...placement,
      enter: { delay: 80, duration: 36, scale: 0 },
      timeline: {
        keyframes: [
          { frame: 0, scale: 0, easing: 'settle' },
          { frame: 60, scale: 1 },
          { frame: 90, opacity: 1 },
          { frame: 120, opacity: 0 },
        ],
        cycles: 2,
        delay,
      },
    },
    fillPath(repeatRadially('M14,0Q50,-9 56,0Q50,9 14,0Z', { count: 12 }), color),
    strokePath(repeatRadially('M66,0h1', { count: 12, phase: 15 }), GOLD[0], { width: 7 }),
  );
}

function drawGarland(): SceneNode {
  const beads = ['M150,70Q290,220 410,76', 'M410,76Q540,220 670,76', 'M670,76Q790,220 930,70'].flatMap((swag) =>
    samplePath(swag, { count: 10 }),
  );
  const marigolds = [drawMarigold(SAFFRON), drawMarigold(GOLD)];
  return createGroup(
    { enter: { delay: 20, y: -180, fade: false } },
    beads.map(({ x, y, index }) => createGroup({ x, y, scale: 0.7, rotation: x }, marigolds[index % 2])),
  );
}

function drawScene(): SceneChild[] {
  return [
    drawPaintedShape(createEllipse({ x: 540, y: 1200, radius: 600, radiusY: 640 }), {
      color: '#fbd288',
      markCount: 40,
    }),
    drawFirework({ x: 290, y: 590, scale: 0.9 }, { color: SAFFRON[1], delay: 40 }),
    drawFirework({ x: 794, y: 580, scale: 0.8 }, { color: ROSE[1], delay: 80 }),
    drawGarland(),
    drawBorder(),
    drawStarLantern(160, 540, ROSE),
    drawStarLantern(922, 500, SAFFRON),
    drawCornerMandala(20),
    drawCornerMandala(1060),
    drawSteps(),
    drawPeacock(),
    DIYAS.map(drawDiya),
    drawMarigoldHeap(1),
    drawMarigoldHeap(-1),
  ];
}

export const design: DesignSource = {
  occasionId: 'diwali',
  name: 'Peacock of lights',
  description:
    'A peacock fans a tail in which every feather holds a lit diya, with star lanterns above and marigolds at its feet.',
  titleColor: ROSE[0],
  accentColor: EMERALD[0],
  backgroundColor: IVORY,
  focusY: 1010,
  drawScene,
};
