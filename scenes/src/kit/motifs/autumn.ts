import type { Tones } from '../color';
import { repeatPath, transformPath, type Placement } from '../geometry/path';
import { createDryBrush } from '../geometry/texture';
import { fillPath, strokePath, type SceneNode } from '../nodes';

const PUMPKIN =
  'M0,-128C-70,-178 -206,-150 -206,0C-206,130 -90,180 0,156C90,180 206,130 206,0C206,-150 70,-178 0,-128Z';
const PUMPKIN_LOBES =
  'M-70,-149C-150,-150 -206,-96 -206,0C-204,70 -166,126 -112,142C-176,70 -176,-90 -70,-149Z' +
  'M-20,-136C-100,-160 -152,-80 -152,6C-150,90 -104,154 -50,150C-94,80 -90,-80 -20,-136Z' +
  'M0,-130C-50,-130 -72,-60 -72,10C-72,90 -44,154 -2,154C40,150 60,90 60,10C60,-60 46,-130 0,-130Z' +
  'M20,-136C96,-158 138,-80 138,0C136,80 104,140 54,146C92,80 90,-80 20,-136Z' +
  'M74,-148C146,-146 188,-90 188,-10C186,50 164,100 126,120C172,50 168,-90 74,-148Z';
const MAPLE_HALF = 'M0,0L-6,-30L12,-27L22,-60L36,-48L58,-56L54,-38L62,-32L48,-16L80,-25L81,-12L108,0Z';
const OAK_HALF =
  'M0,0C8,-4 10,-26 24,-20Q28,-18 30,-11C34,-40 58,-38 54,-13C62,-36 84,-30 76,-11C88,-20 106,-12 106,0Z';

/** Pumpkin with no stem, 412 wide and 320 high, centred on the origin. */
export const drawPumpkinBody = ([dark, base, light]: Tones): SceneNode[] => [
  fillPath(PUMPKIN, dark),
  fillPath(PUMPKIN_LOBES, base),
  fillPath(
    createDryBrush(
      'M-128,-126Q-196,-80 -188,30M-64,-126Q-136,-90 -132,40M-10,-114Q-54,-80 -52,30M56,-120Q96,-90 100,-20',
      {
        spread: 16,
        count: 5,
        length: 90,
        width: 5,
      },
    ),
    light,
  ),
];

/** Stem that fits the top of `drawPumpkinBody`. */
export const drawPumpkinStem = ([dark, base]: Tones): SceneNode[] => [
  fillPath('M-44,-124C-14,-140 -26,-196 26,-218L48,-192C18,-178 18,-142 46,-124L18,-126L2,-114L-14,-126Z', dark),
  fillPath('M-34,-127C-10,-144 -22,-194 26,-216L33,-206C-4,-186 6,-144 -10,-128Z', base),
];

export const drawPumpkin = (tones: Tones, stemTones: Tones): SceneNode[] => [
  ...drawPumpkinBody(tones),
  ...drawPumpkinStem(stemTones),
];

const drawLobedLeaves = (
  placements: Placement[],
  { half, veins, tones: [dark, base, light] }: { half: string; veins: string; tones: Tones },
): SceneNode[] => [
  fillPath(repeatPath(half, placements), base),
  fillPath(repeatPath(transformPath(half, { scaleY: -1 }), placements), dark),
  strokePath(repeatPath(veins, placements), light, { width: 3 }),
];

/** Maple leaves along +x with length 108 at scale 1. */
export const drawMapleLeaves = (placements: Placement[], tones: Tones): SceneNode[] =>
  drawLobedLeaves(placements, { half: MAPLE_HALF, veins: 'M-20,0H88M42,-40L8,0L42,40', tones });

/** Oak leaves along +x with length 106 at scale 1. */
export const drawOakLeaves = (placements: Placement[], tones: Tones): SceneNode[] =>
  drawLobedLeaves(placements, { half: OAK_HALF, veins: 'M-14,0H92M44,-20L30,0L44,20M68,-17L55,0L68,17', tones });
