import {
  brushPath,
  createCrescent,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  drawBrushedShape,
  drawTwinkle,
  fillPath,
  mirrorPath,
  repeatPath,
  samplePath,
  scatterPoints,
  strokePath,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { BONE, BREW, INK, NIGHT, PINK, VAPOR, VIOLET } from './palette';

const WINDOW = 'M160,1120V400C160,190 340,100 540,44C740,100 920,190 920,400V1120Z';

export function drawWindow(): SceneChild[] {
  const mortarJoints = samplePath(WINDOW, { count: 44 }).map(({ x, y, angle }) => ({ x, y, rotation: angle }));
  const bat = mirrorPath('M0,-6L7,-16L10,-4Q34,-30 62,-14Q46,-10 44,4Q30,-4 24,12Q10,4 0,20Z');
  return [
    fillPath(WINDOW, NIGHT),
    ...[
      { edge: 'M160,640Q540,590 920,630', color: '#40246c' },
      { edge: 'M160,800Q540,770 920,800', color: '#683484' },
    ].map(({ edge, color }) =>
      fillPath(`${edge}V1120H160Z${createDryBrush(edge, { spread: 50, count: 22, length: 130, width: 7 })}`, color),
    ),
    strokePath(createDots(scatterPoints('M200,540H880V800H200Z', { count: 26, minDistance: 50 })), BONE, { width: 5 }),
    fillPath(createCrescent(createEllipse({ x: 540, y: 140, radius: 42 }), { x: 22, y: -12 }), BONE),
    fillPath(
      repeatPath(bat, [
        { x: 430, y: 160, scale: 0.6, rotation: -16 },
        { x: 650, y: 156, scale: 0.5, rotation: 20 },
      ]),
      VIOLET[1],
    ),
    strokePath(WINDOW, INK, { width: 68 }),
    strokePath(WINDOW, '#3c7478', { width: 52 }),
    fillPath(createDryBrush(WINDOW, { spread: 30, count: 40, length: 70, width: 5 }), '#68a09c'),
    strokePath(repeatPath('M0,-27V27', mortarJoints), INK, { width: 6 }),
  ];
}

/** Each spine starts inside the cauldron and ends in a spiral. */
const WISPS = [
  {
    spine: 'M420,1010C450,900 270,920 270,830C270,760 380,750 350,660C326,590 226,590 226,656C228,704 290,700 284,660',
    width: 46,
  },
  {
    spine: 'M590,1010C600,900 780,930 780,830C780,770 700,740 740,660C770,600 850,620 840,560C834,524 786,530 792,562',
    width: 44,
  },
  { spine: 'M480,1010C500,930 380,900 400,820', width: 26 },
  { spine: 'M640,1010C660,950 850,960 850,800C850,740 800,720 820,680', width: 22 },
];

function drawWisp({ spine, width }: (typeof WISPS)[number], index: number): SceneNode {
  return createGroup(
    {
      pivot: [500, 1000],
      enter: { delay: 40 + index * 6, duration: 54, scale: 0 },
      oscillate: { rotation: 2.5, scaleY: 0.04, cycles: 2, phase: index * 0.3 },
    },
    brushPath(spine, '#30c890', { width: width * 1.9, peak: 0.3, opacity: 0.5 }),
    brushPath(spine, BREW[1], { width: width * 0.7, peak: 0.2 }),
    fillPath(createDryBrush(spine, { spread: width * 1.3, count: 16, length: 110, width: 5 }), VAPOR[2]),
  );
}

function drawGhost(): SceneNode {
  const body =
    'M-20,10C30,-60 -70,-110 -78,-210C-110,-214 -140,-250 -130,-280Q-104,-262 -82,-270C-84,-400 96,-404 96,-282Q122,-290 136,-322C160,-290 130,-236 98,-222C96,-120 110,-70 40,10Z';
  return createGroup(
    {
      x: 540,
      y: 1000,
      scale: 1.06,
      enter: { delay: 62, duration: 50, scale: 0, easing: 'overshoot' },
      oscillate: { rotation: 6, scaleY: 0.07, cycles: 2 },
    },
    drawBrushedShape(body, { tones: [VAPOR[1], VAPOR[2], '#ffffff'], shadeWidth: 18 }),
    strokePath('M-22,-304v10M38,-308v10', INK, { width: 19 }),
    strokePath('M-44,-270h4M60,-276h4', PINK[2], { width: 20 }),
    fillPath('M-12,-274Q10,-268 32,-278C32,-232 -8,-230 -12,-274Z', INK),
    strokePath('M7,-250h9', PINK[1], { width: 11 }),
  );
}

export const drawVapor = (): SceneChild[] => [
  WISPS.map(drawWisp),
  drawGhost(),
  [
    [390, 590, 20],
    [670, 570, 16],
    [250, 880, 20],
  ].map(([x, y, radius]) => drawTwinkle({ x, y, radius, color: BREW[2] })),
];
