import {
  brushPath,
  createDots,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createHeart,
  createPopIn,
  createPoseHold,
  drawAnemone,
  drawBrushedShape,
  drawFlorets,
  drawLeaves,
  drawPaintedShape,
  drawPeony,
  drawRose,
  drawShadedShape,
  drawSpike,
  drawSprig,
  fillPath,
  mapRange,
  repeatPath,
  samplePath,
  strokePath,
  transformPath,
  type Placement,
  type Point,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { APRICOT, DELIVERY_FRAME, INK, LEAF, LILAC, MINT, PAPER, PINK, RED, WHITE } from './palette';

export const drawEnvelopeBack = (): SceneNode =>
  fillPath('M130,1000L500,700Q540,670 580,700L950,1000V1380H130Z', RED[0]);

export function drawLetter(): SceneNode {
  const sheet = 'M156,110H924V1100H156Z';
  const edge = createDots([
    ...samplePath('M156,1100V110', { count: 26 }),
    ...samplePath('M156,110H924', { count: 21 }),
    ...samplePath('M924,110V1100', { count: 26 }),
  ]);
  return createGroup(
    { pivot: [540, 1100], enter: { delay: 4, duration: 50, scaleY: 0.1, fade: false } },
    createGroup({ x: 10, y: 12 }, strokePath(edge, '#ec90a0', { width: 44 })),
    strokePath(edge, PAPER, { width: 44 }),
    fillPath(sheet, PAPER),
    strokePath(edge, PINK[1], { width: 10 }),
    brushPath(
      'M504,160C460,130 440,180 400,160S360,130 340,152M576,160C620,130 640,180 680,160S720,130 740,152',
      RED[1],
      { width: 7 },
    ),
    drawPaintedShape(createEllipse({ x: 540, y: 940, radius: 350, radiusY: 340 }), { color: PINK[2], markCount: 40 }),
    fillPath(createHeart({ x: 540, y: 156, radius: 22 }), RED[1]),
  );
}

export function drawEnvelopeFront(): SceneNode[] {
  const sides = 'M130,1000L540,1240L950,1000V1420H130Z';
  const pocket = 'M130,1420L490,1180Q540,1150 590,1180L950,1420Z';
  const dots = mapRange(140, (index): Point => [
    160 + (index % 14) * 56 + (Math.floor(index / 14) % 2) * 28,
    1040 + Math.floor(index / 14) * 40,
  ]).filter(([x, y]) => y > 1258 - Math.abs(x - 540) * 0.585);
  return [
    fillPath(createDryBrush('M150,1430H950', { spread: 30, count: 26, length: 260, width: 13 }), PINK[0]),
    ...drawBrushedShape(sides, {
      tones: [RED[0], '#cc2c44', RED[1]],
      shadeWidth: 20,
      pattern: [strokePath(createDots(dots), PINK[1], { width: 9 })],
    }),
    fillPath(transformPath(pocket, { y: -12 }), RED[0]),
    ...drawShadedShape(pocket, { tones: RED, shadeWidth: 12, highlight: 'M300,1390H700' }),
    strokePath(createDots(samplePath('M190,1404L500,1198Q540,1176 580,1198L890,1404', { count: 36 })), PAPER, {
      width: 8,
    }),
    createGroup(
      {
        x: 540,
        y: 1240,
        enter: createPopIn(80, { duration: 30 }),
        timeline: { cycles: 2, keyframes: [1, 1.14, 1, 1.1, 1].map((scale, index) => ({ frame: index * 11, scale })) },
      },
      strokePath(createDots(samplePath(createHeart({ radius: 78, y: 14 }), { count: 25 })), PAPER, { width: 28 }),
      drawBrushedShape(createHeart({ radius: 76, y: 14 }), { tones: PINK, shadeWidth: 12 }),
    ),
  ];
}

/** Arching stem with hanging heart-shaped flowers. */
function drawBleedingHeart(stem: string): SceneNode[] {
  const flowers = samplePath(stem, { count: 5, start: 0.56 }).map(({ x, y, t }) => ({ x, y, scale: 1.1 - t * 0.36 }));
  return [
    strokePath(stem + repeatPath('M0,0V22', flowers), LEAF[0], { width: 5 }),
    fillPath(repeatPath('M0,50Q14,76 0,80Q-14,76 0,50Z', flowers), PINK[1]),
    fillPath(repeatPath(createHeart({ y: 36, radius: 24 }), flowers), RED[1]),
    strokePath(repeatPath('M-15,32q0,-9 7,-9', flowers), PINK[2], { width: 4 }),
  ];
}

export function drawBouquet(): SceneChild[] {
  const stems = [
    'M440,1150Q260,980 110,900',
    'M640,1150Q820,980 980,920',
    'M480,1100Q380,860 290,690',
    'M600,1100Q700,860 800,700',
    'M540,1100Q500,860 560,620',
  ];
  const blooms: [Placement, SceneNode[]][] = [
    [{ x: 420, y: 790, scale: 0.78, rotation: -18 }, drawPeony({ tones: APRICOT, centerColor: PAPER })],
    [{ x: 670, y: 810, scale: 0.82 }, drawRose({ tones: RED, centerColor: APRICOT[2] })],
    [{ x: 250, y: 1010, scale: 0.84 }, drawRose({ tones: PINK, centerColor: APRICOT[2] })],
    [{ x: 820, y: 1010, scale: 0.9, rotation: 24 }, drawPeony({ tones: APRICOT, centerColor: PAPER })],
    [{ x: 350, y: 920, scale: 0.72 }, drawAnemone({ tones: WHITE, centerColor: INK })],
    [{ x: 540, y: 930, scale: 1.45, rotation: 4 }, drawPeony({ tones: PINK, centerColor: APRICOT[2] })],
    [{ x: 400, y: 1080, scale: 0.95 }, drawRose({ tones: RED, centerColor: APRICOT[2] })],
    [{ x: 690, y: 1060, scale: 0.92, rotation: 30 }, drawAnemone({ tones: WHITE, centerColor: INK })],
    [{ x: 556, y: 1110, scale: 0.74 }, drawRose({ tones: APRICOT, centerColor: PAPER })],
  ];
  return [
    createGroup(
      { pivot: [540, 1150], enter: { delay: 26, duration: 50, scale: 0 }, oscillate: { rotation: 1 } },
      fillPath('M200,1040Q340,860 540,840T880,1040L540,1260Z', LEAF[0]),
      drawLeaves(
        samplePath('M230,1040Q340,850 540,850T850,1040', { count: 15 }).map(({ x, y, angle, index }) => ({
          x,
          y,
          rotation: angle - 90 + (index % 2) * 24,
          scale: 1.1 + (index % 3) * 0.16,
        })),
        { tones: LEAF, width: 28 },
      ),
      ['M460,1100Q420,860 400,620', 'M620,1100Q660,860 690,610'].map((stem) =>
        drawSpike(stem, { rowCount: 16, floretLength: 38, tones: LILAC, stemColor: LEAF[1] }),
      ),
      stems.map((stem, index) =>
        drawSprig(stem, {
          leafCount: 10,
          leafLength: 100,
          width: 27,
          tones: index === 2 || index === 3 ? MINT : LEAF,
          veinCount: 2,
        }),
      ),
      ['M400,1000C340,700 200,660 70,760', 'M680,1000C760,720 880,680 1010,780'].map(drawBleedingHeart),
    ),
    blooms.map(([placement, flower], index) =>
      createGroup(
        {
          ...placement,
          enter: { delay: 40 + index * 5, duration: 34, scale: 0, rotation: -60, easing: 'overshoot' },
          timeline: {
            keyframes: createPoseHold({
              startFrame: DELIVERY_FRAME + Math.abs((placement.x ?? 0) - 540) / 14,
              duration: 60,
              scale: 1.16,
              rotation: index % 2 ? 8 : -8,
            }),
          },
        },
        flower,
      ),
    ),
    createGroup(
      { enter: { delay: 70, duration: 20 } },
      drawFlorets(
        [
          [770, 900],
          [740, 930],
          [786, 944],
          [310, 1070],
          [540, 770],
          [570, 744],
        ],
        { radius: 22, color: LILAC[1], centerColor: PAPER },
      ),
    ),
  ];
}

export const drawEscapingHearts = (): SceneNode[] =>
  [-440, 430, -380, 470].map((x, index) =>
    createGroup(
      {
        x: 540 + Math.sign(x) * 400,
        y: 700,
        timeline: {
          keyframes: createDrift({ x: x - Math.sign(x) * 370, y: -540, rotation: x / 20, vanish: 'scale' }),
          delay: index * 60,
          playsInIntro: true,
        },
      },
      drawShadedShape(createHeart({ radius: 44 - (index % 3) * 8 }), {
        tones: index % 3 === 1 ? APRICOT : RED,
        shadeWidth: 7,
      }),
    ),
  );
