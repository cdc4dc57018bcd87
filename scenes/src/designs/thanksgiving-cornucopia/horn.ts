import {
  createDots,
  createEllipse,
  createGroup,
  createHop,
  createPopIn,
  drawLeaves,
  drawMapleLeaves,
  drawOakLeaves,
  drawPumpkin,
  drawRoundFruit,
  fillPath,
  mapRange,
  repeatPath,
  samplePath,
  scatterPoints,
  strokePath,
  transformPath,
  type Placement,
  type Point,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CRANBERRY, drawApple, GOLD, INK, IVORY, OLIVE, ORANGE } from '../thanksgiving-shared/harvest';
import { BOUNCE_FRAME } from './squirrel';

const WICKER: Tones = ['#7c401c', '#c48438', '#ecbc6c'];
const GRAPE: Tones = ['#48204c', '#7c3c78', '#c890b8'];
const SPINE = 'M470,1060C660,1130 880,1090 890,860C896,720 820,640 750,680C720,700 724,740 750,756';
const RING_COUNT = 19;

function drawBasket(): SceneChild[] {
  const rings = samplePath(SPINE, { count: RING_COUNT }).map(({ x, y, angle, t }) => ({
    x,
    y,
    rotation: angle,
    radius: 256 * (1 - t) ** 1.5 + 16,
  }));
  return rings.reverse().map(({ radius, ...placement }, index) => {
    const bulge = 12 + radius * 0.42;
    const thickness = 40 + radius * 0.09;
    const createArc = (reach: number): string => `M0,${-reach}A${bulge},${reach} 0 0 1 0,${reach}`;
    const arc = createArc(radius - 10);
    const twists = samplePath(arc, { count: Math.round(radius / 15) + 1, start: 0.04, end: 0.96 }).map(
      ({ x, y, angle, t }) => ({ x, y, t, rotation: angle + (index % 2 ? 52 : -52), scale: thickness / 60 }),
    );
    return createGroup(
      placement,
      fillPath(createEllipse({ radius: bulge, radiusY: radius - 10 }), WICKER[1]),
      strokePath(arc, WICKER[0], { width: thickness + 9 }),
      strokePath(arc, index % 2 ? WICKER[1] : '#ac682c', { width: thickness }),
      strokePath(
        repeatPath(
          'M-20,0H20',
          twists.filter(({ t }) => t < 0.55),
        ),
        WICKER[2],
        { width: 8 },
      ),
      strokePath(
        repeatPath(
          'M-24,0H24',
          twists.filter(({ t }) => t >= 0.55),
        ),
        WICKER[0],
        { width: 6 },
      ),
    );
  });
}

function drawMouth(): SceneNode {
  const mouth = createEllipse({ radius: 176, radiusY: 280 });
  const braid = samplePath(mouth, { count: 34 }).map(({ x, y, angle }) => ({ x, y, rotation: angle + 40 }));
  return createGroup(
    { x: 420, y: 1044, rotation: 16 },
    fillPath(mouth, INK),
    strokePath(mouth, WICKER[0], { width: 50 }),
    strokePath(repeatPath('M-18,0H18', braid), WICKER[1], { width: 23 }),
    strokePath(repeatPath('M-16,-3H12', braid), WICKER[2], { width: 10 }),
  );
}

function drawCorn(placement: Placement): SceneNode {
  const kernels = mapRange(44, (index): Point => [
    ((index % 4) - 1.5) * (19 - index * 0.17),
    -40 - Math.floor(index / 4) * 19,
  ]);
  return createGroup(
    placement,
    fillPath('M-38,-20C-46,-120 -36,-250 0,-252C36,-250 46,-120 38,-20Z', GOLD[0]),
    strokePath(createDots(kernels), GOLD[2], { width: 15 }),
    strokePath(createDots(kernels.filter((_, index) => (index * index) % 7 === 2)), CRANBERRY[1], { width: 15 }),
    drawLeaves(
      [
        { x: -10, y: 10, rotation: -108, scale: 1.9 },
        { x: 10, y: 10, rotation: -70, scale: 1.7 },
      ],
      { tones: OLIVE, width: 13 },
    ),
  );
}

