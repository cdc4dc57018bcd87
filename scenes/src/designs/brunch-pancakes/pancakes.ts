import {
  brushPath,
  createBlob,
  createCrescent,
  createDots,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createRandom,
  createScallop,
  createTrimSweep,
  drawLeaves,
  drawShadedShape,
  fillPath,
  intersectPaths,
  mapRange,
  roughenPath,
  samplePath,
  strokePath,
  transformPath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, CRUMB, CRUST, INK, LEAF, YELLOW } from '../brunch-shared/palette';
import { drawBlueberries, drawStrawberries } from '../brunch-shared/food';

const HONEY: Tones = ['#a84808', '#d9780e', '#ffcc5c'];

function drawPancake(index: number): SceneNode {
  const radius = 246 - index * 5;
  const side = `M${-radius},-34Q0,-70 ${radius},-34C${radius + 26},20 140,56 0,56C-140,56 ${-radius - 26},20 ${-radius},-34Z`;
  return createGroup(
    {
      x: [0, 12, -10, 8, -8, 2][index],
      y: -40 - index * 58,
      rotation: [0, 1.5, -1.5, 1, -2, 0][index],
      enter: { delay: 10 + index * 9, duration: 30, y: -200 },
    },
    fillPath(transformPath(side, { y: 9, scaleX: 0.98 }), CRUST[0]),
    fillPath(roughenPath(side, { step: 26 }), CRUMB[1]),
    fillPath(createCrescent(side, { x: -30, y: -12 }), CRUMB[0]),
    strokePath(
      createDots(
        samplePath(`M${20 - radius},2Q0,80 ${radius - 20},2`, { count: 16 }).map(({ x, y }) => [
          x + createRandom(x).getJitter(10),
          y + createRandom(x, y).getJitter(5),
        ]),
        { deltaX: 4 },
      ),
      CRUST[1],
      { width: 4 },
    ),
    fillPath(
      createBlob({ y: -34, radius: radius - 2, radiusY: 60, error: 0.02, seed: index }) +
        createDryBrush(`M${30 - radius},-8Q0,54 ${radius - 30},-8`, { spread: 12, count: 10, width: 5 }),
      CRUST[1],
    ),
  );
}

function drawTopping(): SceneNode {
  const honey =
    'M-180,-374C-170,-420 170,-426 186,-372Q190,-350 166,-340V-270C166,-240 134,-240 134,-270V-310Q120,-334 100,-310V-150C100,-112 60,-112 60,-150V-250Q44,-280 28,-250C26,-222 -8,-226 -8,-256V-300Q-40,-330 -70,-300V-204C-70,-170 -106,-170 -106,-204V-312Q-110,-336 -146,-340Q-186,-350 -180,-374Z';
  return createGroup(
    { pivot: [0, -380], enter: { delay: 74, duration: 40, scale: 0 } },
    drawShadedShape(honey, { tones: HONEY, shadeWidth: 8 }),
    brushPath('M-94,-300V-200M72,-290V-146M144,-320V-266M-156,-366Q-110,-340 -30,-338', HONEY[2], { width: 8 }),
    fillPath('M-52,-420L14,-436L74,-412V-378L6,-358L-52,-386Z', YELLOW[1]),
    fillPath('M-52,-420L14,-436L74,-412L6,-394Z', YELLOW[2]),
    fillPath('M74,-412V-378L6,-358V-394Z', YELLOW[0]),
    drawLeaves(
      [-150, -100].map((rotation) => ({ x: -110, y: -410, rotation, scale: 0.8 })),
      { tones: LEAF, width: 30 },
    ),
    drawStrawberries([
      { x: -140, y: -406, rotation: -50, scale: 0.9 },
      { x: -88, y: -424, rotation: -10, scale: 1.15 },
    ]),
    drawBlueberries([
      [-58, -372],
      [140, -412],
      [108, -382],
      [160, -378],
    ]),
  );
}

