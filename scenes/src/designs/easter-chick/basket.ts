import {
  brushPath,
  createBlob,
  createCrescent,
  createDots,
  createGroup,
  createHop,
  createPopIn,
  createRandom,
  createStripes,
  drawAnemone,
  drawDaisy,
  drawShadedShape,
  drawSprig,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  samplePath,
  strokePath,
  transformPath,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CORAL, CREAM, drawEgg, LEAF, LILAC, PINK, YELLOW, type EggOptions } from '../easter-shared/spring';

const WICKER: Tones = ['#a0602c', '#dca45c', '#f8d898'];

export function drawHandle(): SceneNode {
  const handle = 'M190,1240C90,900 70,520 130,300C170,150 330,96 540,96S910,150 950,300C1010,520 990,900 890,1240';
  const twists = samplePath(handle, { count: 66 }).map(({ x, y, angle }) => ({ x, y, rotation: angle + 36 }));
  return createGroup(
    { pivot: [540, 1240], enter: { delay: 0, duration: 50, scaleY: 0.1, fade: false } },
    strokePath(handle, WICKER[0], { width: 46 }),
    strokePath(
      repeatPath(
        'M-20,0H20',
        twists.filter((_, index) => index % 3),
      ),
      WICKER[1],
      { width: 22 },
    ),
    strokePath(
      repeatPath(
        'M-18,-4H10',
        twists.filter((_, index) => index % 3),
      ),
      WICKER[2],
      { width: 7 },
    ),
    strokePath(
      repeatPath(
        'M-22,0H22',
        twists.filter((_, index) => index % 3 === 0),
      ),
      PINK[1],
      { width: 24 },
    ),
  );
}

export function drawClimbingBlossoms(): SceneNode[] {
  const stems = ['M150,1060C110,860 80,680 104,480', 'M950,1000C1000,760 1010,480 950,300S760,100 600,96'];
  return stems.map((stem, index) => {
    const blossoms = samplePath(stem, { count: 4 + index * 3, start: 0.25, end: 0.9 });
    return createGroup(
      { enter: { delay: 44 + index * 10, duration: 30 } },
      drawSprig(stem, { leafCount: 11 + index * 12, leafLength: 84, tones: ['#54a064', '#88c878', LEAF[2]] }),
      blossoms.map(({ x, y, index: position }) =>
        createGroup(
          { x: x + (position % 2 ? 14 : -10), y, scale: position % 2 ? 0.44 : 0.62, rotation: y },
          position % 2
            ? drawAnemone({ tones: PINK, centerColor: YELLOW[0] })
            : drawDaisy({ petalColor: CREAM, centerColor: YELLOW[1], shadeColor: YELLOW[0] }),
        ),
      ),
    );
  });
}

export function drawBow(): SceneNode {
  const loop = 'M0,0C40,-70 130,-96 160,-50C180,0 150,50 100,44Q40,36 0,0Z';
  const tails =
    'M0,0C-50,60 -10,150 -70,250L-30,240L-10,276C50,170 0,90 14,0ZM0,0C80,20 130,-10 220,30L200,-6L232,-30C140,-60 80,-20 0,-14Z';
  return createGroup(
    {
      x: 196,
      y: 170,
      enter: { delay: 40, duration: 40, scale: 0, rotation: -40, easing: 'overshoot' },
      oscillate: { rotation: 2 },
    },
    fillPath(transformPath(tails, { rotation: 8, x: -30, y: -38 }), PINK[0]),
    createGroup(
      { rotation: -42, x: -14, y: -20 },
      [1, -1].map((scaleX) =>
        createGroup(
          { scaleX },
          drawShadedShape(loop, { tones: PINK, shadeWidth: 10 }),
          brushPath('M14,-2Q60,-26 104,-20', PINK[0], { width: 18 }),
          strokePath('M80,-50h1M126,-52h1M140,-10h1M104,16h1M62,10h1', CREAM, { width: 12 }),
        ),
      ),
      drawShadedShape(createBlob({ radius: 28, radiusY: 34 }), { tones: PINK, shadeWidth: 8 }),
    ),
  );
}

