import {
  createDryBrush,
  createEllipse,
  createGroup,
  createStar,
  drawFlame,
  drawShadedShape,
  drawSpike,
  drawSprig,
  fillPath,
  getPolarPoint,
  intersectPaths,
  joinRange,
  mirrorPath,
  strokePath,
  transformPath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CANDLELIGHT, ORANGE } from '../halloween-shared/motifs';
import { BONE, BREW, CELLAR, INK, PINK, TOAD, VIOLET, WOOD } from './palette';

const FLASK = 'M-13,-124H13V-88C66,-70 62,0 24,0H-24C-62,0 -66,-70 -13,-88Z';
const VIAL = 'M-11,-164H11V-126Q32,-118 32,-96V0H-32V-96Q-32,-118 -11,-126Z';
const CONE = 'M-13,-130H13V-88L50,-12Q52,0 40,0H-40Q-52,0 -50,-12L-13,-88Z';

export function drawCellar(): SceneNode[] {
  const floor = 'M0,1370H1080V1620H0Z';
  const getTileX = (column: number, y: number): number => 540 + (column - 6) * (100 + (y - 1370) * 0.4);
  const rows = [1370, 1424, 1506, 1620];
  const tiles = joinRange(3, (row) =>
    joinRange(6, (pair) => {
      const column = pair * 2 + (row % 2);
      const [top, bottom] = rows.slice(row);
      return `M${getTileX(column, top)},${top}H${getTileX(column + 1, top)}L${getTileX(column + 1, bottom)},${bottom}H${getTileX(column, bottom)}Z`;
    }),
  );
  return [
    fillPath('M0,0H1080V1620H0Z', CELLAR),
    strokePath(
      joinRange(29, (row) => joinRange(12, (column) => `M${column * 100 - (row % 2) * 50},${row * 48}h92`)),
      '#143e46',
      { width: 41, cap: 'butt' },
    ),
    fillPath(
      createDryBrush(
        joinRange(7, (row) => `M0,${row * 200 + 60}H1080`),
        { spread: 160, count: 22, length: 70, width: 7 },
      ),
      '#205458',
    ),
    fillPath(floor, '#281c48'),
    fillPath(tiles, '#54387c'),
    fillPath(createDryBrush('M240,1510H760', { spread: 60, count: 24, length: 200, width: 8 }), ORANGE[0]),
  ];
}

export function drawWeb(placement: Placement): SceneNode {
  const angles = [0, 22, 45, 68, 90];
  const spokes = angles.map((angle) => `M0,0L${getPolarPoint(290, angle)}`).join('');
  const threads = joinRange(5, (ring) => {
    const radius = 60 + ring * 50;
    return `M${radius},0${angles
      .slice(1)
      .map((angle) => `Q${getPolarPoint(radius * 0.84, angle - 11)} ${getPolarPoint(radius, angle)}`)
      .join('')}`;
  });
  return createGroup(placement, strokePath(spokes + threads, '#a8ccc4', { width: 3 }));
}

export function drawSpider(): SceneNode {
  return createGroup(
    {
      x: 1016,
      y: 540,
      enter: { delay: 50, duration: 60, y: -480, fade: false, easing: 'overshoot' },
      oscillate: { y: 50 },
    },
    strokePath('M0,-660V0', '#a8ccc4', { width: 3 }),
    strokePath(mirrorPath('M10,0Q40,-40 52,-14M10,8Q50,-12 58,18M10,14Q46,14 48,46M8,20Q30,32 26,60'), ORANGE[1], {
      width: 6,
    }),
    drawShadedShape(createEllipse({ radius: 29, radiusY: 33 }), { tones: ORANGE, shadeWidth: 8 }),
    strokePath('M-11,10h1M10,10h1', BONE, { width: 18 }),
    strokePath('M-13,13h1M8,13h1', INK, { width: 8 }),
  );
}

function drawBottle(
  outline: string,
  { tones, top, ...placement }: Placement & { tones: Tones; top: number },
): SceneNode {
  return createGroup(
    placement,
    strokePath(`M0,${-top}v-18`, WOOD[2], { width: 20, cap: 'butt' }),
    fillPath(outline, '#84b8b4'),
    drawShadedShape(intersectPaths(`M-80,${-top * 0.56}H80V10H-80Z`, outline), { tones, shadeWidth: 12 }),
    strokePath(`M-15,${-top}H15M-22,-52V-22`, BONE, { width: 7 }),
    fillPath(createStar({ x: 4, y: -36, radius: 15 }), BONE),
  );
}

