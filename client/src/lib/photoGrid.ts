import { spacing } from '@/constants/spacing';

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

const COLUMN_COUNT = 3;
const TILE_ASPECT_RATIO = 1.16;
const GAP = spacing.sm;

export function getTileFrame(index: number, gridWidth: number): Frame {
  const width = Math.max(0, (gridWidth - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT);
  const height = width / TILE_ASPECT_RATIO;
  return {
    x: (index % COLUMN_COUNT) * (width + GAP),
    y: Math.floor(index / COLUMN_COUNT) * (height + GAP),
    width,
    height,
  };
}

/** Returns the index of the tile that is nearest to the top-left corner `point` of a dropped tile. */
export function getNearestTileIndex(point: { x: number; y: number }, tileCount: number, gridWidth: number): number {
  const distances = Array.from({ length: tileCount }, (_, index) => {
    const { x, y } = getTileFrame(index, gridWidth);
    return Math.hypot(x - point.x, y - point.y);
  });
  return distances.indexOf(Math.min(...distances));
}
