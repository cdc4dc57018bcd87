import {
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createWobble,
  drawBrushedShape,
  drawConfettiPieces,
  drawPaintedShape,
  drawPartyCone,
  drawTwinkle,
  fillPath,
  intersectPaths,
  joinRange,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  transformPath,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUSH, EMERALD, GOLD, IVORY, ONYX, PEARL, ROSE } from './palette';

const PANEL = 'M100,1620V250H140V190H200V140H340L540,70L740,140H880V190H940V250H980V1620Z';

export function drawWallpaper(): SceneChild[] {
  const rays = 'M-60,0A60,60 0 0 1 60,0M0,56V-48M0,56L-24,-42M0,56L24,-42M0,56L-44,-20M0,56L44,-20';
  const rows = mapRange(26, (row) => {
    const placements = mapRange(10, (column) => ({ x: column * 120 + (row % 2) * 60 - 60, y: row * 60 })).filter(
      ({ x, y }) => y < 260 || Math.abs(x - 540) > 400,
    );
    return [
      fillPath(repeatPath(createEllipse({ radius: 60 }), placements), row % 2 ? EMERALD[0] : ONYX),
      strokePath(repeatPath(rays, placements), GOLD[row % 2], { width: 3 }),
    ];
  });
  return [fillPath('M0,0H1080V1620H0Z', ONYX), rows];
}

export function drawPanel(): SceneChild[] {
  const niche = 'M150,1460V970A390,390 0 0 1 930,970V1460Z';
  const rays = transformPath(repeatRadially('M0,0L1200,-40V40Z', { count: 44, error: 0 }), { x: 540, y: 1100 });
  return [
    strokePath(PANEL, ONYX, { width: 44 }),
    strokePath(PANEL, GOLD[1], { width: 22 }),
    fillPath(PANEL, BLUSH),
    fillPath(intersectPaths(rays, PANEL), '#fbe0d0'),
    strokePath('M122,1460V272H162V212H222V162H344L540,94L736,162H858V212H918V272H958V1460', GOLD[0], {
      width: 3,
      drawOn: { delay: 0, duration: 80 },
    }),
    strokePath(createDots(samplePath('M150,970A390,390 0 0 1 930,970', { count: 27 })), ROSE[1], { width: 58 }),
    strokePath(niche, GOLD[1], { width: 22 }),
    fillPath(niche, ONYX),
    fillPath(intersectPaths(rays, niche), '#1c2834'),
    drawPaintedShape(createEllipse({ x: 540, y: 1130, radius: 270 }), { color: EMERALD[0], markCount: 50 }),
    fillPath(
      createDryBrush('M190,1300V970A350,350 0 0 1 890,970V1300', { spread: 44, count: 60, length: 160, width: 5 }),
      EMERALD[0],
    ),
    drawConfettiPieces('M190,1200V900Q260,660 520,640L420,900L260,1200ZM680,860L880,860L890,1200H820Z', {
      count: 18,
      minDistance: 70,
      colors: [GOLD[1], ROSE[1], GOLD[2]],
    }),
    [
      [330, 780, 30],
      [800, 920, 26],
      [230, 1000, 22],
    ].map(([x, y, radius]) => drawTwinkle({ x, y, radius, color: IVORY })),
  ];
}

export function drawTable(): SceneNode[] {
  const swags = joinRange(5, (index) => `M${index * 216},1490q108,110 216,0`);
  const pearls = mapRange(5, (index) => samplePath(`M${index * 216},1500q108,150 216,0`, { count: 15 })).flat();
  return [
    fillPath('M0,1436H1080V1620H0Z', ROSE[0]),
    fillPath(
      createDryBrush(
        joinRange(18, (index) => `M${index * 62},1490V1660`),
        { spread: 30, count: 3, length: 150, width: 9 },
      ),
      '#a03c54',
    ),
    fillPath(swags, ROSE[1]),
    fillPath('M0,1424H1080V1490H0Z', EMERALD[1]),
    fillPath(createDryBrush('M180,1462H900', { spread: 26, count: 26, length: 160, width: 7 }), EMERALD[0]),
    strokePath('M0,1490H1080', GOLD[1], { width: 10 }),
    strokePath(createDots(pearls), IVORY, { width: 15 }),
  ];
}

