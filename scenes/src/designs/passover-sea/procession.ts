import {
  brushPath,
  createCrescent,
  createDots,
  createEllipse,
  createGroup,
  createHop,
  createScallop,
  createStar,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  mapRange,
  samplePath,
  strokePath,
  transformPath,
  type SceneNode,
  type Tones,
} from '../../kit';

const SKIN = '#b8744a';
const HAIR = '#3a2228';
const LINEN = '#fff3dc';
const SHADOW = '#cf9456';
const BRASS = '#e8a832';
const CORAL: Tones = ['#a82c3c', '#dc4c48', '#f79a74'];
const PLUM: Tones = ['#54285a', '#80407c', '#c486ac'];
const TEAL: Tones = ['#145c64', '#24888a', '#8fd0c0'];
const OCHRE: Tones = ['#b0641e', '#e0922e', '#fbd488'];

/** Seen from behind, 300 tall, with the origin between the feet. */
function drawWalker([dark, base, light]: Tones, scarfColor: string): SceneNode[] {
  const robe =
    'M-30,-232Q0,-244 30,-232C52,-222 56,-170 58,-130L46,-126L58,-16Q0,2 -58,-16L-46,-126L-58,-130C-56,-170 -52,-222 -30,-232Z';
  return [
    strokePath('M-18,-14v10M20,-14v2M-52,-128v10M52,-128v10', SKIN, { width: 16 }),
    fillPath(robe, base),
    strokePath('M-42,-150Q0,-138 42,-150M-50,-42Q0,-26 50,-42M-22,-130L-28,-50M0,-126V-46M22,-130L28,-50', light, {
      width: 6,
    }),
    fillPath(createCrescent(robe, { x: -13 }), dark),
    fillPath(
      'M-27,-262C-28,-306 28,-306 27,-262C28,-240 40,-226 36,-206Q16,-180 0,-168Q-16,-180 -36,-206C-40,-226 -28,-240 -27,-262Z',
      scarfColor,
    ),
    strokePath('M-26,-270Q0,-258 26,-270M-28,-212L0,-184L28,-212', dark, { width: 5 }),
  ];
}

/** Miriam dances and shakes her timbrel. */
function drawMiriam(): SceneNode {
  const dress =
    'M-28,-262Q0,-272 28,-262L26,-196C60,-140 84,-80 122,-40C70,0 -40,10 -92,-22C-60,-80 -50,-140 -26,-196Z';
  return createGroup(
    {
      x: 590,
      y: 1560,
      scale: 1.12,
      enter: { delay: 56, duration: 60, y: 480, fade: false },
      oscillate: { rotation: 3, y: 5, cycles: 4 },
    },
    strokePath('M-14,-14l-4,22h-12M44,-16l16,18l10,-4M-26,-252Q-70,-236 -104,-270', SKIN, { width: 16 }),
    createGroup(
      { x: 24, y: -252, oscillate: { rotation: 8, cycles: 8 } },
      strokePath('M0,0Q48,-16 52,-78', SKIN, { width: 16 }),
      brushPath('M84,-90C120,-70 96,-36 134,-20M88,-100C130,-100 120,-64 156,-60', CORAL[1], { width: 10 }),
      fillPath(createEllipse({ x: 60, y: -116, radius: 42 }), LINEN),
      strokePath(createEllipse({ x: 60, y: -116, radius: 42 }), PLUM[1], { width: 11 }),
      strokePath(
        createDots(mapRange(8, (index) => getPolarPoint(43, index * 45)).map(([x, y]) => [x + 60, y - 116])),
        BRASS,
        { width: 15 },
      ),
      fillPath(createStar({ x: 60, y: -116, radius: 22, pointCount: 6, innerRatio: 0.55 }), CORAL[1]),
    ),
    drawShadedShape(dress, { tones: CORAL, shadeWidth: 13, highlight: 'M-16,-170Q-36,-110 -56,-60' }),
    strokePath('M-22,-252l-22,6M22,-252l20,-10', CORAL[1], { width: 26 }),
    strokePath('M-82,-42C-30,-12 60,-22 106,-56M-24,-196H24', BRASS, { width: 11 }),
    strokePath(createDots(samplePath('M-68,-66C-24,-42 50,-50 88,-80', { count: 9 })), LINEN, { width: 9 }),
    fillPath(
      'M-26,-304C-26,-342 28,-342 27,-302C30,-276 48,-262 44,-238Q34,-244 30,-222Q18,-232 8,-212Q-2,-230 -16,-222C-34,-250 -24,-276 -26,-304Z',
      HAIR,
    ),
    brushPath('M-28,-312Q0,-298 28,-314M26,-310C50,-306 46,-280 70,-274', BRASS, { width: 11 }),
  );
}

function drawLamb(): SceneNode[] {
  return [
    strokePath('M-26,-30v30M-12,-30v26M22,-30v30M34,-30v24', HAIR, { width: 7 }),
    fillPath(transformPath(createScallop({ radius: 50, lobeCount: 12, depth: 0.14 }), { y: -52, scaleY: 0.68 }), LINEN),
    fillPath('M34,-88C48,-102 66,-84 74,-66C66,-52 40,-56 36,-74Q20,-64 16,-74Q22,-86 34,-88Z', HAIR),
    strokePath('M54,-78h1M42,-94h4', LINEN, { width: 6 }),
  ];
}

export function drawProcession(): SceneNode[] {
  const walkers: [x: number, y: number, robe: Tones, scarf: string][] = [
    [556, 1050, PLUM, LINEN],
    [516, 1076, CORAL, LINEN],
    [580, 1110, TEAL, OCHRE[2]],
    [500, 1150, OCHRE, LINEN],
    [610, 1210, PLUM, CORAL[2]],
    [536, 1226, CORAL, LINEN],
    [440, 1320, TEAL, LINEN],
  ];
  const getScale = (y: number): number => (y - 950) / 500;
  return [
    createGroup(
      { enter: { delay: 64 } },
      fillPath(
        [...walkers, [596, 1568], [350, 1540], [770, 1490]]
          .map(([x, y]) => createEllipse({ x, y: y + 4, radius: 90 * getScale(y), radiusY: 16 * getScale(y) }))
          .join(''),
        SHADOW,
      ),
    ),
    ...walkers.map(([x, y, robe, scarf], index) =>
      createGroup(
        {
          x,
          y,
          scale: getScale(y),
          enter: { delay: 54 + index * 5, duration: 30, scale: 0 },
          oscillate: { rotation: 2.5, cycles: 4, phase: index * 0.4 },
        },
        index === 0 || index === 6 ? strokePath('M-72,0L-40,-320C-38,-360 -84,-360 -82,-328', HAIR, { width: 8 }) : [],
        drawWalker(robe, scarf),
      ),
    ),
    createGroup(
      {
        x: 770,
        y: 1490,
        scaleX: -1,
        scale: 0.95,
        enter: { delay: 86, duration: 30, scale: 0 },
        timeline: { keyframes: createHop({ startFrame: 40, height: 44 }), cycles: 2 },
      },
      drawLamb(),
    ),
    createGroup(
      {
        x: 350,
        y: 1540,
        scale: 0.62,
        scaleX: 1.15,
        enter: { delay: 80, duration: 30, scale: 0 },
        timeline: { keyframes: createHop({ height: 40 }), cycles: 2 },
      },
      drawWalker(OCHRE, PLUM[1]),
    ),
    drawMiriam(),
  ];
}
