import {
  brushPath,
  createCrescent,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createPathMotion,
  createPoseHold,
  drawMapleLeaves,
  drawPumpkinBody,
  drawPumpkinStem,
  fillPath,
  intersectPaths,
  scatterPoints,
  strokePath,
  transformPath,
  type Keyframe,
  type SceneNode,
} from '../../kit';
import { CANDLELIGHT, CARVED_FACE, drawBat, ORANGE, STEM } from '../halloween-shared/motifs';
import { INK } from './palette';

export const LID_FRAME = 24;

function drawFace(): SceneNode {
  const opening = intersectPaths(CARVED_FACE, transformPath(CARVED_FACE, { x: 6, y: 8 }));
  const ignition = { delay: 66, duration: 24 };
  return createGroup(
    {},
    fillPath(transformPath(CARVED_FACE, { y: 3 }), ORANGE[2]),
    fillPath(CARVED_FACE, '#84240c'),
    createGroup({ enter: ignition }, fillPath(opening, CANDLELIGHT[1])),
    createGroup(
      { enter: ignition, oscillate: { opacity: 0.7, cycles: 5 } },
      fillPath(intersectPaths(opening, createEllipse({ y: 50, radius: 104, radiusY: 100 })), CANDLELIGHT[2]),
    ),
  );
}

const drawRind = (): SceneNode[] => [
  fillPath('M-170,-30Q-150,-110 0,-112T160,-30Q166,100 0,128Q-176,100 -170,-30Z', ORANGE[1], { opacity: 0.6 }),
  fillPath(
    createDryBrush(
      'M-176,50Q-160,110 -124,134M-128,70Q-110,126 -70,146M-50,110Q-30,150 0,152Q34,150 46,110M124,50Q112,116 70,140M176,0Q174,70 140,110',
      { spread: 24, count: 7, length: 60, width: 3.5 },
    ),
    ORANGE[0],
  ),
  strokePath(
    createDots(scatterPoints(createEllipse({ y: -70, radius: 160, radiusY: 56 }), { count: 46, minDistance: 9 })),
    ORANGE[2],
    { width: 3 },
  ),
];

function drawLid(): SceneNode {
  const lid = 'M-104,-136C-70,-166 70,-166 104,-136L84,-114L60,-122L36,-102L2,-114L-32,-102L-58,-122L-84,-114Z';
  return createGroup(
    {},
    fillPath(lid, CANDLELIGHT[1]),
    fillPath(createCrescent(lid, { y: 12 }), '#84240c'),
    createGroup(
      {
        pivot: [104, -136],
        timeline: {
          keyframes: createPoseHold({ startFrame: LID_FRAME - 14, duration: 170, y: -14, x: 16, rotation: 20 }),
        },
      },
      fillPath(transformPath(lid, { y: 3 }), ORANGE[0]),
      fillPath(transformPath(lid, { y: -3 }), ORANGE[1]),
      brushPath('M-10,-144Q-50,-146 -60,-124M10,-144Q50,-146 60,-124M0,-140L2,-116', ORANGE[0], { width: 6 }),
      createGroup(
        { y: -20 },
        drawMapleLeaves([{ x: 14, y: -134, rotation: -24, scale: 0.62 }], STEM),
        drawPumpkinStem(STEM),
      ),
    ),
  );
}

function drawEscapingBats(): SceneNode[] {
  const flights = [
    'M470,850Q420,640 250,640T-140,560',
    'M500,850Q440,600 620,570T1220,470',
    'M460,850Q400,740 260,780T-140,800',
  ];
  return flights.map((flight, index) => {
    const startFrame = LID_FRAME + 10 + index * 22;
    const keyframes: Keyframe[] = [
      ...createPathMotion(flight, { startFrame, duration: 150, sampleCount: 10 }),
      { frame: startFrame, scale: 0 },
      { frame: startFrame + 24, scale: 1 },
    ];
    return createGroup(
      { timeline: { keyframes } },
      createGroup({ scale: 0.95 - index * 0.17, rotation: index === 1 ? 12 : -16 }, drawBat(INK, index * 0.3)),
    );
  });
}

export const drawLantern = (): SceneNode[] => [
  createGroup(
    { x: 540, y: 1130, scale: 1.85, enter: { delay: 14, duration: 50, scale: 0, y: 200, easing: 'overshoot' } },
    drawPumpkinBody(ORANGE),
    drawRind(),
    drawFace(),
    drawLid(),
  ),
  ...drawEscapingBats(),
];
