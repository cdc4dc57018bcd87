import {
  createDryBrush,
  createGroup,
  createRandom,
  createScallop,
  drawAnemone,
  drawDaisy,
  drawLeaves,
  drawSpike,
  drawSprig,
  fillPath,
  roughenPath,
  type Placement,
  type SceneNode,
} from '../../kit';
import { AMBER, CREAM, INK, LEAF, LIT_LEAF, LUPIN, NIGHT_LEAF, PINK } from './palette';

const DAISY = drawDaisy({ petalColor: CREAM, centerColor: AMBER, shadeColor: '#c97c22' });
const POPPY = drawAnemone({ tones: ['#b8323a', '#e8604e', '#f88a68'], centerColor: INK, stamenColor: AMBER });

const drawLargeLeaves = (placements: Placement[]): SceneNode[] =>
  drawLeaves(placements, { tones: LEAF, width: 25, veinCount: 4 });

export function drawTree(): SceneNode {
  return createGroup(
    { enter: { delay: 0, duration: 70, x: -60 } },
    fillPath(
      roughenPath(
        'M-10,1230L110,1226C40,1170 44,900 58,700C64,560 70,420 130,250L210,110L190,100L84,280L70,60H30L24,420L-10,380Z',
        { amplitude: 2, step: 20 },
      ),
      '#16262f',
    ),
    fillPath(
      createDryBrush('M26,1160C20,900 34,640 52,440', { spread: 32, count: 22, length: 110, width: 4 }),
      '#4a4458',
    ),
    fillPath(createScallop({ radius: 210, lobeCount: 15, depth: 0.09 }), NIGHT_LEAF[0]),
    ['M0,20Q260,0 520,50', 'M0,140Q50,300 20,480', 'M60,40Q200,90 330,120'].flatMap((stem) =>
      drawSprig(stem, { leafCount: 13, leafLength: 92, tones: NIGHT_LEAF, width: 27 }),
    ),
    createGroup(
      { oscillate: { rotation: 1.4 } },
      drawSprig('M-10,80Q130,200 120,420', { leafCount: 12, leafLength: 78, tones: LEAF, width: 25 }),
      drawSprig('M60,-10Q230,90 420,84', { leafCount: 12, leafLength: 74, tones: LEAF, width: 25 }),
      drawSprig('M10,20Q130,80 176,210', { leafCount: 9, leafLength: 64, tones: LIT_LEAF, width: 24 }),
    ),
  );
}

export function drawLeftFlowerBed(): SceneNode {
  const random = createRandom('flower bed');
  return createGroup(
    { enter: { delay: 16, duration: 70, y: 120 } },
    drawSprig('M120,1650Q300,1580 500,1606', { leafCount: 13, leafLength: 90, tones: NIGHT_LEAF }),
    drawLeaves(
      [-170, -135, -100, -70, -40, -12].map((rotation) => ({
        x: 44,
        y: 1250,
        rotation,
        scale: random.getBetween(0.9, 1.2),
      })),
      { tones: LEAF, width: 15 },
    ),
    drawSprig('M10,1600Q-10,1420 30,1280', { leafCount: 9, leafLength: 100, tones: NIGHT_LEAF }),
    createGroup(
      { pivot: [60, 1620], oscillate: { rotation: 1.3, phase: 0.2 } },
      drawSpike('M50,1600Q40,1360 74,1150', { rowCount: 13, floretLength: 44, tones: LUPIN, stemColor: LEAF[1] }),
      drawSpike('M100,1620Q130,1440 166,1290', { rowCount: 11, floretLength: 38, tones: PINK, stemColor: LEAF[1] }),
    ),
    drawLargeLeaves([
      { x: 30, y: 1580, rotation: -80, scale: 1.8 },
      { x: 120, y: 1630, rotation: -34, scale: 1.9 },
      { x: 70, y: 1600, rotation: -52, scale: 1.6 },
    ]),
    createGroup({ x: 74, y: 1552, scale: 0.72, scaleY: 0.88, rotation: -31 }, POPPY),
    createGroup({ x: 196, y: 1586, scale: 0.44, scaleY: 0.88, rotation: 21 }, DAISY),
    createGroup({ x: 284, y: 1560, scale: 0.3, scaleY: 0.88, rotation: -31 }, DAISY),
  );
}

export function drawRightFlowerBed(): SceneNode {
  return createGroup(
    { enter: { delay: 24, duration: 70, y: 120 } },
    drawSprig('M1080,1620Q1090,1440 1040,1290', { leafCount: 11, leafLength: 100, tones: NIGHT_LEAF }),
    drawSprig('M960,1650Q800,1590 640,1610', { leafCount: 11, leafLength: 90, tones: NIGHT_LEAF }),
    drawSprig('M1030,1640Q990,1520 1000,1390', { leafCount: 11, leafLength: 70, tones: LIT_LEAF, width: 18 }),
    drawLargeLeaves([
      { x: 1040, y: 1630, rotation: -150, scale: 1.8 },
      { x: 1080, y: 1580, rotation: -110, scale: 1.5 },
    ]),
    createGroup({ x: 1040, y: 1490, scale: 0.48, scaleY: 0.88, rotation: 25 }, POPPY),
    createGroup({ x: 960, y: 1584, scale: 0.56, scaleY: 0.88, rotation: 15 }, POPPY),
    createGroup({ x: 1056, y: 1596, scale: 0.38, scaleY: 0.88, rotation: -29 }, DAISY),
    createGroup({ x: 862, y: 1600, scale: 0.28, scaleY: 0.88, rotation: -13 }, DAISY),
  );
}
