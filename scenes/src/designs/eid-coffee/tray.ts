import {
  brushPath,
  clipLines,
  createDots,
  createDrift,
  createEllipse,
  createGroup,
  createPopIn,
  createPoseHold,
  createRectangle,
  createStar,
  createTrimSweep,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  joinRange,
  mapRange,
  mirrorPath,
  repeatPath,
  roughenPath,
  samplePath,
  strokePath,
  type SceneNode,
  type Tones,
} from '../../kit';

export const BRASS: Tones = ['#a96c20', '#e2a838', '#fde6a0'];
export const EMERALD: Tones = ['#0c5450', '#17806e', '#7cc8a4'];
export const ROSE: Tones = ['#a82850', '#e05a72', '#fbb4b0'];
export const CREAM = '#fff8ea';
const DATE: Tones = ['#42180f', '#7c3420', '#c8805a'];
const PASTRY: Tones = ['#c98c4c', '#efc88a', CREAM];
const POUR_FRAME = 30;

/** The origin is the centre of the base; the spout points right. */
function drawDallah(): SceneNode[] {
  const body =
    'M-96,0C-132,-60 -110,-130 -56,-190C-34,-220 -44,-280 -66,-340H66C44,-280 34,-220 56,-190C110,-130 132,-60 96,0Q0,26 -96,0Z';
  const leaves = samplePath('M-84,-62Q0,-40 84,-62', { count: 5 }).map(({ x, y }) => ({ x, y, rotation: -x * 0.14 }));
  return [
    strokePath('M-58,-322C-150,-370 -190,-300 -160,-230C-140,-180 -150,-130 -104,-100', BRASS[0], { width: 21 }),
    strokePath('M-58,-325C-152,-373 -192,-302 -163,-230C-143,-180 -153,-130 -106,-100', BRASS[1], { width: 12 }),
    ...drawShadedShape(
      'M36,-230C60,-330 90,-392 150,-384C186,-378 204,-346 200,-312C180,-342 150,-346 130,-322C104,-290 110,-210 56,-176Z',
      { tones: BRASS, shadeWidth: 9, highlight: 'M84,-320Q110,-376 160,-368' },
    ),
    ...drawBrushedShape(body, {
      tones: BRASS,
      shadeWidth: 26,
      pattern: [
        strokePath(
          clipLines(
            joinRange(7, (index) => mirrorPath(`M${index * 26 - 130},-334l90,100`)) +
              `M-84,-176${'q12,26 24,0'.repeat(7)}`,
            body,
          ),
          BRASS[0],
          { width: 2.5 },
        ),
      ],
    }),
    ...drawShadedShape(
      'M-64,-340C-64,-390 -20,-392 -10,-424C-30,-440 -10,-470 0,-510C10,-470 30,-440 10,-424C20,-392 64,-390 64,-340Z',
      { tones: BRASS, shadeWidth: 10, highlight: 'M-46,-350Q-36,-380 -12,-396' },
    ),
    strokePath('M-64,-340Q0,-328 64,-340M-42,-226Q0,-216 42,-226M-108,-36Q0,-8 108,-36', EMERALD[1], { width: 17 }),
    strokePath(
      ['M-60,-339Q0,-328 60,-339', 'M-38,-225Q0,-216 38,-225', 'M-104,-35Q0,-8 104,-35']
        .map((band, index) => createDots(samplePath(band, { count: [8, 5, 13][index] })))
        .join(''),
      BRASS[2],
      { width: 7 },
    ),
    fillPath(repeatPath('M0,0C-26,-24 -18,-52 0,-78C18,-52 26,-24 0,0Z', leaves), EMERALD[1]),
    fillPath(repeatPath('M0,-16Q-13,-34 0,-54Q13,-34 0,-16Z', leaves), BRASS[2]),
  ];
}

const drawCup = (): SceneNode[] => [
  ...drawShadedShape('M-54,-74H54C52,-36 38,-14 22,-6V2Q0,8 -22,2V-6C-38,-14 -52,-36 -54,-74Z', {
    tones: EMERALD,
    shadeWidth: 10,
  }),
  fillPath(
    [-28, 0, 28]
      .map((x) => createStar({ x, y: -36 - Math.abs(x) / 6, radius: 13, pointCount: 8, innerRatio: 0.55 }))
      .join(''),
    CREAM,
  ),
  fillPath(createEllipse({ y: -74, radius: 54, radiusY: 15 }), '#9a5a24'),
  strokePath(createEllipse({ y: -74, radius: 53, radiusY: 15 }), BRASS[2], { width: 6 }),
];

