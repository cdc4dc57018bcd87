import {
  brushPath,
  createBrush,
  createDots,
  createEllipse,
  createGroup,
  createPopIn,
  createRectangle,
  createScallop,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  intersectPaths,
  mapRange,
  samplePath,
  stampPath,
  strokePath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, INK, PINK, RED, TEAL, VIOLET, YELLOW } from './palette';

function drawRingedPlanet(): SceneNode {
  const globe = createEllipse({ radius: 130 });
  return createGroup(
    { x: 970, y: 110, rotation: 22, enter: createPopIn(8, { duration: 36 }), oscillate: { rotation: 3 } },
    strokePath('M-230,0A230,56 0 0 1 230,0', PINK[0], { width: 30 }),
    drawBrushedShape(globe, {
      tones: [RED[0], YELLOW[1], YELLOW[2]],
      shadeWidth: 28,
      pattern: [
        fillPath(
          intersectPaths(
            createBrush('M-170,-70Q0,-30 170,-70M-170,-16Q0,26 170,-16M-170,80Q0,120 170,80', { width: 24 }),
            globe,
          ),
          YELLOW[0],
        ),
      ],
    }),
    strokePath('M-230,0A230,56 0 0 0 230,0', PINK[1], { width: 30 }),
    strokePath(createDots(samplePath('M-230,0A230,56 0 0 0 230,0', { count: 17 })), CREAM, { width: 9 }),
  );
}

function drawDoughnut(): SceneNode {
  const sprinkles = mapRange(24, (index) => getPolarPoint(index % 2 ? 66 : 92, index * 15));
  return createGroup(
    { x: 150, y: 740, enter: createPopIn(26, { duration: 36 }), oscillate: { rotation: 14, y: 10 } },
    drawBrushedShape(createEllipse({ radius: 130 }), { tones: ['#b5652f', '#eaa75a', YELLOW[2]], shadeWidth: 12 }),
    drawBrushedShape(createScallop({ x: -3, y: -4, radius: 116, lobeCount: 11, depth: 0.1 }), {
      tones: PINK,
      shadeWidth: 12,
    }),
    [CREAM, TEAL[0], YELLOW[1]].map((color, colorIndex) =>
      strokePath(
        stampPath(
          'M-7,0H7',
          sprinkles.filter((_, index) => index % 3 === colorIndex),
        ),
        color,
        { width: 8 },
      ),
    ),
    fillPath(createEllipse({ radius: 44 }), '#b5652f'),
    fillPath(createEllipse({ x: 3, y: 4, radius: 33 }), '#272670'),
  );
}

function drawCrateredMoon(placement: Placement, tones: Tones): SceneNode {
  const craters =
    'M-60,-30a22,22 0 1 0 0,-1ZM10,-50a14,14 0 1 0 0,-1ZM-6,30a28,28 0 1 0 0,-1ZM-62,36a11,11 0 1 0 0,-1Z';
  return createGroup(
    { ...placement, enter: createPopIn(18, { duration: 36 }), oscillate: { y: 8, phase: (placement.x ?? 0) / 900 } },
    drawBrushedShape(createEllipse({ radius: 100 }), { tones, shadeWidth: 20 }),
    fillPath(craters, tones[0]),
  );
}

/** A three-eyed alien in a saucer tows a present on a string. */
function drawSaucer(): SceneNode {
  return createGroup(
    { x: 920, y: 1010, rotation: -8, enter: { delay: 56, x: 320, fade: false }, oscillate: { y: 16, rotation: 4 } },
    createGroup(
      { y: 30, rotation: 8, oscillate: { rotation: 9, phase: 0.2 } },
      strokePath('M0,0V100', CREAM, { width: 4 }),
      drawShadedShape(createRectangle({ x: -46, y: 100, width: 92, height: 82, cornerRadius: 5 }), {
        tones: YELLOW,
        shadeWidth: 14,
      }),
      strokePath('M0,104V178M-42,140H42M0,98C-50,50 -50,110 0,98C50,50 50,110 0,98', RED[1], { width: 12 }),
    ),
    fillPath('M-72,0C-84,-150 84,-150 72,0Z', VIOLET[2]),
    fillPath('M-42,0C-54,-110 54,-110 42,0Z', '#9be06a'),
    strokePath('M-22,-50h1M0,-60h1M22,-50h1', CREAM, { width: 21 }),
    strokePath('M-24,-50h1M-2,-60h1M20,-50h1', INK, { width: 10 }),
    strokePath('M-12,-30Q0,-18 12,-30', INK, { width: 4 }),
    brushPath('M-58,-40Q-56,-84 -24,-98', CREAM, { width: 7 }),
    drawShadedShape('M-126,14Q-100,-18 -66,-18Q0,-4 66,-18Q100,-18 126,14C90,62 -90,62 -126,14Z', {
      tones: TEAL,
      shadeWidth: 18,
    }),
    strokePath(createDots(samplePath('M-84,10Q0,34 84,10', { count: 5 })), YELLOW[1], { width: 16 }),
  );
}

export const drawPlanets = (): SceneNode[] => [
  drawRingedPlanet(),
  drawCrateredMoon({ x: 70, y: 80, scale: 1.5, rotation: 20 }, TEAL),
  drawCrateredMoon({ x: 1040, y: 540, scale: 0.9 }, RED),
  drawCrateredMoon({ x: 90, y: 1130, scale: 0.5 }, YELLOW),
  drawDoughnut(),
  drawSaucer(),
];