function drawWheat(stem: string): SceneNode[] {
  const grains = samplePath(stem, { count: 8, start: 0.6 }).map(({ x, y, angle }) => ({ x, y, rotation: angle }));
  const grain = 'M0,0Q8,-22 38,-20Q26,2 0,0Z';
  return [
    strokePath(stem + repeatPath('M84,-36L0,0L84,36', grains.slice(5)), GOLD[0], { width: 4 }),
    fillPath(repeatPath(grain, grains), GOLD[2]),
    fillPath(repeatPath(transformPath(grain, { scaleY: -1 }), grains), GOLD[1]),
  ];
}

function drawGrapeBunch(placement: Placement): SceneNode {
  const grapes = scatterPoints('M-80,0H80L50,120L0,200L-56,110Z', { count: 26, minDistance: 29 });
  return createGroup(placement, drawRoundFruit(grapes, { tones: GRAPE, diameters: [48, 34, 9], offsets: [4, 8] }));
}

function drawProduce(): SceneNode[] {
  const produce: SceneChild[] = [
    [
      'M380,1040Q310,860 210,720',
      'M390,1040Q370,840 310,670',
      'M360,1080Q260,920 140,840',
      'M380,1060Q330,900 260,800',
      'M360,1100Q270,980 170,940',
    ].map(drawWheat),
    [
      drawOakLeaves(
        [
          { x: 470, y: 1020, rotation: -62, scale: 1.7 },
          { x: 380, y: 1000, rotation: -104, scale: 1.5 },
        ],
        ORANGE,
      ),
      drawCorn({ x: 400, y: 1040, rotation: 14 }),
      drawCorn({ x: 290, y: 1170, rotation: -52, scale: 1.05 }),
    ],
    [
      drawMapleLeaves(
        [
          { x: 480, y: 1100, rotation: -50, scale: 1.4 },
          { x: 200, y: 1270, rotation: 190, scale: 1.4 },
        ],
        CRANBERRY,
      ),
      drawApple({ x: 296, y: 1020, rotation: -20 }),
      drawApple({ x: 460, y: 1020, rotation: 20 }, OLIVE),
    ],
    createGroup({ x: 370, y: 1190, scale: 0.92, rotation: -8 }, drawPumpkin(ORANGE, OLIVE)),
    [
      drawOakLeaves(
        [
          { x: 560, y: 1300, rotation: -10, scale: 1.5 },
          { x: 540, y: 1200, rotation: -40, scale: 1.1 },
        ],
        OLIVE,
      ),
      drawGrapeBunch({ x: 560, y: 1210, rotation: -14 }),
    ],
    createGroup({ x: 190, y: 1340, scale: 0.52, rotation: -10 }, drawPumpkin(IVORY, OLIVE)),
    [drawApple({ x: 350, y: 1370, rotation: -16 }), drawApple({ x: 462, y: 1384, rotation: 14, scale: 0.88 }, GOLD)],
  ];
  return produce.map((item, index) =>
    createGroup(
      {
        pivot: [420, 1080],
        enter: createPopIn(30 + index * 7),
        timeline: {
          keyframes: createHop({
            startFrame: BOUNCE_FRAME + index * 3,
            duration: 36,
            height: 14 + index * 5,
            squash: 0.01,
          }),
        },
      },
      item,
    ),
  );
}

export const drawCornucopia = (): SceneNode[] => [
  createGroup(
    { pivot: [600, 1200], enter: { delay: 0, duration: 50, scale: 0, rotation: 20 } },
    drawBasket(),
    drawMouth(),
  ),
  ...drawProduce(),
];
