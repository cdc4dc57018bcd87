import {
  brushPath,
  createEllipse,
  createGroup,
  createScallop,
  drawShadedShape,
  fillPath,
  mixColors,
  strokePath,
  type Keyframe,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { COBALT, CREAM, NAVY, RED } from './palette';
import { drawDiploma, TASSEL_GOLD } from '../graduation-shared/mortarboard';

export const TOSS_FRAME = 70;

type Hairstyle = 'curls' | 'bun' | 'long' | 'short';

interface Graduate extends Placement {
  gown: Tones;
  skinColor: string;
  hairColor: string;
  hairstyle: Hairstyle;
  holdsDiploma?: boolean;
}

const HAIR_OUTLINES: Record<Hairstyle, string> = {
  curls: createScallop({ y: -84, radius: 76, lobeCount: 13, depth: 0.13 }),
  bun: createEllipse({ y: -76, radius: 56, radiusY: 58 }) + createEllipse({ y: -146, radius: 28 }),
  long: 'M-56,-76C-56,-160 56,-160 56,-76C56,-30 80,10 60,50Q0,70 -60,50C-80,10 -56,-30 -56,-76Z',
  short: 'M-52,-70C-66,-160 66,-160 52,-70Q40,-26 0,-28Q-40,-26 -52,-70Z',
};

const GRADUATES: Graduate[] = [
  {
    x: 130,
    y: 1530,
    scale: 0.86,
    rotation: -5,
    gown: COBALT,
    skinColor: '#e0a478',
    hairColor: '#3c2420',
    hairstyle: 'long',
  },
  {
    x: 960,
    y: 1530,
    scale: 0.86,
    rotation: 5,
    gown: COBALT,
    skinColor: '#f6ccac',
    hairColor: '#a84824',
    hairstyle: 'short',
  },
  {
    x: 398,
    y: 1560,
    scale: 0.86,
    rotation: -2,
    gown: NAVY,
    skinColor: '#8c5434',
    hairColor: '#20161c',
    hairstyle: 'curls',
  },
  {
    x: 680,
    y: 1510,
    scale: 0.9,
    rotation: 2,
    gown: NAVY,
    skinColor: '#c88858',
    hairColor: '#5c3420',
    hairstyle: 'bun',
    holdsDiploma: true,
  },
];

function drawArm(side: 1 | -1, { gown, skinColor, holdsDiploma }: Graduate): SceneNode {
  const keyframes: Keyframe[] = [
    { frame: TOSS_FRAME - 40, rotation: 0 },
    { frame: TOSS_FRAME, rotation: 26, easing: 'overshoot' },
    { frame: TOSS_FRAME + 26, rotation: 0 },
  ];
  const isHolding = holdsDiploma === true && side === -1;
  return createGroup(
    { x: side * 62, y: 40, scaleX: side, rotation: side * 10, timeline: { keyframes } },
    isHolding ? createGroup({ y: -250, rotation: 30, scale: 0.56 }, drawDiploma(RED)) : [],
    strokePath(`M0,-120V-226${isHolding ? '' : 'M0,-232v-6'}`, skinColor, { width: 32 }),
    strokePath(
      isHolding
        ? 'M-14,-230v-12M0,-232v-16M13,-232v-20'
        : 'M-12,-228l-20,-18M-10,-240l-8,-36M0,-244v-38M8,-242l8,-34M12,-234l16,-26',
      skinColor,
      { width: 12 },
    ),
    drawShadedShape('M-36,20L-24,-172Q14,-172 52,-142Q44,-40 34,50Z', {
      tones: gown,
      shadeWidth: 16,
      highlight: 'M-14,-150V-10',
    }),
  );
}

/** Seen from behind, with the neck at the origin. */
function drawGraduate(graduate: Graduate, index: number): SceneNode {
  const { x, y, scale, rotation, gown, skinColor, hairColor, hairstyle } = graduate;
  return createGroup(
    { x, y, scale, rotation, enter: { delay: 6 + index * 4, duration: 36, y: 420, fade: false } },
    drawArm(-1, graduate),
    drawArm(1, graduate),
    strokePath('M0,-50V0M-40,-64H40', skinColor, { width: 42 }),
    drawShadedShape('M-30,-6H30Q88,6 94,70L116,280H-116L-94,70Q-88,6 -30,-6Z', { tones: gown }),
    fillPath('M-30,-8Q0,20 30,-8L70,6Q40,76 0,100Q-40,76 -70,6Z', TASSEL_GOLD[1]),
    strokePath('M-48,6Q-26,54 0,72Q26,54 48,6', RED, { width: 8 }),
    fillPath(HAIR_OUTLINES[hairstyle], hairColor),
    brushPath(
      'M-36,-70Q-38,-112 -6,-120M-16,-60Q-20,-92 2,-104M30,-60Q38,-84 28,-108',
      mixColors(hairColor, CREAM, 0.25),
      { width: 6 },
    ),
  );
}

export const drawGraduates = (): SceneNode[] => GRADUATES.map(drawGraduate);
