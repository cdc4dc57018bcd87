import {
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createHeart,
  createPopIn,
  createStar,
  drawPaintedShape,
  fillPath,
  joinRange,
  mapRange,
  mirrorPath,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  transformPath,
  type DesignSource,
  type Placement,
  type SceneNode,
} from '../../kit';
import { CORN, CREAM, GOLD, INK, RED, STEEL, TEAL } from './palette';
import { drawBucket, drawClapperboard, drawKernels, drawPoppingKernels, drawSoda, drawTicket } from './snacks';

const MARQUEE =
  'M190,150H400Q540,50 680,150H890Q890,196 936,196V520Q890,520 890,566H190Q190,520 144,520V196Q190,196 190,150Z';
const SIGN =
  'M218,186H412Q540,104 668,186H862Q870,216 900,224V492Q870,500 862,530H218Q210,500 180,492V224Q210,216 218,186Z';

function drawWall(): SceneNode[] {
  const fans = mapRange(36, (index) => ({
    x: (index % 9) * 135 + (Math.floor(index / 9) % 2) * 67,
    y: Math.floor(index / 9) * 68 + 40,
  }));
  return [
    fillPath('M0,0H1080V1620H0Z', TEAL[0]),
    createGroup(
      { x: 540, y: 1060, spin: 20 },
      fillPath(repeatRadially('M0,0L1300,-114V114Z', { count: 18, error: 0 }), TEAL[1]),
    ),
    strokePath(repeatPath('M-67,0A67,67 0 0 1 67,0M0,0V-52M0,0L-36,-38M0,0L36,-38', fans), TEAL[2], { width: 3 }),
    createGroup(
      { x: 540, y: 1060, enter: { delay: 6, scale: 0 } },
      drawPaintedShape(createEllipse({ radius: 400 }), { color: '#177074', markCount: 36 }),
      drawPaintedShape(createEllipse({ radius: 320 }), { color: TEAL[2], markCount: 30 }),
    ),
  ];
}

function drawMarquee(): SceneNode {
  const bulbs = samplePath(transformPath(MARQUEE, { x: 2.7, y: 1.6, scale: 0.995 }), { count: 48, end: 47 / 48 });
  return createGroup(
    { pivot: [540, 340], enter: { delay: 0, duration: 44, y: -620, fade: false, easing: 'overshoot' } },
    strokePath(mirrorPath('M130,270H50M130,314H20M130,358H-10M130,402H20M130,446H50', { axisX: 540 }), GOLD[1], {
      width: 18,
    }),
    strokePath(MARQUEE, GOLD[1], { width: 70 }),
    strokePath(MARQUEE, RED[1], { width: 54 }),
    fillPath(MARQUEE, RED[1]),
    fillPath(createDryBrush(MARQUEE, { spread: 44, count: 60, length: 110, width: 5 }), RED[0]),
    fillPath(SIGN, CREAM),
    strokePath(
      joinRange(4, (index) => `M196,${268 + index * 62}H884`),
      '#f6e6c0',
      { width: 3 },
    ),
    strokePath(SIGN, GOLD[1], { width: 7 }),
    strokePath(createDots(bulbs), RED[0], { width: 30 }),
    strokePath(createDots(bulbs), GOLD[1], { width: 20 }),
    mapRange(3, (phase) =>
      createGroup(
        { oscillate: { opacity: 1, cycles: 4, phase: phase / 3 } },
        strokePath(createDots(bulbs.filter(({ index }) => index % 3 === phase)), CORN[2], { width: 25 }),
      ),
    ),
    createGroup(
      { x: 540, y: 78, oscillate: { scale: 0.06, cycles: 2 } },
      fillPath(createStar({ radius: 70 }), GOLD[1]),
      fillPath(repeatRadially('M0,0V-70L19,-26Z', { count: 5, error: 0 }), GOLD[0]),
    ),
  );
}

