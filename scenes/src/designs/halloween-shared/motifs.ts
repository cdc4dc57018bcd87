import {
  createGroup,
  drawPumpkin,
  fillPath,
  mirrorPath,
  strokePath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';

export const ORANGE: Tones = ['#c4481a', '#f47f22', '#ffbb5c'];
export const STEM: Tones = ['#2c4430', '#5c8040', '#a4c060'];
export const CANDLELIGHT: Tones = ['#f8a82c', '#ffd84c', '#fff6bc'];

/** Carved eyes, nose and grin in the coordinates of `drawPumpkinBody`. */
export const CARVED_FACE =
  'M-128,-8Q-118,-54 -86,-78Q-52,-54 -36,-12Q-82,2 -128,-8ZM128,-8Q118,-54 86,-78Q52,-54 36,-12Q82,2 128,-8Z' +
  'M0,-12L22,24Q0,30 -22,24Z' +
  'M-154,22Q-120,42 -84,48L-78,72L-48,76L-44,54Q0,60 44,54L48,76L78,72L84,48Q120,42 154,22C134,86 76,120 20,125L16,100H-16L-20,125C-76,120 -134,86 -154,22Z';

export const drawSmallLantern = (placement: Placement): SceneNode =>
  createGroup(
    placement,
    drawPumpkin(ORANGE, STEM),
    strokePath(CARVED_FACE, ORANGE[0], { width: 14 }),
    fillPath(CARVED_FACE, CANDLELIGHT[2]),
  );

/** Bat with a wingspan of 220 whose wings flap around the origin. */
export function drawBat(color: string, phase = 0): SceneNode[] {
  return [
    createGroup(
      { scaleY: 0.75, oscillate: { scaleY: 0.5, cycles: 8, phase } },
      fillPath(mirrorPath('M8,-6Q36,-14 52,-62Q96,-50 114,-6Q90,-18 80,12Q60,-6 46,24Q28,6 8,24Z'), color),
    ),
    fillPath('M-18,-44L-7,-28H7L18,-44Q28,-10 16,4Q18,26 0,38Q-18,26 -16,4Q-28,-10 -18,-44Z', color),
    strokePath('M-9,-14h1M8,-14h1', CANDLELIGHT[1], { width: 8 }),
  ];
}
