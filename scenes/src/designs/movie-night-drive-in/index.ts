import {
  createCrescent,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  drawFlorets,
  drawPaintedBand,
  drawSprig,
  drawTwinkle,
  fillPath,
  mapRange,
  mirrorPath,
  repeatPath,
  scatterPoints,
  strokePath,
  transformPath,
  type DesignSource,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { GOLD, MINT, NIGHT, PLUM, RED, SCREEN } from './palette';
import { drawConvertible, drawParkedCar } from './cars';
import { drawScreen } from './screen';

const drawSky = (): SceneChild[] => [
  fillPath('M0,0H1080V1620H0Z', NIGHT[0]),
  drawPaintedBand('M-20,380Q540,340 1100,400', { color: NIGHT[1], markCount: 24 }),
  drawPaintedBand('M-20,640Q540,620 1100,660', { color: NIGHT[2], markCount: 24 }),
  drawPaintedBand('M-20,830Q540,810 1100,840', { color: '#b0548c', markCount: 24 }),
  drawPaintedBand('M-20,950Q540,940 1100,950', { color: '#f48c78', markCount: 24 }),
  strokePath(createDots(scatterPoints('M0,0H1080V620H960V110H120V620H0Z', { count: 60, minDistance: 40 })), GOLD[2], {
    width: 5,
  }),
  [
    [230, 56],
    [770, 50],
    [60, 330],
    [1020, 300],
    [1040, 470],
  ].map(([x, y]) => drawTwinkle({ x, y, radius: 20, color: GOLD[2] })),
  fillPath(createCrescent(createEllipse({ x: 1000, y: 84, radius: 54 }), { x: 24, y: -16 }), GOLD[2]),
];

function drawPines(placements: Placement[], [dark, base]: Tones): SceneNode[] {
  const half = 'M0,-300L30,-226L16,-230L50,-156L28,-162L68,-84L40,-92L86,0H0Z';
  return [
    fillPath(repeatPath(mirrorPath(half), placements), dark),
    fillPath(repeatPath(transformPath(half, { scaleX: -0.86 }), placements), base),
  ];
}

const drawLot = (): SceneChild[] => [
  drawPines(
    mapRange(16, (index) => ({ x: index * 72, y: 1070, scale: 0.3 + ((index * 7) % 5) * 0.05 })),
    PLUM,
  ),
  drawPaintedBand('M-20,1060Q540,1040 1100,1060', { color: NIGHT[1], markCount: 10 }),
  fillPath('M190,1056H890L1080,1400V1620H0V1400Z', NIGHT[2], { opacity: 0.6 }),
  fillPath(
    createDryBrush('M0,1130H1080M0,1290H1080M0,1560H1080', { spread: 70, count: 16, length: 180, width: 7 }),
    PLUM[1],
    { opacity: 0.6 },
  ),
  [
    [40, 560],
    [1046, 620],
  ].map(([x, top]) =>
    mapRange(4, (tier) =>
      drawPines(
        [{ x, y: 1090 - (tier * (850 - top)) / 3, scaleX: 1.4 - tier * 0.22, scaleY: 0.85 }],
        ['#103848', '#1c6470', MINT[0]],
      ),
    ),
  ),
];

const drawShrubs = (side: number): SceneNode =>
  createGroup(
    {
      x: 540 - side * 540,
      y: 1640,
      scaleX: side,
      enter: { delay: 30, y: 300, fade: false },
      oscillate: { rotation: 1.5, phase: side / 5 },
    },
    drawSprig('M0,0Q10,-160 50,-290', { leafCount: 9, leafLength: 84, tones: ['#103848', '#1c6470', MINT[1]] }),
    drawSprig('M0,20Q120,-70 270,-40', { leafCount: 9, leafLength: 84, tones: ['#103848', MINT[0], MINT[1]] }),
    drawFlorets(
      [
        [40, -90],
        [110, -46],
        [24, -170 + side * 16],
        [190, -56],
      ],
      { radius: 26, color: RED[2], centerColor: GOLD[2] },
    ),
  );

export const design: DesignSource = {
  occasionId: 'movie-night',
  name: 'At the drive-in',
  description:
    'A couple lean together in a mint convertible at a drive-in, while a flying saucer on the screen beams up a cow.',
  titleColor: RED[0],
  accentColor: NIGHT[1],
  backgroundColor: SCREEN,
  focusY: 1200,
  posterFrame: 126,
  drawScene: () => [
    drawSky(),
    drawLot(),
    drawScreen(),
    drawParkedCar({ x: 230, y: 1090, scale: 0.6 }, GOLD),
    drawParkedCar({ x: 860, y: 1090, scaleX: -0.6, scaleY: 0.6 }, MINT),
    drawParkedCar({ x: 40, y: 1200, scale: 0.95 }, RED),
    drawParkedCar({ x: 1050, y: 1200, scaleX: -0.95, scaleY: 0.95 }, GOLD),
    drawConvertible(),
    [1, -1].map(drawShrubs),
  ],
};
