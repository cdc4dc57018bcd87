import {
  createGroup,
  createHeart,
  createStar,
  drawBerryClusters,
  drawFlame,
  drawRibbonBow,
  fillPath,
  joinRange,
  strokePath,
  type GroupOptions,
  type Point,
  type SceneNode,
} from '../../kit';
import { drawBaubles, drawBoughs, drawHollySprigs } from '../christmas-shared/ornaments';
import { CREAM, FIR, FIRE, GOLD, INK, IVORY, LIT_FIR, PINK, RED } from '../christmas-shared/palette';
import { drawMouse, drawStocking } from './fireside';

function drawCandles(x: number, heights: number[]): SceneNode[] {
  return heights.map((height, index) =>
    createGroup(
      { x: x + index * 52, y: 690 },
      fillPath(`M-15,0V${-height}H15V0Z`, IVORY[2]),
      fillPath(`M5,0V${-height}H15V0Z`, IVORY[0]),
      createGroup(
        {
          y: -height - 4,
          scale: 0.56,
          enter: { delay: 80 + index * 8, duration: 24, scale: 0 },
          oscillate: { rotation: 6, cycles: 3, phase: height / 100 },
        },
        drawFlame(FIRE),
      ),
    ),
  );
}

function drawStockings(): SceneNode[] {
  const star = createStar({ radius: 24, pointCount: 8 });
  const createOptions = (x: number, index: number): GroupOptions => ({
    x,
    y: 738,
    rotation: -7,
    enter: { delay: 24 + index * 8, scale: 0, rotation: 40, easing: 'overshoot' },
    oscillate: { rotation: 1.6, phase: index * 0.3 },
  });
  return [
    createGroup(createOptions(150, 0), drawStocking([FIR[1], FIR[2], CREAM], star)),
    createGroup(
      { ...createOptions(350, 1), scale: 0.86 },
      drawStocking([GOLD[0], GOLD[1], RED[1]], createHeart({ radius: 21 })),
    ),
    createGroup(
      { ...createOptions(750, 2), scale: 0.86 },
      drawStocking([PINK[0], PINK[1], FIR[1]], createStar({ radius: 24 })),
    ),
    createGroup(
      { ...createOptions(944, 3), y: 846 },
      strokePath('M40,-86L48,30', GOLD[1], { width: 5 }),
      drawMouse(),
      drawStocking(['#235a70', '#37859a', CREAM], star),
    ),
  ];
}

export function drawMantel(): SceneNode[] {
  const sprigs: Point[] = [
    [250, 690],
    [830, 690],
    [60, 700],
    [1020, 696],
  ];
  return [
    fillPath('M116,740H964V790H116Z', INK, { opacity: 0.3 }),
    fillPath('M30,690H1050V730H1020L1000,764H80L60,730H30Z', IVORY[1]),
    strokePath(
      joinRange(31, (index) => `M${90 + index * 30},738v16`),
      IVORY[0],
      { width: 12, cap: 'butt' },
    ),
    ...drawStockings(),
    ...drawCandles(70, [190, 130]),
    ...drawCandles(958, [140, 200]),
    createGroup(
      { enter: { delay: 10, y: -40 } },
      drawBoughs(
        [
          [210, 690, 168, 1],
          [870, 690, 12, 1],
          [380, 690, 182, 1],
          [700, 690, -4, 1],
          [540, 690, 178, 1],
          [540, 690, 0, 1],
        ],
        FIR,
      ),
      drawBoughs(
        [
          [520, 680, 196, 0.7],
          [560, 680, -20, 0.7],
          [200, 680, 190, 0.6],
          [880, 684, -16, 0.6],
        ],
        LIT_FIR,
      ),
      drawHollySprigs(sprigs, LIT_FIR, 0.7),
      drawBerryClusters(sprigs, RED),
      drawBaubles(
        [
          { x: 366, y: 694, scale: 0.56, rotation: -20 },
          { x: 716, y: 696, scale: 0.56, rotation: 20 },
          { x: 156, y: 704, scale: 0.44 },
        ],
        GOLD,
      ),
      createGroup({ x: 540, y: 700, scale: 1.1 }, drawRibbonBow(RED)),
    ),
  ];
}
