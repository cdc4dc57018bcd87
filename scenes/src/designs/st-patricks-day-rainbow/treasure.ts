import {
  createEllipse,
  createGroup,
  createPathMotion,
  createPopIn,
  createRandom,
  createStar,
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
import { GOLD } from '../st-patricks-day-shared/palette';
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

/** The origin is on the grass.  */
export function drawPotOfGold(): SceneNode {
  const heapRows = mapRange(4, (row) =>
    samplePath(`M${-90 - row * 42},${-486 + row * 30}Q0,${-540 + row * 48} ${90 + row * 42},${-486 + row * 30}`, {
      count: 4 + row,
    }).map(({ x, y }) => ({ x, y, rotation: createRandom(x, y).getJitter(36) })),
  );
  return createGroup(
    { x: 540, y: 1460, scale: 1.04, enter: createPopIn(24, { duration: 44 }) },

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
