import {
  createBrush,
  createDryBrush,
  createEllipse,
  drawShadedShape,
  fillPath,
  mixColors,
  strokePath,
  type SceneNode,
  type Tones,
} from '../../kit';

export const TASSEL_GOLD: Tones = ['#c8841c', '#f5bd3f', '#ffeaa4'];

/** The cap without its tassel: 400 wide, with the button at the origin. */
export const drawMortarboard = ([dark, base, light]: Tones): SceneNode[] => [
  fillPath('M-112,20H112V112Q60,112 0,146Q-60,112 -112,112Z', dark),
  fillPath('M-112,20H-20V134Q-66,112 -112,112Z', base, { opacity: 0.55 }),
  strokePath('M-108,100Q-60,100 0,132Q60,100 108,100', TASSEL_GOLD[1], { width: 5 }),
  fillPath('M-200,0V13L0,88L200,13V0Z', mixColors(dark, '#000000', 0.3)),
  fillPath('M-200,0L0,-68L200,0L0,74Z', base),
  fillPath(
    createDryBrush('M-150,2L-4,-46M-90,14L30,-26', { spread: 18, count: 6, length: 90, width: 4 }) +
      createBrush('M-196,1L0,73', { width: 5 }),
    light,
  ),
  fillPath(createEllipse({ radius: 15, radiusY: 9 }), TASSEL_GOLD[1]),
];

/** Hangs from the origin, with a length of 150. */
export const drawTassel = (): SceneNode[] => [
  strokePath('M0,0V56', TASSEL_GOLD[1], { width: 6 }),
  fillPath(
    `M-9,66H9Q20,110 22,146Q0,156 -22,146Q-20,110 -9,66Z${createEllipse({ y: 58, radius: 12 })}`,
    TASSEL_GOLD[1],
  ),
  strokePath('M-10,72H10M-5,84L-11,146M1,84V150M6,84L13,146', TASSEL_GOLD[0], { width: 3.5 }),
];

/** A rolled diploma along the x axis, 320 long. */
export const drawDiploma = (ribbonColor: string): SceneNode[] => [
  ...drawShadedShape('M-160,-30Q0,-20 160,-32V32Q0,22 -160,30Q-176,0 -160,-30Z', {
    tones: ['#e0c8a0', '#fff8e6', '#ffffff'],
  }),
  fillPath(createEllipse({ x: 160, radius: 15, radiusY: 32 }), '#e0c8a0'),
  strokePath('M160,-22c14,6 12,46 -2,42c-8,-6 -4,-28 4,-24', '#a88454', { width: 3 }),
  fillPath(
    'M-16,-27H16V27H-16ZM0,0C-70,-50 -76,30 0,6C76,30 70,-50 0,0ZM-4,4L-46,70L-26,66L-18,84L2,14L26,80L34,60L54,64L6,2Z',
    ribbonColor,
  ),
  strokePath('M0,2h1', TASSEL_GOLD[1], { width: 22 }),
];
