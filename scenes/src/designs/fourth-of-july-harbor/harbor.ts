import {
  brushPath,
  createBlob,
  createDots,
  createEllipse,
  createGroup,
  createScallop,
  createStar,
  createStripes,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, GOLD, INK, RED, WHITE } from '../fourth-of-july-shared/palette';

export const NIGHT: Tones = ['#101a44', '#1a2c68', '#2c4490'];

const ROCK: Tones = ['#2c2858', '#544c84', '#9488b8'];

export function drawSailboat(): SceneNode {
  const mainsail = 'M-14,-640C-130,-500 -250,-300 -290,-130Q-140,-150 -14,-128Z';
  const jib = 'M14,-590C170,-460 270,-280 290,-110Q150,-160 26,-126Q70,-360 14,-590Z';
  const stars = [
    [70, -470],
    [110, -400],
    [82, -334],
    [160, -316],
    [118, -256],
    [208, -236],
    [78, -190],
    [160, -186],
    [244, -168],
  ];
  return createGroup(
    {
      x: 430,
      y: 1366,
      enter: { delay: 14, duration: 90, x: -860, fade: false },
      oscillate: { rotation: 1.8, y: 6, cycles: 2 },
    },
    strokePath('M0,-60V-690M0,-116H-300', GOLD[0], { width: 13 }),
    strokePath('M0,-620L330,-84M-296,-116L-280,-60', BLUE[2], { width: 3 }),
    createGroup(
      { y: -690, oscillate: { scaleX: 0.12, rotation: 5, cycles: 4 } },
      fillPath('M0,0Q-50,-8 -110,20Q-50,22 0,40Z', RED[1]),
    ),
    drawBrushedShape(mainsail, {
      tones: ['#6c4c7c', CREAM, '#ffffff'],
      shadeWidth: 22,
      pattern: [fillPath(createStripes(mainsail, { width: 42, rotation: 82 }), RED[1])],
    }),
    drawBrushedShape(jib, { tones: [BLUE[1], '#3c74d4', BLUE[2]], shadeWidth: 18 }),
    fillPath(stars.map(([x, y]) => createStar({ x, y, radius: 24, rotation: x })).join(''), CREAM),
    fillPath('M-130,-60L-116,-100H70L110,-60Z', GOLD[1]),
    strokePath(
      createDots([
        [-80, -82],
        [-26, -82],
        [28, -82],
      ]),
      BLUE[0],
      { width: 18 },
    ),
    drawBrushedShape('M-320,-70Q0,-50 350,-96C310,0 240,50 160,56H-210Q-300,30 -320,-70Z', {
      tones: WHITE,
      shadeWidth: 20,
    }),
    strokePath('M-320,-70Q0,-50 350,-96', GOLD[0], { width: 14 }),
    brushPath('M-290,6Q0,36 290,-8', RED[1], { width: 22 }),
    strokePath(createDots(samplePath('M-150,-28Q40,-22 230,-46', { count: 5 })), BLUE[0], { width: 22 }),
    strokePath(createDots(samplePath('M-150,-28Q40,-22 230,-46', { count: 5 })), GOLD[1], { width: 13 }),
    createGroup(
      { x: -236, y: -30 },
      strokePath(createEllipse({ radius: 27 }), RED[1], { width: 17 }),
      strokePath(repeatRadially('M19,0H35', { count: 4, phase: 45 }), CREAM, { width: 12, cap: 'butt' }),
    ),
  );
}

export function drawLighthouse(): SceneNode {
  const tower = 'M-62,0L-38,-300H38L62,0Z';
  return createGroup(
    { x: 950, y: 1150, enter: { delay: 6, x: 320, fade: false } },
    createGroup(
      { y: -340, oscillate: { rotation: 5, scaleX: 0.2 } },
      fillPath('M0,-10L-380,-70V50L0,10Z', {
        type: 'linear',
        start: [0, 0],
        end: [-380, 0],
        stops: [
          [0, GOLD[2], 0.85],
          [1, GOLD[2], 0],
        ],
      }),
    ),
    drawBrushedShape(tower, {
      tones: ['#6c4c7c', CREAM, '#ffffff'],
      shadeWidth: 20,
      pattern: [fillPath(createStripes(tower, { width: 48, rotation: 70 }), RED[1])],
    }),
    fillPath('M-30,-306V-372H30V-306Z', GOLD[1]),
    strokePath('M-54,-302H54M-52,-326H52M-52,-326V-302M52,-326V-302M-14,-372V-302M14,-372V-302', INK, { width: 6 }),
    fillPath('M-44,-370Q-30,-404 -5,-410L0,-436L5,-410Q30,-404 44,-370Z', RED[1]),
    fillPath('M40,0V-80H160V0Z', WHITE[0]),
    fillPath('M28,-76L64,-124H170V-76Z', RED[0]),
    strokePath('M76,-56v28M116,-56v28', GOLD[1], { width: 20, cap: 'butt' }),
    drawBrushedShape('M-110,30L-80,-10H180V90H-110Z', { tones: ROCK, shadeWidth: 14 }),
    [
      [-120, 70, 56],
      [70, 80, 76],
      [-30, 96, 62],
      [-180, 110, 36],
    ].map(([x, y, radius]) =>
      drawShadedShape(createBlob({ x, y, radius, radiusY: radius * 0.66, error: 0.14 }), {
        tones: ROCK,
        shadeWidth: 14,
        highlight: `M${x - radius * 0.7},${y - 10}q20,-26 ${radius},-20`,
      }),
    ),
    brushPath('M-230,130Q-100,150 140,136', CREAM, { width: 10 }),
  );
}

