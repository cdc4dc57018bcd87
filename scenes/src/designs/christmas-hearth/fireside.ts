import {
  brushPath,
  createBlob,
  createBrush,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createPoseHold,
  createRectangle,
  createStar,
  createWobble,
  drawShadedShape,
  fillPath,
  intersectPaths,
  joinRange,
  mapRange,
  roughenPath,
  samplePath,
  strokePath,
  transformPath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, FIR, INK, IVORY, PINK, RED } from '../christmas-shared/palette';

const COAT: Tones = ['#6e3620', '#b0622e', '#d98e4c'];
const MOUSE = '#a79aa0';
const STOCKING = 'M-46,40H46L44,170C44,200 50,222 22,244L-46,286C-92,304 -118,250 -82,226L-44,192Z';

/** The cuff starts at y 24. `motif` is the knitted pattern, centred on the origin. */
export function drawStocking([dark, base, light]: Tones, motif: string): SceneNode[] {
  const createZigzag = (y: number): string => `M-43,${y}` + 'l11,10l11,-10'.repeat(4);
  return [
    ...drawShadedShape(STOCKING, { tones: [dark, base, light], shadeWidth: 11 }),
    fillPath(
      intersectPaths(
        createEllipse({ x: 50, y: 228, radius: 42 }) + createEllipse({ x: -96, y: 276, radius: 54 }),
        STOCKING,
      ) + transformPath(motif, { y: 136 }),
      light,
    ),
    strokePath(createZigzag(92) + createZigzag(168), light, { width: 5 }),
    fillPath(
      roughenPath(createRectangle({ x: -56, y: 24, width: 112, height: 56, cornerRadius: 14 }), {
        amplitude: 2.4,
        step: 9,
      }),
      IVORY[2],
    ),
    strokePath(
      joinRange(6, (index) => `M${index * 16 - 40},36v32`),
      IVORY[0],
      { width: 3.5 },
    ),
  ];
}

/** Rises from behind the cuff of the stocking that is drawn over it. */
export const drawMouse = (): SceneNode =>
  createGroup(
    { y: 64, timeline: { keyframes: createPoseHold({ startFrame: 30, duration: 170, y: -82 }) } },
    fillPath(
      'M-24,60V20C-40,-26 40,-26 24,20V60Z' +
        createEllipse({ x: -25, y: -14, radius: 19 }) +
        createEllipse({ x: 25, y: -14, radius: 19 }),
      MOUSE,
    ),
    fillPath(
      createBlob({ y: 16, radius: 15, radiusY: 11 }) +
        createBlob({ x: -22, y: 36, radius: 8 }) +
        createBlob({ x: 22, y: 36, radius: 8 }),
      PINK[2],
    ),
    strokePath('M-26,-15h1M26,-15h1', PINK[1], { width: 22 }),
    strokePath('M-10,3h1M10,3h1M0,15h1', INK, { width: 7 }),
  );

/** Sleeping dachshund in a sweater, facing left, with the origin on the floor. */
export function drawDog(): SceneNode[] {
  const sweater = 'M-110,-96C-50,-122 30,-104 96,-108Q116,-50 98,2H-104Q-130,-40 -110,-96Z';
  return [
    fillPath(createDryBrush('M-270,6H230', { spread: 20, count: 20, length: 160, width: 10 }), RED[0]),
    createGroup(
      {
        x: 186,
        y: -46,
        timeline: { keyframes: createWobble({ startFrame: 90, duration: 90, rotation: 16, swingCount: 7 }) },
      },
      fillPath('M-10,-16C30,-10 64,-24 84,-64C84,-10 44,20 -10,16Z', COAT[1]),
    ),
    createGroup(
      { oscillate: { scaleY: 0.035 } },
      fillPath('M80,-106C150,-116 204,-86 202,-36Q200,2 160,2H80Z', COAT[1]),
      fillPath(sweater, FIR[2]),
      fillPath(
        mapRange(3, (index) =>
          createStar({ x: index * 54 - 48, y: -58, radius: 20, pointCount: 8, innerRatio: 0.5 }),
        ).join(''),
        CREAM,
      ),
      strokePath(
        createDots([...samplePath('M-80,-92H84', { count: 10 }), ...samplePath('M-80,-22H90', { count: 10 })]),
        CREAM,
        { width: 7 },
      ),
      strokePath('M96,-102Q114,-50 98,-4M-104,-94Q-80,-50 -100,-6', RED[1], { width: 17 }),
      brushPath('M170,-70C130,-80 112,-40 134,-18', COAT[0], { width: 6 }),
    ),
    strokePath('M160,-10H112M-80,-10H-200', COAT[2], { width: 27 }),
    fillPath(
      'M-106,-70C-110,-128 -184,-136 -208,-92C-222,-72 -250,-66 -282,-56C-300,-46 -292,-20 -266,-18L-150,-16Q-108,-24 -106,-70Z',
      COAT[1],
    ),
    fillPath('M-226,-72Q-250,-64 -282,-56C-300,-46 -292,-20 -266,-18L-190,-17Q-200,-52 -226,-72Z', COAT[2]),
    fillPath('M-158,-112C-120,-122 -98,-80 -104,-30C-108,10 -160,10 -166,-28C-168,-60 -176,-100 -158,-112Z', COAT[0]),
    fillPath(
      createBlob({ x: -287, y: -48, radius: 13, radiusY: 11 }) +
        createBrush('M-208,-76Q-196,-60 -180,-72M-270,-30Q-240,-24 -220,-34', { width: 5 }),
      INK,
    ),
  ];
}

export function drawMilkAndCookies(): SceneNode[] {
  const gingerbread = 'M0,-34V8M-30,-20L0,-16L30,-20M-18,36L0,4L18,36';
  const drawCookie = (placement: Placement): SceneNode =>
    createGroup(
      placement,
      strokePath(gingerbread, COAT[2], { width: 25 }),
      fillPath(createEllipse({ y: -46, radius: 22 }), COAT[2]),
      strokePath(
        'M-8,-51h1M7,-51h1M-8,-40q8,7 16,0M0,-12h1M0,2h1M-30,-28v16M30,-28v16M-22,26l14,8M22,26l-14,8',
        CREAM,
        { width: 4.5 },
      ),
    );
  return [
    fillPath('M44,-160H124L116,-20Q84,-8 52,-20Z', '#cfe2dc'),
    strokePath('M92,-60L106,-196L134,-210', RED[2], { width: 9 }),
    fillPath('M50,-128H118L112,-26Q84,-16 56,-26Z', '#ffffff'),
    fillPath(createEllipse({ y: 8, radius: 112, radiusY: 40 }), IVORY[2]),
    strokePath(createEllipse({ y: 8, radius: 98, radiusY: 31 }), FIR[2], { width: 5 }),
    drawCookie({ x: -40, y: -22, rotation: -18 }),
    drawCookie({ x: 34, y: -10, rotation: 20, scale: 0.85 }),
  ];
}
