import {
  brushPath,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createRectangle,
  createScallop,
  createStar,
  createStripes,
  drawLeaves,
  drawPaintedShape,
  drawShadedShape,
  fillPath,
  mapRange,
  repeatRadially,
  samplePath,
  strokePath,
  type DesignSource,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { drawFloor, drawNotes, drawRecord, drawSpeaker } from './danceFloor';
import { drawMirrorBall } from './mirrorBall';
import { AQUA, CREAM, GOLD, NIGHT, ORANGE, PINK, VIOLET } from './palette';

const createArch = (inset: number): string =>
  `M${inset},1260V520C${inset},${200 + inset * 0.5} ${220 + inset * 0.5},${inset - 10} 540,${inset - 10}S${1080 - inset},${200 + inset * 0.5} ${1080 - inset},520V1260`;

function drawArch(): SceneNode[] {
  const stripes = [GOLD, ORANGE, PINK].map(([, color], index) =>
    strokePath(createArch(104 - index * 34), color, { width: 36, cap: 'butt' }),
  );
  return [
    fillPath(`${createArch(30)}H1090V-10H-10V1260Z`, VIOLET[1]),
    fillPath(createDryBrush(createArch(-30), { spread: 90, count: 44, length: 170, width: 8 }), VIOLET[0], {
      opacity: 0.6,
    }),
    ...stripes,
    fillPath(createDryBrush(createArch(70), { spread: 90, count: 50, length: 150, width: 4 }), CREAM, {
      opacity: 0.35,
    }),
    ...mapRange(2, (parity) =>
      createGroup(
        { oscillate: { opacity: 0.7, cycles: 4, phase: parity / 2 } },
        strokePath(
          createDots(samplePath(createArch(70), { count: 45 }).filter(({ index }) => index % 2 === parity)),
          CREAM,
          { width: 19 },
        ),
      ),
    ),
  ];
}

function drawFronds(stems: string[]): SceneNode[] {
  return stems.flatMap((stem, stemIndex) => {
    const tones: Tones = stemIndex % 2 ? AQUA : ['#0b3c50', '#11636e', AQUA[1]];
    const leaves = samplePath(stem, { count: 8, start: 0.2 }).flatMap(({ x, y, angle, t }) =>
      [-1, 1].map((side) => ({ x, y, rotation: angle + side * (54 - t * 38), scale: 1.3 - t * 0.5 })),
    );
    return [strokePath(stem, tones[0], { width: 6 }), ...drawLeaves(leaves, { tones, width: 10 })];
  });
}

function drawFoilStar(placement: Placement, [dark, base, light]: Tones): SceneNode {
  return createGroup(
    { ...placement, oscillate: { rotation: 5 } },
    fillPath(createStar({ radius: 116, innerRatio: 0.5 }), base),
    fillPath(repeatRadially('M0,0V-116L34,-47Z', { count: 5, error: 0 }), dark),
    brushPath(repeatRadially('M-12,-30L-6,-84', { count: 5, error: 0 }), light, { width: 8 }),
  );
}

function drawPartyHat(placement: Placement, tones: Tones): SceneNode {
  const cone = 'M-76,0L0,-200L76,0Q0,30 -76,0Z';
  return createGroup(
    placement,
    drawShadedShape(cone, { tones }),
    fillPath(createStripes(cone, { width: 14, gap: 26, rotation: 64 }), CREAM),
    fillPath(createScallop({ y: -204, radius: 27, lobeCount: 9, depth: 0.3 }), CREAM),
  );
}

function drawLightSpots(): SceneNode {
  const rings = [330, 390, 450].map((radius, index) =>
    fillPath(
      repeatRadially(createRectangle({ x: radius, y: -7, width: 20 + index * 3, height: 14, cornerRadius: 4 }), {
        count: 12,
        phase: index * 11,
        error: 0,
      }),
      [VIOLET[2], PINK[1], GOLD[1]][index],
    ),
  );
  return createGroup(
    { x: 540, y: 1050, enter: { delay: 46, duration: 60, scale: 0 }, spin: 60 },
    fillPath(repeatRadially('M0,0L1100,-130V130Z', { count: 12, error: 0 }), VIOLET[1], { opacity: 0.2 }),
    rings,
  );
}

function drawScene(): SceneChild[] {
  return [
    drawPaintedShape(createEllipse({ x: 540, y: 1050, radius: 490 }), { color: '#2e1658', markCount: 36 }),
    drawPaintedShape(createEllipse({ x: 540, y: 1050, radius: 370 }), { color: '#4a1c70', markCount: 30 }),
    drawLightSpots(),
    drawArch(),
    drawFloor(),
    drawNotes(),
    createGroup(
      { pivot: [540, 1300], enter: { delay: 30, scale: 0 } },
      drawFronds([
        'M40,1060Q20,860 90,700',
        'M-10,1060Q60,940 150,910',
        'M1050,1060Q1070,840 1010,660',
        'M1090,1060Q1020,950 936,930',
      ]),
    ),
    drawSpeaker({ x: 130, y: 1350, rotation: -3 }, AQUA),
    drawSpeaker({ x: 952, y: 1350, rotation: 3 }, PINK),
    drawMirrorBall(),
    createGroup(
      { enter: { delay: 8, duration: 60, y: 360, fade: false } },
      drawRecord({ x: 96, y: 1540 }, ORANGE),
      drawRecord({ x: 310, y: 1630, scale: 0.7 }, PINK),
      drawRecord({ x: 1030, y: 1590, scale: 0.95 }, AQUA),
      drawPartyHat({ x: 850, y: 1590, rotation: -8, scale: 0.9 }, GOLD),
    ),
    createGroup(
      { enter: { delay: 0, duration: 60, y: -300, fade: false } },
      drawFronds([
        'M-30,20Q150,20 330,70',
        'M-20,0Q90,160 70,400',
        'M1110,40Q1000,140 1010,330',
        'M1100,-10Q920,0 760,50',
      ]),
      drawFoilStar({ x: 76, y: 84, rotation: -16 }, GOLD),
      drawFoilStar({ x: 1010, y: 76, rotation: 20, scale: 0.85 }, PINK),
    ),
  ];
}

export const design: DesignSource = {
  occasionId: 'birthday',
  name: 'Disco cake',
  description: 'A mirror ball topped with pink icing and candles bounces on a lit dance floor between two speakers.',
  titleColor: CREAM,
  accentColor: GOLD[1],
  backgroundColor: NIGHT,
  focusY: 930,
  drawScene,
};
