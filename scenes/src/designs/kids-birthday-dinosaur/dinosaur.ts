import {
  brushPath,
  clipLines,
  createBlob,
  createDryBrush,
  createGroup,
  createPoseHold,
  createTaper,
  drawBlinkingEyes,
  drawBrushedShape,
  drawPartyCone,
  fillPath,
  intersectPaths,
  joinRange,
  repeatPath,
  samplePath,
  scatterPoints,
  stampPath,
  strokePath,
  type Keyframe,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CORAL, CREAM, INK, JUNGLE, PINK, SCALES, YELLOW } from './palette';

export const ROAR_FRAME = 70;
const BODY =
  'M70,1060C120,1190 240,1190 285,1080C315,1000 325,900 335,800L540,860C550,950 622,1040 626,1180C630,1320 540,1392 410,1386C220,1380 60,1290 70,1060Z';
const SKULL =
  'M325,800C315,690 380,622 470,624C520,626 548,660 588,666C660,660 722,686 726,756C728,800 700,816 660,818C590,824 520,818 470,792C474,860 440,900 400,900C350,890 330,850 325,800Z';

function drawPlates(spine: string, count: number): SceneNode[] {
  const placements = samplePath(spine, { count }).map(({ x, y, angle, t }) => ({
    x,
    y,
    rotation: angle,
    scale: 0.55 + t * 0.55,
  }));
  return [
    fillPath(repeatPath('M-38,14Q-30,-40 0,-60Q30,-40 38,14Z', placements), CORAL[1]),
    fillPath(repeatPath('M-38,14Q-30,-40 0,-60Q-10,-30 -6,14Z', placements), CORAL[0]),
  ];
}

function drawHead(): SceneNode {
  const keyframes: Keyframe[] = [
    { frame: 20, rotation: 0 },
    { frame: ROAR_FRAME - 10, rotation: -12 },
    { frame: ROAR_FRAME + 4, rotation: 10 },
    { frame: ROAR_FRAME + 50, rotation: 8 },
    { frame: ROAR_FRAME + 80, rotation: 0 },
  ];
  return createGroup(
    { pivot: [430, 860], timeline: { keyframes } },
    drawPlates('M330,800C322,730 346,680 386,650', 3),
    fillPath('M440,780L670,800Q610,846 644,896L520,920L440,860Z', '#7a1f38'),
    createGroup(
      {
        pivot: [450, 830],
        timeline: { keyframes: createPoseHold({ startFrame: ROAR_FRAME - 12, duration: 80, rotation: 10 }) },
      },
      fillPath('M500,860C530,826 610,840 630,890L540,900Z', PINK[0]),
      fillPath('M588,884l16,-28l14,30ZM630,884l15,-30l15,26Z', CREAM),
      drawBrushedShape('M400,800L470,804C520,872 610,886 668,872C694,900 650,948 570,948C480,948 400,910 400,800Z', {
        tones: SCALES,
        shadeWidth: 14,
      }),
    ),
    fillPath(repeatPath('M-17,-10L0,28L17,-10Z', samplePath('M530,812Q610,826 686,808', { count: 5 })), CREAM),
    fillPath(SKULL, SCALES[1]),
    fillPath(
      createDryBrush('M352,760C356,690 410,650 470,652M590,690Q670,684 700,730', {
        spread: 26,
        count: 11,
        length: 70,
        width: 6,
      }),
      SCALES[2],
    ),
    brushPath('M466,786C540,820 640,820 716,792', SCALES[0], { width: 14, peak: 0.7 }),
    fillPath(createBlob({ x: 424, y: 796, radius: 34, radiusY: 26 }), PINK[1]),
    strokePath('M456,794q8,-16 26,-16M672,722l6,10M634,720l4,10', JUNGLE[1], { width: 9 }),
    drawBlinkingEyes([[502, 714]], { diameter: 46, color: INK, hasSclera: true }),
    createGroup(
      { x: 424, y: 648, rotation: -30, scale: 0.68 },
      drawPartyCone({ tones: [JUNGLE[0], CREAM, CREAM], stripeColor: BLUE, trimColor: CORAL[1] }),
    ),
  );
}

function drawLeg(x: number, tones: Tones): SceneNode {
  return createGroup(
    { x },
    drawBrushedShape(
      'M270,1270C264,1160 430,1140 450,1250C458,1310 424,1350 420,1420C470,1420 490,1450 484,1478H322C310,1400 276,1350 270,1270Z',
      { tones, shadeWidth: 20 },
    ),
    fillPath(
      repeatPath('M-15,0Q-12,-30 6,-26Q20,-18 20,0Z', [
        { x: 400, y: 1478 },
        { x: 438, y: 1478 },
        { x: 476, y: 1478 },
      ]),
      CREAM,
    ),
  );
}

export function drawDinosaur(): SceneNode {
  const belly = intersectPaths('M500,880C440,1020 440,1240 470,1400H700V880Z', BODY);
  const spots = scatterPoints('M120,1220Q280,1240 340,1000L370,900L420,960Q400,1140 260,1210L250,1320Z', {
    count: 15,
    minDistance: 42,
  });
  return createGroup(
    {
      pivot: [440, 1478],
      y: 18,
      scale: 0.97,
      enter: { delay: 14, duration: 50, x: -760, fade: false },
      oscillate: { scaleY: 0.008, cycles: 2 },
    },
    drawLeg(140, [JUNGLE[1], SCALES[0], SCALES[1]]),
    drawPlates('M96,1112C150,1186 245,1176 285,1080C308,1020 320,950 328,880', 7),
    fillPath(createTaper('M560,1020Q620,1060 664,1020', { startWidth: 54, endWidth: 36 }), SCALES[0]),
    strokePath('M664,1020l4,-28M664,1022l28,-8', SCALES[0], { width: 18 }),
    drawBrushedShape(BODY, {
      tones: SCALES,
      shadeWidth: 30,
      pattern: [
        fillPath(belly, YELLOW[2]),
        strokePath(
          clipLines(
            joinRange(8, (index) => `M440,${980 + index * 50}q100,30 200,-6`),
            belly,
          ),
          YELLOW[1],
          { width: 6 },
        ),
        fillPath(stampPath(createBlob({ radius: 13, radiusY: 10 }), spots), SCALES[0]),
      ],
    }),
    drawLeg(0, SCALES),
    brushPath('M410,1184C330,1140 250,1200 272,1300Q282,1350 302,1384', SCALES[0], { width: 13 }),
    createGroup(
      { pivot: [440, 1040], oscillate: { rotation: 14, cycles: 4 } },
      strokePath('M514,1068l26,-22M514,1078l34,4', SCALES[1], { width: 20 }),
      strokePath('M426,1044Q456,1098 514,1078', SCALES[0], { width: 50 }),
      strokePath('M422,1030Q454,1088 514,1071', SCALES[1], { width: 44 }),
    ),
    drawHead(),
  );
}
