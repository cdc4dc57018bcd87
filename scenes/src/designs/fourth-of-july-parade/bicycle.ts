import {
  brushPath,
  clipLines,
  createDots,
  createEllipse,
  createGroup,
  createHop,
  createPolygon,
  createPopIn,
  createScallop,
  createStar,
  drawBlinkingEyes,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  joinRange,
  mapRange,
  mirrorPath,
  repeatRadially,
  samplePath,
  strokePath,
  transformPath,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, GOLD, INK, RED } from '../fourth-of-july-shared/palette';
import { drawFlag, drawPleatedFan } from '../fourth-of-july-shared/flags';

const FUR: Tones = ['#b4602c', '#e89848', '#fcd090'];

const drawWheel = (x: number): SceneNode =>
  createGroup(
    { x, y: 1290, spin: 360 },
    fillPath(createEllipse({ radius: 150 }), CREAM, { opacity: 0.55 }),
    strokePath(repeatRadially('M0,0H146', { count: 18, error: 0 }), '#8890ac', { width: 3 }),
    ...[RED[1], CREAM, BLUE[1]].map((color, ring) =>
      strokePath(
        createPolygon(mapRange(18, (index) => getPolarPoint(120 - ring * 26 + (index % 2) * 12, index * 20))),
        color,
        { width: 19 },
      ),
    ),
    strokePath(createEllipse({ radius: 164 }), INK, { width: 24 }),
    strokePath(createEllipse({ radius: 151 }), CREAM, { width: 12 }),
    fillPath(createStar({ radius: 42 }), GOLD[1]),
  );

const drawCorgi = (): SceneNode =>
  createGroup(
    {
      x: 822,
      y: 900,
      enter: createPopIn(80, { duration: 36 }),
      oscillate: { rotation: 5, cycles: 2 },
    },
    fillPath('M-70,30Q-76,-50 0,-60Q76,-50 70,30Z', FUR[1]),
    fillPath('M-66,-44Q0,-20 66,-44L0,34Z', BLUE[1]),
    fillPath(mirrorPath('M24,-160Q56,-226 96,-240Q112,-180 80,-120Z'), FUR[1]),
    fillPath(mirrorPath('M46,-158Q64,-200 88,-214Q94,-176 76,-142Z'), '#f4a8a0'),
    drawBrushedShape(
      'M0,-176C60,-176 84,-140 92,-90C96,-44 50,-22 0,-22C-50,-22 -96,-44 -92,-90C-84,-140 -60,-176 0,-176Z',
      { tones: FUR, shadeWidth: 11 },
    ),
    fillPath('M-8,-174H8Q12,-116 36,-100C84,-80 56,-22 0,-22C-56,-22 -84,-80 -36,-100Q-12,-116 -8,-174Z', CREAM),
    fillPath(
      'M-32,-68Q0,-56 32,-68C24,-28 -24,-28 -32,-68Z' + 'M-17,-96Q0,-104 17,-96Q14,-78 0,-76Q-14,-78 -17,-96Z',
      INK,
    ),
    fillPath('M-14,-52H14C20,-10 -20,-10 -14,-52Z', '#f47880'),
    strokePath('M0,-80V-62', INK, { width: 4 }),
    drawBlinkingEyes(
      [
        [-38, -118],
        [38, -118],
      ],
      { diameter: 19, color: INK },
    ),
  );

function drawBasket(): SceneNode[] {
  const outline = 'M716,920H930L908,1060Q820,1078 738,1060Z';
  return [
    ...drawBrushedShape(outline, {
      tones: ['#8c5420', GOLD[1], GOLD[2]],
      shadeWidth: 16,
      pattern: [
        strokePath(
          clipLines(
            joinRange(
              42,
              (index) =>
                `M${704 + (index % 7) * 36 + (Math.floor(index / 7) % 2) * 18},${944 + Math.floor(index / 7) * 22}h16`,
            ),
            outline,
          ),
          GOLD[0],
          { width: 9 },
        ),
      ],
    }),
    strokePath('M712,920H934', GOLD[0], { width: 20 }),
    createGroup({ x: 823, y: 928, scale: 0.6 }, drawPleatedFan()),
    strokePath('M776,908v22M868,908v22', CREAM, { width: 34 }),
  ];
}

