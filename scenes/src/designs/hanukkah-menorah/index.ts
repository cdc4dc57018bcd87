import {
  brushPath,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  drawAnemone,
  drawBerrySprig,
  drawPaintedShape,
  drawShadedShape,
  drawSprig,
  drawTwinkle,
  fillPath,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  transformPath,
  type DesignSource,
  type Oscillation,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, createStarOfDavid, GOLD, ICE, NAVY, OLIVE } from '../hanukkah-shared/symbols';
import { drawMenorah } from './menorah';

const DEEP_LEAF: Tones = ['#7fb0ea', '#c4dcf6', '#2f68c4'];
const POMEGRANATE: Tones = ['#9c2440', '#d2454e', '#f79a84'];
const OVAL = 'M540,70C830,70 990,250 990,560V1400H90V560C90,250 250,70 540,70Z';

function drawBackdrop(): SceneNode[] {
  const rim = samplePath(OVAL, { count: 96 }).filter(({ y }) => y < 1380);
  const rays = transformPath(
    repeatRadially('M0,-250L-5,-400L0,-424L5,-400ZM24,-300L27,-380L32,-392L33,-380Z', { count: 40, error: 0 }),
    { x: 540, y: 990 },
  );
  return [
    fillPath('M0,0H1080V1620H0Z', BLUE[1]),
    fillPath(
      createDryBrush('M30,0V1400M1050,0V1400M0,40H1080', { spread: 90, count: 22, length: 200, width: 9 }),
      BLUE[0],
      { opacity: 0.6 },
    ),
    strokePath(createDots(rim), CREAM, { width: 50 }),
    strokePath(createDots(rim), BLUE[1], { width: 24 }),
    fillPath(OVAL, NAVY),
    strokePath(OVAL, GOLD[1], { width: 8 }),
    createGroup(
      { x: 540, y: 990, enter: { delay: 30, duration: 80, scale: 0 } },
      drawPaintedShape(createEllipse({ radius: 410 }), { color: '#18316e', markCount: 50 }),
    ),
    createGroup({ pivot: [540, 990], enter: { delay: 50, duration: 70, scale: 0 } }, fillPath(rays, '#2856ac')),
    ...[
      [190, 580, 18],
      [890, 560, 22],
      [330, 570, 11],
      [760, 590, 12],
      [170, 1130, 14],
      [910, 1120, 14],
    ].map(([x, y, radius]) => drawTwinkle({ x, y, radius, color: GOLD[2] })),
  ];
}

function drawTable(): SceneNode[] {
  return [
    fillPath('M0,1356H1080V1620H0Z', BLUE[2]),
    fillPath(createDryBrush('M0,1420H1080', { spread: 84, count: 40, length: 190, width: 7 }), '#a8cbf2'),
    fillPath('M0,1490H1080V1620H0Z', CREAM),
    strokePath('M0,1508H1080M0,1600H1080', BLUE[1], { width: 8 }),
    strokePath('M0,1554H1080', BLUE[0], { width: 66 }),
    strokePath(
      repeatPath(
        createStarOfDavid(23),
        mapRange(9, (index) => ({ x: 220 + index * 80, y: 1554 })),
      ),
      GOLD[1],
      { width: 4 },
    ),
  ];
}

function drawOilJug(): SceneNode[] {
  const jug =
    'M-26,-190Q0,-182 40,-198C18,-170 18,-150 30,-136C84,-100 70,-30 34,-10L40,0H-40L-34,-10C-70,-30 -84,-100 -30,-136Q-14,-156 -26,-190Z';
  return [
    strokePath('M-20,-170C-90,-190 -96,-120 -56,-100', '#1c7f8c', { width: 13 }),
    ...drawShadedShape(jug, {
      tones: ['#1c7f8c', '#3ab0b4', '#b4ece0'],
      shadeWidth: 14,
      highlight: 'M-34,-116Q-58,-76 -36,-30',
    }),
    strokePath('M-60,-98Q0,-82 60,-98M-60,-52Q0,-36 60,-52M-20,-150H20', GOLD[1], { width: 6 }),
    strokePath(createDots(samplePath('M-52,-73Q0,-59 52,-73', { count: 6 })), CREAM, { width: 11 }),
  ];
}

