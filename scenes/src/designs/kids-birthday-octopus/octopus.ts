import {
  brushPath,
  createBlob,
  createDryBrush,
  createEllipse,
  createGroup,
  createPopIn,
  createRectangle,
  createStripes,
  createTaper,
  drawBlinkingEyes,
  drawBrushedShape,
  drawFlame,
  drawPartyCone,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  samplePath,
  scatterPoints,
  stampPath,
  strokePath,
  subtractPaths,
  transformPath,
  type Keyframe,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, FAR_ARM, INK, KELP, OCTOPUS, ORANGE, PURPLE, YELLOW } from './palette';

const MANTLE =
  'M0,-250C130,-250 200,-160 194,-50C190,30 140,70 150,150C110,210 -110,210 -150,150C-140,70 -190,30 -194,-50C-200,-160 -130,-250 0,-250Z';

/** The origin of every arm is the centre of the face. `children` move with the arm. */
function drawArm(
  spine: string,
  { tones, phase }: { tones: Tones; phase: number },
  ...children: SceneChild[]
): SceneNode {
  const [root] = samplePath(spine, { count: 1 });
  const suckers = samplePath(spine, { count: 12, start: 0.24, end: 0.9 }).map(({ x, y, angle, t }) => {
    const [offsetX, offsetY] = getPolarPoint(22 - t * 14, angle + (root.x < 0 ? -90 : 90));
    return createEllipse({ x: x + offsetX, y: y + offsetY, radius: 12 - t * 7 });
  });
  return createGroup(
    { pivot: [root.x, root.y], oscillate: { rotation: 4, phase, cycles: 2 } },
    ...children,
    drawShadedShape(createTaper(spine, { startWidth: 104, endWidth: 20 }), { tones, shadeWidth: 13 }),
    fillPath(
      createDryBrush(transformPath(spine, { y: -12 }), { spread: 16, count: 7, length: 50, width: 4 }),
      tones[2],
    ),
    fillPath(suckers.join(''), CREAM),
  );
}

function drawCupcake(): SceneNode {
  const cup = 'M-62,-74H62L46,0H-46Z';
  return createGroup(
    { x: 330, y: -112 },
    fillPath(cup, PURPLE[1]),
    fillPath(createStripes(cup, { width: 10 }), PURPLE[2]),
    strokePath('M0,-160v-50', ORANGE[1], { width: 14 }),
    drawShadedShape(
      'M-62,-66C-92,-76 -76,-112 -52,-112C-62,-140 -36,-150 -22,-150C-20,-178 24,-176 24,-150C50,-150 60,-130 52,-112C80,-110 90,-74 62,-66Q0,-54 -62,-66Z',
      { tones: [YELLOW[1], CREAM, CREAM], shadeWidth: 12 },
    ),
    strokePath('M-44,-90l8,4M-6,-84l8,-4M32,-96l6,6M-22,-124l8,-4M14,-126l6,6', OCTOPUS[0], { width: 7 }),
    createGroup(
      { y: -218, scale: 0.58, oscillate: { rotation: 7, cycles: 5 } },
      drawFlame([ORANGE[1], YELLOW[1], CREAM]),
    ),
  );
}

function drawTossedGift(): SceneNode {
  const box = createRectangle({ x: -62, y: -56, width: 124, height: 112, cornerRadius: 6 });
  const keyframes: Keyframe[] = [
    { frame: 40, y: 0, easing: 'out' },
    { frame: 76, y: -170, easing: 'in' },
    { frame: 112, y: 0 },
    { frame: 40, rotation: 0, easing: 'linear' },
    { frame: 112, rotation: 360 },
  ];
  return createGroup(
    { x: -336, y: -138, rotation: -8, timeline: { keyframes } },
    drawBrushedShape(box, {
      tones: YELLOW,
      shadeWidth: 14,
      pattern: [fillPath(createStripes(box, { width: 12, gap: 18, rotation: 45 }), CREAM)],
    }),
    strokePath('M0,-52V50M0,-60C-70,-130 -70,-44 0,-60C70,-130 70,-44 0,-60', PURPLE[1], { width: 16 }),
  );
}

function drawHead(): SceneNode[] {
  const spots = scatterPoints('M-130,-150Q0,-280 150,-130L120,-90Q0,-160 -130,-110Z', { count: 10, minDistance: 38 });
  return [
    fillPath(MANTLE, OCTOPUS[1]),
    fillPath(
      subtractPaths(MANTLE, 'M-260,-300L20,-252C200,-200 180,-20 142,84L260,100V300H-260Z') +
        createDryBrush('M110,-190Q190,-70 126,70', { spread: 30, count: 14, length: 80, width: 7 }),
      OCTOPUS[0],
    ),
    fillPath(
      stampPath(createBlob({ radius: 11 }), spots) +
        createDryBrush('M-160,-40Q-166,-160 -70,-212', { spread: 28, count: 14, length: 80, width: 6 }),
      OCTOPUS[2],
    ),
    drawBlinkingEyes(
      [
        [-70, -8],
        [62, -8],
      ],
      { diameter: 44, color: INK },
    ),
    brushPath('M-98,-56Q-78,-76 -52,-66M44,-66Q70,-76 90,-56', FAR_ARM[0], { width: 9 }),
    strokePath('M-126,44h12M102,44h12', OCTOPUS[2], { width: 36 }),
    fillPath('M-50,44Q-4,58 42,44C40,116 -48,116 -50,44Z', INK),
    fillPath('M-28,88Q-4,66 22,88Q-4,108 -28,88Z', ORANGE[1]),
    createGroup(
      { x: 56, y: -232, rotation: 18, scale: 0.86 },
      drawPartyCone({ tones: YELLOW, stripeColor: KELP[1], trimColor: CREAM }),
    ),
  ];
}

export function drawOctopus(): SceneNode {
  return createGroup(
    { x: 540, y: 980, enter: createPopIn(16, { duration: 60 }), oscillate: { y: 12 } },
    drawArm('M-90,140C-200,220 -330,240 -390,160C-420,110 -370,70 -346,104', { tones: FAR_ARM, phase: 0.3 }),
    drawArm('M90,140C200,230 320,250 384,180C420,130 380,80 346,112', { tones: FAR_ARM, phase: 0.8 }),
    drawArm(
      'M-100,110C-220,150 -260,70 -250,0C-244,-70 -320,-70 -390,-74',
      { tones: OCTOPUS, phase: 0 },
      drawTossedGift(),
    ),
    drawArm('M100,110C220,150 262,60 252,-10C246,-90 320,-100 386,-104', { tones: OCTOPUS, phase: 0.5 }, drawCupcake()),
    drawArm('M-90,140C-130,270 -220,350 -300,330C-360,310 -330,250 -294,274', { tones: OCTOPUS, phase: 0.6 }),
    drawArm('M90,140C130,270 200,360 290,346C350,330 330,264 290,288', { tones: OCTOPUS, phase: 0.1 }),
    drawArm('M-40,150C-20,280 -60,400 -140,420C-196,428 -196,368 -156,376', { tones: OCTOPUS, phase: 0.4 }),
    drawArm('M40,150C50,260 40,370 110,416C170,446 196,390 152,382', { tones: OCTOPUS, phase: 0.9 }),
    drawHead(),
  );
}
