import {
  brushPath,
  clipLines,
  createDots,
  createEllipse,
  createGroup,
  createHop,
  createPoseHold,
  createWobble,
  drawBlinkingEyes,
  drawBrushedShape,
  drawCloudBank,
  drawShadedShape,
  fillPath,
  joinRange,
  samplePath,
  strokePath,
  type Keyframe,
  type Placement,
  type SceneNode,
} from '../../kit';
import { BILL, BLUE, INK, PEACH, WHITE, WOOD, YOLK } from './palette';

const HATCH_FRAME = 110;

function drawDucklingHead(): SceneNode[] {
  return [
    fillPath('M30,-8Q54,-4 66,-8Q62,16 28,16Z', BILL),
    fillPath(`${createEllipse({ radius: 38 })}M-8,-34q-10,-18 -2,-24q6,8 8,18q4,-14 14,-14q0,12 -4,22Z`, YOLK[1]),
    strokePath('M2,14h1', PEACH[1], { width: 16 }),
    strokePath('M16,-8v2', INK, { width: 10 }),
  ];
}

function drawDuckling(placement: Placement, index: number): SceneNode {
  return createGroup(
    {
      ...placement,
      enter: { delay: 56 + index * 10, duration: 26, scale: 0 },
      timeline: { keyframes: createHop({ startFrame: HATCH_FRAME + 20 + index * 14, height: 44 }) },
    },
    strokePath('M-10,-20V-2h16M16,-20V-2h16', BILL, { width: 7 }),
    drawShadedShape('M40,-76C20,-84 -30,-66 -62,-90C-76,-30 -40,-12 0,-12C46,-12 62,-50 40,-76Z', {
      tones: YOLK,
      shadeWidth: 9,
    }),
    brushPath('M-32,-58Q-12,-24 16,-50', YOLK[0], { width: 7 }),
    createGroup({ x: 24, y: -104 }, drawDucklingHead()),
  );
}

function drawMother(): SceneNode {
  return createGroup(
    { x: 320, y: 1344, enter: { delay: 30, duration: 36, scale: 0 } },
    strokePath('M-20,-40V0h34M36,-40V-4h34', BILL, { width: 12 }),
    createGroup(
      { pivot: [60, -130], timeline: { keyframes: createPoseHold({ startFrame: 50, duration: 140, rotation: 16 }) } },
      fillPath('M116,-288Q150,-272 180,-274Q170,-244 108,-250Z', BILL),
      drawShadedShape(
        'M20,-120C50,-190 20,-230 30,-280C44,-336 128,-326 124,-266C122,-240 100,-236 100,-216C100,-190 120,-160 110,-110Z',
        { tones: WHITE, shadeWidth: 10 },
      ),
      drawBlinkingEyes([[94, -284]], { diameter: 13, color: INK, startFrame: 20 }),
      strokePath('M82,-260h1', PEACH[2], { width: 20 }),
      fillPath('M14,-250C-16,-320 50,-356 104,-326C60,-320 50,-280 56,-236Z', BLUE[1]),
      strokePath(createDots(samplePath('M104,-326C60,-320 50,-280 56,-240', { count: 7 })), BLUE[2], { width: 17 }),
      strokePath('M56,-236L94,-216c30,-20 40,14 2,2c16,30 -20,36 -2,0', BLUE[1], { width: 8 }),
    ),
    drawBrushedShape('M96,-180C40,-150 -70,-150 -150,-200C-160,-80 -90,-26 10,-26C120,-26 140,-120 96,-180Z', {
      tones: WHITE,
      shadeWidth: 18,
    }),
    brushPath('M50,-110C30,-50 -70,-60 -100,-130M-80,-126q30,26 70,24M-50,-132q26,12 56,10', WHITE[0], { width: 9 }),
  );
}

/** The egg in the laundry basket rocks, and the newest duckling lifts its shell. */
function drawBasket(): SceneNode {
  const basket = 'M-120,-110H120L96,0H-96Z';
  const keyframes: Keyframe[] = [
    { frame: 20, y: 0 },
    { frame: 40, y: 66 },
    { frame: HATCH_FRAME, y: 66, easing: 'overshoot' },
    { frame: HATCH_FRAME + 20, y: 0 },
  ];
  return createGroup(
    { x: 770, y: 1330, scale: 1.05, enter: { delay: 40, duration: 36, scale: 0 } },
    strokePath('M-116,-100c-50,-10 -40,50 8,44M116,-100c50,-10 40,50 -8,44', WOOD[0], { width: 10 }),
    drawCloudBank('M-90,-116H90', { count: 5, radius: 32, tones: BLUE }),
    createGroup(
      { y: -110, timeline: { keyframes: createWobble({ startFrame: 56, duration: 50, rotation: 10 }) } },
      createGroup(
        { y: -94, timeline: { keyframes } },
        fillPath('M-34,10H34V70H-34Z', YOLK[1]),
        createGroup({ scaleX: -1, scale: 0.92 }, drawDucklingHead()),
        drawShadedShape('M-56,-10C-50,-104 50,-104 56,-10L38,-32L20,-14L0,-34L-20,-16L-38,-34Z', {
          tones: WHITE,
          shadeWidth: 8,
        }),
      ),
      drawShadedShape('M-60,-46L-38,-58L-20,-40L0,-60L20,-40L38,-58L60,-46C70,50 -70,50 -60,-46Z', {
        tones: WHITE,
        shadeWidth: 10,
      }),
    ),
    drawBrushedShape(basket, {
      tones: WOOD,
      shadeWidth: 16,
      pattern: [
        strokePath(
          clipLines(
            joinRange(14, (index) => `M${index * 28 - 230},-120l110,130M${index * 28 - 130},-120l-110,130`),
            basket,
          ),
          WOOD[0],
          { width: 4 },
        ),
      ],
    }),
    strokePath('M-120,-108H120M-96,0H96', WOOD[2], { width: 17 }),
  );
}

export const drawDuckFamily = (): SceneNode[] => [
  drawMother(),
  drawBasket(),
  ...[
    { x: 536, y: 1300, scale: 0.85 },
    { x: 430, y: 1452, scale: 0.92 },
    { x: 586, y: 1456, scale: 0.9 },
  ].map(drawDuckling),
];