/** Faces right and carries an olive twig. */
function drawDove(): SceneNode {
  const wing =
    'M20,0C30,-50 -10,-110 -86,-128Q-84,-102 -66,-92Q-80,-92 -88,-90Q-78,-66 -58,-62Q-70,-58 -76,-54Q-62,-34 -44,-32Q-40,0 20,0Z';
  const flap: Oscillation = { scaleY: 0.26, rotation: 8, cycles: 4 };
  return createGroup(
    { enter: { delay: 20, duration: 70, x: -330, y: 90, fade: false }, oscillate: { y: 9, cycles: 2 } },
    createGroup({ x: 18, y: -6, rotation: 32, scale: 0.86, oscillate: flap }, fillPath(wing, ICE[0])),
    drawSprig('M84,-22Q104,6 96,50', { leafCount: 5, leafLength: 36, tones: OLIVE }),
    fillPath('M74,-34L96,-22L74,-18Z', GOLD[1]),
    drawShadedShape(
      'M78,-28C72,-54 38,-54 32,-26C20,-6 -20,-4 -50,16L-124,16Q-120,32 -106,36L-118,50Q-104,58 -94,56L-94,72L-40,40C20,62 76,30 78,-28Z',
      { tones: [ICE[0], ICE[2], ICE[2]], shadeWidth: 6 },
    ),
    strokePath('M60,-31h1', NAVY, { width: 7 }),
    createGroup(
      { x: -2, y: 12, oscillate: flap },
      fillPath(wing, ICE[2]),
      brushPath('M-2,-16Q-20,-70 -58,-92M-10,-14Q-26,-48 -54,-62', ICE[0], { width: 5 }),
    ),
  );
}

function drawPomegranate(): SceneNode[] {
  return drawShadedShape(
    'M-12,-54L-24,-80L-8,-72L0,-86L8,-72L24,-80L12,-54C76,-44 76,58 0,58C-76,58 -76,-44 -12,-54Z',
    { tones: POMEGRANATE, shadeWidth: 13, highlight: 'M-14,-38Q-48,-20 -40,18' },
  );
}

function drawBorder(): SceneNode[] {
  const olive = { leafCount: 13, leafLength: 100, tones: OLIVE, width: 15 };
  const blueLeaf = { leafCount: 9, leafLength: 116, tones: DEEP_LEAF, veinCount: 3 };
  const anemone = drawAnemone({ tones: ICE, centerColor: NAVY, stamenColor: GOLD[1] });
  const pomegranate = drawPomegranate();
  const olives = createDots(
    [
      [150, 96],
      [70, 250],
      [268, 44],
      [940, 70],
      [1010, 230],
      [820, 50],
      [50, 1130],
      [1030, 1090],
      [70, 1250],
      [1004, 1230],
    ],
    { deltaX: 4, deltaY: 9 },
  );
  return [
    createGroup(
      { enter: { delay: 6, y: -60 } },
      ['M-10,140Q60,340 24,560', 'M1090,120Q1020,380 1060,600'].map((stem) => drawSprig(stem, blueLeaf)),
      ['M-10,60Q180,60 330,10', 'M0,0Q90,110 84,290', 'M1090,70Q900,70 760,14', 'M1080,0Q990,100 1000,270'].map(
        (stem) => drawSprig(stem, olive),
      ),
      ['M0,860Q50,740 34,600', 'M1080,900Q1036,780 1046,660'].map((stem) =>
        drawBerrySprig(stem, { berryCount: 7, stemColor: GOLD[2], color: GOLD[1] }),
      ),
      createGroup({ x: 56, y: 64, scale: 0.95 }, anemone),
      createGroup({ x: 1016, y: 90, rotation: 200, scale: 0.95 }, pomegranate),
    ),
    createGroup(
      { enter: { delay: 12, duration: 60, y: 300, fade: false } },
      ['M0,1560Q70,1260 16,960', 'M1080,1560Q1010,1240 1066,920'].map((stem) => drawSprig(stem, blueLeaf)),
      [
        'M10,1500Q90,1300 44,1080',
        'M1070,1500Q990,1280 1036,1050',
        'M20,1600Q140,1570 240,1610',
        'M1070,1590Q950,1560 850,1610',
      ].map((stem) => drawSprig(stem, olive)),
      createGroup({ x: 70, y: 1530, scale: 1.25 }, anemone),
      createGroup({ x: 40, y: 1390, rotation: 24, scale: 0.95 }, pomegranate),
      createGroup({ x: 1046, y: 1410, scale: 0.8, rotation: 30 }, anemone),
      createGroup({ x: 994, y: 1542, rotation: -22, scale: 1.3 }, pomegranate),
    ),
    createGroup({ enter: { delay: 60 } }, strokePath(olives, '#3c2250', { width: 22 })),
  ];
}

function drawScene(): SceneNode[] {
  return [
    ...drawBackdrop(),
    ...drawTable(),
    createGroup({ x: 262, y: 1440, enter: { delay: 20, y: 30 } }, drawOilJug()),
    drawMenorah(),
    ...drawBorder(),
    createGroup({ x: 806, y: 1340, scaleX: -1, scale: 1.05 }, drawDove()),
  ];
}

export const design: DesignSource = {
  occasionId: 'hanukkah',
  name: 'Eight lights',
  description:
    'A golden menorah is lit candle by candle, between a jug of oil and a dove, in a border of olive branches.',
  titleColor: CREAM,
  accentColor: '#f7d88c',
  backgroundColor: NAVY,
  isCover: true,
  focusY: 880,
  drawScene,
};
