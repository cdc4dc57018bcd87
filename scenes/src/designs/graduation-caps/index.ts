import {
  createBurst,
  createGroup,
  drawCloudBank,
  drawConfettiPieces,
  drawPaintedBand,
  fillPath,
  intersectPaths,
  repeatRadially,
  strokePath,
  type DesignSource,
  type Keyframe,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { drawCampus } from './campus';
import { drawRaisedArms, TOSS_FRAME } from './graduates';
import { BRICK, COBALT, CREAM, NAVY, RED, SKY } from './palette';
import { drawMortarboard, drawTassel, TASSEL_GOLD } from '../graduation-shared/mortarboard';

const CONFETTI_COLORS = [TASSEL_GOLD[1], RED, '#ffffff', COBALT[1]];
const CAPS: Required<Pick<Placement, 'x' | 'y' | 'rotation' | 'scale'>>[] = [
  { x: 120, y: 110, rotation: -24, scale: 0.66 },
  { x: 950, y: 96, rotation: 22, scale: 0.62 },
  { x: 96, y: 440, rotation: 20, scale: 0.42 },
  { x: 990, y: 480, rotation: -30, scale: 0.4 },
  { x: 140, y: 880, rotation: -34, scale: 0.62 },
  { x: 970, y: 820, rotation: 24, scale: 0.6 },
  { x: 530, y: 700, rotation: -12, scale: 1.5 },
];

function drawSky(): SceneChild[] {
  const cloudTones: Tones = ['#f8d8a8', CREAM, '#ffffff'];
  return [
    drawPaintedBand('M-20,380C200,660 880,660 1100,380', { color: '#ffdc98' }),
    drawPaintedBand('M-20,660C200,860 880,860 1100,660', { color: '#f89c58' }),
    createGroup(
      { x: 540, y: 1100, enter: { delay: 20, duration: 70, scale: 0 } },
      fillPath(
        intersectPaths(repeatRadially('M0,0L560,-40V40Z', { count: 22, error: 0 }), 'M-600,-540H600V0H-600Z'),
        CREAM,
        { opacity: 0.3 },
      ),
    ),
    createGroup(
      { oscillate: { x: 14 } },
      drawCloudBank('M-40,1080Q300,1320 540,1260T1120,1100', { count: 13, radius: 100, tones: cloudTones }),
    ),
  ];
}

/** Each cap drops towards the hands and is thrown up again. */
function drawTossedCap(placement: (typeof CAPS)[number], index: number): SceneNode {
  const { scale, rotation, y } = placement;
  const keyframes: Keyframe[] = [
    { frame: 10, y: 0, easing: 'in' },
    { frame: TOSS_FRAME + index * 2, y: y > 600 ? 330 : 120, easing: 'settle' },
    { frame: TOSS_FRAME + 110, y: 0 },
    { frame: TOSS_FRAME, rotation: 0, easing: 'settle' },
    { frame: TOSS_FRAME + 110, rotation: index % 2 ? 360 : -360 },
  ];
  return createGroup(
    {
      x: placement.x,
      y,
      enter: { delay: 34 + index * 3, duration: 66, y: 1300 - y, rotation: 200, scale: 0 },
      timeline: { keyframes },
    },
    createGroup(
      { scale, rotation },
      drawMortarboard(NAVY),
      strokePath('M0,0Q70,6 136,24', TASSEL_GOLD[1], { width: 6 }),
      createGroup({ x: 136, y: 24, rotation: -rotation - 14 }, drawTassel()),
    ),
  );
}

function drawStreamers(): SceneNode[] {
  const streamers = [
    ['M20,700c90,-10 130,-90 80,-100s-30,80 50,60s60,-70 50,-100', RED],
    ['M1090,700c-80,-10 -150,-60 -100,-86s50,60 -30,50s-70,-60 -60,-110', COBALT[1]],
    ['M270,20c30,90 130,110 130,60s-80,-10 -20,40s130,0 150,-40', TASSEL_GOLD[1]],
    ['M830,10c-20,70 -100,110 -110,66s70,-30 30,30s-110,40 -150,10', RED],
  ];
  return streamers.map(([path, color]) => strokePath(path, color, { width: 10, drawOn: { delay: 56, duration: 56 } }));
}

export const design: DesignSource = {
  occasionId: 'graduation',
  name: 'Caps in the air',
  description: 'Raised arms in blue gowns throw caps into a sky full of confetti, in front of a domed college hall.',
  titleColor: NAVY[1],
  accentColor: BRICK[0],
  backgroundColor: SKY,
  isCover: true,
  focusY: 810,
  drawScene: () => [
    drawSky(),
    createGroup(
      { pivot: [540, 1200], enter: { delay: 44, duration: 66, scale: 0 }, oscillate: { y: 10 } },
      drawConfettiPieces('M0,0H1080V1040H0V560H890V170H190V559H0Z', {
        colors: CONFETTI_COLORS,
        count: 110,
        minDistance: 54,
      }),
    ),
    drawStreamers(),
    drawCampus(),
    createGroup(
      { x: 540, y: 1200, timeline: { keyframes: createBurst({ startFrame: TOSS_FRAME + 6, duration: 110, y: 60 }) } },
      drawConfettiPieces('M0,0L-520,-420Q0,-800 520,-420Z', { colors: CONFETTI_COLORS, count: 44 }),
    ),
    CAPS.map(drawTossedCap),
    drawRaisedArms(),
  ],
};