function drawNapkin(): SceneNode[] {
  const napkin = 'M330,1250H760Q680,1380 560,1450Q420,1380 330,1250Z';
  return [
    strokePath(createDots(samplePath('M336,1262Q420,1380 560,1450Q680,1380 754,1262', { count: 21 })), CREAM, {
      width: 32,
    }),
    fillPath(napkin, CREAM),
    ...[45, -45].map((rotation) =>
      fillPath(createStripes(napkin, { width: 22, rotation }), BLUE[0], { opacity: 0.42 }),
    ),
  ];
}

export function drawBasket(): SceneNode {
  const body = 'M160,1210Q540,1290 920,1210C910,1380 860,1480 790,1520Q540,1580 290,1520C220,1480 170,1380 160,1210Z';
  const weave = mapRange(8, (row) => {
    const inset = 16 + row ** 2 * 2.2;
    const y = 1250 + row * 36;
    return samplePath(`M${190 + inset},${y}Q540,${y + 84} ${890 - inset},${y}`, { count: 15 })
      .filter(({ index }) => (index + row) % 2 === 0)
      .map(({ x, y: sampleY, angle }) => ({ x, y: sampleY, rotation: angle, scale: 1 - row * 0.045 }));
  }).flat();
  const rim = 'M160,1206Q540,1296 920,1206';
  const braid = samplePath(rim, { count: 21 }).map(({ x, y, angle }) => ({ x, y, rotation: angle - 38 }));
  return createGroup(
    {},
    fillPath(body, WICKER[0]),
    strokePath(
      joinRange(
        15,
        (index) =>
          `M${540 + (index - 7) * 48},1250Q${540 + (index - 7) * 48},1420 ${540 + (index - 7) * 33},${1544 - (index - 7) ** 2 * 0.6}`,
      ),
      '#c48444',
      { width: 14 },
    ),
    strokePath(repeatPath('M-27,0H27', weave), WICKER[1], { width: 31 }),
    strokePath(repeatPath('M-24,-6H12', weave), WICKER[2], { width: 8 }),
    fillPath(createCrescent(body, { x: -60, y: -16 }), WICKER[0], { opacity: 0.45 }),
    drawNapkin(),
    strokePath(rim, WICKER[0], { width: 56 }),
    strokePath(repeatPath('M-20,0H20', braid), WICKER[1], { width: 22 }),
    strokePath(repeatPath('M-16,-4H12', braid), WICKER[2], { width: 8 }),
  );
}

export function drawGrass(): SceneNode[] {
  const random = createRandom('grass');
  return [LEAF[1], LEAF[2]].map((color) =>
    fillPath(
      repeatPath(
        'M-8,0Q-8,-50 14,-84Q4,-40 10,0Z',
        samplePath('M180,1216Q540,1300 900,1216', { count: 26 }).map(({ x, y }) => ({
          x: x + random.getJitter(12),
          y,
          rotation: random.getJitter(36),
          scale: random.getBetween(0.7, 1.1),
        })),
      ),
      color,
    ),
  );
}

const EGGS: EggOptions[] = [
  { x: 300, y: 1040, scale: 1.15, rotation: -14, tones: LILAC, pattern: 'flowers', patternColor: YELLOW[0] },
  { x: 790, y: 1040, scale: 1.15, rotation: 16, tones: CORAL, pattern: 'dots', patternColor: BLUE[0] },
  { x: 250, y: 1160, scale: 1.05, rotation: -28, tones: YELLOW, pattern: 'stripes', patternColor: CORAL[1] },
  { x: 820, y: 1166, scale: 1.05, rotation: 26, tones: BLUE, pattern: 'zigzag', patternColor: YELLOW[1] },
];

export const drawEggs = (): SceneNode[] =>
  EGGS.map((egg, index) =>
    createGroup(
      {
        pivot: [egg.x ?? 0, 1240],
        enter: createPopIn(20 + index * 8, { duration: 36 }),
        timeline: { keyframes: createHop({ startFrame: 134 + index * 3, height: 44, duration: 36, squash: 0.03 }) },
      },
      drawEgg(egg),
    ),
  );
