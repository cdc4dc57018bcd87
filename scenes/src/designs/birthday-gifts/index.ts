import {
  brushPath,
  createBurst,
  createDryBrush,
  createEllipse,
  createGroup,
  createPolygon,
  createWobble,
  drawPaintedShape,
  fillPath,
  joinRange,
  repeatRadially,
  roughenPath,
  scatterPoints,
  stampPath,
  type DesignSource,
  type Point,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { drawBalloonArch } from './balloons';
import { drawBow, drawFloralPaper, drawGiftPiles, drawOpenBox } from './boxes';
import { BUTTER, COBALT, GREEN, PINK, TOMATO } from './palette';
import { drawPaws, drawPuppy, POP_FRAME } from './puppy';

function drawRoom(): SceneNode[] {
  const tiles = joinRange(48, (index) => {
    const row = Math.floor(index / 12);
    const column = (index % 12) * 2 + (row % 2) - 12;
    const getCorner = (across: number, down: number): Point => [
      540 + (column + across) * (84 + (row + down) * 16),
      1330 + (row + down) * (52 + (row + down) * 6),
    ];
    return createPolygon([getCorner(0, 0), getCorner(1, 0), getCorner(1, 1), getCorner(0, 1)]);
  });
  return [
    createGroup(
      { x: 540, y: 1000, spin: 22.5 },
      fillPath(repeatRadially('M0,0L1200,-118V118Z', { count: 16, error: 0 }), '#fdebae'),
    ),
    drawPaintedShape(createEllipse({ x: 540, y: 980, radius: 350 }), { color: '#fff6d6', markCount: 40 }),
    fillPath('M0,1330H1080V1620H0Z', '#d8ece0'),
    fillPath(roughenPath(tiles, { step: 40 }), '#86c4b0'),
    fillPath(createDryBrush('M60,1452H1020', { spread: 44, count: 40, length: 220, width: 12 }), GREEN[0], {
      opacity: 0.45,
    }),
  ];
}

function drawConfetti(seed: number): SceneNode[] {
  const points = scatterPoints('M-310,60C-400,-560 400,-560 310,60L230,40C260,-420 -260,-420 -230,40Z', {
    count: 32,
    minDistance: 44,
    seed,
  });
  return [TOMATO, COBALT, GREEN, PINK].map(([, color], colorIndex) =>
    fillPath(
      stampPath(
        colorIndex % 2 ? 'M-12,-6H12V6H-12Z' : 'M-10,8L0,-11L11,8Z',
        points.filter((_, index) => index % 4 === colorIndex),
      ),
      color,
    ),
  );
}

function drawSurpriseBox(): SceneNode {
  return createGroup(
    {
      x: 540,
      y: 1450,
      scale: 1.04,
      enter: { delay: 8, duration: 40, scale: 0 },
      timeline: { keyframes: createWobble({ startFrame: 90, duration: 38, rotation: 3 }) },
    },
    fillPath('M-216,-330L-262,-420L-186,-396L-160,-462L-90,-380H90L168,-468L192,-392L266,-414L216,-330Z', PINK[1]),
    fillPath('M-200,-330L-214,-392L-150,-370L-112,-416L0,-340L124,-420L152,-366L222,-388L200,-330Z', PINK[0]),
    createGroup({ y: -350 }, drawPuppy()),
    drawOpenBox({ width: 440, height: 350, tones: COBALT, ribbon: TOMATO, drawPattern: drawFloralPaper }),
    createGroup({ y: -200, scale: 1.05 }, drawBow(TOMATO)),
    createGroup({ y: -350 }, drawPaws()),
  );
}

function drawScene(): SceneChild[] {
  return [
    drawRoom(),
    createGroup(
      { x: 540, y: 940, enter: { delay: 74, duration: 44, scale: 0 }, oscillate: { y: 8, rotation: 1.5 } },
      drawConfetti(1),
    ),
    createGroup(
      {
        x: 540,
        y: 1000,
        scale: 1.2,
        timeline: { keyframes: createBurst({ startFrame: POP_FRAME + 4, duration: 90, y: 90 }) },
      },
      drawConfetti(2),
    ),
    drawBalloonArch(),
    drawSurpriseBox(),
    drawGiftPiles(),
    brushPath('M240,1570c40,-60 90,-10 60,14s-20,-60 50,-50s50,60 20,56s0,-70 70,-50s50,44 110,20', TOMATO[1], {
      width: 15,
    }),
  ];
}

export const design: DesignSource = {
  occasionId: 'birthday',
  name: 'Surprise inside',
  description:
    'A puppy in a party hat pops out of a big blue gift box, among wrapped presents under an arch of balloons.',
  titleColor: '#a01f30',
  accentColor: COBALT[0],
  backgroundColor: BUTTER,
  focusY: 930,
  drawScene,
};