const drawPinwheel = (): SceneNode[] => [
  strokePath('M640,890L610,740', GOLD[0], { width: 8 }),
  createGroup(
    { x: 610, y: 736, spin: 720 },
    fillPath(repeatRadially('M0,0L0,-84Q44,-62 26,-22Z', { count: 4, error: 0 }), RED[1]),
    fillPath(repeatRadially('M0,0L0,-84Q44,-62 26,-22Z', { count: 4, phase: 45, error: 0 }), BLUE[1]),
    fillPath(repeatRadially('M0,0L0,-84Q14,-54 12,-30Z', { count: 8, error: 0 }), CREAM),
    fillPath(createEllipse({ radius: 10 }), GOLD[1]),
  ),
];

export function drawBicycle(): SceneNode {
  const frame =
    'M290,1290L432,1040M290,1290H506L416,984M506,1290C600,1270 660,1130 700,1060M456,1130C560,1180 640,1080 686,1010M672,960L730,1170Q750,1250 780,1290';
  return createGroup(
    { enter: { delay: 10, duration: 80, x: -1000, fade: false }, oscillate: { y: 3, cycles: 6 } },
    strokePath('M420,1060L474,630', GOLD[0], { width: 9 }),
    fillPath(createEllipse({ x: 476, y: 620, radius: 13 }), GOLD[1]),
    createGroup(
      { x: 470, y: 638, rotation: 7, oscillate: { scaleX: 0.04, rotation: 1, cycles: 4 } },
      createGroup({ scaleX: -0.82, scaleY: 0.82 }, drawFlag()),
    ),
    drawWheel(290),
    drawWheel(780),
    strokePath('M100,1300A190,190 0 0 1 450,1188M604,1220A190,190 0 0 1 930,1174', BLUE[1], { width: 20 }),
    strokePath('M170,1076H410M200,1076L290,1290', '#8890ac', { width: 9 }),
    strokePath('M416,990L408,960M672,964L660,904Q650,876 610,884L566,900', '#8890ac', { width: 15 }),
    strokePath(frame, RED[0], { width: 26 }),
    strokePath(transformPath(frame, { x: -3, y: -3 }), RED[1], { width: 18 }),
    brushPath('M424,1010L470,1170M520,1278Q600,1240 670,1100M680,990L716,1130', RED[2], { width: 6 }),
    drawShadedShape('M340,940C340,906 390,916 420,928Q460,936 490,934C496,962 440,972 400,974Q340,976 340,940Z', {
      tones: ['#5c2c1c', '#94502c', FUR[1]],
      shadeWidth: 10,
      highlight: 'M356,934Q400,930 450,944',
    }),
    strokePath('M600,888L562,902', INK, { width: 24 }),
    createGroup(
      { x: 556, y: 904, oscillate: { rotation: 10, cycles: 4 } },
      brushPath('M0,0Q-30,40 -84,84', RED[1], { width: 11 }),
      brushPath('M0,0Q-10,60 -60,112', BLUE[1], { width: 11 }),
    ),
    createGroup(
      { x: 506, y: 1290, spin: 360 },
      fillPath(createScallop({ radius: 48, lobeCount: 16, depth: 0.1 }), '#8890ac'),
      fillPath(createStar({ radius: 32 }), CREAM),
      strokePath('M0,-76V76M-18,-76H18M-18,76H18', INK, { width: 12 }),
    ),
    drawPie(),
    drawPinwheel(),
    drawCorgi(),
    drawBasket(),
  );
}

const drawPie = (): SceneNode =>
  createGroup(
    { x: 270, y: 1070, timeline: { keyframes: createHop({ startFrame: 60, height: 50 }) } },
    drawShadedShape('M-96,-46C-70,-116 70,-116 96,-46Z', { tones: RED, shadeWidth: 10 }),
    strokePath('M-66,-72L-40,-46M-36,-90L8,-46M4,-96L54,-46M66,-72L40,-46M36,-90L-8,-46M-4,-96L-54,-46', FUR[2], {
      width: 10,
    }),
    drawShadedShape('M-98,-42H98L78,0H-78Z', { tones: BLUE, shadeWidth: 12, highlight: 'M-70,-18H30' }),
    strokePath(createDots(samplePath('M-98,-44H98', { count: 11 })), FUR[1], { width: 24 }),
  );
