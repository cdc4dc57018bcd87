import {
  createDots,
  createGroup,
  drawShadedShape,
  fillPath,
  scatterPoints,
  strokePath,
  unitePaths,
  type Keyframe,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { DARK_SKIN, drawArm, drawHead, LIGHT_SKIN, TAN_SKIN, TORSO, type Appearance } from '../people-shared/body';
import { COPPER, CREAM, GOLD, INK, PINK, STRIKE_FRAME } from './palette';

interface RevelerOptions extends Placement {
  appearance: Appearance;
  outfit: Tones;
  garment: 'gown' | 'jacket';
  hatColor: string;
  /** Frames after `STRIKE_FRAME` at which the glass is raised. */
  delay: number;
}

const GOWN = 'M-36,0H38Q84,90 90,230H-90Q-80,90 -36,0Z';
const JACKET = 'M-40,0H42L54,80H-54Z';

const drawFlute = (): SceneNode[] => [
  fillPath('M-15,-98H15Q18,-44 3,-32V18L16,24H-16L-3,18V-32Q-18,-44 -15,-98Z', CREAM),
  fillPath('M-12,-80H12Q12,-46 0,-38Q-12,-46 -12,-80Z', GOLD[1]),
];

const drawPartyHat = (color: string): SceneNode[] => [
  fillPath('M-36,-120L-24,-204L24,-132Q-4,-118 -36,-120Z', color),
  strokePath('M-31,-142L9,-152M-28,-168L-6,-176M-25,-205h1', CREAM, { width: 8 }),
];

/** Faces +x with the origin at the waist, and raises a glass when the clock strikes. */
function drawReveler({ appearance, outfit, garment, hatColor, delay, ...placement }: RevelerOptions): SceneNode {
  const { skin } = appearance;
  const startFrame = STRIKE_FRAME + delay;
  const toast: Keyframe[] = [
    { frame: startFrame - 14, rotation: 34, easing: 'overshoot' },
    { frame: startFrame + 16, rotation: 0 },
    { frame: 196, rotation: 0 },
    { frame: 236, rotation: 34 },
  ];
  return createGroup(
    {
      ...placement,
      enter: { delay: 40 + delay, duration: 50, y: 560, fade: false },
      oscillate: { rotation: 2.5, cycles: 2, phase: delay / 20 },
    },
    createGroup(
      { pivot: [42, -108], timeline: { keyframes: toast } },
      createGroup({ x: 146, y: -190, rotation: 6 }, drawFlute()),
      drawArm({
        joints: [
          [42, -108],
          [108, -108],
          [138, -170],
        ],
        skin,
        sleeveColor: outfit[1],
      }),
    ),
    garment === 'jacket' ? fillPath('M-50,70H50L54,240H8L0,120L-8,240H-54Z', outfit[0]) : [],
    drawShadedShape(unitePaths(TORSO + (garment === 'gown' ? GOWN : JACKET)), { tones: outfit, shadeWidth: 14 }),
    garment === 'gown'
      ? strokePath(createDots(scatterPoints(GOWN, { count: 20, minDistance: 26 })) + 'M-34,0H36', outfit[2], {
          width: 8,
        })
      : [fillPath('M-22,-128H26L4,-30Z', CREAM), fillPath('M-14,-114V-94L22,-114V-94Z', INK)],
    drawArm({
      joints: [
        [-42, -108],
        [-88, -50],
        [-52, -8],
      ],
      skin,
      sleeveColor: outfit[0],
    }),
    drawHead(appearance, { y: -126, rotation: -9 }, drawPartyHat(hatColor)),
  );
}

const REVELERS: RevelerOptions[] = [
  {
    x: 116,
    y: 1430,
    appearance: { skin: LIGHT_SKIN, hairColor: '#a8502c', hairstyle: 'short' },
    outfit: COPPER,
    garment: 'jacket',
    hatColor: GOLD[1],
    delay: 14,
  },
  {
    x: 956,
    y: 1436,
    scaleX: -1,
    appearance: { skin: TAN_SKIN, hairColor: '#5c2830', hairstyle: 'long' },
    outfit: ['#a01c4c', '#e03c6c', '#fcb0c4'],
    garment: 'gown',
    hatColor: COPPER[1],
    delay: 20,
  },
  {
    x: 350,
    y: 1540,
    scale: 1.14,
    appearance: { skin: DARK_SKIN, hairColor: INK, hairstyle: 'curls' },
    outfit: GOLD,
    garment: 'gown',
    hatColor: PINK,
    delay: 0,
  },
  {
    x: 730,
    y: 1540,
    scale: 1.14,
    scaleX: -1,
    appearance: { skin: TAN_SKIN, hairColor: INK, hairstyle: 'short' },
    outfit: ['#2c48a0', '#4874dc', '#a8c4fc'],
    garment: 'jacket',
    hatColor: COPPER[1],
    delay: 0,
  },
];

export const drawRevelers = (): SceneNode[] => REVELERS.map(drawReveler);
