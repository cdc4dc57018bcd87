import {
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createHeart,
  createPathMotion,
  createScallop,
  createSpline,
  createStripes,
  drawBrushedShape,
  drawShadedShape,
  drawSprig,
  fillPath,
  getPolarPoint,
  joinRange,
  mapRange,
  samplePath,
  strokePath,
  type Keyframe,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { APRICOT, DELIVERY_FRAME, INK, MINT, PAPER, PINK, RED } from './palette';

export function drawAirmailBorder(): SceneNode[] {
  const canvas = 'M0,0H1080V1620H0Z';
  const inside = 'M40,40H1040V1580H40Z';
  const createDashes = (offset: number): string =>
    joinRange(17, (index) => {
      const start = index * 170 + offset - 60;
      return `M${start},0h52L-100,${start + 152}v-52Z`;
    });
  return [
    fillPath(canvas, PAPER),
    fillPath(createDashes(0), RED[1]),
    fillPath(createDashes(85), '#6c94cc'),
    fillPath(inside, '#fbc0c4'),
    fillPath(createStripes(inside, { width: 26, gap: 34 }), '#f8b0b8'),
    fillPath(
      createDryBrush('M90,80V1540M990,80V1540M80,1510H1000', { spread: 70, count: 22, length: 160, width: 5 }),
      PINK[2],
    ),
  ];
}

export function drawStamp(placement: Placement, [dark, base]: Tones): SceneNode {
  const outline = 'M-60,-80H60V80H-60Z';
  return createGroup(
    placement,
    strokePath(createDots(samplePath(outline, { count: 29 })), PAPER, { width: 15 }),
    fillPath(outline, PAPER),
    fillPath('M-48,-68H48V68H-48Z', base),
    drawSprig('M0,62V0', { leafCount: 3, leafLength: 36, tones: [dark, dark, dark] }),
    drawShadedShape(createHeart({ y: -20, radius: 34 }), { tones: RED, shadeWidth: 7 }),
    strokePath(
      `${createEllipse({ x: 56, y: 50, radius: 38 })}${joinRange(3, (index) => `M96,${32 + index * 18}q14,-10 28,0t28,0`)}`,
      INK,
      { width: 3, opacity: 0.6 },
    ),
  );
}

/** The valentine flies into the bouquet, and the next one appears on the shell. */
const createDelivery = (): Keyframe[] => [
  ...createPathMotion('M0,0C-60,-420 160,-640 250,-380', {
    startFrame: DELIVERY_FRAME - 70,
    duration: 70,
    sampleCount: 12,
  }),
  { frame: DELIVERY_FRAME + 4, x: 0, y: 0 },
  { frame: DELIVERY_FRAME - 70, scale: 1, rotation: 0 },
  { frame: DELIVERY_FRAME - 24, scale: 1.5 },
  { frame: DELIVERY_FRAME, scale: 0, rotation: 360 },
  { frame: 190, scale: 0, easing: 'overshoot' },
  { frame: 216, scale: 1 },
];

/** A snail postman that stretches and contracts as it carries a small letter. */
export function drawSnail(): SceneNode {
  const body = 'M-150,0C-110,-20 -60,-30 40,-40C60,-70 50,-130 96,-132C140,-130 136,-80 126,-50C118,-16 100,0 60,0Z';
  const spiral = createSpline(
    mapRange(19, (index) => getPolarPoint(6 + index * 3.4, index * 42)),
    { closed: false },
  );
  return createGroup(
    { x: 800, y: 1550, scaleX: -1, scale: 1.15, enter: { delay: 30, duration: 86, x: -420, fade: false } },
    fillPath(createDryBrush('M-190,4H130', { spread: 12, count: 10, length: 160, width: 9 }), PINK[0]),
    createGroup(
      {
        oscillate: { x: 30 },
        timeline: {
          cycles: 3,
          keyframes: [
            { frame: 0, scaleX: 1, scaleY: 1 },
            { frame: 40, scaleX: 1.07, scaleY: 0.96 },
            { frame: 80, scaleX: 1, scaleY: 1 },
          ],
        },
      },
      strokePath('M84,-124Q76,-150 66,-166M108,-126Q114,-152 126,-168', MINT[0], { width: 6 }),
      fillPath(createHeart({ x: 64, y: -172, radius: 12 }) + createHeart({ x: 128, y: -174, radius: 12 }), PINK[2]),
      drawBrushedShape(body, { tones: MINT, shadeWidth: 10 }),
      strokePath('M92,-100v3M118,-100v3', INK, { width: 8 }),
      strokePath('M98,-84q8,8 16,0', INK, { width: 3.5 }),
      createGroup(
        { x: -26, y: -88 },
        drawBrushedShape(createEllipse({ radius: 76, radiusY: 72 }), { tones: APRICOT, shadeWidth: 12 }),
        strokePath(spiral, '#b85830', { width: 6 }),
      ),
      createGroup(
        { x: -34, y: -184, timeline: { keyframes: createDelivery() }, oscillate: { rotation: 6, cycles: 3 } },
        fillPath('M-50,-32H50V32H-50Z', PAPER),
        strokePath('M-48,-30L0,6L48,-30', PINK[1], { width: 4 }),
        fillPath(createHeart({ y: 6, radius: 14 }), RED[1]),
      ),
    ),
  );
}

export function drawChocolates(): SceneNode[] {
  const chocolate: Tones = ['#48201c', '#743828', '#b07050'];
  return [
    { x: 330, y: 1500, rotation: -18 },
    { x: 450, y: 1520, rotation: 16, scale: 0.85 },
  ].map((placement, index) =>
    createGroup(
      placement,
      fillPath(createScallop({ radius: 60, lobeCount: 16, depth: 0.1, error: 0.02 }), index ? RED[1] : APRICOT[1]),
      drawShadedShape(createHeart({ radius: 44, y: 2 }), { tones: chocolate, shadeWidth: 8 }),
      strokePath('M-32,-6L-14,-24L-18,12L14,-22L-2,24L30,-10', PINK[2], { width: 3.5 }),
    ),
  );
}
