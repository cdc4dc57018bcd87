import {
  createDrift,
  createDryBrush,
  createGroup,
  createHeart,
  drawCloudBank,
  drawDaisy,
  drawFlorets,
  drawLeaves,
  drawPaintedBand,
  drawSpike,
  fillPath,
  mapRange,
  scatterPoints,
  stampPath,
  strokePath,
  type DesignSource,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { drawUmbrellaBoat } from './ducks';
import { BLUE, CREAM, PEACH, SAGE, SKY, WOOD, YOLK } from './palette';
import { drawQuilt } from './quilt';

const POND: Tones = ['#3c8c9c', '#62b4b8', '#c8ecdc'];

const drawPond = (): SceneChild[] => [
  drawPaintedBand('M-20,600Q540,540 1100,590', { color: '#bcdcea', markCount: 20 }),
  drawPaintedBand('M-20,780Q540,820 1100,760', { color: '#94c4e0', markCount: 20 }),
  drawCloudBank('M100,1040Q540,1130 980,1030', { count: 11, radius: 80, tones: ['#2c5c48', SAGE[0], SAGE[1]] }),
  drawFlorets(scatterPoints('M150,1020Q540,1110 930,1010V1110H150Z', { count: 26, minDistance: 40 }), {
    radius: 13,
    color: PEACH[2],
    centerColor: PEACH[0],
  }),
  drawPaintedBand('M-20,1130H1100', { color: POND[0], markCount: 12 }),
];

const drawNearWater = (): SceneChild[] => [
  createGroup(
    {
      timeline: {
        keyframes: [
          { frame: 0, x: 0, easing: 'linear' },
          { frame: 240, x: -180 },
        ],
        playsInIntro: true,
      },
    },
    fillPath(`M0,1340${'q45,34 90,0'.repeat(14)}V1500H0Z`, POND[1]),
    strokePath(`M0,1340${'q45,34 90,0'.repeat(14)}`, POND[2], { width: 9 }),
  ),
  fillPath(createDryBrush('M260,1400H820M340,1446H760', { spread: 30, count: 10, length: 150, width: 7 }), POND[2]),
];

const drawRain = (): SceneNode[] =>
  mapRange(3, (index) =>
    createGroup(
      {
        timeline: {
          keyframes: createDrift({ y: 110, duration: 120 }),
          cycles: 2,
          delay: index * 40 + 20,
          playsInIntro: true,
        },
      },
      fillPath(
        stampPath(
          index === 1 ? createHeart({ radius: 17 }) : 'M0,-22C20,4 14,16 0,16C-14,16 -20,4 0,-22Z',
          scatterPoints('M170,550H440V740H170ZM700,550H910V740H700Z', { count: 7, minDistance: 90, seed: index }),
          { rotationError: 8 },
        ),
        [CREAM, PEACH[0], BLUE[0]][index],
      ),
    ),
  );

const drawReeds = (side: number): SceneNode =>
  createGroup(
    {
      x: 540 - side * 400,
      y: 1200,
      scaleX: side,
      enter: { delay: 8, scale: 0 },
      oscillate: { rotation: 1.5, phase: side / 4 },
    },
    drawLeaves(
      [-88, -80, -70].map((rotation, index) => ({ rotation, scale: 3.9 - index * 0.7 })),
      { tones: ['#2c5c48', SAGE[0], SAGE[2]], width: 6 },
    ),
    strokePath('M10,0Q10,-220 40,-430', SAGE[0], { width: 6 }),
    strokePath('M28,-330L37,-400', WOOD[0], { width: 24 }),
  );

function drawDaisyClump(placement: Placement): SceneNode {
  const daisy = drawDaisy({ petalColor: CREAM, centerColor: YOLK[1], shadeColor: YOLK[0] });
  return createGroup(
    { ...placement, enter: { delay: 14, scale: 0 }, oscillate: { rotation: 3 } },
    drawSpike('M10,0Q0,-120 20,-230', { rowCount: 9, floretLength: 30, tones: BLUE, stemColor: SAGE[0] }),
    drawLeaves(
      [-110, -70, -40, -14].map((rotation) => ({ rotation, scale: 1.3 })),
      { tones: ['#2c5c48', SAGE[0], SAGE[2]], width: 18 },
    ),
    createGroup({ x: 44, y: -84, scale: 0.42 }, daisy),
    createGroup({ x: 104, y: -30, scale: 0.32 }, daisy),
  );
}

export const design: DesignSource = {
  occasionId: 'baby-shower',
  name: 'Little ducks',
  description:
    'Three ducklings sail an upturned umbrella through a shower of raindrops and hearts, inside a patchwork quilt.',
  titleColor: '#2f5486',
  accentColor: '#a04434',
  backgroundColor: SKY,
  focusY: 1070,
  drawScene: () => [
    drawPond(),
    drawRain(),
    [1, -1].map(drawReeds),
    drawUmbrellaBoat(),
    drawNearWater(),
    drawDaisyClump({ x: 160, y: 1486, scale: 1.15 }),
    drawDaisyClump({ x: 930, y: 1490, scaleX: -1 }),
    drawQuilt(),
  ],
};