function drawSpectator(
  placement: Placement,
  { skin, hair, shirt }: { skin: string; hair: string; shirt: string },
): SceneNode {
  return createGroup(
    placement,
    createGroup(
      { pivot: [24, -64], oscillate: { rotation: 12, cycles: 3, phase: placement.scaleX } },
      strokePath('M24,-64Q64,-80 72,-130', skin, { width: 17 }),
      strokePath('M72,-130L84,-196', WHITE[0], { width: 4 }),
      createGroup(
        { x: 84, y: -196, spin: 720, oscillate: { scale: 0.16, cycles: 10 } },
        brushPath(repeatRadially('M10,0H50', { count: 10, error: 6 }), GOLD[1], { width: 6 }),
        fillPath(createStar({ radius: 26, pointCount: 8, innerRatio: 0.3 }), '#ffffff'),
      ),
    ),
    fillPath('M-40,0V-50Q-40,-84 0,-84Q40,-84 40,-50V0Z', shirt),
    strokePath('M-37,-58H37M-40,-34H40', CREAM, { width: 9, cap: 'butt' }),
    fillPath(createScallop({ x: -3, y: -118, radius: 37, lobeCount: 8, depth: 0.14 }), hair),
    fillPath('M-26,-110Q0,-116 12,-132Q34,-120 30,-100C22,-72 -26,-74 -26,-110Z', skin),
    strokePath(
      createDots([
        [0, -107],
        [19, -109],
      ]),
      INK,
      { width: 6 },
    ),
    strokePath('M3,-95q8,6 14,-2', INK, { width: 3 }),
  );
}

export const drawRowboat = (): SceneNode =>
  createGroup(
    {
      x: 850,
      y: 1562,
      scale: 0.92,
      enter: { delay: 40, duration: 70, x: 460, fade: false },
      oscillate: { rotation: 3, y: 5, cycles: 2, phase: 0.4 },
    },
    drawSpectator({ x: 56, y: -30, scale: 1.05 }, { skin: '#b87450', hair: '#2c1820', shirt: BLUE[2] }),
    drawSpectator({ x: -40, y: -30, scaleX: -0.85, scaleY: 0.85 }, { skin: '#f8c4a0', hair: GOLD[0], shirt: RED[1] }),
    drawBrushedShape('M-186,-68Q0,-26 170,-56Q160,20 110,40H-100Q-166,10 -186,-68Z', { tones: RED, shadeWidth: 14 }),
    strokePath('M-186,-68Q0,-26 170,-56', CREAM, { width: 12 }),
    fillPath(
      joinRange(3, (index) => createStar({ x: index * 60 - 60, y: -12, radius: 16 })),
      CREAM,
    ),
  );

export function drawTown(): SceneNode[] {
  const houses = mapRange(13, (index) => ({ x: index * 66 + 10, y: 1166, scaleY: 0.8 + ((index * 5) % 4) * 0.16 }));
  return [
    fillPath('M0,1070Q200,1010 420,1090Q640,1060 1080,1120V1180H0Z', '#54408c'),
    fillPath(repeatPath('M-30,0V-50L0,-76L30,-50V0Z', houses) + 'M92,1160V1040L108,970L124,1040V1160Z', NIGHT[1]),
    strokePath(repeatPath('M-12,-40v14M12,-40v14', houses) + 'M108,1046v18', GOLD[1], { width: 10, cap: 'butt' }),
  ];
}

export const drawSea = (): SceneNode[] => [
  fillPath('M0,1164H1080V1620H0Z', NIGHT[2]),
  ...[
    { x: 90, color: RED[2] },
    { x: 330, color: CREAM },
    { x: 740, color: GOLD[1] },
  ].map(({ x, color }, index) =>
    createGroup(
      { oscillate: { x: 12, cycles: 2, phase: index / 3 } },
      brushPath(
        joinRange(9, (row) => `M${x - 40 - ((row * 37) % 50)},${1182 + row * 22}h${70 + ((row * 53) % 70)}`),
        color,
        { width: 8 },
      ),
    ),
  ),
];

export function drawWaves(y: number, color: string, phase: number): SceneNode {
  const crest = `M-200,0${joinRange(9, () => 'c60,6 100,-20 124,-52c0,30 14,46 46,52')}`;
  return createGroup(
    { y, x: phase * 170, oscillate: { x: 26, y: 5, phase, cycles: 1 } },
    fillPath(`${crest}V240H-200Z`, color),
    brushPath(
      joinRange(9, (index) => `M${index * 170 - 200},2c60,6 100,-20 124,-52`),
      CREAM,
      { width: 11, peak: 0.75 },
    ),
    brushPath(
      joinRange(9, (index) => `M${index * 170 - 170},28q56,0 88,-28M${index * 170 - 120},44q30,-4 52,-18`),
      BLUE[2],
      { width: 5, opacity: 0.7 },
    ),
  );
}
