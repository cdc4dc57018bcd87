import {
  createPolygon,
  createStar,
  fillPath,
  getPolarPoint,
  joinRange,
  mapRange,
  type Point,
  type SceneNode,
} from '../../kit';
import { BLUE, CREAM, INK, RED } from './palette';

/** Pleated fan that hangs from the origin, with a radius of 140. */
export function drawPleatedFan(): SceneNode[] {
  const createFan = (radius: number): string =>
    `M${radius},0${joinRange(12, (index) => `Q${getPolarPoint(radius * 1.07, index * 15 + 7.5)} ${getPolarPoint(radius, index * 15 + 15)}`)}Z`;
  return [
    fillPath(createFan(140), RED[1]),
    fillPath(createFan(112), CREAM),
    fillPath(createFan(86), BLUE[1]),
    fillPath(createFan(32), CREAM),
    fillPath(
      joinRange(12, (index) =>
        createPolygon([[0, 0], getPolarPoint(144, index * 15 + 10), getPolarPoint(140, index * 15 + 15)]),
      ),
      INK,
      { opacity: 0.16 },
    ),
    fillPath(
      joinRange(5, (index) => {
        const [x, y] = getPolarPoint(60, 20 + index * 35);
        return createStar({ x, y, radius: 13 });
      }),
      CREAM,
    ),
  ];
}

/** US flag with 13 stripes and 50 stars, 380 by 208, that flies along +x from its top corner at the origin. */
export function drawFlag(): SceneNode[] {
  const getClothPoint = (x: number, y: number): Point => [x, y + Math.sin(x / 52) * 17 + x * 0.06];
  const createBand = (top: number, bottom: number, { left = 0, right = 380 } = {}): string => {
    const createEdge = (y: number): Point[] =>
      mapRange(15, (index) => getClothPoint(left + ((right - left) * index) / 14, y));
    return createPolygon([...createEdge(top), ...createEdge(bottom).reverse()]);
  };
  const stars = mapRange(99, (index) => [index % 11, Math.floor(index / 11)])
    .filter(([column, row]) => (column + row) % 2 === 0)
    .map(([column, row]) => getClothPoint(13 + column * 13, 11 + row * 11.2));
  return [
    fillPath(createBand(0, 208), CREAM),
    fillPath(
      joinRange(7, (index) => createBand(index * 32, index * 32 + 16)),
      RED[1],
    ),
    fillPath(createBand(0, 112, { right: 156 }), BLUE[0]),
    fillPath(stars.map(([x, y]) => createStar({ x, y, radius: 6.5 })).join(''), CREAM),
    fillPath(createBand(0, 208, { left: 140, right: 210 }), INK, { opacity: 0.13 }),
  ];
}
