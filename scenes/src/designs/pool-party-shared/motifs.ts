import {
  brushPath,
  createDots,
  createEllipse,
  createRandom,
  createSpline,
  drawLeaflets,
  fillPath,
  getPolarPoint,
  joinRange,
  mapRange,
  repeatRadially,
  samplePath,
  strokePath,
  transformPath,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { AQUA, CREAM, LIME, RED, YELLOW } from './palette';

/** Palm frond along +x with a length of 320. */
export function drawFrond(tones: Tones): SceneNode[] {
  const stem = 'M0,0Q170,-70 300,30';
  return [
    ...drawLeaflets(samplePath(stem, { count: 13, start: 0.12 }), {
      leaflet: 'M0,-3L44,-13L100,0L44,10L0,3Z',
      tones,
      spread: [62, 10],
      getScale: (t) => ({ scaleX: 0.62 + Math.sin(t * 2.8) * 0.5 }),
    }),
    brushPath(stem, tones[2], { width: 7, peak: 0.15 }),
  ];
}

/** Monstera leaf along +x with a length of 260. */
export function drawMonstera([dark, base, light]: Tones): SceneNode[] {
  const half =
    'M20,0C-30,-20 -30,-96 22,-114L52,-44Q62,-36 62,-50L42,-120Q72,-130 102,-122L96,-44Q102,-30 110,-46L124,-118Q156,-108 178,-90L140,-34Q142,-22 152,-32L194,-76Q234,-40 262,0Z';
  return [
    fillPath(half, base),
    fillPath(transformPath(half, { scaleY: -1 }), dark),
    brushPath('M10,0H246M14,-92L40,0L14,92M76,-108L78,0L76,108M150,-92L112,0L150,92M204,-44L160,0L204,44', light, {
      width: 5,
    }),
  ];
}

/** Hibiscus with a radius of 100. */
export const drawHibiscus = ([dark, base, light]: Tones): SceneNode[] => [
  fillPath(
    repeatRadially('M0,0C20,-50 70,-70 88,-38Q110,-26 100,0Q108,30 80,42C50,56 20,30 0,0Z', { count: 5, error: 4 }),
    base,
  ),
  fillPath(repeatRadially('M0,0Q40,50 80,42Q44,34 20,6L58,10L30,0L62,-10L26,-10L46,-28Z', { count: 5 }), dark),
  brushPath(repeatRadially('M58,-42Q84,-36 90,-8', { count: 5 }), light, { width: 7 }),
  strokePath('M0,0Q20,-30 54,-44', CREAM, { width: 7 }),
  strokePath(
    createDots([
      [56, -46],
      [44, -54],
      [54, -30],
      [68, -54],
      [34, -44],
    ]),
    YELLOW[1],
    { width: 11 },
  ),
];

/** Beach ball with a radius of 70. */
export const drawBeachBall = (): SceneNode[] => [
  fillPath(createEllipse({ radius: 70 }), '#ffffff'),
  fillPath('M-18,-34Q-52,-26 -70,0A70,70 0 0 0 -45,54Q-48,0 -18,-34Z', RED[1]),
  fillPath('M-18,-34Q-16,30 12,69A70,70 0 0 0 61,35Q34,-20 -18,-34Z', '#2468c8'),
  fillPath('M-18,-34Q26,-46 66,-24A70,70 0 0 0 24,-66Q-4,-58 -18,-34Z', YELLOW[1]),
  fillPath('M-18,-34Q-26,-52 -24,-66A70,70 0 0 0 -54,-45Q-34,-44 -18,-34Z', LIME[1]),
  strokePath(createEllipse({ radius: 69 }), AQUA[0], { width: 3, opacity: 0.5 }),
  fillPath(createEllipse({ x: -18, y: -34, radius: 11, radiusY: 9 }), '#ffffff'),
];

/** Rounded cells on a jittered hexagonal grid; the gaps between them read as caustics. */
export function createWaterCells({ columnCount, rowCount }: { columnCount: number; rowCount: number }): string {
  return joinRange(columnCount * rowCount, (index) => {
    const row = Math.floor(index / columnCount);
    const x = (index % columnCount) * 156 + (row % 2) * 78;
    const y = row * 135;
    return createSpline(
      mapRange(6, (corner): Point => {
        const [offsetX, offsetY] = getPolarPoint(90, corner * 60 + 30);
        const random = createRandom(Math.round((x + offsetX) / 78), Math.round((y + offsetY) / 45));
        return [x + offsetX * 0.88 + random.getJitter(28), y + offsetY * 0.88 + random.getJitter(28)];
      }),
    );
  });
}
