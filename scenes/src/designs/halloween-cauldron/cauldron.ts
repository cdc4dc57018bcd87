import {
  brushPath,
  clipLines,
  createCrescent,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createStar,
  drawBrushedShape,
  drawFlame,
  drawShadedShape,
  fillPath,
  intersectPaths,
  mirrorPath,
  samplePath,
  strokePath,
  type SceneNode,
} from '../../kit';
import { CANDLELIGHT, ORANGE } from '../halloween-shared/motifs';
import { BONE, BREW, PINK, POT, VIOLET, WOOD } from './palette';

function drawBubbles(): SceneNode[] {
  return [
    [-150, 30],
    [-90, 20],
    [170, 30],
    [180, 18],
  ].map(([x, radius], index) =>
    createGroup(
      {
        x,
        y: -200,
        timeline: {
          keyframes: createDrift({ y: -290, x: x * 0.3, vanish: 'scale' }),
          delay: (index * 97) % 240,
          playsInIntro: true,
        },
      },
      fillPath(createEllipse({ radius }), [PINK, BREW, VIOLET][index % 3][index % 3 === 1 ? 0 : 1]),
      strokePath(`M${-radius * 0.55},0Q${-radius * 0.5},${-radius * 0.5} 0,${-radius * 0.58}`, BONE, { width: 5 }),
    ),
  );
}

function drawFire(): SceneNode[] {
  return [
    strokePath('M-190,300L170,256M190,304L-170,256', WOOD[0], { width: 44 }),
    brushPath('M-180,290L0,268M180,294L20,272', WOOD[1], { width: 12 }),
    ...[
      [-130, 1.1],
      [130, 1.2],
      [-66, 1.5],
      [70, 1.4],
      [0, 1.8],
    ].map(([x, scale], index) =>
      createGroup(
        {
          x,
          y: 272,
          scale,
          scaleY: 0.85,
          rotation: x / 9,
          oscillate: { scaleY: 0.16, cycles: 4, phase: index * 0.37 },
        },
        drawFlame(['#ec5c24', CANDLELIGHT[0], CANDLELIGHT[2]]),
      ),
    ),
  ];
}

export function drawCauldron(): SceneNode {
  const pot = 'M-230,-160C-340,-60 -320,220 0,220C320,220 340,-60 230,-160Z';
  const band = samplePath('M-262,-10Q0,90 262,-10', { count: 9 });
  const overflow =
    'M-236,-186C-200,-240 200,-240 236,-186Q220,-160 176,-152C160,-150 170,-96 144,-96S134,-146 110,-142Q0,-130 -60,-138C-86,-138 -70,-50 -102,-52S-110,-130 -134,-130S-142,-100 -164,-104S-166,-150 -190,-156Q-226,-164 -236,-186Z';
  return createGroup(
    { x: 490, y: 1180, enter: { delay: 6, duration: 50, scale: 0, y: 200, easing: 'overshoot' } },
    strokePath('M-180,160L-216,270M180,160L216,270', POT[0], { width: 48 }),
    strokePath(mirrorPath(createEllipse({ x: 290, y: -50, radius: 34, radiusY: 50 })), CANDLELIGHT[0], { width: 13 }),
    drawBrushedShape(pot, { tones: POT, shadeWidth: 40 }),
    fillPath(createDryBrush('M-190,160Q0,246 190,160', { spread: 26, count: 16, length: 120, width: 7 }), ORANGE[0]),
    fillPath(intersectPaths('M-330,-74Q0,66 330,-74V24Q0,158 -330,24Z', pot), VIOLET[0]),
    strokePath(clipLines('M-330,-74Q0,66 330,-74M330,24Q0,158 -330,24', pot), CANDLELIGHT[0], { width: 5 }),
    fillPath(createDryBrush('M-220,-100Q0,-40 220,-100', { spread: 40, count: 20, length: 110, width: 5 }), '#3c7058'),
    fillPath(
      band
        .map(({ x, y, index }) =>
          index % 2
            ? createStar({ x, y, radius: 20 })
            : createCrescent(createEllipse({ x, y, radius: 21 }), { x: 13, y: -5 }),
        )
        .join(''),
      CANDLELIGHT[1],
    ),
    fillPath(createEllipse({ y: -168, radius: 272, radiusY: 62 }), POT[0]),
    fillPath(createEllipse({ y: -182, radius: 272, radiusY: 58 }), POT[2]),
    drawShadedShape(overflow, { tones: BREW, shadeWidth: 10 }),
    brushPath('M-180,-188Q-60,-226 110,-204M170,-190Q60,-150 -90,-172M-80,-192Q0,-206 70,-186', BREW[2], { width: 10 }),
    createGroup(
      { x: -70, y: -190, rotation: -24, oscillate: { x: 60, rotation: 9, cycles: 2 } },
      strokePath('M0,0V-250', WOOD[1], { width: 24 }),
      strokePath('M-5,-40V-240', WOOD[2], { width: 6 }),
      brushPath('M-34,-10Q-14,18 34,16', BREW[0], { width: 16 }),
    ),
    drawBubbles(),
    drawFire(),
  );
}