const drawSkull = (placement: Placement): SceneNode =>
  createGroup(
    placement,
    fillPath('M-15,-90V-150H15V-90Z', PINK[2]),
    createGroup({ y: -152, scale: 0.5, oscillate: { rotation: 8, cycles: 3 } }, drawFlame(CANDLELIGHT)),
    drawShadedShape('M-28,0V-20C-70,-40 -56,-104 0,-104S70,-40 28,-20V0Z', {
      tones: ['#d0bc9c', BONE, BONE],
      shadeWidth: 9,
    }),
    fillPath(mirrorPath(createEllipse({ x: 21, y: -54, radius: 14 })) + 'M0,-42L8,-26H-8Z', INK),
    strokePath('M-13,-13V0M0,-13V0M13,-13V0', INK, { width: 3 }),
  );

function drawShelf({ side, y }: { side: 1 | -1; y: number }, items: SceneNode[]): SceneNode {
  return createGroup(
    { x: 540 - side * 540, y, scaleX: side, enter: { delay: y / 30, duration: 50, x: -300, fade: false } },
    items,
    strokePath('M120,20Q40,30 0,100', WOOD[0], { width: 14 }),
    drawShadedShape('M-20,0H216V26H-20Z', { tones: WOOD, shadeWidth: 12, highlight: 'M0,6H200' }),
  );
}

export const drawShelves = (): SceneNode[] => [
  drawShelf({ side: 1, y: 820 }, [
    drawBottle(VIAL, { x: 44, tones: ORANGE, top: 164, scale: 1.1 }),
    drawBottle(FLASK, { x: 148, tones: PINK, top: 124 }),
  ]),
  drawShelf({ side: 1, y: 1060 }, [
    drawBottle(CONE, { x: 60, tones: VIOLET, top: 130 }),
    drawBottle(VIAL, { x: 150, tones: BREW, top: 164, scale: 0.7 }),
  ]),
  drawShelf({ side: -1, y: 880 }, [
    drawBottle(CONE, { x: 46, tones: PINK, top: 130, scale: 1.1 }),
    drawSkull({ x: 156 }),
  ]),
];

function drawHerbBundle({ cordLength, ...placement }: Placement & { cordLength: number }, tones: Tones): SceneNode {
  return createGroup(
    { ...placement, enter: { delay: 64, duration: 30 }, oscillate: { rotation: 2 } },
    strokePath(`M0,${-cordLength}V0`, WOOD[2], { width: 4 }),
    [-40, 0, 36].map((x) =>
      drawSpike(`M${-x / 4},-30Q0,60 ${x},${210 - Math.abs(x)}`, {
        rowCount: 8,
        floretLength: 30,
        tones,
        stemColor: TOAD[1],
      }),
    ),
    strokePath('M-10,0H10M-10,9H10', BONE, { width: 6 }),
  );
}

export const drawHerbs = (): SceneNode[] => [
  drawHerbBundle({ x: 50, y: 370, cordLength: 380 }, VIOLET),
  drawHerbBundle({ x: 1010, y: 946, scale: 0.8, cordLength: 60 }, ORANGE),
];

export function drawSpellBook(): SceneNode {
  const page = 'M0,-56Q60,-90 130,-70L166,20Q70,0 0,34Z';
  return createGroup(
    { x: 500, y: 1570, rotation: -4, enter: { delay: 34, duration: 44, y: 180, fade: false } },
    strokePath(mirrorPath('M0,42Q70,12 172,30L134,-66'), PINK[0], { width: 16 }),
    fillPath(mirrorPath(page), BONE),
    fillPath('M0,-56Q12,-64 26,-68V24L0,34Z', '#d0bc9c'),
    strokePath('M-26,-44Q-70,-62 -110,-54M-26,-24Q-70,-42 -118,-34M-26,-4Q-60,-20 -96,-18', WOOD[1], { width: 5 }),
    fillPath(transformPath(FLASK, { x: 92, y: -4, scale: 0.6, scaleY: 0.8, rotation: -8 }), VIOLET[1]),
  );
}

export function drawToadstools(): SceneNode {
  const toadstool = [
    drawShadedShape('M-16,-110Q-14,-50 -28,0H28Q14,-50 16,-110Z', { tones: ['#d0bc9c', BONE, BONE], shadeWidth: 10 }),
    drawShadedShape('M-84,-100C-76,-200 76,-200 84,-100Q0,-80 -84,-100Z', { tones: PINK, shadeWidth: 14 }),
    strokePath('M-44,-124h3M-8,-152h4M20,-118h3M42,-142h2', BONE, { width: 17 }),
  ];
  return createGroup(
    { enter: { delay: 24, duration: 50, y: 400, fade: false } },
    ['M10,1640Q70,1440 30,1260', 'M40,1650Q240,1560 380,1600'].map((stem) =>
      drawSprig(stem, { leafCount: 11, leafLength: 80, width: 18, tones: TOAD }),
    ),
    createGroup({ x: 90, y: 1630, scale: 1.3, rotation: -6 }, toadstool),
    createGroup({ x: 210, y: 1640, scale: 0.85, rotation: 14 }, toadstool),
  );
}
