import {
  createBlob,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createRectangle,
  createStar,
  drawCloudBank,
  drawShadedShape,
  fillPath,
  mapRange,
  mirrorPath,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  type Keyframe,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { CREAM, GOLD, INK, MINT, NIGHT, PLUM, RED, SCREEN } from './palette';

const drawCow = (): SceneNode[] => [
  strokePath('M-34,10l-6,34M-16,14v32M20,14v32M36,10l8,32M-46,-14q-18,0 -18,24', '#ffffff', { width: 10 }),
  fillPath(
    createRectangle({ x: -48, y: -28, width: 96, height: 54, cornerRadius: 22 }) +
      createEllipse({ x: 54, y: -28, radius: 22, radiusY: 24 }),
    '#ffffff',
  ),
  fillPath(
    createBlob({ x: -20, y: -10, radius: 17, error: 0.2 }) +
      createBlob({ x: 18, y: 6, radius: 13, error: 0.2 }) +
      'M38,-44l-20,-4l14,16ZM70,-44l20,-4l-14,16Z',
    INK,
  ),
  fillPath(createEllipse({ x: 57, y: -12, radius: 19, radiusY: 12 }), RED[2]),
  strokePath(
    createDots([
      [47, -32],
      [63, -32],
      [-40, 46],
      [-16, 48],
      [20, 48],
      [44, 44],
    ]),
    INK,
    { width: 8 },
  ),
];

function drawAbduction(): SceneNode {
  const cowKeyframes: Keyframe[] = [
    { frame: 50, y: 0, rotation: 0, scale: 1 },
    { frame: 126, y: -56, rotation: -20, scale: 1 },
    { frame: 160, y: -170, rotation: 40, scale: 0 },
    { frame: 196, y: -170, rotation: 40, scale: 0, easing: 'in' },
    { frame: 226, y: 0, rotation: 0, scale: 1 },
  ];
  return createGroup(
    { x: 560, enter: { delay: 60, duration: 50, scale: 0, y: 700 } },
    createGroup(
      { y: 630, oscillate: { scaleX: 0.08, cycles: 6 } },
      fillPath('M-40,0H40L130,230Q0,256 -130,230Z', MINT[1], { opacity: 0.75 }),
      strokePath('M-22,20L-80,220M22,20L80,220M0,20V226', MINT[2], { width: 4 }),
    ),
    createGroup({ y: 806, timeline: { keyframes: cowKeyframes } }, drawCow()),
    createGroup(
      { y: 622, oscillate: { rotation: 5, y: 4, cycles: 2 } },
      drawShadedShape('M-54,-14C-54,-90 54,-90 54,-14Z', {
        tones: MINT,
        shadeWidth: 9,
        highlight: 'M-36,-30Q-30,-56 0,-58',
      }),
      drawShadedShape('M-140,6Q-80,-30 0,-30Q80,-30 140,6Q80,40 0,40Q-80,40 -140,6Z', {
        tones: RED,
        shadeWidth: 18,
        highlight: 'M-100,-4Q-40,-22 30,-18',
      }),
      strokePath(createDots(samplePath('M-96,6Q0,22 96,6', { count: 6 })), GOLD[2], { width: 14 }),
    ),
  );
}

const drawFarm = (): SceneNode[] => [
  fillPath(
    'M150,600H930V880H150Z' + createDryBrush('M240,590H840', { spread: 40, count: 20, length: 170, width: 8 }),
    '#ffd8a4',
  ),
  fillPath(
    'M150,700H930V880H150Z' + createDryBrush('M240,690H840', { spread: 36, count: 18, length: 170, width: 8 }),
    '#ffb490',
  ),
  fillPath('M150,770Q300,720 480,790Q740,720 930,760V880H150Z', PLUM[2]),
  fillPath('M196,830V716a22,22 0 0 1 44,0V830Z', PLUM[1]),
  fillPath('M226,830V750L246,714L290,694L334,714L354,750V830Z', RED[1]),
  strokePath('M220,756L244,712L290,690L336,712L360,756M264,826V770H316V826L264,770M264,826L316,770', CREAM, {
    width: 6,
  }),
  ...drawCloudBank('M720,770Q820,750 890,770', { count: 5, radius: 24, tones: [PLUM[1], PLUM[1], PLUM[2]] }),
  fillPath('M150,820Q400,800 600,834Q780,800 930,816V880H150Z', PLUM[1]),
  strokePath('M806,816L822,706L838,816M812,776h20M700,796H780M700,810H780M708,788v32M738,786v32M768,786v32', PLUM[0], {
    width: 5,
  }),
  createGroup({ x: 822, y: 700, spin: 360 }, fillPath(repeatRadially('M0,0L42,-9V9Z', { count: 8 }), PLUM[0])),
];

export const drawScreen = (): SceneChild[] => [
  strokePath(
    mirrorPath('M200,890V1060M290,890V1060M200,900L290,980L200,1060M290,900L200,980L290,1060', { axisX: 540 }),
    NIGHT[1],
    { width: 8 },
  ),
  fillPath('M124,124H380L410,84H670L700,124H956V906H124Z', RED[1]),
  fillPath('M124,880H956V906H124ZM930,124H956V906H930Z', RED[0]),
  fillPath('M150,150H930V880H150Z', PLUM[2]),
  createGroup(
    { pivot: [540, 515], enter: { delay: 4, duration: 36, scaleY: 0.01 } },
    fillPath('M150,150H930V880H150Z', SCREEN),
    drawFarm(),
  ),
  fillPath(
    repeatPath('M-70,0Q-60,-26 -36,-20Q-20,-50 10,-36Q26,-32 30,-18Q62,-26 70,0Z', [
      { x: 270, y: 624 },
      { x: 820, y: 600, scale: 0.8 },
    ]),
    '#fffaf0',
  ),
  drawAbduction(),
  strokePath('M150,150H930V880H150Z', GOLD[1], { width: 5 }),
  strokePath(createDots(samplePath('M137,893V137H943V893Z', { count: 61 })), GOLD[2], { width: 11 }),
  fillPath(
    mapRange(5, (index) => createStar({ x: 444 + index * 48, y: 110, radius: index === 2 ? 22 : 14 })).join(''),
    GOLD[1],
  ),
];
