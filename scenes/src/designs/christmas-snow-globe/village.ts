import {
  brushPath,
  createBlob,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createPopIn,
  createStar,
  drawPaintedBand,
  drawShadedShape,
  fillPath,
  repeatPath,
  strokePath,
  transformPath,
  unitePaths,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, FIR, GOLD, INK, RED } from '../christmas-shared/palette';

const SNOW: Tones = ['#9fbbdc', '#d6e6f4', '#ffffff'];
const WINDOW_LIGHT = '#ffd873';
const PINE = 'M0,-130L26,-84H14L40,-44H24L52,0H-52L-24,-44H-40L-14,-84H-26Z';
const PINE_SNOW =
  'M0,-132L19,-96Q8,-88 2,-98Q-8,-86 -20,-94ZM-14,-82L-32,-54Q-16,-48 -8,-60Q4,-50 12,-66ZM-24,-42L-44,-10Q-26,-4 -16,-18Q0,-8 12,-26Z';

const drawPines = (placements: Placement[], color: string): SceneNode[] => [
  fillPath(repeatPath(PINE, placements), color),
  fillPath(repeatPath(PINE_SNOW, placements), SNOW[1]),
];

/** The origin is the bottom of the gable wall. */
function drawCottage(wallColor: string): SceneNode[] {
  return [
    fillPath('M-52,0V-92L0,-148L52,-92H124V0ZM72,-130V-172H96V-130Z', wallColor),
    fillPath('M52,0V-96H124V0Z', INK, { opacity: 0.28 }),
    fillPath(
      'M-70,-84L-4,-160H88L140,-90Q126,-76 110,-86Q92,-72 78,-84Q60,-74 50,-88L0,-140L-56,-80ZM68,-170q16,-18 32,0Z',
      SNOW[2],
    ),
    fillPath('M-38,-66h28v34h-28ZM74,-60h28v30h-28Z' + createEllipse({ y: -100, radius: 11 }), WINDOW_LIGHT),
    fillPath('M8,0V-48C8,-68 38,-68 38,-48V0ZM-26,-66h4v34h-4ZM-38,-51h28v4h-28ZM86,-60h4v30h-4Z', INK, {
      opacity: 0.75,
    }),
  ];
}

function drawChurch(): SceneNode[] {
  const arch = 'M-11,0V-28Q0,-52 11,-28V0Z';
  return [
    fillPath('M-96,0V-84L0,-150L96,-84V0Z', '#e2c9a6'),
    strokePath('M-106,-82L0,-156L106,-82', SNOW[2], { width: 18 }),
    fillPath('M-36,0V-206H36V0Z', CREAM),
    fillPath('M22,0V-206H36V0Z', '#e2c9a6'),
    fillPath('M-46,-202Q-12,-240 0,-306Q12,-240 46,-202Z' + transformPath(arch, { scale: 1.7 }), RED[1]),
    fillPath(
      repeatPath(arch, [
        { x: -66, y: -26 },
        { x: 66, y: -26 },
        { x: -2, y: -150 },
      ]) +
        createEllipse({ x: -2, y: -112, radius: 15 }) +
        createStar({ y: -312, radius: 15 }),
      GOLD[1],
    ),
  ];
}

function drawSnowman(): SceneChild[] {
  return [
    strokePath('M-26,-56l-34,-22M26,-56l32,-28', '#6a4030', { width: 5 }),
    drawShadedShape(unitePaths(createEllipse({ y: -36, radius: 40 }) + createEllipse({ y: -92, radius: 27 })), {
      tones: [SNOW[0], SNOW[2], SNOW[2]],
      shadeWidth: 9,
    }),
    strokePath('M-22,-72Q0,-62 22,-72M14,-68l8,28', RED[1], { width: 11 }),
    strokePath('M-12,-99h1M6,-99h1M-4,-46h1M-4,-28h1M-26,-114H24', INK, { width: 7 }),
    fillPath('M-17,-114V-144H15V-114Z', INK),
    fillPath('M-3,-94L-30,-86L-2,-85Z', '#f08030'),
  ];
}