/** The origin is at the centre of the plate. */
export const drawPancakeStack = (): SceneNode =>
  createGroup(
    { x: 540, y: 1350, scale: 1.08 },
    fillPath(createEllipse({ x: 10, y: 30, radius: 336, radiusY: 96 }), BLUE[0], { opacity: 0.25 }),
    fillPath(
      transformPath(createScallop({ radius: 336, lobeCount: 28, depth: 0.04, error: 0.002 }), { scaleY: 0.3, y: 6 }),
      BLUE[1],
    ),
    fillPath(createEllipse({ radius: 306, radiusY: 84 }), CREAM),
    strokePath(createDots(samplePath(createEllipse({ radius: 290, radiusY: 73 }), { count: 44 })), BLUE[1], {
      width: 7,
    }),
    createGroup(
      { x: 70, y: 24, enter: { delay: 84, duration: 36, scale: 0 } },
      fillPath(createBlob({ radius: 150, radiusY: 34, error: 0.1 }), HONEY[1]),
      brushPath('M-70,16Q10,30 100,10', HONEY[2], { width: 7 }),
    ),
    mapRange(6, drawPancake),
    drawTopping(),
    createGroup(
      {
        timeline: { keyframes: createDrift({ startFrame: 120, duration: 70, y: 130, vanish: 'scale' }) },
        x: 80,
        y: -116,
      },
      fillPath('M0,-24Q26,16 0,18Q-26,16 0,-24Z', HONEY[1]),
    ),
    drawStrawberries([{ x: -226, y: 10, rotation: -60 }]),
    drawBlueberries([
      [-160, 46],
      [-120, 58],
      [240, 26],
    ]),
  );

const drawBee = (placement: Placement): SceneNode => {
  const body = createEllipse({ radius: 50, radiusY: 35 });
  return createGroup(
    placement,
    createGroup(
      { y: -26, oscillate: { scaleY: 0.3, cycles: 16 } },
      fillPath('M0,0C-30,-60 30,-80 4,0C70,-70 80,0 0,0Z', '#ffffff'),
      strokePath('M0,0C-30,-60 30,-80 4,0C70,-70 80,0 0,0Z', BLUE[2], { width: 3 }),
    ),
    strokePath('M-34,-22q-4,-20 -18,-22M-24,-28q2,-18 -8,-26M-10,30l-4,22M12,30l2,22M48,0l12,2', INK, { width: 4.5 }),
    fillPath(body, YELLOW[1]),
    fillPath(createCrescent(body, { y: -10 }), YELLOW[0]),
    fillPath(intersectPaths('M-10,-40Q2,0 -10,40H6Q18,0 6,-40ZM20,-40Q32,0 20,40H36Q46,0 36,-40Z', body), INK),
    strokePath(createDots([[-31, -6]]), INK, { width: 9 }),
    strokePath('M-40,10q8,8 16,2', INK, { width: 3 }),
  );
};

/** Two bees carry a honey dipper, whose head stays above the butter. */
export function drawBees(): SceneNode[] {
  const trim = { keyframes: createTrimSweep({ startFrame: 20, duration: 170, travelRatio: 0.16 }) };
  return [
    strokePath('M552,730C540,790 560,830 552,900', HONEY[1], { width: 15, trim }),
    strokePath('M549,730C537,790 557,830 549,896', HONEY[2], { width: 4, trim }),
    createGroup(
      {
        x: 552,
        y: 706,
        enter: { delay: 56, duration: 60, x: 640, y: -40, fade: false },
        oscillate: { rotation: 3, cycles: 2 },
      },
      strokePath('M0,0L320,-8', CRUST[0], { width: 17 }),
      strokePath('M0,-3L320,-11', CRUST[2], { width: 8 }),
      strokePath('M-44,-18V18M-22,-32V32M0,-37V37M22,-32V32M44,-18V18', CRUST[0], { width: 23 }),
      strokePath('M-46,-18V6M-24,-32V10M-2,-37V12M20,-32V10M42,-18V6', CRUST[2], { width: 12 }),
      fillPath('M-56,8Q0,24 56,8Q50,44 20,50Q8,54 0,80Q-8,54 -20,50Q-50,44 -56,8Z', HONEY[1]),
      drawBee({ x: 140, y: -62, scale: 1.15 }),
      drawBee({ x: 280, y: -60 }),
    ),
    createGroup(
      { x: 270, y: 730, enter: { delay: 80, duration: 36, scale: 0 }, oscillate: { y: 18, cycles: 2 } },
      createGroup({ oscillate: { x: 24, phase: 0.25 } }, drawBee({ scaleX: -0.7, scaleY: 0.7, rotation: 16 })),
    ),
  ];
}
