import {
  createBeamedNotes,
  createDrift,
  createEighthNote,
  createEllipse,
  createGroup,
  createPopIn,
  drawDaisy,
  drawPaintedBand,
  drawPaintedShape,
  fillPath,
  joinRange,
  repeatRadially,
  samplePath,
  strokePath,
  type DesignSource,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { CREAM, FOREST, GOLD, GREEN, LIME, ORANGE } from '../st-patricks-day-shared/palette';
import { drawShamrocks } from '../st-patricks-day-shared/motifs';
import { drawBodhran, drawPint, drawPlayingFiddle } from './instruments';

/** Two-strand plait along +x; each strand passes alternately over and under the other. */
function drawPlait(crossingCount: number): SceneNode[] {
  const pitch = 60;
  const createStrands = (direction: number): string =>
    joinRange(
      crossingCount,
      (index) => `M${index * pitch},${-22 * direction}c26,0 34,${44 * direction} ${pitch},${44 * direction}`,
    );
  return [-1, 1].flatMap((direction) => [
    strokePath(createStrands(direction), FOREST[0], { width: 27, cap: 'butt' }),
    strokePath(createStrands(direction), direction > 0 ? GOLD[1] : GOLD[0], { width: 16, cap: 'butt' }),
    strokePath(createStrands(direction), FOREST[0], { width: 3, cap: 'butt' }),
  ]);
}

const drawTrinityKnot = (x: number, y: number): SceneNode =>
  createGroup(
    { x, y, enter: { delay: 20, scale: 0, rotation: -120 } },
    fillPath(createEllipse({ radius: 78 }), FOREST[0]),
    strokePath(createEllipse({ radius: 74 }), GOLD[1], { width: 7 }),
    strokePath(createEllipse({ radius: 34 }), LIME[1], { width: 6 }),
    strokePath(repeatRadially('M-50,29A51,51 0 0 1 50,29', { count: 3, error: 0 }), GOLD[1], { width: 8 }),
  );

const drawBorder = (): SceneNode[] => [
  strokePath('M46,46H1034V1574H46Z', FOREST[0], { width: 96 }),
  strokePath('M94,94H986V1526H94Z', GOLD[1], { width: 6 }),
  ...[46, 1574].map((y) => createGroup({ x: 90, y }, drawPlait(15))),
  ...[46, 1034].map((x) => createGroup({ x, y: 90, rotation: 90 }, drawPlait(24))),
  ...[76, 1004].flatMap((x) => [76, 1544].map((y) => drawTrinityKnot(x, y))),
];

function drawShamrockVine(side: number): SceneNode {
  const stem = 'M80,1260C170,1000 90,800 124,560S70,200 230,124Q360,90 480,120';
  const placements = samplePath(stem, { count: 18, start: 0.06 + side * 0.015 }).map(({ x, y, index }) => ({
    x: x + (index % 2 ? 16 : -12),
    y,
    rotation: (index % 2 ? 40 : -36) + side * 14,
    scale: 0.42 + ((index * 3 + side + 1) % 4) * 0.07,
  }));
  return createGroup(
    { x: 540 - side * 540, scaleX: side },
    strokePath(stem, GREEN[1], { width: 6, drawOn: { delay: 0, duration: 60 } }),
    [GREEN, LIME].map((tones, parity) =>
      createGroup(
        { enter: { delay: 24 + parity * 16, x: -40 }, oscillate: { y: 4, cycles: 2, phase: parity / 2 } },
        drawShamrocks(
          placements.filter((_, index) => index % 2 === parity),
          tones,
        ),
      ),
    ),
  );
}

const SUN = { x: 540, y: 1010 };

function drawMeadowFlowers(): SceneNode {
  const daisy = drawDaisy({ petalColor: CREAM, centerColor: GOLD[1], shadeColor: LIME[2] });
  return createGroup(
    { enter: { delay: 50, y: 220, fade: false } },
    drawShamrocks(
      [
        { x: 330, y: 1500, rotation: -20, scale: 0.6 },
        { x: 620, y: 1490, rotation: 14, scale: 0.7 },
        { x: 900, y: 1480, rotation: 30, scale: 0.6 },
      ],
      LIME,
    ),
    [
      { x: 420, y: 1510, scale: 0.42 },
      { x: 530, y: 1516, scale: 0.3 },
      { x: 730, y: 1516, scale: 0.44 },
    ].map((placement) => createGroup(placement, daisy)),
  );
}

const drawSunset = (): SceneChild[] => [
  createGroup(
    { ...SUN, enter: { delay: 0, duration: 60, scale: 0 } },
    drawPaintedShape(createEllipse({ radius: 440 }), { color: '#2c7c48', markCount: 30 }),
    drawPaintedShape(createEllipse({ radius: 390 }), { color: '#fbe08c', markCount: 30 }),
    createGroup({ spin: 15 }, fillPath(repeatRadially('M0,0L376,-24V24Z', { count: 24, error: 0 }), '#fff0bc')),
  ),
  drawPaintedBand('M-20,1130Q240,1040 540,1170Q800,1060 1100,1120', { color: LIME[1], markCount: 0 }),
  drawPaintedBand('M-20,1270Q300,1190 600,1280T1100,1230', { color: GREEN[1], markCount: 10 }),
  drawPaintedBand('M-20,1400Q540,1340 1100,1410', { color: GREEN[0], markCount: 14 }),
];

const drawMusic = (): SceneNode[] =>
  [
    [300, 900, -20],
    [420, 830, -10],
    [820, 1090, 10],
    [520, 790, 10],
    [750, 930, 10],
  ].map(([x, y, driftX], index) =>
    createGroup(
      {
        x,
        y,
        scale: 1.2,
        enter: { delay: 80, duration: 36, scale: 0 },
        timeline: {
          keyframes: createDrift({ x: driftX, y: -80, rotation: driftX, vanish: 'scale' }),
          delay: index * 36 + 70,
        },
      },
      fillPath(index % 2 ? createEighthNote() : createBeamedNotes(), index % 3 ? FOREST[1] : ORANGE[0]),
    ),
  );

export const design: DesignSource = {
  occasionId: 'st-patricks-day',
  name: 'The session',
  description:
    'A fiddle plays a jig beside a bodhrán and a pint of stout, over green hills in a gold Celtic plait wound with shamrocks.',
  titleColor: CREAM,
  accentColor: GOLD[2],
  backgroundColor: FOREST[1],
  focusY: 1090,
  posterFrame: 14,
  drawScene: () => [
    drawSunset(),
    drawBorder(),
    [1, -1].map(drawShamrockVine),
    createGroup(
      { x: 764, y: 1370, scale: 0.92, enter: createPopIn(36), oscillate: { scale: 0.025, cycles: 8 } },
      drawBodhran(),
    ),
    drawPlayingFiddle(),
    createGroup({ x: 190, y: 1510, scale: 0.9, enter: createPopIn(44) }, drawPint()),
    drawMeadowFlowers(),
    drawMusic(),
  ],
};