/** Faces right. */
export function drawSleigh(): SceneNode[] {
  const reindeer =
    'M-30,-10C-14,-18 6,-12 18,-16L26,-36L46,-32L48,-24L36,-20L32,0L52,2L60,16L55,18L48,9L20,12Q0,16 -18,10L-34,22L-60,24V19L-38,15L-36,-4L-44,-14Z';
  const antlers = 'M29,-36L18,-60M24,-48l-14,-2M22,-52l8,-12';
  const sleigh =
    'M-202,-40C-170,-40 -178,-12 -156,-12H-120Q-104,-14 -98,-32C-82,-20 -94,16 -116,16H-170C-194,14 -190,-20 -202,-40Z';
  const team = [
    { x: 10, y: -4, rotation: -6 },
    { x: 130, y: -20, rotation: -10 },
  ];
  return [
    strokePath(
      'M-96,-8Q-40,6 30,-18Q90,-10 150,-38' +
        repeatPath(antlers, team) +
        'M-196,30H-100Q-76,28 -80,10M-170,14v16M-120,14v16',
      GOLD[1],
      { width: 4 },
    ),
    fillPath(repeatPath(reindeer, team), '#e6ac6c'),
    fillPath(createBlob({ x: -176, y: -40, radius: 25 }), FIR[2]),
    fillPath('M-166,0C-170,-40 -152,-50 -146,-52L-160,-80Q-130,-78 -124,-58C-114,-40 -112,-24 -112,0Z', RED[2]),
    strokePath('M-129,-49h1', '#f8c8a4', { width: 19 }),
    strokePath('M-146,-58l22,-3M-162,-80h1M-138,-44Q-130,-26 -122,-40', '#ffffff', { width: 9 }),
    fillPath(sleigh, RED[1]),
    strokePath(sleigh, GOLD[1], { width: 3.5 }),
  ];
}

export function drawVillage(): SceneNode[] {
  return [
    drawPaintedBand('M-20,640Q540,600 1100,650', { color: '#22467c', bottom: 1140, markCount: 20 }),
    drawPaintedBand('M-20,740Q540,700 1100,730', { color: '#3a6aa0', bottom: 1140, markCount: 20 }),
    fillPath('M0,800Q180,720 360,810Q620,860 780,780Q920,720 1080,790V1140H0Z', SNOW[0]),
    fillPath(
      repeatPath(
        PINE,
        [110, 160, 214, 270, 770, 826, 880, 934, 980].map((x, index) => ({
          x,
          y: 796 + (index % 2) * 10,
          scale: 0.5 + (index % 3) * 0.12,
        })),
      ),
      '#24527a',
    ),
    fillPath('M0,900Q300,850 540,880Q800,850 1080,900V1140H0Z', SNOW[1]),
    ...drawPines(
      [
        { x: 420, y: 900, scale: 1.15 },
        { x: 668, y: 900, scale: 1.3 },
      ],
      FIR[1],
    ),
    ...[266, 804].map((x, index) =>
      createGroup(
        {
          x,
          y: 770,
          timeline: { keyframes: createDrift({ duration: 120, x: 24, y: -50 }), cycles: 2, delay: index * 50 },
        },
        brushPath('M0,10C-20,-14 22,-24 4,-52', SNOW[1], { width: 13 }),
      ),
    ),
    createGroup({ x: 540, y: 930, scale: 0.98, enter: createPopIn(24, { duration: 36 }) }, drawChurch()),
    createGroup({ x: 350, y: 950, scaleX: -1, enter: createPopIn(34, { duration: 36 }) }, drawCottage(RED[1])),
    createGroup({ x: 724, y: 950, scale: 0.95, enter: createPopIn(42, { duration: 36 }) }, drawCottage('#3f9a94')),
    fillPath('M0,960Q240,926 440,948Q540,916 640,948Q840,926 1080,960V1140H0Z', SNOW[2]),
    fillPath(
      'M522,932H558C580,970 520,984 570,1010Q630,1040 640,1090H470C500,1040 470,1010 486,984Q524,956 522,932Z' +
        createDryBrush('M240,1000H460M620,990H860', { spread: 50, count: 8, length: 90, width: 7 }),
      SNOW[1],
    ),
    ...drawPines(
      [
        { x: 176, y: 960, scale: 1.4 },
        { x: 900, y: 966, scale: 1.5 },
        { x: 250, y: 1010, scale: 0.9 },
        { x: 820, y: 1020, scale: 0.8 },
      ],
      FIR[1],
    ),
    createGroup(
      { x: 668, y: 1044, scale: 0.82, enter: createPopIn(54, { duration: 36 }), oscillate: { rotation: 3, cycles: 2 } },
      drawSnowman(),
    ),
  ];
}
