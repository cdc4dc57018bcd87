import {
  createBurst,
  createDots,
  createEllipse,
  createGroup,
  createStar,
  drawBrushedShape,
  drawLeaves,
  drawPaintedShape,
  drawShadedShape,
  drawSprig,
  drawTwinkle,
  fillPath,
  intersectPaths,
  mirrorPath,
  repeatRadially,
  samplePath,
  strokePath,
  type DesignSource,
  type SceneNode,
} from '../../kit';
import { drawBookcase } from './bookcase';
import { BLUE, CREAM, INK, LAUREL, MUSTARD, OXBLOOD, TEAL, TOMATO, WALNUT } from './palette';
import { drawBookStack, drawMouse, TURN_FRAME } from './stack';
import { drawDiploma } from '../graduation-shared/mortarboard';

function drawLaurelWreath(): SceneNode[] {
  const branches = ['M400,1160C200,1080 190,740 420,616', 'M680,1160C880,1090 896,750 664,618'];
  return [
    createGroup(
      { x: 540, y: 890, enter: { delay: 20, duration: 60, scale: 0 } },
      drawPaintedShape(createEllipse({ radius: 290 }), { color: MUSTARD[1], markCount: 30 }),
      drawPaintedShape(createEllipse({ radius: 220 }), { color: MUSTARD[2], markCount: 24 }),
    ),
    ...branches.map((stem, index) =>
      createGroup(
        {
          pivot: [540, 1180],
          enter: { delay: 36, duration: 60, scale: 0 },
          oscillate: { rotation: 1, phase: index / 2 },
        },
        drawSprig(stem, { leafCount: 25, leafLength: 100, tones: LAUREL, width: 21, veinCount: 1 }),
        strokePath(createDots(samplePath(stem, { count: 6, start: 0.2, end: 0.9 })), CREAM, { width: 17 }),
      ),
    ),
  ];
}

function drawStars(): SceneNode[] {
  const stars = repeatRadially(createStar({ x: 330, radius: 18 }) + createStar({ x: 250, y: 80, radius: 12 }), {
    count: 11,
    error: 5,
  });
  return [
    createGroup(
      { x: 540, y: 880, timeline: { keyframes: createBurst({ startFrame: TURN_FRAME + 30, duration: 90, y: 40 }) } },
      fillPath(stars, CREAM),
    ),
    ...[
      [220, 600],
      [866, 580],
      [210, 1240],
      [870, 1190],
    ].map(([x, y]) => drawTwinkle({ x, y, radius: 24, color: MUSTARD[2] })),
  ];
}

function drawShelfOrnaments(): SceneNode[] {
  return [
    fillPath('M946,612H1080V789H946ZM0,812H134V989H0ZM0,212H134V389H0Z', INK),
    createGroup(
      { x: 66, y: 390 },
      drawSprig('M0,-50Q-10,-110 -30,-130', { leafCount: 6, leafLength: 44, tones: LAUREL, width: 36 }),
      drawShadedShape('M-40,-66H40L30,0H-30Z', { tones: TOMATO, shadeWidth: 12 }),
      drawSprig('M0,-64Q70,-110 56,30', { leafCount: 8, leafLength: 44, tones: LAUREL, width: 36 }),
    ),
    createGroup(
      { x: 1012, y: 790 },
      strokePath(mirrorPath('M32,-126C66,-134 60,-84 22,-82'), MUSTARD[0], { width: 7 }),
      drawShadedShape('M-38,-144H38C40,-90 20,-68 7,-62V-36L26,-24H-26L-7,-36V-62C-20,-68 -40,-90 -38,-144Z', {
        tones: MUSTARD,
        shadeWidth: 9,
        highlight: 'M-22,-134Q-22,-100 -12,-82',
      }),
      fillPath('M-36,-24H36V0H-36Z', WALNUT[2]),
    ),
    createGroup(
      { x: 66, y: 990 },
      strokePath('M0,-80Q0,-100 8,-110', WALNUT[2], { width: 6 }),
      drawLeaves([{ x: 4, y: -96, rotation: -30, scale: 0.44 }], { tones: LAUREL }),
      drawShadedShape('M0,-78C56,-110 68,-10 16,0H-16C-68,-10 -56,-110 0,-78Z', {
        tones: TOMATO,
        shadeWidth: 11,
        highlight: 'M-30,-30Q-36,-60 -18,-70',
      }),
    ),
  ];
}

function drawGlobe(): SceneNode {
  const sphere = createEllipse({ y: -170, radius: 96 });
  return createGroup(
    { x: 120, y: 1560, enter: { delay: 44, duration: 36, scale: 0 } },
    fillPath('M-60,0Q-56,-24 -10,-28V-60H10V-28Q56,-24 60,0Z', MUSTARD[0]),
    createGroup(
      { pivot: [0, -170], oscillate: { rotation: 8 } },
      drawBrushedShape(sphere, {
        tones: [BLUE[0], TEAL[2], CREAM],
        shadeWidth: 16,
        pattern: [
          fillPath(
            intersectPaths(
              'M-90,-240Q-40,-270 -14,-236Q-20,-206 -44,-196Q-50,-176 -20,-168Q6,-150 -18,-120Q-30,-90 -40,-96Q-46,-130 -60,-150Q-56,-180 -84,-196ZM30,-250Q100,-260 110,-190Q80,-200 74,-170Q70,-120 50,-116Q40,-150 24,-164Q10,-190 44,-204Q20,-220 30,-250Z',
              sphere,
            ),
            LAUREL[0],
          ),
        ],
      }),
    ),
    strokePath('M44,-274A112,112 0 1 1 -44,-66', MUSTARD[1], { width: 10 }),
  );
}

export const design: DesignSource = {
  occasionId: 'graduation',
  name: 'Top of the stack',
  description:
    'In a library, a graduation cap crowns a stack of books inside a laurel wreath. Its tassel turns, and a mouse in glasses cheers.',
  titleColor: CREAM,
  accentColor: MUSTARD[2],
  backgroundColor: OXBLOOD,
  focusY: 950,
  drawScene: () => [
    drawBookcase(),
    drawLaurelWreath(),
    drawBookStack(),
    drawStars(),
    drawShelfOrnaments(),

    drawGlobe(),
    createGroup(
      { x: 470, y: 1530, rotation: -6, scale: 1.25, enter: { delay: 60, y: 180, fade: false } },
      drawDiploma(TOMATO[1]),
    ),
    drawMouse(),
  ],
};
