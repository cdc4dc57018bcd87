import {
  createDots,
  createEllipse,
  createGroup,
  createStar,
  createWobble,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  joinRange,
  mapRange,
  mirrorPath,
  mixColors,
  repeatPath,
  repeatRadially,
  strokePath,
  transformPath,
  type Keyframe,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { COPPER, CREAM, GOLD, INK, MIDNIGHT, STONE, STRIKE_FRAME } from './palette';

const NUMERALS = ['XII', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI'];
const GLYPHS: Record<string, { data: string; width: number }> = {
  I: { data: 'M6,-22V22', width: 12 },
  V: { data: 'M4,-22L13,22L22,-22', width: 26 },
  X: { data: 'M4,-22L22,22M22,-22L4,22', width: 26 },
};

function createNumeral(numeral: string): string {
  let width = 0;
  let strokes = '';
  for (const letter of numeral) {
    strokes += transformPath(GLYPHS[letter].data, { x: width });
    width += GLYPHS[letter].width;
  }
  return transformPath(`${strokes}M0,-22H${width}M0,22H${width}`, { x: -width / 2, y: -166 });
}

function drawHands(): SceneNode[] {
  const ticks: Keyframe[] = [
    { frame: 6, rotation: -18, easing: 'overshoot' },
    { frame: 18, rotation: -12 },
    { frame: 30, rotation: -12, easing: 'overshoot' },
    { frame: 42, rotation: -6 },
    { frame: STRIKE_FRAME - 10, rotation: -6, easing: 'overshoot' },
    { frame: STRIKE_FRAME, rotation: 0 },
    { frame: 190, rotation: 0 },
    { frame: 240, rotation: 342 },
  ];
  return [
    fillPath('M-9,30L-8,-60L-28,-80L0,-128L28,-80L8,-60L9,30Z', '#c82c5c'),
    createGroup(
      { enter: { delay: 40, duration: 76, rotation: -360, fade: false }, timeline: { keyframes: ticks } },
      fillPath('M0,64L-14,44L-6,24L-5,-120L-11,-128L0,-150L11,-128L5,-120L6,24L14,44Z', INK),
    ),
    strokePath('M0,0h1', INK, { width: 38 }),
    strokePath('M0,0h1', GOLD[1], { width: 18 }),
  ];
}

function drawClock(): SceneNode {
  const dial = createEllipse({ radius: 216 });
  return createGroup(
    { y: -664, scale: 0.6 },
    fillPath(createEllipse({ x: 8, y: 14, radius: 268 }), STONE[0]),
    strokePath(createDots(mapRange(40, (index) => getPolarPoint(254, index * 9))), GOLD[0], { width: 36 }),
    drawBrushedShape(createEllipse({ radius: 254 }), { tones: GOLD, shadeWidth: 12 }),
    strokePath(createDots(mapRange(40, (index) => getPolarPoint(237, index * 9))), CREAM, { width: 10 }),
    drawBrushedShape(dial, { tones: [GOLD[2], CREAM, '#ffffff'], shadeWidth: 24 }),
    fillPath(repeatRadially('M0,0Q60,-34 122,0Q60,34 0,0Z', { count: 12, error: 0 }), '#fcd8a0'),
    strokePath(
      repeatRadially('M0,0Q60,-34 122,0Q60,34 0,0', { count: 12, error: 0 }) + createEllipse({ radius: 126 }),
      GOLD[1],
      { width: 3 },
    ),
    strokePath(dial + repeatRadially('M202,0H214', { count: 60, error: 0 }), MIDNIGHT, { width: 4 }),
    strokePath(
      NUMERALS.map((numeral, hour) => transformPath(createNumeral(numeral), { rotation: hour * 30 })).join(''),
      MIDNIGHT,
      { width: 5 },
    ),
    drawHands(),
  );
}

function drawBelfry(): SceneChild[] {
  const spire = 'M-96,-940Q-26,-976 0,-1066Q26,-976 96,-940Z';
  const opening = 'M-38,-840V-884A38,38 0 0 1 38,-884V-840Z';
  return [
    drawShadedShape('M-150,-830Q-100,-850 -76,-900H76Q100,-850 150,-830Z', { tones: COPPER, shadeWidth: 14 }),
    drawShadedShape('M-70,-830V-944H70V-830Z', { tones: STONE, shadeWidth: 14 }),
    drawBrushedShape(spire, { tones: COPPER, shadeWidth: 14 }),
    strokePath('M-94,-940H94', GOLD[1], { width: 10 }),
    fillPath(createStar({ y: -1070, radius: 22 }), GOLD[2]),
    fillPath(opening, INK),
    strokePath(opening, GOLD[1], { width: 6 }),
    createGroup(
      {
        y: -912,
        scale: 0.8,
        timeline: { keyframes: createWobble({ startFrame: STRIKE_FRAME, duration: 130, rotation: 24, swingCount: 7 }) },
      },
      strokePath('M0,70h1', GOLD[0], { width: 16 }),
      drawShadedShape('M0,0C30,0 20,46 38,66H-38C-20,46 -30,0 0,0Z', { tones: GOLD, shadeWidth: 9 }),
    ),
  ];
}

function drawShaft(): SceneChild[] {
  const shaft = 'M-134,60L-116,-500H116L134,60Z';
  const windows = repeatPath(
    'M-13,0V-50Q-12,-66 0,-74Q12,-66 13,-50V0Z',
    mapRange(6, (index) => ({ x: ((index % 3) - 1) * 56, y: -130 + Math.floor(index / 3) * 110 })),
  );
  return [
    drawBrushedShape(shaft, {
      tones: [mixColors(STONE[0], MIDNIGHT, 0.6), mixColors(STONE[0], MIDNIGHT, 0.3), STONE[0]],
      shadeWidth: 22,
    }),
    strokePath('M-76,-430L-84,-240M76,-430L84,-240M-120,-228H120M-124,-116H124', STONE[0], { width: 11 }),
    fillPath(windows, GOLD[0]),
  ];
}

function drawClockHousing(): SceneChild[] {
  const pinnacles = mirrorPath('M140,-830Q156,-864 160,-920Q164,-864 180,-830Z');
  return [
    drawBrushedShape('M-170,-830H170V-500Q126,-490 118,-446H-118Q-126,-490 -170,-500Z', {
      tones: STONE,
      shadeWidth: 20,
    }),
    strokePath(
      joinRange(9, (index) => `M${(index - 4) * 27},-490v30`),
      STONE[0],
      { width: 11 },
    ),
    fillPath(pinnacles, COPPER[1]),
    strokePath('M-178,-828H178M-176,-502H176M-120,-446H120', CREAM, { width: 13 }),
    strokePath(mirrorPath('M160,-922h1M138,-798h1M138,-532h1'), GOLD[1], { width: 16 }),
  ];
}

export const drawClockTower = (): SceneNode =>
  createGroup(
    { x: 540, y: 1616, enter: { delay: 0, duration: 60, y: 1100, fade: false } },
    drawShaft(),
    drawBelfry(),
    drawClockHousing(),
    drawClock(),
  );
