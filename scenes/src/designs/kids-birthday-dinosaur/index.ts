import {
  brushPath,
  createBlob,
  createBurst,
  createDryBrush,
  createEllipse,
  createGroup,
  createPopIn,
  createPoseHold,
  createStar,
  createTrimSweep,
  drawBerryClusters,
  drawBrushedShape,
  drawConfettiPieces,
  drawPaintedBand,
  drawPaintedShape,
  drawShadedShape,
  fillPath,
  repeatRadially,
  roughenPath,
  scatterPoints,
  stampPath,
  strokePath,
  type DesignSource,
  type Keyframe,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { drawDinosaur, ROAR_FRAME } from './dinosaur';
import { drawCanopy, drawFrond, drawThicket, drawUndergrowth } from './jungle';
import { BARK, BLUE, CONFETTI_COLORS, CORAL, CREAM, FERN, INK, JUNGLE, PINK, ROCK, SKY, YELLOW } from './palette';

function drawVolcano(): SceneNode[] {
  const cone = 'M560,1200C700,1040 790,900 826,760Q880,744 936,760C960,880 1030,1000 1120,1080V1200Z';
  const plume = 'M-24,0L-150,-200Q0,-280 130,-200L24,0Z';
  return [
    createGroup(
      { x: 880, y: 760, enter: { delay: 70, scale: 0 }, oscillate: { scale: 0.05, cycles: 2 } },
      drawConfettiPieces(plume, { colors: CONFETTI_COLORS, count: 20 }),
    ),
    createGroup(
      {
        x: 880,
        y: 770,
        scale: 1.35,
        timeline: { keyframes: createBurst({ startFrame: ROAR_FRAME + 14, duration: 100, y: 70 }) },
      },
      drawConfettiPieces(plume, { colors: CONFETTI_COLORS, count: 24, minDistance: 30, seed: 2 }),
    ),
    ...drawBrushedShape(cone, { tones: ROCK, shadeWidth: 44 }),
    brushPath('M850,900Q830,1000 770,1090M930,890Q950,1000 1010,1080M894,940Q896,1010 884,1070', ROCK[0], {
      width: 13,
    }),
    fillPath(
      'M826,756Q880,738 938,756L958,826C964,860 930,862 924,830C918,806 904,812 904,850C904,900 868,900 868,850C868,812 850,812 840,842C830,872 794,862 804,826Z',
      CORAL[1],
    ),
    brushPath('M834,772Q880,758 926,772M830,796Q880,780 934,796', YELLOW[1], { width: 10 }),
  ];
}

function drawLandscape(): SceneChild[] {
  return [
    drawPaintedBand('M-20,620Q540,570 1100,630', { color: '#ffd592' }),
    drawPaintedBand('M-20,800Q540,760 1100,800', { color: '#ffb67e' }),
    drawPaintedBand('M-20,980Q540,950 1100,970', { color: '#fa9878', markCount: 20 }),
    drawPaintedShape(createEllipse({ x: 330, y: 860, radius: 230 }), { color: '#fff3cf', markCount: 24 }),
    fillPath(
      roughenPath('M-20,1000L90,900L170,980L250,940L480,1080L640,960L800,1100V1300H-20Z', { amplitude: 4, step: 30 }),
      '#e27c7c',
    ),
    drawVolcano(),
    drawFrond('M60,1200Q40,1000 150,860', FERN),
    drawThicket(),
    drawPaintedBand('M-20,1330Q540,1290 1100,1330', { color: '#f0bd62', markCount: 0 }),
    fillPath(createDryBrush('M0,1350Q540,1310 1080,1350', { spread: 50, count: 26, length: 160, width: 7 }), '#dca04c'),
    fillPath(
      stampPath(
        createBlob({ radius: 8, radiusY: 5 }),
        scatterPoints('M0,1380H1080V1560H0Z', { count: 50, minDistance: 36 }),
        { rotationError: 10 },
      ),
      '#cf8a3c',
    ),
    fillPath(createDryBrush('M140,1490H1000', { spread: 50, count: 34, length: 200, width: 12 }), '#cf8a3c'),
  ];
}

/** One sparkler, because a row of candles would state an age. */
function drawSparkler(): SceneNode {
  const keyframes: Keyframe[] = [
    { frame: ROAR_FRAME + 14, scale: 1 },
    { frame: ROAR_FRAME + 40, scale: 0 },
    { frame: 176, scale: 0, easing: 'overshoot' },
    { frame: 200, scale: 1 },
  ];
  return createGroup(
    { y: -190 },
    strokePath('M0,0V-120', INK, { width: 6 }),
    createGroup(
      { y: -130, enter: { delay: 84, duration: 24, scale: 0 }, timeline: { keyframes }, spin: 360 },
      brushPath(repeatRadially('M20,0H84', { count: 9 }), YELLOW[1], { width: 10, peak: 0.75 }),
      strokePath(repeatRadially('M66,0h1', { count: 9, phase: 20 }), CREAM, { width: 9 }),
      fillPath(createStar({ radius: 42, pointCount: 9, innerRatio: 0.4 }), CREAM),
    ),
  );
}

function drawCakeOnStump(): SceneNode {
  const sponge = 'M-124,-180H124V-10Q0,30 -124,-10Z';
  return createGroup(
    { x: 836, y: 1330, enter: createPopIn(40, { duration: 36 }) },
    drawBrushedShape('M-146,0H146Q136,110 176,150Q110,160 80,142Q20,176 -50,148Q-110,166 -172,148Q-136,100 -146,0Z', {
      tones: BARK,
    }),
    brushPath('M-90,40Q-84,90 -100,136M-30,50V130M40,50Q34,90 50,130', BARK[0], { width: 9 }),
    fillPath(createEllipse({ radius: 150, radiusY: 38 }), '#f6d9a0'),
    drawBrushedShape(sponge, {
      tones: PINK,
      pattern: [strokePath('M-124,-100Q0,-64 124,-100M-124,-54Q0,-18 124,-54', CREAM, { width: 15, cap: 'butt' })],
    }),
    fillPath(
      'M-130,-182C-130,-224 130,-224 130,-182V-140q-14,26 -30,-2q-14,-14 -22,24q-16,26 -30,-6q-12,-30 -30,-2q-18,20 -32,-6q-14,-10 -20,24q-16,24 -30,-8q-8,-34 -26,-18q-24,26 -40,-8Z',
      CREAM,
    ),
    drawBerryClusters(
      [
        [-108, -6],
        [104, -4],
      ],
      CORAL,
    ),
    drawSparkler(),
    drawBerryClusters(
      [
        [-70, -196],
        [70, -196],
      ],
      CORAL,
    ),
  );
}

const drawBreath = (): SceneNode[] =>
  ['M680,880Q760,900 790,1010', 'M700,860Q810,880 850,1000', 'M720,840Q860,860 910,1000'].map((path, index) =>
    strokePath(path, CREAM, {
      width: 9,
      trim: { keyframes: createTrimSweep({ startFrame: ROAR_FRAME + index * 3, duration: 44, travelRatio: 0.45 }) },
    }),
  );

/** A hatchling that peeks out of its egg after the roar. */
function drawHatchling(): SceneNode {
  return createGroup(
    { x: 226, y: 1490, rotation: -6, enter: { delay: 56, duration: 30, scale: 0 } },
    createGroup(
      { timeline: { keyframes: createPoseHold({ startFrame: ROAR_FRAME, duration: 90, y: 44 }) } },
      drawShadedShape('M-30,-50C-44,-130 -30,-176 12,-174C40,-172 70,-160 66,-134C62,-112 30,-112 24,-108L26,-50Z', {
        tones: CORAL,
        shadeWidth: 7,
      }),
      strokePath('M14,-148v2', INK, { width: 13 }),
      strokePath('M26,-130q16,8 32,0', INK, { width: 4 }),
    ),
    drawBrushedShape('M-62,-84L-40,-62L-20,-90L2,-62L24,-90L42,-62L62,-84C84,30 -84,30 -62,-84Z', {
      tones: ['#e3c9a4', CREAM, '#ffffff'],
      shadeWidth: 12,
    }),
    strokePath('M-36,-36h1M-6,-20h1M8,-44h1M34,-32h1', BLUE, { width: 11 }),
  );
}

export const design: DesignSource = {
  occasionId: 'kids-birthday',
  name: 'Birthday roar',
  description:
    'A green dinosaur in a party hat roars out the sparkler on a cake in the jungle, and a volcano erupts with confetti.',
  titleColor: JUNGLE[1],
  accentColor: '#a32a26',
  backgroundColor: SKY,
  isCover: true,
  focusY: 900,
  drawScene: () => [
    drawLandscape(),
    drawCanopy(),
    drawDinosaur(),
    drawCakeOnStump(),
    drawBreath(),
    drawHatchling(),
    drawUndergrowth(),
  ],
};
