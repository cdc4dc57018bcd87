import {
  brushPath,
  createBlob,
  createDots,
  createEllipse,
  createGroup,
  createRandom,
  createScallop,
  drawShadedShape,
  fillPath,
  mapRange,
  repeatPath,
  roughenPath,
  samplePath,
  scatterPoints,
  stampPath,
  strokePath,
  transformPath,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, createStarOfDavid, GOLD, ICE } from '../hanukkah-shared/symbols';

const DOUGH: Tones = ['#b4632a', '#dd9444', '#f8d896'];
const JAM = '#c4283e';

const drawPlate = (radius: number): SceneNode[] => [
  fillPath(createEllipse({ x: 8, y: 16, radius, radiusY: radius * 0.3 }), BLUE[0], { opacity: 0.3 }),
  fillPath(createEllipse({ radius, radiusY: radius * 0.3 }), ICE[2]),
  strokePath(
    createDots(samplePath(createEllipse({ radius: radius - 14, radiusY: radius * 0.3 - 10 }), { count: 36 })),
    BLUE[1],
    { width: 8 },
  ),
];

export function drawDoughnuts(): SceneNode[] {
  const bun = createBlob({ radius: 76, radiusY: 58, error: 0.03 });
  const doughnut = [
    drawShadedShape(bun, { tones: DOUGH, shadeWidth: 13 }),
    brushPath('M-76,2Q0,40 76,2', DOUGH[2], { width: 17 }),
    fillPath(roughenPath(createEllipse({ y: -32, radius: 48, radiusY: 24 }), { amplitude: 4, step: 7 }), CREAM),
    strokePath(
      createDots(scatterPoints(createEllipse({ y: -22, radius: 66, radiusY: 28 }), { count: 44, minDistance: 8 })),
      CREAM,
      { width: 4 },
    ),
    fillPath('M-20,-40C-22,-58 -4,-56 0,-68C10,-58 24,-54 20,-38Q0,-26 -20,-40Z', JAM),
    strokePath('M-10,-46l4,-5', '#ffb0a8', { width: 5 }),
  ];
  const placements = [
    { x: -76, y: -34, rotation: -12 },
    { x: 78, y: -32, rotation: 10 },
    { y: -122, rotation: -4 },
    { y: -12, x: -4, scale: 0.96 },
  ];
  return [...drawPlate(190), ...placements.map((placement) => createGroup(placement, doughnut))];
}

export function drawLatkes(): SceneNode[] {
  const drawLatke = (index: number): SceneNode => {
    const outline = createEllipse({ radius: 112 - index * 5, radiusY: 36 });
    const edge = transformPath(createScallop({ radius: 112 - index * 5, lobeCount: 22, depth: 0.07, error: 0.06 }), {
      scaleY: 0.36,
    });
    return createGroup(
      { x: index % 2 ? 10 : -8, y: -14 - index * 32, rotation: index % 2 ? 4 : -3 },
      createGroup({ y: 12 }, fillPath(edge, DOUGH[0])),
      fillPath(edge, GOLD[1]),
      strokePath(
        stampPath('M-9,0Q0,-4 9,0', samplePath(transformPath(outline, { scale: 0.8 }), { count: 24 }), {
          rotationError: 30,
        }),
        DOUGH[1],
        { width: 5 },
      ),
    );
  };
  return [
    ...drawPlate(170),
    ...mapRange(4, drawLatke),
    ...drawShadedShape(
      'M-38,-116C-54,-140 -20,-146 -16,-156C0,-160 10,-168 10,-180C34,-166 30,-150 44,-144C70,-120 20,-96 -38,-116Z',
      { tones: [ICE[1], ICE[2], ICE[2]], shadeWidth: 8 },
    ),
    strokePath('M-14,-138l14,-6M14,-130l13,5M6,-156l10,4M-56,-112l12,3M62,-112l12,-5', '#3f8a4c', { width: 5 }),
  ];
}

/** Chocolate coin with a radius of 50. */
export const drawCoin = (): SceneNode[] => [
  fillPath(createEllipse({ y: 9, radius: 50 }), GOLD[0]),
  fillPath(createEllipse({ radius: 50 }), GOLD[1]),
  strokePath(createEllipse({ radius: 41 }), GOLD[2], { width: 3.5 }),
  strokePath(createStarOfDavid(30), GOLD[0], { width: 4.5 }),
];

export function drawCoinStack(count: number): SceneNode[] {
  const layers = mapRange(count, (index) => ({ x: createRandom(count, index).getJitter(6), y: -index * 17 }));
  return [
    fillPath(repeatPath('M-50,-16H50V0C50,26 -50,26 -50,0Z', layers), GOLD[0]),
    strokePath(repeatPath('M-48,-8C-40,12 40,12 48,-8', layers), GOLD[1], { width: 7 }),
    createGroup({ ...layers[count - 1], y: -count * 17, scaleY: 0.4 }, drawCoin()),
  ];
}
