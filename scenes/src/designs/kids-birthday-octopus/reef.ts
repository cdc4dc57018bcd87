import {
  brushPath,
  createDots,
  createEllipse,
  createGroup,
  createPoseHold,
  createStar,
  drawBrushedShape,
  drawCloudBank,
  drawShadedShape,
  drawSprig,
  fillPath,
  getContours,
  intersectPaths,
  mirrorPath,
  repeatRadially,
  samplePath,
  scatterPoints,
  strokePath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, INK, KELP, OCTOPUS, ORANGE, PURPLE, SAND, SEAWEED, YELLOW } from './palette';

const CORAL_BRANCHES =
  'M0,0V-120Q0,-170 -24,-220M0,-50Q-70,-70 -80,-150M-60,-90Q-110,-90 -126,-120M0,-80Q60,-100 62,-190M48,-124Q100,-130 110,-170M-4,-150Q20,-190 22,-240M0,-20Q80,-30 110,-84';

function drawCoral(placement: Placement, [dark, base, light]: Tones): SceneNode {
  return createGroup(
    placement,
    strokePath(CORAL_BRANCHES, dark, { width: 30 }),
    createGroup({ x: -4, y: -2 }, strokePath(CORAL_BRANCHES, base, { width: 21 })),
    strokePath(
      createDots(getContours(CORAL_BRANCHES).flatMap(({ pathData }) => samplePath(pathData, { count: 3, start: 0.5 }))),
      light,
      { width: 7 },
    ),
  );
}

function drawKelp(stem: string, tones: Tones, phase: number): SceneNode {
  const [root] = samplePath(stem, { count: 1 });
  return createGroup(
    {
      pivot: [root.x, root.y],
      enter: { delay: phase * 24, duration: 60, scaleY: 0 },
      oscillate: { rotation: 0.9, phase },
    },
    drawSprig(stem, { leafCount: 21, leafLength: 150, tones, width: 20, veinCount: 1 }),
  );
}

function drawSeaGrass(blades: string[], tones: Tones, phase: number): SceneNode {
  return createGroup(
    { pivot: [540, 1500], enter: { delay: 0, y: 500 }, oscillate: { x: 7, phase } },
    brushPath(blades.join(''), tones[1], { width: 74 }),
    brushPath(blades.join(''), tones[2], { width: 7 }),
  );
}

export const drawKelpForest = (): SceneNode[] => [
  drawSeaGrass(
    [
      'M20,900C-40,700 130,560 60,400S20,200 70,60',
      'M110,1500C40,1300 170,1200 100,1000',
      'M1060,1000C1130,800 980,700 1050,520S1010,300 1070,160',
      'M960,1500C1040,1300 940,1200 1000,1020',
    ],
    ['#3aa6a4', '#58bdb0', '#a6e4d2'],
    0.2,
  ),
  drawKelp('M10,1200C70,900 -30,700 40,440S20,220 110,150', KELP, 0),
  drawKelp('M1070,1560C1000,1200 1120,900 1040,560', KELP, 0.5),
  drawKelp('M50,1560C-20,1300 70,1100 10,860', SEAWEED, 0.3),
  drawKelp('M1040,1580C1100,1400 1020,1300 1076,1080', SEAWEED, 0.8),
];

export function drawJellyfish(placement: Placement, tones: Tones): SceneNode {
  return createGroup(
    {
      ...placement,
      enter: { delay: 36, y: 160 },
      oscillate: { y: 14, scaleX: 0.05, cycles: 2, phase: placement.scale },
    },
    strokePath('M-44,0q-20,40 0,70t-4,70M0,0q24,50 0,100t4,100M44,0q20,36 0,66t6,80', tones[0], { width: 7 }),
    brushPath('M-22,0q-20,50 2,80t-4,80M22,0q20,40 -2,80t6,60', tones[1], { width: 17 }),
    drawBrushedShape(
      'M-80,0C-88,-124 88,-124 80,0q-16,24 -32,4q-16,24 -32,2q-16,24 -32,0q-16,22 -32,-2q-16,20 -32,-4Z',
      { tones, shadeWidth: 14 },
    ),
    strokePath('M-34,-36q10,-12 20,0M14,-36q10,-12 20,0M-9,-22q9,10 18,0', INK, { width: 5 }),
  );
}