function drawBalloon({ x, y, radius }: { x: number; y: number; radius: number }, tones: Tones): SceneNode[] {
  return [
    strokePath(`M${x},${y + radius}Q${x - 10},${y + 300} 70,1440`, GOLD[2], { width: 3 }),
    fillPath(`M${x},${y + radius}l12,26h-24Z`, tones[0]),
    ...drawBrushedShape(createEllipse({ x, y, radius, radiusY: radius * 1.16 }), { tones, shadeWidth: 16 }),
  ];
}

export const drawBalloons = (side: 1 | -1): SceneNode =>
  createGroup(
    {
      x: 540 - side * 540,
      scaleX: side,
      pivot: [70, 1440],
      enter: { delay: 20, duration: 60, x: -260, fade: false },
      oscillate: { rotation: 1, phase: side / 4 },
    },
    side === 1
      ? [
          drawBalloon({ x: 120, y: 640, radius: 78 }, GOLD),
          drawBalloon({ x: 30, y: 760, radius: 76 }, ROSE),
          drawBalloon({ x: 122, y: 880, radius: 64 }, PEARL),
        ]
      : [
          drawBalloon({ x: 34, y: 920, radius: 76 }, GOLD),
          drawBalloon({ x: 116, y: 1010, radius: 64 }, ROSE),
          drawBalloon({ x: 20, y: 1100, radius: 60 }, PEARL),
        ],
  );

/** Its hands show one minute to midnight. */
function drawMantelClock(): SceneNode {
  return createGroup(
    {
      x: 984,
      y: 1466,
      timeline: { keyframes: createWobble({ startFrame: 186, duration: 50, rotation: 5, swingCount: 7 }) },
    },
    drawBrushedShape('M-88,0V-26H-76V-130A76,76 0 0 1 76,-130V-26H88V0Z', { tones: GOLD, shadeWidth: 10 }),
    strokePath('M-44,-54V-14M-22,-48V-14M0,-46V-14M22,-48V-14M44,-54V-14', GOLD[0], { width: 5 }),
    createGroup(
      { y: -128 },
      fillPath(createEllipse({ radius: 60 }), IVORY),
      strokePath(repeatRadially('M44,0H52', { count: 12, error: 0 }) + createEllipse({ radius: 60 }), ONYX, {
        width: 4,
      }),
      strokePath('M0,-28V0L-12,-40', ONYX, { width: 6 }),
    ),
  );
}

export const drawStreamers = (side: 1 | -1): SceneNode =>
  createGroup(
    { x: 540 - side * 540, scaleX: side, enter: { delay: 30, duration: 60, y: -560, fade: false } },
    [
      { x: 56, turnCount: 6 + side },
      { x: 140, turnCount: 3 },
    ].map(({ x, turnCount }, index) => {
      const turns = mapRange(turnCount, (turn) => ({ y: turn * 68 - 20 }));
      const tones = index === (side + 1) / 2 ? GOLD : ROSE;
      return createGroup(
        { x, oscillate: { scaleY: 0.05, cycles: 2, phase: x / 100 } },
        fillPath(repeatPath('M24,30Q20,48 -24,64V88Q20,72 24,54Z', turns), tones[0]),
        fillPath(repeatPath('M-24,-4Q-20,16 24,30V54Q-20,40 -24,20Z', turns), tones[index ? 1 : 2]),
      );
    }),
  );

export function drawFavors(): SceneNode {
  return createGroup(
    { enter: { delay: 30, duration: 50, y: 420, fade: false } },
    createGroup(
      { x: 96, y: 1456, rotation: -6, scale: 1.1 },
      drawPartyCone({ tones: GOLD, stripeColor: IVORY, trimColor: ROSE[1] }),
    ),
    drawMantelClock(),
  );
}
