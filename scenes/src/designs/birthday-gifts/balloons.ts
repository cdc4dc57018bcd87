import {
  brushPath,
  createCrescent,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createRandom,
  drawSprig,
  fillPath,
  getPolarPoint,
  intersectPaths,
  mapRange,
  repeatPath,
  samplePath,
  scatterPoints,
  strokePath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { COBALT, CREAM, GOLD, GREEN, IVORY, PINK, TOMATO } from './palette';

const BALLOON = 'M0,-104C58,-104 98,-58 98,-4C98,54 46,104 0,110C-46,104 -98,54 -98,-4C-98,-58 -58,-104 0,-104Z';
const STRIPES = intersectPaths(
  'M-16,-110Q-34,0 -6,114H6Q34,0 16,-110ZM-40,-110Q-100,0 -18,114Q-150,20 -80,-110ZM40,-110Q100,0 18,114Q150,20 80,-110Z',
  BALLOON,
);
const SPOTS = createDots(scatterPoints(createEllipse({ radius: 82 }), { count: 13, minDistance: 44 }));

function drawBalloon([dark, base, light]: Tones, pattern: SceneNode[] = []): SceneNode[] {
  return [
    fillPath(BALLOON, base),
    ...pattern,
    fillPath(
      createCrescent(BALLOON, { x: -20, y: -18 }) +
        createDryBrush('M74,-10Q64,60 0,82', { spread: 26, count: 7, length: 60, width: 6 }),
      dark,
      { opacity: 0.75 },
    ),
    brushPath('M-72,-12Q-70,-60 -22,-80', light, { width: 17 }),
  ];
}

const BALLOONS = [
  drawBalloon(TOMATO),
  drawBalloon(PINK),
  drawBalloon(COBALT, [strokePath(SPOTS, CREAM, { width: 17 })]),
  drawBalloon(IVORY),
  drawBalloon(GREEN),
  drawBalloon(PINK, [fillPath(STRIPES, TOMATO[1])]),
  drawBalloon(GOLD),
];

/** Large balloons along `path`, with small ones in the gaps on its inner side. */
function drawGarland(path: string, { count, firstIndex }: { count: number; firstIndex: number }): SceneNode[] {
  const random = createRandom(path);
  const samples = samplePath(path, { count });
  const large = samples.map(({ x, y, angle, index }) => {
    const [offsetX, offsetY] = getPolarPoint(index % 2 ? 26 : -34, angle + 90);
    return createGroup(
      {
        x: x + offsetX,
        y: y + offsetY,
        scale: index % 2 ? random.getBetween(0.66, 0.82) : random.getBetween(0.95, 1.2),
        rotation: random.getJitter(24),
      },
      BALLOONS[(firstIndex + index) % BALLOONS.length],
    );
  });
  const small = samples
    .filter(({ index }) => index % 2 === 0)
    .map(({ x, y, angle, index }) => {
      const [offsetX, offsetY] = getPolarPoint(84, angle + 48);
      return createGroup(
        { x: x + offsetX, y: y + offsetY, scale: random.getBetween(0.3, 0.42) },
        BALLOONS[[6, 3, 0, 4, 1][(firstIndex + index / 2) % 5]],
      );
    });
  return [...large, ...small];
}

function drawStreamer(placement: Placement, [dark, base]: Tones): SceneNode {
  const turns = mapRange(6, (index) => ({ y: index * 46, scaleX: 1 - index * 0.08 }));
  return createGroup(
    {
      ...placement,
      enter: { delay: 50, scaleY: 0 },
      oscillate: { rotation: 3, scaleY: 0.04, phase: (placement.x ?? 0) / 700 },
    },
    fillPath(repeatPath('M20,18Q0,34 -20,42V60Q0,52 20,36Z', turns.slice(0, -1)), dark),
    fillPath(repeatPath('M-21,-4Q0,0 21,18V36Q0,18 -21,14Z', turns), base),
  );
}

export function drawBalloonArch(): SceneNode[] {
  const drawGreenery = (stems: string[]): SceneNode[][] =>
    stems.map((stem) => drawSprig(stem, { leafCount: 9, leafLength: 80, tones: GREEN, width: 24, veinCount: 2 }));
  return [
    drawStreamer({ x: 170, y: 150, rotation: -2 }, COBALT),
    drawStreamer({ x: 906, y: 90 }, TOMATO),
    createGroup(
      { pivot: [0, 1300], enter: { delay: 0, duration: 60, x: -300, fade: false }, oscillate: { rotation: 0.4 } },
      drawGreenery([
        'M40,780Q140,720 176,610',
        'M40,1110Q130,1050 170,940',
        'M200,40Q290,130 380,124',
        'M400,0Q480,90 580,90',
      ]),
      drawGarland('M26,1240C10,900 60,640 44,400C40,160 120,30 400,-10', { count: 14, firstIndex: 0 }),
    ),
    createGroup(
      {
        pivot: [1080, 1300],
        enter: { delay: 10, duration: 60, x: 300, fade: false },
        oscillate: { rotation: 0.4, phase: 0.4 },
      },
      drawGreenery(['M1040,640Q940,650 872,590', 'M1050,1000Q930,950 900,830']),
      drawGarland('M530,-34C900,-10 1050,90 1040,380C1026,640 1080,900 1050,1240', { count: 15, firstIndex: 2 }),
    ),
  ];
}
