import {
  createDots,
  createDryBrush,
  createGroup,
  createRectangle,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  joinRange,
  LOOP_FRAME_COUNT,
  mapRange,
  strokePath,
  type Keyframe,
  type Placement,
  type Point,
  type SceneNode,
  type Timeline,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, GOLD, ICE } from '../hanukkah-shared/symbols';

const HALF_WIDTH = 136;
const TOP = -470;
const BOTTOM = -180;
const SAMPLE_COUNT = 96;
const START_ANGLE = -24;
const PORCELAIN: Tones = [CREAM, GOLD[1], GOLD[2]];
const SHADED_PORCELAIN: Tones = [ICE[1], GOLD[0], GOLD[1]];
/** Gimel, nun, shin and hei, as centre lines. */
const LETTERS = [
  'M-20,-50H0Q16,-50 17,-30L20,10Q22,34 30,52M19,12Q6,46 -30,50',
  'M-6,-50H2Q18,-50 18,-32V50H-24',
  'M-48,-50L-38,30Q-36,50 -10,50C30,50 48,20 48,-50M2,-50C2,-10 -10,10 -38,14',
  'M-42,-50H22Q40,-50 40,-30V52M-34,-4V52',
];

/** Samples one loop: two turns that slow to a near stop on gimel. */
function createSpinTimeline(getPose: (degrees: number) => Placement): Timeline {
  const keyframes = mapRange(SAMPLE_COUNT + 1, (index): Keyframe => {
    const progress = index / SAMPLE_COUNT;
    const turnCount = 2 * (progress - (0.92 * Math.sin(2 * Math.PI * progress)) / (2 * Math.PI));
    return { frame: progress * LOOP_FRAME_COUNT, ...getPose(START_ANGLE + turnCount * 360), easing: 'linear' };
  });
  return { keyframes, playsInIntro: true };
}

/** A face of a turning box is a rectangle that slides by the sine and narrows by the cosine of its angle. */
function drawFace(letter: string, index: number): SceneNode {
  const [dark, base, light] = index % 2 ? SHADED_PORCELAIN : PORCELAIN;
  const centerY = (TOP + BOTTOM) / 2;
  const panel = 'M-84,-120H84Q84,-96 110,-96V96Q84,96 84,120H-84Q-84,96 -110,96V-96Q-84,-96 -84,-120Z';
  const timeline = createSpinTimeline((degrees) => {
    const [cosine, sine] = getPolarPoint(1, degrees + index * 90);
    return { x: HALF_WIDTH * sine, scaleX: Math.max(0, cosine) };
  });
  return createGroup(
    { y: centerY, timeline },
    fillPath(createRectangle({ x: -HALF_WIDTH, y: TOP - centerY, width: HALF_WIDTH * 2, height: BOTTOM - TOP }), base),
    fillPath(panel, dark),
    fillPath(createDryBrush('M-122,-130V130', { spread: 18, count: 9, length: 90, width: 5 }), light),
    strokePath(panel, BLUE[1], { width: 5 }),
    strokePath(
      createDots([
        [-108, -122],
        [108, -122],
        [-108, 122],
        [108, 122],
      ]),
      CREAM,
      { width: 13 },
    ),
    createGroup({ scale: 1.3 }, strokePath(letter, BLUE[0], { width: 19 })),
  );
}

/** The origin is the tip. */
export function drawDreidel(): SceneNode[] {
  const silhouette = createSpinTimeline((degrees) => {
    const [cosine, sine] = getPolarPoint(1, degrees);
    return { scaleX: Math.abs(cosine) + Math.abs(sine) };
  });
  const cone = `M${-HALF_WIDTH},${BOTTOM}H${HALF_WIDTH}C120,-90 50,-50 8,-2Q0,4 -8,-2C-50,-50 -120,-90 ${-HALF_WIDTH},${BOTTOM}Z`;
  return [
    ...drawShadedShape('M-48,-500Q-44,-530 -16,-540L-24,-650H24L16,-540Q44,-530 48,-500Z', {
      tones: GOLD,
      shadeWidth: 9,
      highlight: 'M-12,-640L-7,-550',
    }),
    strokePath('M-26,-650H26M-20,-622H20M-20,-544H20', BLUE[1], { width: 12 }),
    createGroup(
      { timeline: silhouette },
      drawShadedShape(cone, { tones: BLUE, shadeWidth: 26 }),
      strokePath(
        joinRange(5, (index) => `M${index * 50 - 125},${BOTTOM}q25,62 50,0`),
        GOLD[1],
        {
          width: 5,
        },
      ),
      strokePath(
        createDots([
          ...mapRange(7, (index): Point => [index * 28 - 84, -118]),
          ...mapRange(4, (index): Point => [index * 28 - 42, -80]),
        ]),
        CREAM,
        { width: 9 },
      ),
      fillPath(`M${-HALF_WIDTH},${TOP}Q-100,-508 0,-516Q100,-508 ${HALF_WIDTH},${TOP}Z`, BLUE[1]),
    ),
    ...LETTERS.map(drawFace),
    createGroup(
      { timeline: silhouette },
      strokePath(`M${-HALF_WIDTH},${TOP}H${HALF_WIDTH}M${-HALF_WIDTH},${BOTTOM}H${HALF_WIDTH}`, GOLD[1], { width: 13 }),
    ),
  ];
}