function drawFilmStrip(spine: string): SceneNode[] {
  const place = (count: number): Placement[] =>
    samplePath(spine, { count }).map(({ x, y, angle }) => ({ x, y, rotation: angle }));
  const frames = place(9);
  return [
    strokePath(spine, GOLD[0], { width: 108, cap: 'butt' }),
    strokePath(spine, INK, { width: 100, cap: 'butt' }),
    strokePath(repeatPath('M-5,-39h10M-5,39h10', place(33)), CREAM, { width: 10, cap: 'butt' }),
    ...[GOLD[1], RED[2]].map((color, parity) =>
      fillPath(
        repeatPath(
          'M-31,-26H31V26H-31Z',
          frames.filter((_, index) => index % 2 === parity),
        ),
        color,
      ),
    ),
    fillPath(
      frames
        .map(({ x, y }, index) => (index % 2 ? createHeart({ x, y, radius: 17 }) : createStar({ x, y, radius: 19 })))
        .join(''),
      RED[0],
    ),
  ];
}

const drawReel = (placement: Placement): SceneNode =>
  createGroup(
    { ...placement, enter: { delay: 24, scale: 0, rotation: -120 }, spin: 120 },
    fillPath(createEllipse({ radius: 130 }), STEEL[1]),
    strokePath(createEllipse({ radius: 124 }) + createEllipse({ radius: 30 }), STEEL[2], { width: 8 }),
    fillPath(repeatRadially(createEllipse({ x: 76, radius: 33 }), { count: 6, error: 0 }), STEEL[0]),
    fillPath(
      repeatRadially(createEllipse({ x: 73, radius: 28 }), { count: 6, error: 0 }) + createEllipse({ radius: 10 }),
      INK,
    ),
  );

const drawCounter = (): SceneNode[] => [
  fillPath('M0,1370H1080V1620H0Z', RED[0]),
  fillPath(
    repeatPath(
      'M0,-28L66,0L0,28L-66,0Z',
      mapRange(45, (index) => ({ x: (index % 9) * 132, y: 1400 + Math.floor(index / 9) * 56 })),
    ),
    '#bc2830',
  ),
  strokePath('M0,1370H1080', GOLD[1], { width: 10 }),
  fillPath(
    createEllipse({ x: 560, y: 1456, radius: 250, radiusY: 34 }) +
      createEllipse({ x: 900, y: 1470, radius: 96, radiusY: 18 }),
    INK,
    { opacity: 0.4 },
  ),
];

export const design: DesignSource = {
  occasionId: 'movie-night',
  name: 'Now showing',
  description:
    'Popcorn pops out of a striped bucket in 3D glasses under a lit marquee, between film reels, a clapperboard and a soda.',
  titleColor: RED[0],
  accentColor: TEAL[1],
  backgroundColor: CREAM,
  isCover: true,
  focusY: 1060,
  posterFrame: 70,
  drawScene: () => [
    drawWall(),
    drawFilmStrip('M70,760C-30,900 190,940 150,1060Q110,1170 -120,1190'),
    drawFilmStrip('M1020,720C1120,860 920,900 960,1000Q1000,1100 1220,1130'),
    drawReel({ x: 70, y: 740 }),
    drawReel({ x: 1020, y: 720, scale: 0.85 }),
    drawCounter(),
    drawMarquee(),
    drawPoppingKernels(),
    drawBucket(),
    createGroup({ x: 900, y: 1480, scale: 1, enter: createPopIn(44) }, drawSoda()),
    createGroup({ x: 64, y: 1520, rotation: -6, enter: { delay: 36, x: -340, fade: false } }, drawClapperboard()),
    createGroup(
      { enter: { delay: 56, y: 220, fade: false } },
      drawTicket({ x: 640, y: 1560, rotation: -14 }, GOLD),
      drawTicket({ x: 780, y: 1580, rotation: 12 }, [TEAL[1], '#8ce0d4', CREAM]),
      drawKernels([
        [20, 1570],
        [96, 1600],
        [170, 1570],
        [250, 1606],
        [380, 1530],
        [450, 1590],
        [1040, 1530],
        [980, 1596],
        [1066, 1606],
      ]),
    ),
  ],
};
