import {
  createDryBrush,
  createEllipse,
  createGroup,
  createHeart,
  createPolygon,
  createRectangle,
  createStar,
  drawPaintedShape,
  fillPath,
  getPolarPoint,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  transformPath,
  type Point,
  type SceneNode,
} from '../../kit';
import { CLUB } from '../game-night-shared/cards';
import { BLUE, CREAM, FELT, GOLD, INK, PINK, RED, WOOD } from './palette';

const TRACK =
  'M540,1290C380,1290 300,1340 200,1290C70,1220 150,1040 130,860C110,680 90,520 110,330C126,170 240,110 400,112C520,114 600,96 720,106C880,120 964,190 972,350C980,540 940,700 958,880C972,1040 1010,1220 880,1290C780,1340 700,1290 540,1290Z';
const CLUB_SYMBOL = transformPath(CLUB.data, { scale: 0.26 });
const SPACE_COUNT = 38;
const SPACE_EDGES = samplePath(TRACK, { count: SPACE_COUNT * 2 + 1 });

function createSpace(index: number): string {
  const samples = SPACE_EDGES.slice(index * 2, index * 2 + 3);
  const createSide = (offset: number): Point[] =>
    samples.map(({ x, y, angle }) => {
      const [offsetX, offsetY] = getPolarPoint(offset, angle + 90);
      return [x + offsetX, y + offsetY];
    });
  return createPolygon([...createSide(50), ...createSide(-50).reverse()]);
}

export function drawTrack(): SceneNode[] {
  const colors = [RED[1], CREAM, BLUE[1], GOLD[1], CREAM, PINK[1]];
  const indices = mapRange(SPACE_COUNT, (index) => index);
  const createSymbols = (remainder: number, symbol: string): string =>
    repeatPath(
      symbol,
      indices
        .filter((index) => index % colors.length === remainder)
        .map((index) => {
          const { x, y, angle } = SPACE_EDGES[index * 2 + 1];
          return { x, y, rotation: remainder === 2 ? angle + 180 : (index % 5) * 8 - 16 };
        }),
    );
  return [
    strokePath(transformPath(TRACK, { x: 5, y: 9 }), '#082c2c', { width: 122 }),
    ...colors.map((color, remainder) =>
      fillPath(
        indices
          .filter((index) => index % colors.length === remainder)
          .map(createSpace)
          .join(''),
        color,
      ),
    ),
    fillPath(createDryBrush(TRACK, { spread: 90, count: 260, length: 60, width: 4 }), CREAM, { opacity: 0.28 }),
    strokePath(indices.map(createSpace).join(''), INK, { width: 5 }),
    fillPath(createSymbols(0, createStar({ radius: 28 })), CREAM),
    fillPath(createSymbols(1, createHeart({ radius: 22 })), RED[1]),
    fillPath(createSymbols(3, CLUB_SYMBOL), FELT),
    strokePath(createSymbols(5, 'M-14,-14C-14,-34 18,-32 15,-13C13,-2 0,-4 0,9M0,26v1'), RED[0], { width: 9 }),
    fillPath(createSymbols(2, 'M-24,-8H2V-22L28,0L2,22V8H-24Z'), CREAM),
    fillPath(createSymbols(4, 'M-26,18L-30,-16L-13,-2L0,-24L13,-2L30,-16L26,18Z'), GOLD[0]),
  ];
}

export function drawBoard(): SceneNode[] {
  const board = createRectangle({ x: 14, y: 14, width: 1052, height: 1390, cornerRadius: 60 });
  const diamonds = repeatPath(
    'M0,-44L30,0L0,44L-30,0Z',
    mapRange(112, (index) => ({ x: 150 + (index % 14) * 60, y: 590 + Math.floor(index / 14) * 88 })),
  );
  return [
    fillPath('M0,0H1080V1620H0Z', WOOD[1]),
    fillPath(createDryBrush('M-60,1500H1140', { spread: 340, count: 60, length: 300, width: 6 }), WOOD[2]),
    strokePath('M0,1480H1080M0,1590H1080', WOOD[0], { width: 4 }),
    fillPath(transformPath(board, { y: 18 }), WOOD[0]),
    fillPath(board, FELT),
    strokePath(board, GOLD[1], { width: 8 }),
    fillPath(diamonds, '#14564e'),
    drawPaintedShape(createEllipse({ x: 540, y: 890, radius: 320, radiusY: 300 }), { color: GOLD[1], markCount: 50 }),
    createGroup(
      { x: 540, y: 890, spin: 20 },
      fillPath(repeatRadially('M120,0L296,-20V20Z', { count: 18, error: 0 }), '#fcd468'),
    ),
  ];
}