function drawCrab(): SceneNode {
  return createGroup(
    {
      x: 540,
      y: 1540,
      enter: { delay: 60, x: 700, fade: false },
      timeline: { keyframes: createPoseHold({ duration: 240, x: -70 }) },
      oscillate: { rotation: 4, cycles: 8 },
    },
    strokePath(mirrorPath('M40,0q40,-6 54,22M36,12q32,4 38,30M46,-16q36,-6 42,-36M18,-30v-26'), ORANGE[0], {
      width: 10,
    }),
    fillPath(mirrorPath('M88,-44C56,-56 62,-96 82,-102L88,-74L106,-98C124,-80 116,-48 88,-44Z'), ORANGE[1]),
    drawShadedShape(createEllipse({ y: -6, radius: 60, radiusY: 38 }), {
      tones: ORANGE,
      shadeWidth: 10,
      highlight: 'M-44,-10Q-30,-32 0,-34',
    }),
    strokePath('M-18,-60h1M18,-60h1', CREAM, { width: 25 }),
    strokePath('M-18,-62h1M18,-62h1', INK, { width: 12 }),
    strokePath('M-14,-8Q0,6 14,-8', INK, { width: 5 }),
  );
}

function drawStarfish(placement: Placement, tones: Tones): SceneNode {
  return createGroup(
    placement,
    strokePath(createStar({ radius: 56 }), tones[1], { width: 20 }),
    fillPath(createStar({ radius: 56 }), tones[1]),
    strokePath(repeatRadially('M0,-16h1M0,-32h1M0,-48h1', { count: 5 }), tones[2], { width: 8 }),
  );
}

export const drawReef = (): SceneNode[] => [
  createGroup(
    { enter: { delay: 10, y: 320, fade: false } },
    drawCoral({ x: 110, y: 1560, rotation: -6, scale: 1.15 }, ORANGE),
    drawCoral({ x: 980, y: 1580, rotation: 8, scaleX: -1.1, scaleY: 1.2 }, YELLOW),
    drawCoral({ x: 810, y: 1650, rotation: -10, scale: 0.72 }, OCTOPUS),
    drawCloudBank('M-20,1560Q120,1570 250,1640', { count: 4, radius: 84, tones: PURPLE }),
    drawCloudBank('M900,1640Q1000,1580 1100,1560', { count: 4, radius: 80, tones: PURPLE }),
    strokePath(createDots(scatterPoints('M260,1500H820V1620H260Z', { count: 40, minDistance: 24 })), SAND[0], {
      width: 7,
    }),
    drawStarfish({ x: 110, y: 1560, rotation: 14, scale: 0.9 }, YELLOW),
    drawStarfish({ x: 320, y: 1570, rotation: -14, scale: 0.56 }, OCTOPUS),
    drawStarfish({ x: 1010, y: 1570, rotation: 30, scale: 0.62 }, ORANGE),
  ),
  drawCrab(),
];

export function drawFish(placement: Placement, [dark, base]: Tones): SceneNode {
  const body = 'M-56,0C-30,-48 40,-48 64,0C40,44 -30,44 -56,0Z';
  return createGroup(
    { ...placement, enter: { delay: 50, scale: 0 }, oscillate: { x: 18, y: 5, phase: (placement.x ?? 0) / 400 } },
    fillPath('M-46,0L-92,-34Q-78,0 -92,34ZM-26,-26Q-10,-62 26,-32ZM-14,28Q-10,54 14,30Z', dark),
    fillPath(body, base),
    fillPath(intersectPaths('M-30,-50Q-16,0 -30,50h14Q-2,0 -16,-50ZM2,-50Q18,0 2,50h16Q34,0 18,-50Z', body), CREAM),
    strokePath('M42,-6h1', INK, { width: 11 }),
  );
}
