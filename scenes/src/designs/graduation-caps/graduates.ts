import {
  brushPath,
  createGroup,
  createTaper,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  strokePath,
  unitePaths,
  type Keyframe,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { COBALT, NAVY, RED } from './palette';
import { drawDiploma, TASSEL_GOLD } from '../graduation-shared/mortarboard';

export const TOSS_FRAME = 70;

const SKINS: Tones[] = [
  ['#d89068', '#f6c4a0', '#ffe0c8'],
  ['#5c301e', '#8c5434', '#b87850'],
  ['#a86838', '#d4945c', '#f0bc88'],
];
const PALM = 'M-30,60C-26,0 -48,-40 -44,-92L40,-102C48,-56 26,-10 30,60Z';
const SLEEVE = 'M-64,60Q10,110 96,84C120,220 104,420 90,760H-90C-70,420 -76,220 -64,60Z';

interface Arm extends Placement {
  gown: Tones;
  skin: Tones;
  holdsDiploma?: boolean;
}

/** From back to front. Each placement is that of the wrist. */
const ARMS: Arm[] = [
  { x: 90, y: 1300, rotation: 6, scale: 0.86, gown: COBALT, skin: SKINS[2] },
  { x: 1000, y: 1320, rotation: -4, scale: 0.86, scaleX: -1, gown: COBALT, skin: SKINS[0] },

  { x: 290, y: 1170, rotation: 12, scale: 1, gown: NAVY, skin: SKINS[1] },
  { x: 790, y: 1090, rotation: -10, scale: 1, scaleX: -1, gown: NAVY, skin: SKINS[2], holdsDiploma: true },
];

function drawOpenHand(skin: Tones): SceneNode[] {
  const fingers = [
    'M-32,-80Q-44,-116 -62,-146',
    'M-14,-88Q-18,-140 -28,-182',
    'M8,-92Q10,-146 8,-196',
    'M28,-88Q38,-136 44,-180',
  ].map((spine) => createTaper(spine, { startWidth: 25, endWidth: 19 }));
  const thumb = createTaper('M16,-28Q60,-46 82,-94', { startWidth: 40, endWidth: 20 });
  return [
    ...drawShadedShape(unitePaths(PALM + fingers.join('') + thumb), { tones: skin, shadeWidth: 5 }),
    brushPath('M-28,-72Q0,-70 20,-84M28,-64Q2,-48 6,-16', skin[0], { width: 4 }),
  ];
}

const drawHandWithDiploma = (skin: Tones): SceneChild[] => [
  drawShadedShape(PALM, { tones: skin, shadeWidth: 5 }),
  createGroup({ x: -50, y: -66, rotation: -20, scale: 0.95 }, drawDiploma(RED)),
  ...[skin[0], skin[1]].map((color, index) =>
    strokePath('M-36,-92l8,44M-14,-102l8,48M8,-108l8,46M30,-112l6,40', color, { width: 25 - index * 5 }),
  ),
  drawShadedShape(createTaper('M40,-20Q44,-56 4,-52', { startWidth: 32, endWidth: 21 }), {
    tones: skin,
    shadeWidth: 4,
  }),
];

function drawArm({ gown, skin, holdsDiploma, ...placement }: Arm, index: number): SceneNode {
  const keyframes: Keyframe[] = [
    { frame: TOSS_FRAME - 44, y: 0 },
    { frame: TOSS_FRAME + index * 2, y: 150, easing: 'overshoot' },
    { frame: TOSS_FRAME + 34, y: 0 },
  ];
  return createGroup(
    {
      ...placement,
      enter: { delay: 10 + index * 4, duration: 40, y: 700, fade: false, easing: 'overshoot' },
      timeline: { keyframes },
    },
    fillPath('M-64,60Q20,130 96,84Q10,20 -64,60Z', gown[0]),
    createGroup({ x: 10, y: 44, scaleX: 1.12 }, holdsDiploma ? drawHandWithDiploma(skin) : drawOpenHand(skin)),
    drawBrushedShape(SLEEVE, { tones: gown, shadeWidth: 22 }),
    brushPath('M-10,170Q-16,360 -30,560M40,200Q52,340 36,520', gown[0], { width: 10 }),
    strokePath('M-62,66Q10,116 95,90M-64,96Q12,146 99,120', TASSEL_GOLD[1], { width: 11 }),
  );
}

export const drawRaisedArms = (): SceneNode[] => ARMS.map(drawArm);