function drawPastryStand(): SceneNode[] {
  const maamoul = [
    drawShadedShape('M-44,0C-50,-62 50,-62 44,0Q0,16 -44,0Z', { tones: PASTRY, shadeWidth: 7 }),
    strokePath('M-8,-34Q-28,-26 -32,-4M-3,-30Q-12,-16 -12,2M3,-30Q12,-16 12,2M8,-34Q28,-26 32,-4', PASTRY[0], {
      width: 3.5,
    }),
    fillPath(roughenPath(createEllipse({ y: -37, radius: 25, radiusY: 11 }), { amplitude: 3, step: 7 }), CREAM),
    strokePath('M-6,-44h3M5,-41h2', '#6fa040', { width: 8 }),
  ];
  const drawDish = (y: number, radius: number): SceneNode[] => [
    strokePath(
      createDots(
        samplePath(`M${8 - radius},${y + 8}Q0,${y + 50} ${radius - 8},${y + 8}`, { count: Math.round(radius / 11) }),
      ),
      ROSE[1],
      { width: 26 },
    ),
    fillPath(createEllipse({ y, radius, radiusY: 28 }), ROSE[2]),
    strokePath(createEllipse({ y, radius, radiusY: 28 }), BRASS[1], { width: 6 }),
  ];
  const delights = [
    [-52, -342],
    [0, -336],
    [52, -342],
    [-26, -382],
    [26, -382],
    [0, -424],
  ].map(([x, y]) => ({ x, y, rotation: x / 9 }));
  return [
    fillPath('M-7,-340H7V-50Q14,-14 64,0Q0,24 -64,0Q-14,-14 -7,-50Z', BRASS[1]),
    ...drawDish(-110, 160),
    ...[
      [-44, -156],
      [44, -156],
      [-98, -112],
      [98, -112],
      [0, -102],
    ].map(([x, y]) => createGroup({ x, y, scale: 1.1 }, maamoul)),
    ...drawDish(-320, 108),
    ...[ROSE[1], '#9cc468'].map((color, tone) =>
      fillPath(
        repeatPath(
          createRectangle({ x: -23, y: -20, width: 46, height: 42, cornerRadius: 8 }),
          delights.filter((_, index) => index % 2 === tone),
        ),
        color,
      ),
    ),
    fillPath(repeatPath('M-23,-8Q-24,-21 -14,-21H14Q24,-21 23,-8Q12,-2 4,-9Q-10,0 -23,-8Z', delights), CREAM),
  ];
}

function drawDateBowl(): SceneNode[] {
  const dates = [
    [-66, -66, -30],
    [66, -66, 30],
    [0, -64, 8],
    [-36, -98, -16],
    [36, -98, 24],
    [0, -126, -8],
  ].map(([x, y, rotation]) => ({ x, y, rotation }));
  return [
    fillPath(repeatPath(createEllipse({ radius: 40, radiusY: 23 }), dates), DATE[0]),
    fillPath(repeatPath(createEllipse({ x: -2, y: -4, radius: 35, radiusY: 16 }), dates), DATE[1]),
    strokePath(repeatPath('M-22,-7Q-6,-16 14,-11M-6,1H18', dates), DATE[2], { width: 3.5 }),
    ...drawShadedShape('M-116,-62Q0,-36 116,-62C106,-14 70,6 40,12V24H-40V12C-70,6 -106,-14 -116,-62Z', {
      tones: ROSE,
      shadeWidth: 13,
    }),
    strokePath('M-100,-44' + 'l17,26l16,-22'.repeat(3) + 'l17,22l16,-26'.repeat(3), CREAM, { width: 5 }),
  ];
}

export function drawCoffeeTray(): SceneNode[] {
  const tray = { x: 540, y: 1320, radius: 480, radiusY: 136 };
  const cup = drawCup();
  return [
    fillPath(createEllipse({ ...tray, y: 1366 }), DATE[0], { opacity: 0.4 }),
    strokePath(createDots(samplePath(createEllipse({ ...tray, y: 1330 }), { count: 70 })), BRASS[0], { width: 40 }),
    fillPath(createEllipse(tray), BRASS[1]),
    fillPath(createEllipse({ ...tray, radius: 446, radiusY: 116 }), '#fdeec8'),
    createGroup(
      { x: 540, y: 1320, scaleY: 0.26 },
      strokePath(
        createStar({ radius: 420, pointCount: 16, innerRatio: 0.78 }) +
          createStar({ radius: 300, pointCount: 16, innerRatio: 0.7 }),
        '#ecc474',
        { width: 9 },
      ),
    ),
    fillPath(
      createEllipse({ x: 450, y: 1322, radius: 160, radiusY: 26 }) +
        createEllipse({ x: 850, y: 1296, radius: 90, radiusY: 20 }),
      BRASS[0],
      { opacity: 0.45 },
    ),
    createGroup({ x: 890, y: 1290, scale: 0.98, enter: createPopIn(34) }, drawPastryStand()),
    createGroup(
      {
        x: 440,
        y: 1310,
        scale: 1.42,
        enter: createPopIn(20),
        timeline: {
          keyframes: createPoseHold({ startFrame: POUR_FRAME, duration: 150, y: -30, x: -93, rotation: 12 }),
        },
      },
      drawDallah(),
    ),
    createGroup({ x: 680, y: 1376, scale: 1.15, enter: createPopIn(48) }, cup),
    strokePath('M678,892Q684,990 680,1284', '#9a5a24', {
      width: 10,
      trim: { keyframes: createTrimSweep({ startFrame: POUR_FRAME + 38, duration: 84, travelRatio: 0.16 }) },
    }),
    createGroup({ x: 830, y: 1416, enter: createPopIn(56) }, cup),
    createGroup({ x: 250, y: 1400, scale: 1.1, enter: createPopIn(64) }, drawDateBowl()),
    createGroup({ x: 510, y: 1430, scale: 1, enter: createPopIn(72) }, cup),
    ...mapRange(2, (index) =>
      createGroup(
        {
          x: 820 + index * 24,
          y: 1326,
          timeline: { keyframes: createDrift({ duration: 120, y: -44 }), cycles: 2, delay: index * 60 },
        },
        brushPath('M0,0C-24,-26 22,-40 0,-76', PASTRY[0], { width: 8 }),
      ),
    ),
  ];
}
