import {
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  drawPaintedBand,
  drawPennantString,
  fillPath,
  strokePath,
  type DesignSource,
  type SceneNode,
} from '../../kit';
import { drawOctopus } from './octopus';
import { KELP, OCTOPUS, ORANGE, PURPLE, SAND, WATER, YELLOW } from './palette';
import { drawFish, drawJellyfish, drawKelpForest, drawReef } from './reef';

function drawWater(): SceneNode[] {
  const createWave = (y: number, x: number): string => `M${x},${y}${'q45,46 90,0'.repeat(14)}V-10H${x}Z`;
  return [
    drawPaintedBand('M-20,600C300,520 700,660 1100,570', { color: '#98dfd8' }),
    drawPaintedBand('M-20,800C300,740 700,860 1100,780', { color: '#5cc6cc' }),
    drawPaintedBand('M-20,1010C300,950 700,1070 1100,990', { color: '#2ea4bd' }),
    drawPaintedBand('M-20,1220C300,1170 700,1270 1100,1200', { color: '#1b7fa6', markCount: 24 }),
    fillPath('M300,520h70L200,1400H20ZM500,560h60L600,1400H420ZM720,540h60L1060,1400H880Z', WATER, { opacity: 0.2 }),
    drawPaintedBand('M-20,1420C300,1470 700,1480 1100,1410', { color: SAND[1], markCount: 16 }),
    fillPath(createDryBrush('M200,1510Q540,1560 900,1500', { spread: 110, count: 26, length: 130, width: 8 }), SAND[0]),
    createGroup({ oscillate: { x: 22 } }, fillPath(createWave(84, -90), '#98dfd8')),
    createGroup({ oscillate: { x: -22 } }, fillPath(createWave(36, -45), '#2ea4bd')),
  ];
}

function drawBubbles(x: number, y: number, delay: number): SceneNode {
  return createGroup(
    { x, y, timeline: { keyframes: createDrift({ y: -260, vanish: 'scale' }), delay, playsInIntro: true } },
    strokePath(
      createEllipse({ radius: 24 }) +
        createEllipse({ x: 30, y: 56, radius: 14 }) +
        createEllipse({ x: -4, y: 96, radius: 9 }) +
        'M-13,-2q2,-10 12,-11',
      '#ffffff',
      { width: 4 },
    ),
  );
}

export const design: DesignSource = {
  occasionId: 'kids-birthday',
  name: 'Under the sea',
  description:
    'A pink octopus in a party hat tosses a present and holds up a cupcake, among kelp, coral, striped fish and a dancing crab.',
  titleColor: '#a01e5a',
  accentColor: KELP[0],
  backgroundColor: WATER,
  focusY: 960,
  drawScene: () => [
    drawWater(),
    drawKelpForest(),
    drawFish({ x: 330, y: 640, scale: 0.8, rotation: 10 }, ORANGE),
    drawFish({ x: 400, y: 570, scale: 0.5, rotation: 10 }, PURPLE),
    drawPennantString('M-20,40Q280,150 560,50Q820,140 1100,30', {
      count: 15,
      colors: [ORANGE[1], YELLOW[1], OCTOPUS[1], PURPLE[1]],
      cordColor: KELP[0],
      scale: 0.95,
    }),
    drawJellyfish({ x: 980, y: 320, rotation: 8, scale: 0.95 }, [PURPLE[1], PURPLE[2], '#e6dcff']),
    drawJellyfish({ x: 160, y: 590, rotation: -10, scale: 0.6 }, OCTOPUS),
    drawFish({ x: 460, y: 660, scale: 0.44, rotation: 10 }, OCTOPUS),
    drawFish({ x: 760, y: 590, scale: 0.5, scaleX: -1 }, ORANGE),
    drawBubbles(220, 860, 120),
    drawBubbles(950, 760, 80),
    drawBubbles(760, 860, 150),
    drawBubbles(330, 1000, 40),
    drawOctopus(),
    drawReef(),
  ],
};
