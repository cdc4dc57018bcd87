import {
  createEllipse,
  createGroup,
  createPathMotion,
  createRandom,
  createStar,
  createStripes,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  mapRange,
  mirrorPath,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  transformPath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, FOREST, GOLD, GREEN, ORANGE } from '../st-patricks-day-shared/palette';
import { drawShamrocks } from '../st-patricks-day-shared/motifs';

const IRON: Tones = ['#121a24', '#2a3644', '#66808c'];

export function drawCoins(placements: Placement[]): SceneNode[] {
  const discs = repeatPath(createEllipse({ radius: 36, radiusY: 27 }), placements);
  return [
    fillPath(transformPath(discs, { x: 2, y: 9 }), GOLD[0]),
    fillPath(discs, GOLD[1]),
    strokePath(repeatPath('M-26,4Q-26,-18 4,-19', placements), GOLD[2], { width: 5 }),
    fillPath(repeatPath(transformPath(createStar({ radius: 19 }), { scaleY: 0.76 }), placements), '#dc9818'),
  ];
}

function drawLeg(side: number): SceneNode {
  const stocking = 'M-26,-130L-19,-270H19L28,-130Z';
  return createGroup(
    { x: side * 46, y: -470, scaleX: side, rotation: side * 15, oscillate: { rotation: 13, cycles: 4, phase: 0 } },
    fillPath(stocking, CREAM),
    fillPath(createStripes(stocking, { width: 18, rotation: 84 }), ORANGE[1]),
    drawBrushedShape('M-54,60C-70,-30 -56,-110 -32,-140H34C60,-110 70,-30 54,60Z', { tones: GREEN, shadeWidth: 14 }),
    strokePath('M-28,-140H30', FOREST[1], { width: 18 }),
    drawShadedShape('M-26,-256H28Q40,-280 84,-282Q112,-280 116,-262C146,-300 110,-324 60,-324L8,-316V-332H-28Z', {
      tones: IRON,
      shadeWidth: 7,
      highlight: 'M30,-306Q80,-316 116,-296',
    }),
    strokePath('M20,-266l26,-14l-12,-22l-26,14Z', GOLD[1], { width: 7 }),
  );
}

/** The origin is on the grass. A leprechaun has dived into the gold head first. */
export function drawPotOfGold(): SceneNode {
  const heapRows = mapRange(4, (row) =>
    samplePath(`M${-90 - row * 42},${-486 + row * 30}Q0,${-540 + row * 48} ${90 + row * 42},${-486 + row * 30}`, {
      count: 4 + row,
    }).map(({ x, y }) => ({ x, y, rotation: createRandom(x, y).getJitter(36) })),
  );
  return createGroup(
    { x: 540, y: 1440, enter: { delay: 24, duration: 44, scale: 0, easing: 'overshoot' } },
    createGroup({ enter: { delay: 76, duration: 36, y: 300, fade: false, easing: 'overshoot' } }, [-1, 1].map(drawLeg)),
    fillPath('M-230,-370Q-170,-500 0,-516Q170,-500 230,-370Z', GOLD[0]),
    heapRows.map(drawCoins),
    fillPath(mirrorPath('M110,-50L150,14Q180,24 190,4L186,-80Z'), IRON[0]),
    strokePath(mirrorPath(createEllipse({ x: 272, y: -260, radius: 36, radiusY: 46 })), GOLD[0], { width: 14 }),
    drawBrushedShape('M-210,-350H210C320,-240 290,-10 0,-10C-290,-10 -320,-240 -210,-350Z', {
      tones: IRON,
      shadeWidth: 36,
    }),
    drawShadedShape(
      'M-240,-392Q0,-356 240,-392C276,-390 276,-336 240,-334Q0,-296 -240,-334C-276,-336 -276,-390 -240,-392Z',
      { tones: [IRON[0], '#3c4c5c', IRON[2]], shadeWidth: 18, highlight: 'M-230,-372Q-80,-348 90,-354' },
    ),
    createGroup(
      { y: -170 },
      strokePath(createEllipse({ radius: 104 }), GOLD[1], { width: 6 }),
      strokePath(repeatRadially('M120,0h1', { count: 26, error: 0 }), GOLD[1], { width: 8 }),
      drawShamrocks([{ scale: 0.76 }], GOLD),
    ),
  );
}

export const drawFlyingCoins = (): SceneNode[] =>
  [-330, 300, -240, 380, -390, 230].map((distance, index) =>
    createGroup(
      {
        timeline: {
          keyframes: [
            ...createPathMotion(
              `M${540 + distance * 0.3},980Q${540 + distance * 0.8},${520 + index * 20} ${540 + distance},1060`,
              { duration: 110, easing: 'linear', sampleCount: 10 },
            ),
            { frame: 0, scale: 0, rotation: 0 },
            { frame: 12, scale: 1 },
            { frame: 94, scale: 1 },
            { frame: 110, scale: 0, rotation: distance },
          ],
          cycles: 2,
          delay: index * 20,
        },
      },
      drawCoins([{}]),
    ),
  );
