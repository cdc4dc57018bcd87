import {
  brushPath,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createPopIn,
  createTaper,
  createTrimSweep,
  createWobble,
  drawBlinkingEyes,
  drawBrushedShape,
  drawDaisy,
  drawRose,
  drawShadedShape,
  drawSprig,
  fillPath,
  intersectPaths,
  repeatPath,
  samplePath,
  strokePath,
  transformPath,
  type Placement,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { BLUSH, BRASS, BUTTER, CORAL, CREAM, HIDE, INK, LEAF, WATER } from './palette';

export const SPRAY_FRAME = 40;
const EAR = 'M0,-70C50,-150 200,-160 226,-60C244,10 200,60 176,110C140,180 40,150 0,80Z';
const HEAD =
  'M450,748C550,748 606,820 606,910C606,1000 550,1056 450,1056C350,1056 294,1000 294,910C294,820 350,748 450,748Z';
const TRUNK = 'M474,930C490,1040 610,1050 664,980C700,930 680,850 712,790';

function drawEar(placement: Placement): SceneNode {
  return createGroup(
    { ...placement, oscillate: { rotation: 4, scaleX: 0.04, cycles: 2 } },
    fillPath(EAR, HIDE[0]),
    fillPath(transformPath(EAR, { x: -4, y: -6, scale: 0.96 }), HIDE[1]),
    drawBrushedShape(transformPath(EAR, { x: 10, y: 4, scale: 0.76 }), { tones: BLUSH, shadeWidth: 18 }),
  );
}

function drawFlowerCrown(): SceneNode[] {
  return [
    ...drawSprig('M420,760Q350,770 316,820', { leafCount: 5, leafLength: 50, tones: LEAF }),
    ...drawSprig('M470,756Q540,760 570,800', { leafCount: 5, leafLength: 50, tones: LEAF }),
    createGroup(
      { x: 376, y: 770, scale: 0.34 },
      drawDaisy({ petalColor: CREAM, centerColor: BUTTER[1], shadeColor: BUTTER[0] }),
    ),
    createGroup({ x: 500, y: 756, scale: 0.32 }, drawRose({ tones: BUTTER, centerColor: CREAM })),
    createGroup(
      { x: 438, y: 748, scale: 0.42 },
      drawRose({ tones: ['#c4505a', '#ee8480', BLUSH[2]], centerColor: CREAM }),
    ),
  ];
}

export function drawElephant(): SceneNode {
  return createGroup(
    { pivot: [450, 1120], enter: createPopIn(34, { duration: 44 }) },
    drawBrushedShape('M330,990C270,1060 260,1130 262,1190H640C640,1110 620,1040 570,990Z', {
      tones: HIDE,
      shadeWidth: 30,
    }),
    fillPath('M316,1010Q450,1150 590,1010Z', HIDE[0]),
    drawEar({ x: 340, y: 870, scaleX: -1, rotation: 4 }),
    drawEar({ x: 540, y: 850, scale: 0.7, rotation: -24 }),
    drawBrushedShape(HEAD, { tones: HIDE, shadeWidth: 18 }),
    strokePath('M352,958h10M558,936h4', BLUSH[1], { width: 46 }),
    fillPath('M392,978Q424,1000 466,990Q456,1034 424,1026Q400,1016 392,978Z', '#a8445c'),
    fillPath('M412,1018Q430,1002 452,1014Q434,1034 412,1018Z', BLUSH[1]),
    fillPath(createTaper(transformPath(TRUNK, { x: 5, y: 9 }), { startWidth: 92, endWidth: 54 }), HIDE[0]),
    fillPath(createTaper(TRUNK, { startWidth: 98, endWidth: 46 }), HIDE[1]),
    fillPath(
      createDryBrush('M500,930C520,1000 610,1010 648,960C680,920 664,850 696,800', {
        spread: 12,
        count: 12,
        length: 60,
        width: 5,
      }),
      HIDE[2],
    ),
    brushPath(
      repeatPath(
        'M0,-24Q9,0 0,20',
        samplePath(TRUNK, { count: 8, start: 0.05, end: 0.86 }).map(({ x, y, angle, t }) => ({
          x,
          y,
          rotation: angle,
          scale: 1.2 - t * 0.5,
        })),
      ),
      HIDE[0],
      { width: 5 },
    ),
    createGroup(
      { x: 717, y: 780, rotation: 28 },
      fillPath(createEllipse({ radius: 32, radiusY: 17 }), HIDE[2]),
      fillPath(createEllipse({ radius: 20, radiusY: 9 }), BLUSH[0]),
    ),
    drawBlinkingEyes(
      [
        [392, 896],
        [528, 884],
      ],
      { diameter: 28, color: INK },
    ),
    brushPath('M370,856q18,-16 40,-8M508,838q22,-10 38,6', HIDE[0], { width: 7 }),
    drawFlowerCrown(),
  );
}

export function drawFeet(): SceneNode {
  const placements = [
    { x: 336, y: 1160, rotation: 8 },
    { x: 540, y: 1164, rotation: -8 },
  ];
  return createGroup(
    { pivot: [450, 1130], enter: { delay: 66, duration: 20, scaleY: 0 } },
    placements.map((placement) =>
      createGroup(
        placement,
        drawShadedShape('M-52,30C-66,-76 66,-76 52,30Q0,56 -52,30Z', { tones: HIDE, shadeWidth: 10 }),
      ),
    ),
    fillPath(
      repeatPath('M-44,33C-46,6 -16,10 -17,41ZM-14,42C-14,12 14,12 14,42ZM17,41C16,10 46,6 44,33Z', placements),
      CREAM,
    ),
  );
}

export function drawSpray(): SceneChild[] {
  const jets = [
    'M724,762C780,670 864,700 868,866',
    'M722,760C770,610 930,640 932,884',
    'M726,768C770,720 812,750 812,874',
  ];
  const drops = jets
    .flatMap((jet) => samplePath(jet, { count: 5, start: 0.3, end: 0.95 }))
    .map(({ x, y, angle }) => ({ x: x + 22, y: y - 12, scale: 0.8, rotation: angle - 90 }));
  return [
    createGroup(
      { timeline: { keyframes: createDrift({ startFrame: SPRAY_FRAME + 20, duration: 130, x: 16, y: 50 }) } },
      fillPath(repeatPath('M0,-18C16,6 10,14 0,14S-16,6 0,-18Z', drops), WATER[2]),
    ),
    jets.map((jet, index) =>
      strokePath(jet, index ? WATER[1] : WATER[0], {
        width: 15,
        trim: { keyframes: createTrimSweep({ startFrame: SPRAY_FRAME + index * 6, duration: 110 }) },
      }),
    ),
  ];
}

export function drawDuck(): SceneNode {
  const canopy = 'M-112,0C-104,-116 104,-116 112,0q-28,-22 -56,2q-28,-22 -56,0q-28,-22 -56,0q-28,-24 -56,-2Z';
  return createGroup(
    {
      x: 836,
      y: 1112,
      enter: { delay: 56, duration: 30, scale: 0 },
      timeline: { keyframes: createWobble({ startFrame: SPRAY_FRAME + 34, duration: 100, rotation: 7 }) },
    },
    createGroup(
      { x: 30, y: -160, rotation: 10 },
      strokePath('M0,-100V130', BRASS[0], { width: 6 }),
      fillPath(canopy, CORAL),
      fillPath(intersectPaths('M0,-88Q-56,-60 -56,10H0ZM0,-88Q56,-60 56,10H130V-100Z', canopy), CREAM),
    ),
    drawShadedShape('M-52,-50C-30,-50 20,-40 40,-46Q62,-52 74,-70C90,-10 50,14 0,14C-56,14 -74,-20 -52,-50Z', {
      tones: BUTTER,
      shadeWidth: 10,
    }),
    fillPath('M-58,-92Q-80,-84 -94,-90Q-88,-62 -54,-68Z', CORAL),
    fillPath(createEllipse({ x: -28, y: -84, radius: 38 }), BUTTER[1]),
    brushPath('M-14,-24Q14,4 40,-28', BUTTER[0], { width: 8 }),
    strokePath('M-40,-92v2', INK, { width: 10 }),
  );
}
